import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { importFile, uploadFile } from '../../demo/importing';
import { sharedServer } from '../support/sharedServer';
import { rowsXml, workbookOf } from '../support/workbook';

const server = await sharedServer();
const { admin } = await server.firm();

async function preview(kind, file, choices = {}, query = {}) {
  const { id } = await uploadFile(admin, kind, file, query);
  return admin.call('POST', `/imports/${id}/preview`, choices);
}

const rowsOf = ({ outlook }) =>
  outlook.firstRows.map((row) => Object.fromEntries(row.map(({ label, value }) => [label, value])));

describe('files as people save them', () => {
  const clean = 'SKU,Name,Unit price\n0301234,Müller bolt,1.12\nB-2,"Nut, ""long""\nzinc",1234.5\n';
  const semicolons = 'SKU;Name;Unit price\n0301234;Müller bolt;1,12\nB-2;"Nut, ""long""\nzinc";1.234,50\n';
  const sheet = rowsXml([
    ['Prices'],
    [],
    ['SKU', 'Name', 'Price'],
    ['0301234', 'Müller bolt', 1.12],
    ['B-2', 'Nut, "long"\nzinc', 1234.5],
  ]);

  test.each([
    ['clean', clean],
    ['semicolons and decimal commas', semicolons],
    ['tabs', semicolons.replaceAll(';', '\t')],
    ['a space after each separator', semicolons.replaceAll(';', '; ')],
    ['a byte-order mark and a sep line', `\ufeffsep=;\n${semicolons}`],
    ['Windows line ends', clean.replaceAll('\n', '\r\n')],
    ['old Mac and mixed line ends', clean.replace('\n', '\r').replace('1.12\n', '1.12\r\n')],
    ['a title above the header', `Price list, 2027\nName;Example Ltd\n\n${semicolons}`],
    ['empty rows and a repeated header', `${clean.replace('B-2', '\n,,\n  \nSKU,Name,Unit price\nB-2')},,\n`],
    ['other case and punctuation', clean.replace('SKU,Name,Unit price', 'sku ,PRODUCT_NAME,Unit-Price (USD)')],
    [
      'separate accents, a currency and a text formula',
      clean.normalize('NFD').replace('1.12', '$1.12').replace('0301234', '="0301234"'),
    ],
    ['Windows-1252, when told', Buffer.from(clean, 'latin1'), { encoding: 'windows-1252' }],
    ['UTF-16, when told', Buffer.from(`\ufeff${clean}`, 'utf16le'), { encoding: 'utf-16' }],
    ['a workbook with a cover sheet', workbookOf({ Cover: rowsXml([['Read me']]), Prices: sheet })],
  ])('%s', async (_, file, query = {}) => {
    const answer = await preview('products', file, {}, query);
    expect(answer.outlook.unreadable).toBe(0);
    expect(rowsOf(answer)).toEqual([
      { SKU: '0301234', Name: 'Müller bolt', 'Unit price': '1.12' },
      { SKU: 'B-2', Name: 'Nut, "long"\nzinc', 'Unit price': '1234.5' },
    ]);
  });

  test.each([', ', ','])('spaced separators may have "%s" before a quoted cell', async (separator) => {
    const file = `Company, Phone, Tags\nAcme, 1${separator}"a, b"`;
    expect(rowsOf(await preview('leads', file))).toEqual([{ Company: 'Acme', Phone: '1', Tags: 'a, b' }]);
  });

  test('Windows-1252 keeps its € and ’', async () => {
    const file = Buffer.from('Company\nO\x92Neil \x80', 'latin1');
    expect(rowsOf(await preview('leads', file, {}, { encoding: 'windows-1252' }))).toEqual([{ Company: 'O’Neil €' }]);
  });

  test('quoted line breaks survive anywhere in a long file', async () => {
    const rows = Array.from({ length: 600 }, (_, n) => `Firm ${n},"${'line\n'.repeat(200)}end"`);
    expect(await uploadFile(admin, 'leads', ['Company,Notes', ...rows].join('\n'))).toMatchObject({ total: 600 });
  });

  test('a workbook’s numbers and dates are never in doubt', async () => {
    const rows = [
      ['Deal', 'Customer', 'Amount', 'Close date'],
      ['A', 'Acme', 1.234, new Date('2027-04-03')],
    ];
    expect(rowsOf(await preview('deals', workbookOf({ Deals: rowsXml(rows) })))).toMatchObject([
      { Amount: '1.234', 'Expected close': '2027-04-03' },
    ]);
  });
});

describe('no silent misread', () => {
  const doubtful = 'Deal;Customer;Amount;Close date\nA;Acme;1,234;03/04/2027\n';

  test('a column with two meanings is asked about, and cannot start unanswered', async () => {
    expect((await preview('deals', doubtful)).questions).toMatchObject([
      { key: 'decimal', row: 2, value: '1,234', options: [{ label: '1234' }, { label: '1.234' }] },
      { key: 'dates', column: 'Close date', options: [{ label: '2027-04-03' }, { label: '2027-03-04' }] },
    ]);
    await expect(importFile(admin, 'deals', doubtful)).rejects.toThrow('Say what "1,234" means, in row 2');
    expect(rowsOf(await preview('deals', doubtful, { answers: { decimal: '.', dates: 'mdy' } }))).toMatchObject([
      { Amount: '1234', 'Expected close': '2027-03-04' },
    ]);
  });

  test('one cell settles its column, unless another contradicts it', async () => {
    const settled = `${doubtful}B;Acme;1,12;13/04/2027\n`;
    expect(rowsOf(await preview('deals', settled))[0]).toMatchObject({
      Amount: '1.234',
      'Expected close': '2027-04-03',
    });
    expect((await preview('deals', `${settled}C;Acme;1.12;04/13/2027`)).questions).toHaveLength(2);
  });

  test.each([
    ['A,Bolt,about 5', 'Unit price: "about 5" is not a number'],
    ['A,Bolt,', 'Unit price is empty'],
    ['A,Bolt,€5', 'This row is in EUR, but the organisation works in USD'],
    ['A,Bolt,1,50', 'more cells than there are columns'],
    ['4.00638E+12,Bolt,5', 'has lost digits in a spreadsheet'],
    ['A,#REF!,5', 'is a spreadsheet error'],
    ['A,#N/A,5', 'is a spreadsheet error'],
    ['A,Bolt,-5', 'Unit price cannot be negative'],
    ['78,Total,2220.21', 'a row of totals'],
  ])('the row %s is refused', async (row, reason) => {
    const { outlook } = await preview('products', `SKU,Name,Price\n${row}`);
    expect(outlook.problems).toEqual([{ row: 2, reason: expect.stringContaining(reason) }]);
  });
});

describe('a workbook is read as its sheet shows it', () => {
  const product = (sku, price) =>
    preview(
      'products',
      workbookOf({
        A: rowsXml([
          ['SKU', 'Name', 'Price'],
          [sku, 'Bolt', price],
        ]),
      }),
    );

  test.each([
    [{ value: 301234, format: '0000000' }, '0301234'],
    [{ value: 497111234567, format: '\\+0' }, '+497111234567'],
    [{ value: 2125550100, format: '(###) ###-####' }, '(212) 555-0100'],
    [{ value: 1234567, format: '00\\/000000' }, '01/234567'],
    [{ value: 301234, format: '"0"General' }, '0301234'],
    [{ value: 4006381333931, format: '@' }, '4006381333931'],
    [4006381333931, '4006381333931'],
    [{ value: 4006381333931, format: '0.00E+00' }, '4006381333931'],
    [{ value: 4006381333931, format: '0.00' }, '4006381333931'],
    [{ value: 1234, format: '#,##0' }, '1234'],
    [{ type: 'str', xml: '<f>"B-"&amp;2</f><v>B-2</v>' }, 'B-2'],
    [{ type: 'inlineStr', xml: '<is><t>B-</t><r><rPr><b/></rPr><t>2</t></r></is>' }, 'B-2'],
  ])('the code %j is %s', async (sku, read) => {
    expect(rowsOf(await product(sku, 1))).toMatchObject([{ SKU: read }]);
  });

  test.each([
    [{ value: 1.234, format: '0' }, '1.234'],
    [{ value: 1234, format: '0' }, '1234'],
    [{ value: 1234.567, format: '"$"#,##0.00' }, '1234.567'],
    [{ xml: '<f>0.1+0.2</f><v>0.30000000000000004</v>' }, '0.3'],
    [{ xml: '<f>1-1</f><v>0</v>' }, '0'],
  ])('the price %j is %s', async (price, read) => {
    expect(rowsOf(await product('A', price))).toMatchObject([{ 'Unit price': read }]);
  });

  test.each([
    ['A', { type: 'e', xml: '<f>NA()</f><v>#N/A</v>' }, '"#N/A" is a spreadsheet error'],
    [{ type: 'e', xml: '<v>#REF!</v>' }, 1, '"#REF!" is a spreadsheet error'],
    ['A', { xml: '<f>1+1</f><v></v>' }, 'a formula with no result yet'],
    ['A', { value: 0.155, format: '0%' }, '"15.5%" is not a number'],
    ['A', { value: 5, format: '#,##0.00\\ [$€-407]' }, 'This row is in EUR'],
    [{ value: 1234567890123450, format: '0' }, 1, 'has lost digits'],
  ])('%j at %j is refused', async (sku, price, reason) => {
    expect((await product(sku, price)).outlook.problems).toEqual([{ row: 2, reason: expect.stringContaining(reason) }]);
  });

  test('with dates from 1904, a merged title, a merged customer and a hidden sheet', async () => {
    const header = ['Customer', 'Deal', 'Close date'];
    const sheets = {
      Old: rowsXml([
        [...header, 'Amount'],
        ['Stale', 'Old deal'],
      ]),
      Deals: rowsXml([['Pipeline'], header, ['Acme', 'A', { value: 45_018, format: 'yyyy-mm-dd' }], ['', 'B']]),
    };
    const file = workbookOf(sheets, { hidden: 'Old', date1904: true, merged: ['A1:C1', 'A3:A4'] });
    expect(rowsOf(await preview('deals', file))).toEqual([
      { Customer: 'Acme', Deal: 'A', 'Expected close': '2027-04-03' },
      { Customer: 'Acme', Deal: 'B' },
    ]);
    expect(rowsOf(await preview('deals', file, {}, { sheet: 'Old' }))).toMatchObject([{ Customer: 'Stale' }]);
  });
});

describe('a file is refused with its cause, and nothing is saved', () => {
  const farCorner = `${rowsXml([['Company']])}<row r="900000"><c r="XFD900000"><v>1</v></c></row>`;
  test.each([
    ['too many bytes', () => 'a'.repeat(20 * 1024 * 1024 + 1), 'larger than 20 MB'],
    ['too many rows', () => `Company\n${'a\n'.repeat(100_001)}`, 'more than 100,000 rows'],
    ['too many columns', () => `Company,Phone\n${'a,'.repeat(600)}`, 'more than 500 columns'],
    [
      'a workbook that unpacks too large',
      () => workbookOf({ A: ' '.repeat(101 * 1024 * 1024) }),
      'too large once unpacked',
    ],
    ['a workbook of empty cells', () => workbookOf({ A: farCorner }), 'Row 900000 has more than 500 columns'],
    ['a cut-off workbook', () => workbookOf({ A: '' }).subarray(0, 200), 'not a table'],
    ['an old workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'Save it as .xlsx or CSV'],
    ['a picture', () => Buffer.from('89504e470d0a1a0a', 'hex'), 'not UTF-8 text or an Excel workbook'],
    ['another encoding', () => Buffer.from('Company\nCafé', 'latin1'), 'not UTF-8 text'],
    ['UTF-16 with no byte-order mark', () => Buffer.from('Company\nČech', 'utf16le'), 'not UTF-8 text'],
    ['JSON', () => '[{"company": "Acme", "phone": "1"}]', 'not a table'],
    ['prose', () => 'Dear all\nSee you soon', 'not a table'],
    ['nothing', () => '', 'empty'],
    ['only a header', () => 'Company,Phone\n', 'no rows'],
    ['an open quote', () => 'Company,Phone\nAcme,1\n"Big,2\nSmall,3', 'Row 3 has a quotation mark'],
    ['no required column', () => 'Name,Phone\nAnn,1', 'no column for: Company'],
  ])('%s', async (_, file, reason) => {
    await expect(importFile(admin, 'leads', file())).rejects.toThrow(reason);
    expect(await admin.all('leads')).toEqual([]);
  });
});

describe('other products’ column names', () => {
  const ann = { Company: 'Acme', 'Contact name': 'Ann Lee', 'E-mail': 'ann@acme.example', Phone: '0711 1' };
  test.each([
    [
      'HubSpot',
      'Record ID,First Name,Last Name,Email,Phone Number,Company Name,Lead Status\n7,Ann,Lee,ann@acme.example,0711 1,Acme,IN_PROGRESS',
      { 'Lead id': '7', Status: 'Contacted' },
    ],
    [
      'Pipedrive',
      'Person - Name,Person - Email - Work,Person - Phone - Mobile,Organization - Name\nAnn Lee,ann@acme.example,0711 1,Acme',
      {},
    ],
    [
      'Zoho',
      'Lead Owner,Company,First Name,Last Name,Email,Phone,Mobile,Lead Source\nrep north,Acme,Ann,Lee,ann@acme.example,0711 1,0170 2,Trade Show',
      { Owner: 'Rep North', Source: 'Event' },
    ],
    [
      'Outlook',
      'Title,First Name,Last Name,Company,Job Title,Business Phone,E-mail Address\nMs,Ann,Lee,Acme,,0711 1,ann@acme.example',
      {},
    ],
    [
      'Google',
      'First Name,Last Name,Organization Name,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value\nAnn,Lee,Acme,ann@acme.example ::: a@b.example,Work Fax,0711 9,Work,0711 1 ::: 0711 2',
      {},
    ],
  ])('%s', async (_, file, more) => {
    expect(rowsOf(await preview('leads', file))).toEqual([{ ...ann, ...more }]);
  });

  test('in a list of people, the id, phone and e-mail are the person’s', async () => {
    const file = 'Record ID,First Name,Last Name,Email,Phone,Company Name\n7,Ann,Lee,ann@acme.example,0711 1,Acme';
    expect(rowsOf(await preview('accounts', file))).toEqual([
      {
        Customer: 'Acme',
        'Contact id': '7',
        'Contact name': 'Ann Lee',
        'Contact phone': '0711 1',
        'Contact e-mail': 'ann@acme.example',
      },
    ]);
  });

  test('unknown names are left out until the user places them', async () => {
    const file = 'Bedrijf,Fax,Phone\nAcme,1,2';
    expect(await preview('leads', file)).toMatchObject({
      missing: ['Company'],
      columns: [{ field: null, example: 'Acme' }, { field: null }, { field: 'phone' }],
    });
    expect(rowsOf(await preview('leads', file, { columns: { 0: 'company', 2: null } }))).toEqual([{ Company: 'Acme' }]);
  });
});

if (process.env.CRM_SAMPLES_DIR) {
  const sample = (name) => readFileSync(join(process.env.CRM_SAMPLES_DIR, name));

  test('the public samples import with no manual mapping, and only once', async () => {
    const { admin } = await server.firm();
    const files = [
      ['accounts', 'northwind-customers.csv', 91],
      ['products', 'northwind-products.csv', 77],
      ['accounts', 'atomic-crm-contacts-export.csv', 2],
      ['leads', 'atomic-crm-contacts-export.csv', 2],
    ];
    for (const [kind, name, rows] of files) {
      expect(await importFile(admin, kind, sample(name))).toMatchObject({ created: rows, refused: 0 });
      expect(await importFile(admin, kind, sample(name))).toMatchObject({ skipped: rows, created: 0 });
    }
    const accounts = await admin.all('accounts');
    expect([accounts.length, (await admin.all('contacts')).length]).toEqual([92, 93]);
    expect(accounts.find(({ sourceId }) => sourceId === 'ANATR').address).toMatch(/Constitución.*, 05021, Mexico$/);
    expect((await admin.all('products')).filter(({ active }) => !active)).toHaveLength(8);
  });
}
