import { column, defineTable } from '../database/columns';

export const targets = defineTable({
  userId: column.text(),
  /** `YYYY-MM`. */
  month: column.text(),
  /** Decimal text, since a target can be set before the currency is locked. */
  amount: column.text('0'),
});
