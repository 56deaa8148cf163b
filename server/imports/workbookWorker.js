// Plain JavaScript, since a worker thread loads this file as it is, from the sources and from the build alike.
import { Buffer } from 'node:buffer';
import { parentPort, workerData } from 'node:worker_threads';
import { CFB, parse_zip as parseWorkbook } from '@e965/xlsx';
import { unzipSync } from 'fflate';

/** Leaves out pictures, and what would let SheetJS take the file for another kind of spreadsheet. */
const WORKBOOK_PART = /^(?!META-INF).*\.(xml|rels)$/i;
const LAST_COLUMN = 16_383;

/** Of a cell's plain text followed by formatted runs, SheetJS keeps only the first. This makes that a run too. */
function withRunsOnly(xml) {
  if (!xml.includes('</t><r>')) return xml;
  return Buffer.from(xml.toString().replace(/<(si|is)>(<t\b[^<>]*>[^<]*<\/t>)(?=<r>)/g, '<$1><r>$2</r>'));
}

/** fflate gives each part only the room that it declares, which SheetJS's own unpacking does not. */
function unpacked(bytes) {
  const archive = CFB.utils.cfb_new();
  for (const [name, part] of Object.entries(unzipSync(bytes, { filter: ({ name }) => WORKBOOK_PART.test(name) })))
    CFB.utils.cfb_add(archive, name, withRunsOnly(Buffer.from(part.buffer, part.byteOffset, part.length)), {
      unsafe: true,
    });
  return archive;
}

/** A `WorkbookCell`. */
function cellOf({ t: type, v: value, z: format, w: shown, f: formula }) {
  if (type === 'z') return formula ? '#UNCALCULATED!' : '';
  if (type === 'e') return shown ?? '#ERROR!';
  // A time of day by itself falls on the day before the calendar begins.
  if (type === 'd') return value.getUTCFullYear() < 1900 ? shown : value.toISOString().slice(0, 10);
  if (!Number.isFinite(value)) return String(value ?? '');
  return format && format !== 'General' ? { value, format } : value;
}

/** Each row as JSON, which the server unpacks only once this thread's memory is free again. */
function rowsOf({ '!data': data = [], '!merges': merges = [] }) {
  // A cell that is merged downwards belongs to each of its rows.
  for (const { s: start, e: end } of merges)
    for (let row = start.r + 1; row <= end.r && data[row]; row++) data[row][start.c] = data[start.r]?.[start.c];
  return Object.entries(data).map(([index, stored]) => {
    const cells = [];
    stored.forEach((held, column) => {
      const cell = held ? cellOf(held) : '';
      if (cell !== '') cells[Math.min(column, LAST_COLUMN)] = cell;
    });
    stored.length = 0;
    return JSON.stringify({ row: Number(index) + 1, cells: Array.from(cells, (cell) => cell ?? '') });
  });
}

const { SheetNames, Sheets, Workbook } = parseWorkbook(unpacked(workerData), {
  dense: true,
  cellDates: true,
  UTC: true,
  cellNF: true,
  cellHTML: false,
  // Without stubs, a formula that was never calculated could not be told from an empty cell.
  sheetStubs: true,
});
parentPort.postMessage(
  SheetNames.map((name, position) => ({
    name,
    isHidden: Workbook.Sheets[position].Hidden > 0,
    rows: rowsOf(Sheets[name]),
  })),
);
