import type { Change } from '../changes/Change';
import * as inputs from '../changes/inputs';
import { invalid } from '../changes/refusal';
import type { Row } from '../database/tables';
import { nameKey } from '../text/search';
import { listCustomFields } from './queries';
import type { CustomisableTable, CustomValue, CustomValues } from './schema';

const NUMBER = /^-?(\d{1,15}(\.\d{0,6})?|\.\d{1,6})$/;

function problemWith({ type, label, choices }: Row<'customFields'>, value: CustomValue) {
  if (value === null) return undefined;
  if (type === 'yesNo') return typeof value === 'boolean' ? undefined : `${label} must be yes or no`;
  if (typeof value !== 'string') return `${label} cannot be yes or no`;
  if (type === 'number' && !NUMBER.test(value)) return `${label} must be a number`;
  if (type === 'choice' && !choices.includes(value)) return `${label} must be one of: ${choices.join(', ')}`;
  return type === 'date' ? inputs.date(label).safeParse(value).error?.issues[0]?.message : undefined;
}

/** Refuses a value that does not fit its field. A removed field still takes one, so that an offline edit is not lost. */
export async function checkCustomValues(change: Change, table: CustomisableTable, values: CustomValues | undefined) {
  for (const [id, value] of Object.entries(values ?? {})) {
    const field = await change.get('customFields', id);
    if (field?.tableName !== table) throw invalid('This record has no such custom field.');
    const problem = problemWith(field, value);
    if (problem) throw invalid(problem, `custom.${id}`);
  }
}

/** A lead's custom values, under the ids of the fields of another table that have the same label and type. */
export async function carryOverCustomValues(change: Change, leadValues: CustomValues, table: 'accounts' | 'deals') {
  const carried: CustomValues = {};
  if (Object.keys(leadValues).length === 0) return carried;
  const reading = { db: change.db, org: change.viewer.org };
  const sources = await listCustomFields(reading, { table: 'leads' });
  for (const target of await listCustomFields(reading, { table })) {
    const source = sources.find(({ label, type }) => type === target.type && nameKey(label) === nameKey(target.label));
    const value = (source && leadValues[source.id]) ?? null;
    if (value !== null && !problemWith(target, value)) carried[target.id] = value;
  }
  return carried;
}
