import { invalid } from '@sales-crm/core/changes/refusal';
import type { ImportChoices, ImportKind } from '@sales-crm/core/transfer/contract';
import { peopleOnlyHeaders, requiredFields, wordKey, type Field } from './fields';

/** The positions of the columns that fill each field, best first, by the field's key. */
export type Mapping = Record<string, number[]>;

export function guessColumns(fields: Field[], headers: string[]): Mapping {
  const keys = headers.map(wordKey);
  // "Amount (USD)" is an amount.
  const bareKeys = headers.map((header) => wordKey(header.slice(0, 200).replace(/[([].*[)\]]/, '')));
  const mapping: Mapping = {};
  const taken = new Set<number>();
  function claim({ key, several }: Field, names: string[], among = keys) {
    for (const name of names) {
      for (const [position, header] of among.entries()) {
        if (!name || header !== name || taken.has(position) || (mapping[key] && !several)) continue;
        (mapping[key] ??= []).push(position);
        taken.add(position);
      }
    }
  }
  for (const field of fields) claim(field, field.names.slice(0, 1));
  if (keys.some((key) => peopleOnlyHeaders.includes(key))) for (const field of fields) claim(field, field.personal);
  for (const field of fields) claim(field, field.names);
  for (const field of fields) claim(field, field.names, bareKeys);
  return mapping;
}

/** The guess with a user's corrections. A column that she gives to a field displaces the guessed one. */
export function mapColumns(fields: Field[], headers: string[], corrections: ImportChoices['columns']): Mapping {
  const mapping = guessColumns(fields, headers);
  for (const key in mapping) mapping[key] = mapping[key]?.filter((position) => !(position in corrections)) ?? [];
  for (const [position, key] of Object.entries(corrections)) {
    if (Number(position) >= headers.length) throw invalid(`This file has only ${headers.length} columns.`);
    if (key === null) continue;
    const field = fields.find((each) => each.key === key);
    if (!field) throw invalid(`There is no field "${key}". Choose from: ${fields.map((each) => each.key).join(', ')}.`);
    mapping[key] = [...((field.several && mapping[key]) || []), Number(position)];
  }
  return Object.fromEntries(Object.entries(mapping).filter(([, positions]) => positions.length > 0));
}

/** The labels of the required fields for which `has` finds nothing. */
export const missingFields = (kind: ImportKind, fields: Field[], has: Record<string, unknown>) =>
  requiredFields[kind]
    .filter((group) => group.every((key) => has[key] === undefined))
    .map(([key]) => fields.find((field) => field.key === key)?.label as string);
