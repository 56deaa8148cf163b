import { once } from 'node:events';
import { setImmediate as breathe } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import { invalid, Refusal } from '@sales-crm/core/changes/refusal';
import { unzipSync } from 'fflate';
import type { Field } from './fields';
import { readFormatted, type FormattedNumber } from './numberFormats';
import { findHeader, notATable, RowCollector, tableOf, type Cell } from './table';

const UNPACKED_BYTES_LIMIT = 100 * 1024 * 1024;
const WORKER_HEAP_MB = 320;
const WORKER_TIME_MS = 120_000;

type WorkbookCell = Cell | FormattedNumber;

interface Sheet {
  name: string;
  isHidden: boolean;
  rows: string[];
}

const tooLarge = () =>
  new Refusal('too_large', 'This workbook is too large once unpacked (the limit is 100 MB). Save the sheet as CSV.');

/** Goes by the sizes that the archive declares, which are also all the room that the reader gives each part. */
function unpackedSize(bytes: Uint8Array) {
  let total = 0;
  unzipSync(bytes, { filter: ({ originalSize }) => ((total += originalSize), false) });
  return total;
}

/** In a thread with a heap of its own, where a sheet of a billion empty cells can stop nothing else. */
async function readSheets(bytes: Uint8Array) {
  try {
    if (unpackedSize(bytes) > UNPACKED_BYTES_LIMIT) throw tooLarge();
    const worker = new Worker(new URL('./workbookWorker.js', import.meta.url), {
      workerData: bytes,
      execArgv: [],
      resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MB, maxYoungGenerationSizeMb: 16 },
    });
    const [sheets] = await once(worker, 'message', { signal: AbortSignal.timeout(WORKER_TIME_MS) }).finally(() =>
      worker.terminate(),
    );
    return sheets as Sheet[];
  } catch (error) {
    if (error instanceof Refusal) throw error;
    const { code } = error as NodeJS.ErrnoException;
    throw code === 'ERR_WORKER_OUT_OF_MEMORY' || code === 'ABORT_ERR' ? tooLarge() : notATable();
  }
}

async function collect(rows: Sheet['rows']) {
  const collector = new RowCollector();
  for (const [position, json] of rows.entries()) {
    const { row, cells } = JSON.parse(json) as { row: number; cells: WorkbookCell[] };
    collector.add(
      cells.map((cell) => (typeof cell === 'object' ? readFormatted(cell) : cell)),
      row,
    );
    if (position % 2000 === 0) await breathe();
  }
  return collector.rows;
}

/** The sheet that is named or, with no name, the visible one with the most known columns. */
export async function readWorkbook(fields: Field[], bytes: Uint8Array, sheetName?: string) {
  const sheets = await readSheets(bytes);
  const candidates = [];
  for (const { name, rows } of sheets.filter((sheet) => (sheetName ? sheet.name === sheetName : !sheet.isHidden))) {
    const collected = await collect(rows);
    candidates.push({ name, collected, known: collected.length > 0 ? findHeader(fields, collected).known : -1 });
  }
  const [best] = candidates.sort((a, b) => b.known - a.known);
  if (!best) throw invalid(`There is no such sheet. This workbook has: ${sheets.map(({ name }) => name).join(', ')}.`);
  return tableOf(fields, best.collected, sheets.length > 1 ? best.name : null);
}
