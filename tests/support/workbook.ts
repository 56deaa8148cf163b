import { strToU8, zipSync } from 'fflate';

const DAYS_BEFORE_1970 = 25_569;

/** The number formats that a test can give a cell. */
const FORMATS = [
  'yyyy-mm-dd',
  '0000000',
  '\\+0',
  '(###) ###-####',
  '00\\/000000',
  '"0"General',
  '@',
  '0',
  '0.00',
  '0.00E+00',
  '0%',
  '#,##0',
  '#,##0.00\\ [$€-407]',
  '"$"#,##0.00',
] as const;

type Value =
  string | number | Date | { value: number; format: (typeof FORMATS)[number] } | { xml: string; type?: string };

const escaped = (text: string) => text.replaceAll('&', '&amp;').replaceAll('"', '&quot;');

function cellXml(value: Value, address: string): string {
  if (value instanceof Date)
    return cellXml({ value: value.getTime() / 86_400_000 + DAYS_BEFORE_1970, format: 'yyyy-mm-dd' }, address);
  if (typeof value === 'object')
    return 'xml' in value
      ? `<c r="${address}"${value.type ? ` t="${value.type}"` : ''}>${value.xml}</c>`
      : `<c r="${address}" s="${FORMATS.indexOf(value.format) + 1}"><v>${value.value}</v></c>`;
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  return `<c r="${address}" t="inlineStr"><is><t>${escaped(value)}</t></is></c>`;
}

export const rowsXml = (rows: Value[][]) =>
  rows
    .map((cells, index) => {
      const xml = cells.map((value, column) => cellXml(value, String.fromCharCode(65 + column) + (index + 1)));
      return `<row r="${index + 1}">${xml.join('')}</row>`;
    })
    .join('');

/** The least that makes an .xlsx file, from the XML of each sheet's rows by the sheet's name. */
export function workbookOf(
  sheets: Record<string, string>,
  { hidden = '', date1904 = false, merged = [] as string[] } = {},
) {
  const names = Object.keys(sheets);
  const office = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const link = (id: string, type: string) => `<Relationship Id="${id}" Type="${office}/${type}" Target="${id}.xml"/>`;
  const part = (name: string, type: string) =>
    `<Override PartName="/xl/${name}.xml" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`;
  const merges = merged.map((range) => `<mergeCell ref="${range}"/>`).join('');
  const formats = FORMATS.map((format, n) => `<numFmt numFmtId="${164 + n}" formatCode="${escaped(format)}"/>`).join(
    '',
  );
  const files = {
    '[Content_Types].xml': `<Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types">${part('workbook', 'sheet.main')}${part('styles', 'styles')}</Types>`,
    'xl/workbook.xml': `<workbook xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main" xmlns:r="${office}"><workbookPr date1904="${date1904}"/><sheets>${names.map((name, n) => `<sheet name="${name}" state="${name === hidden ? 'hidden' : 'visible'}" r:id="sheet${n}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${names.map((_, n) => link(`sheet${n}`, 'worksheet')).join('')}${link('styles', 'styles')}</Relationships>`,
    'xl/styles.xml': `<styleSheet><numFmts>${formats}</numFmts><cellXfs><xf numFmtId="0"/>${FORMATS.map((_, n) => `<xf numFmtId="${164 + n}"/>`).join('')}</cellXfs></styleSheet>`,
    ...Object.fromEntries(
      names.map((name, n) => [
        `xl/sheet${n}.xml`,
        `<worksheet><sheetData>${sheets[name]}</sheetData><mergeCells>${merges}</mergeCells></worksheet>`,
      ]),
    ),
  };
  return zipSync(Object.fromEntries(Object.entries(files).map(([path, xml]) => [path, strToU8(xml)])), { level: 1 });
}
