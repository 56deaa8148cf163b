import { invalid, Refusal } from '@sales-crm/core/changes/refusal';
import { readCellText } from '@sales-crm/core/transfer/cellText';
import { IMPORT_ROWS_LIMIT } from '@sales-crm/core/transfer/contract';
import { guessColumns } from './columns';
import type { Field } from './fields';

/** A number comes from a workbook, where its meaning is never in doubt. */
export type Cell = string | number;

/** A spreadsheet keeps 15 digits of a number, and turns the rest into zeros. */
export const EXACT_BELOW = 1e15;

/** `row` is the number that a spreadsheet shows beside it. */
export interface SheetRow {
  row: number;
  cells: Cell[];
}

export interface TableHead {
  sheet: string | null;
  headerRow: number;
  headers: string[];
  lastRow: number;
}

export interface Table extends TableHead {
  rows: SheetRow[];
}

const HEADER_SEARCH_ROWS = 30;
const COLUMNS_LIMIT = 500;

export const notATable = () =>
  new Refusal('not_a_table', 'This file is not a table. Choose a CSV file or an Excel workbook (.xlsx).');

const filledCount = (cells: Cell[]) => cells.filter((cell) => cell !== '').length;

/** Cleans the rows of a file as they are read, leaving out the empty ones. */
export class RowCollector {
  readonly rows: SheetRow[] = [];
  count = 0;

  add(raw: Cell[], row = this.count + 1) {
    this.count = row;
    const cells = raw.map((cell) => (typeof cell === 'string' && cell ? readCellText(cell) : cell));
    const width = cells.findLastIndex((cell) => cell !== '') + 1;
    if (width === 0) return;
    if (width > COLUMNS_LIMIT) throw invalid(`Row ${this.count} has more than ${COLUMNS_LIMIT} columns.`);
    cells.length = Math.min(cells.length, COLUMNS_LIMIT);
    if (this.rows.push({ row: this.count, cells }) > IMPORT_ROWS_LIMIT + HEADER_SEARCH_ROWS) throw tooManyRows();
  }
}

const tooManyRows = () =>
  new Refusal('too_large', 'This file has more than 100,000 rows. Split it and import each part.');

/** The row that names the columns, below any title, and how many of its names are known. */
export function findHeader(fields: Field[], rows: SheetRow[]) {
  const top = rows.slice(0, HEADER_SEARCH_ROWS).map(({ cells }, index) => ({
    index,
    width: filledCount(cells),
    known: Object.keys(guessColumns(fields, cells.map(String))).length,
  }));
  const widest = Math.max(...top.map(({ width }) => width));
  const wide = top.filter(({ width }) => width * 2 > widest);
  const [best] = top.toSorted((a, b) => b.known - a.known);
  // One known word, such as "Owner", may as well be a value under names that are all unknown.
  const header = best && (best.known > 1 || widest === 1) ? best : wide[0];
  return header ?? { index: 0, width: 0, known: 0 };
}

export function tableOf(fields: Field[], all: SheetRow[], sheet: string | null): Table {
  const { index, width, known } = findHeader(fields, all);
  const header = all[index];
  if (!header) throw invalid('This file is empty.');
  if (known === 0 && width < 2) throw notATable();
  const repeatsHeader = ({ cells }: SheetRow) => header.cells.every((name, position) => name === cells[position]);
  const rows = all.slice(index + 1).filter((row) => !repeatsHeader(row));
  const last = rows.at(-1);
  if (!last) throw invalid('This file has no rows below its column names.');
  if (rows.length > IMPORT_ROWS_LIMIT) throw tooManyRows();
  return { sheet, headerRow: header.row, headers: header.cells.map(String), lastRow: last.row, rows };
}
