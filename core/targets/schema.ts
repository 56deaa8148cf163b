import { z } from 'zod';
import { derivedId } from '../changes/ids';
import * as inputs from '../changes/inputs';
import { column, defineTable } from '../database/columns';

export const targets = defineTable({
  userId: column.text(),
  /** `YYYY-MM`. */
  month: column.text(),
  /** Decimal text, since a target can be set before the currency is locked. */
  amount: column.text('0'),
});

export const targetInput = z.strictObject({
  userId: inputs.id('Person'),
  month: z.string('Month required').regex(/^(19|2\d)\d\d-(0[1-9]|1[0-2])$/, 'Month must be written like 2030-01'),
  amount: inputs.amount('Target'),
});

/** One id per person and month, so that two phones setting the same target edit one record. */
export const targetId = (userId: string, month: string) => derivedId('target', userId, month);
