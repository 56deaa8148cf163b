// Plain JavaScript, since a worker thread loads this file as it is, from the sources and from the build alike.
import { parentPort, workerData } from 'node:worker_threads';
import readWorkbook from 'read-excel-file/universal';

function cellOf(value) {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return Number.isFinite(value) ? value : String(value ?? '');
}

const sheets = await readWorkbook(workerData);
parentPort.postMessage(sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(cellOf)) })));
