import { z } from 'zod';
import * as inputs from '../changes/inputs';
import { column, defineTable } from '../database/columns';

export const customFields = defineTable({
  tableName: column.oneOf<'leads' | 'accounts' | 'deals'>('leads'),
  label: column.text(),
  type: column.oneOf<'text' | 'number' | 'date' | 'choice' | 'yesNo'>('text'),
  choices: column.json<string[]>([]),
  order: column.number(),
});

export type CustomValue = string | boolean | null;

/** A record's custom values by field id. An edit sends only the ones it changed. */
export const customValuesInput = z
  .record(inputs.id('Custom field'), z.union([inputs.text('Value', 2000), z.boolean(), z.null()]))
  .optional();
