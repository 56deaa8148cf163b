import { setImmediate as breathe } from 'node:timers/promises';
import { invalid, Refusal } from '@sales-crm/core/changes/refusal';
import Papa from 'papaparse';
import type { Field } from './fields';
import { findHeader, notATable, RowCollector, tableOf } from './table';

const DELIMITERS = [',', ';', '\t', '|', ', ', '; '];
const STRAY_QUOTE = /^ +"|[,;]"/;
const TRIAL_ROWS = 1000;
const SLICE = 128 * 1024;
const LONGEST_SLICE = 16 * SLICE;

const wrongEncoding = (encoding: string) =>
  new Refusal(
    'encoding',
    `This file is not ${encoding.toUpperCase()} text or an Excel workbook (.xlsx). ` +
      'Save it as "CSV UTF-8", or say which encoding it has.',
  );

function decode(bytes: Uint8Array, encoding: string) {
  try {
    const decoder = new TextDecoder(encoding, { fatal: true });
    // Unless it streams, Node 20 takes windows-1252 for Latin-1 and loses € and ’.
    return decoder.decode(bytes, { stream: true }) + decoder.decode();
  } catch {
    throw wrongEncoding(encoding);
  }
}

/** The delimiter that reveals the most known column names, then the most header-wide rows with no stray quote. */
function chooseDelimiter(fields: Field[], start: string) {
  const trials = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(start, { delimiter, newline: '\n', preview: TRIAL_ROWS });
    const rows = data.map((cells, row) => ({ row, cells: cells.slice(0, 200) }));
    const { index, known, width } = findHeader(fields, rows);
    const even = rows.filter(
      ({ cells }) => cells.length === rows[index]?.cells.length && !cells.some((cell) => STRAY_QUOTE.test(cell)),
    ).length;
    return { delimiter, known, width, even };
  });
  trials.sort((a, b) => b.known - a.known || b.width - a.width || b.even - a.even);
  return trials[0]?.delimiter;
}

/** Reads a slice at a time, so that other requests are answered in between. */
export async function readCsv(fields: Field[], bytes: Uint8Array, encoding: string) {
  const text = decode(bytes, encoding).replace(/\r\n?/g, '\n');
  // UTF-16 passes for most other encodings, with a NUL beside each Latin letter and the other letters garbled.
  if (/\0.\0/s.test(text.slice(0, 100))) throw wrongEncoding(encoding);
  if (/^\s*(%PDF|[<{]|\[\s*[{[])/.test(text.slice(0, 100))) throw notATable();
  const delimiter = chooseDelimiter(fields, text.slice(0, SLICE));
  const collector = new RowCollector();
  for (let start = 0, size = SLICE; start < text.length; await breathe()) {
    const lineEnd = text.indexOf('\n', start + size);
    const end = lineEnd < 0 ? text.length : lineEnd;
    if (end - start > LONGEST_SLICE) throw invalid(`Row ${collector.count + 1} or one soon after is too long to read.`);
    const { data, errors } = Papa.parse<string[]>(text.slice(start, end), { delimiter, newline: '\n' });
    const [fault] = errors;
    // The slice may have ended inside a quoted cell.
    if (fault?.code === 'MissingQuotes' && end < text.length && size * 2 < LONGEST_SLICE) {
      size *= 2;
      continue;
    }
    if (fault) {
      const row = collector.count + (fault.row ?? 0) + 1;
      throw invalid(`Row ${row} has a quotation mark (") that is not closed at the end of its cell.`);
    }
    for (const cells of data) collector.add(cells);
    [start, size] = [end + 1, SLICE];
  }
  return tableOf(fields, collector.rows, null);
}
