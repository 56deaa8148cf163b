import { Readable } from 'node:stream';
import { setImmediate as breathe } from 'node:timers/promises';
import * as inputs from '@sales-crm/core/changes/inputs';
import { writeCellText } from '@sales-crm/core/transfer/cellText';
import { writeNumber, type DecimalMark } from '@sales-crm/core/transfer/numbers';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

export const csvQuery = z.object({ decimal: inputs.oneOf('decimal', ['.', ',']).default('.') });

/** A string is text, however much it looks like a number. */
export type CsvCell = string | { number: string };

type Pages = AsyncIterable<CsvCell[][]>;

function write(cell: CsvCell, decimal: DecimalMark) {
  if (typeof cell === 'string') return writeCellText(cell);
  const number = writeNumber(cell.number, decimal);
  return number.startsWith('-') ? writeCellText(number) : number;
}

/** Excel needs the byte-order mark to see UTF-8, and expects semicolons wherever the decimal mark is a comma. */
async function* csvText(decimal: DecimalMark, pages: Pages) {
  const { default: Papa } = await import('papaparse');
  const delimiter = decimal === ',' ? ';' : ',';
  // Quoted, a cell cannot be split into a formula by a spreadsheet that expects the other separator.
  const quotes = (cell: string) => /[,;\t]/.test(cell);
  yield '\ufeff';
  for await (const rows of pages) {
    const cells = rows.map((row) => row.map((cell) => write(cell, decimal)));
    if (cells.length > 0) yield `${Papa.unparse(cells, { delimiter, quotes })}\r\n`;
    await breathe();
  }
}

export const sendCsv = (reply: FastifyReply, name: string, decimal: DecimalMark, pages: Pages) =>
  reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${name}.csv"`)
    .send(Readable.from(csvText(decimal, pages), { objectMode: false }));
