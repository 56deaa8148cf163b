import { numberSeries } from '@sales-crm/core/quotes/numbers';
import { DAY_MS } from '@sales-crm/core/time/calendar';
import type { ServerDatabase } from '../database/tables';

/** Moves on every counter that may have issued a number since the backup, including those that it does not hold yet. */
export async function skipQuoteNumbers(db: ServerDatabase, backedUpAt: string, count: number) {
  // A day's margin covers every time zone.
  const [firstYear, lastYear] = [
    new Date(Date.parse(backedUpAt) - DAY_MS).getUTCFullYear(),
    new Date(Date.now() + DAY_MS).getUTCFullYear(),
  ];
  const names = [];
  for (let year = firstYear; year <= lastYear; year++)
    names.push(numberSeries('quotation', `${year}`), numberSeries('order', `${year}`));
  for (const { orgId } of await db.selectFrom('orgStates').select('orgId').execute()) {
    await db
      .insertInto('counters')
      .values(names.map((name) => ({ orgId, name, value: count })))
      .onConflict((conflict) =>
        conflict.columns(['orgId', 'name']).doUpdateSet((eb) => ({ value: eb('counters.value', '+', count) })),
      )
      .execute();
  }
}
