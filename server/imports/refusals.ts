import { numberToDecimal } from '@sales-crm/core/transfer/numbers';
import type { ServerDatabase } from '../database/tables';
import type { Job } from './jobs';
import type { Cell, TableHead } from './table';

const PAGE_ROWS = 1000;

export const refusalsAfter = (db: ServerDatabase, job: Job, row: number, limit = PAGE_ROWS) =>
  db
    .selectFrom('importRefusals')
    .select(['row', 'reason', 'cells'])
    .where('importId', '=', job.id)
    .where('row', '>', row)
    .orderBy('row')
    .limit(limit)
    .execute();

const csvCell = (cell: Cell) => (typeof cell === 'number' ? { number: numberToDecimal(cell) } : cell);

/** The refused rows under their own headers, each after its reason, ready to be corrected and imported. */
export async function* refusedRows(db: ServerDatabase, job: Job) {
  yield [['Refused row', 'Refused because', ...(JSON.parse(job.head) as TableHead).headers]];
  for (let page = await refusalsAfter(db, job, 0); page.length > 0;) {
    yield page.map(({ row, reason, cells }) => [String(row), reason, ...(JSON.parse(cells) as Cell[]).map(csvCell)]);
    page = await refusalsAfter(db, job, page.at(-1)?.row as number);
  }
}
