import type { z } from 'zod';
import { targetId, type targetInput } from './schema';

export const addMonthsTo = (month: string, count: number) =>
  new Date(Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5)) - 1 + count)).toISOString().slice(0, 7);

/** The edits that give a person the same target for a run of months. */
export const targetEdits = (first: z.input<typeof targetInput>, months: number) =>
  Array.from({ length: months }, (_, index) => {
    const month = addMonthsTo(first.month, index);
    return { table: 'targets' as const, id: targetId(first.userId, month), payload: { ...first, month } };
  });
