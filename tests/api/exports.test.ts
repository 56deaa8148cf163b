import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { download, importFile } from '../../demo/importing';
import { sharedServer } from '../support/sharedServer';

const server = await sharedServer();

const rowsOf = (csv) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data;

async function fill(user, admin) {
  const size = await admin.save('customFields', { tableName: 'leads', label: 'Fleet size', type: 'number' });
  await user.save('leads', {
    company: '=HYPERLINK("x")',
    contactName: 'NULL',
    jobTitle: "'@home",
    phone: '+49 711 1234',
    notes: '-one;=two\n"three", four',
    status: 'qualified',
    tags: ['a', 'b c'],
    custom: { [size.id]: '1.234' },
  });
  const account = await user.save('accounts', {
    name: '@Müller',
    phone: '0301234',
    lat: -33.865,
    lng: 151.2,
    taxExempt: true,
  });
  await user.save('accounts', { name: 'Nobody there', taxNumber: '3.10' });
  const contact = await user.save('contacts', {
    accountId: account.id,
    name: 'Ann',
    isPrimary: true,
    buyingRole: 'decision_maker',
  });
  await user.save('contacts', { accountId: account.id, name: 'Bob', mobile: '0170 1', doNotContact: true });
  const lost = (await user.all('stages')).find(({ kind }) => kind === 'lost');
  await user.save('deals', {
    accountId: account.id,
    contactId: contact.id,
    title: 'Fleet',
    amount: '1234.5',
    stageId: lost.id,
    lostReason: 'Price',
  });
  const product = await admin.save('products', {
    name: '-5° oil',
    sku: '4006381333931',
    unitPrice: '1.234',
    active: true,
  });
  await user.save('quotes', {
    accountId: account.id,
    kind: 'quotation',
    lines: [{ id: randomUUID(), productId: product.id, qty: '100', unitPrice: '1.234', discountPct: '0' }],
  });
}

test('an export holds only what its user may see, and no cell that Excel would run', async () => {
  const { rep, admin, manager, colleague, otherManager } = await server.firm();
  await fill(rep, admin);
  await rep.remove('leads', (await rep.save('leads', { company: 'Gone' })).id);
  for (const [list, count] of Object.entries({ leads: 1, accounts: 3, deals: 1, quotes: 1 })) {
    const counts = [];
    for (const user of [rep, manager, admin, colleague, otherManager, (await server.firm()).admin]) {
      const csv = await download(user, `/exports/${list}`);
      expect(csv[0]).toBe('\ufeff');
      for (const cell of rowsOf(csv).flatMap(Object.values)) expect(cell).not.toMatch(/^[=+\-@]/);
      counts.push(rowsOf(csv).length);
    }
    expect(counts, list).toEqual([count, count, count, 0, 0, 0]);
  }
  expect(rowsOf(await download(rep, '/exports/quotes'))).toMatchObject([
    { Number: expect.stringMatching(/^Q-\d{4}-0001$/), Customer: "'@Müller", Status: 'draft', Total: '123.40' },
  ]);
  expect(await download(rep, '/exports/accounts')).toContain(",'3.10,");
  expect(await download(rep, '/exports/products?decimal=,')).toContain(
    `\r\n'4006381333931;'-5° oil;"1,2340";USD;yes\r\n`,
  );
});

test.each(['.', ','])(
  'an export with the decimal mark "%s" imports back unchanged, here and elsewhere',
  async (mark) => {
    const { admin } = await server.firm();
    const { admin: stranger } = await server.firm();
    await fill(admin, admin);
    await stranger.save('customFields', { tableName: 'leads', label: 'Fleet size', type: 'number' });
    const { since } = await admin.sync();
    for (const list of ['leads', 'accounts', 'deals', 'products']) {
      const path = `/exports/${list}?decimal=${mark}`;
      const csv = await download(admin, path);
      const { total, skipped } = await importFile(admin, list, csv, { duplicates: 'update' });
      expect(skipped, list).toBe(total);
      const { tag } = await importFile(stranger, list, csv, { answers: { 'owner:*': stranger.id } });
      const comparable = (text) =>
        rowsOf(text).map(({ Owner: _, Tags = '', ...cells }) => ({
          ...cells,
          Tags: Tags.replace(new RegExp(`(, )?${tag}`), ''),
        }));
      expect(comparable(await download(stranger, path))).toEqual(comparable(csv));
    }
    expect((await admin.sync(since)).rows).toEqual({});
  },
);
