import { strToU8, zipSync } from 'fflate';

const DAYS_BEFORE_1970 = 25_569;

function cellXml(value: string | number | Date, address: string) {
  if (value instanceof Date)
    return `<c r="${address}" s="1"><v>${value.getTime() / 86_400_000 + DAYS_BEFORE_1970}</v></c>`;
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  return `<c r="${address}" t="inlineStr"><is><t>${value.replaceAll('&', '&amp;')}</t></is></c>`;
}

export const rowsXml = (rows: (string | number | Date)[][]) =>
  rows
    .map((cells, index) => {
      const xml = cells.map((value, column) => cellXml(value, String.fromCharCode(65 + column) + (index + 1)));
      return `<row r="${index + 1}">${xml.join('')}</row>`;
    })
    .join('');

/** The least that makes an .xlsx file, from the XML of each sheet's rows by the sheet's name. */
export function workbookOf(sheets: Record<string, string>) {
  const names = Object.keys(sheets);
  const office = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const link = (id: string, type: string) => `<Relationship Id="${id}" Type="${office}/${type}" Target="${id}.xml"/>`;
  const files = {
    'xl/workbook.xml': `<workbook xmlns:r="${office}"><sheets>${names.map((name, n) => `<sheet name="${name}" r:id="sheet${n}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${names.map((_, n) => link(`sheet${n}`, 'worksheet')).join('')}${link('styles', 'styles')}</Relationships>`,
    'xl/styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      names.map((name, n) => [`xl/sheet${n}.xml`, `<worksheet><sheetData>${sheets[name]}</sheetData></worksheet>`]),
    ),
  };
  return zipSync(Object.fromEntries(Object.entries(files).map(([path, xml]) => [path, strToU8(xml)])), { level: 1 });
}
