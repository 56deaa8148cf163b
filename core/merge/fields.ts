import { z } from 'zod';
import * as inputs from '../changes/inputs';
import type { CustomValues } from '../customFields/schema';
import type { AnyRow } from '../database/tables';

export type MergeTable = 'leads' | 'accounts';

/** Sent on the record that stays. `take` names the fields whose value comes from the other. */
export const mergeInput = z.strictObject({
  id: inputs.id('Record to merge'),
  take: z.array(inputs.text('Field')).max(200).optional(),
});

/** The fields of which only one value can stay. Tags, notes and "do not contact" are combined instead. */
const CHOSEN: Record<MergeTable, string[]> = {
  leads: ['company', 'contactName', 'jobTitle', 'phone', 'email', 'source', 'status'],
  accounts: [
    'name',
    'industry',
    'phone',
    'email',
    'website',
    'address',
    'lat',
    'billingAddress',
    'taxNumber',
    'taxExempt',
    'paymentTerms',
  ],
};

/** A field that means nothing without another, and so goes wherever that one does. */
export const companionOf: Partial<Record<string, string>> = { lat: 'lng', status: 'disqualifiedReason' };

export const customIdOf = (field: string) => /^custom\.(.+)/.exec(field)?.[1];

export function valueOf(row: AnyRow, field: string) {
  const customId = customIdOf(field);
  return customId ? ((row.custom as CustomValues)[customId] ?? null) : row[field];
}

export const isBlank = (value: unknown) => value === null || value === '';

export const mergeableFields = (table: MergeTable, other: AnyRow) => [
  ...CHOSEN[table],
  ...Object.keys(other.custom as CustomValues).map((id) => `custom.${id}`),
];

/** The fields that both records have filled in, differently. A blank one needs no choice: it takes the other's value. */
export const conflictingFields = (table: MergeTable, kept: AnyRow, other: AnyRow) =>
  mergeableFields(table, other).filter(
    (field) =>
      !isBlank(valueOf(kept, field)) &&
      !isBlank(valueOf(other, field)) &&
      [field, companionOf[field] ?? field].some((part) => valueOf(kept, part) !== valueOf(other, part)),
  );
