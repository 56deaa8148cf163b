const NO_VALUE = 'NULL|null|N/A|n/a|\\\\N';

const LIKE_NUMBER = '0\\d+|\\d{12,}|\\d+[eE.,]\\d+|\\(\\d+\\)';
const LIKE_DATE = '\\d\\d?(?:[-/:.]\\d{1,4}){1,2}';

// Text that a spreadsheet would run, round, convert or strip of its zeros, or that an import would read as empty.
const FRAGILE = new RegExp(`^'*(?:[=+\\-@\\t\\r]|(?:${LIKE_NUMBER}|${LIKE_DATE}|${NO_VALUE})$)`);
const EMPTY = new RegExp(`^(?:${NO_VALUE})$`);

/** Text as a CSV cell that stays text. `readCellText` undoes it. */
export const writeCellText = (text: string) => (FRAGILE.test(text) ? `'${text}` : text);

/** What a cell says, without padding or the marks that kept it text. */
export function readCellText(cell: string) {
  const text = cell.replaceAll('\0', '').trim().normalize('NFC');
  if (text.startsWith("'")) return FRAGILE.test(text) ? text.slice(1) : text;
  return EMPTY.test(text) ? '' : (/^="([^"]*)"$/.exec(text)?.[1] ?? text);
}
