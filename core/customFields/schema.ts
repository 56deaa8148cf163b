import { z } from 'zod';
import * as inputs from '../changes/inputs';
import { column, defineTable } from '../database/columns';

export const customisableTables = ['leads', 'accounts', 'deals'] as const;
export type CustomisableTable = (typeof customisableTables)[number];

export const customFieldTypes = ['text', 'number', 'date', 'choice', 'yesNo'] as const;

export const customFields = defineTable({
  tableName: column.oneOf<CustomisableTable>('leads'),
  label: column.text(),
  type: column.oneOf<(typeof customFieldTypes)[number]>('text'),
  choices: column.json<string[]>([]),
  order: column.number(),
});

export const customFieldInput = z.strictObject({
  tableName: inputs.oneOf('Record type', customisableTables),
  label: inputs.requiredText('Label', 60),
  type: inputs.oneOf('Type', customFieldTypes),
  choices: inputs.textList('Choice').optional(),
  order: z.int().min(0).max(1_000_000).optional(),
});

export type CustomValue = string | boolean | null;
export type CustomValues = Record<string, CustomValue>;

const withoutBlanks = (values: Record<string, CustomValue | undefined>): CustomValues =>
  Object.fromEntries(
    Object.entries(values).flatMap(([id, value]) => (value === undefined ? [] : [[id, value === '' ? null : value]])),
  );

/** A record's custom values by field id. An edit sends only the ones it changed, and blank is stored as null. */
export const customValuesInput = z
  .record(inputs.id('Custom field'), z.union([inputs.text('Value', 2000), z.boolean(), z.null()]).optional())
  .transform(withoutBlanks)
  .optional();
