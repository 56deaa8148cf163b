import { definitionOf, type AnyRow, type TableName } from '../database/tables';
import { roundMoney } from '../money/amounts';

/** One field's change, as history keeps it. A key of a map is named `column.key`. */
export interface FieldEdit {
  table: TableName;
  recordId: string;
  field: string;
  from: unknown;
  to: unknown;
  lost: boolean;
}

type Values = Record<string, unknown>;

export const editTimeOf = (row: AnyRow, field: string) => row.fieldTimes[field] ?? row.createdAt;

const same = (a: unknown, b: unknown) => a === b || (typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b));

/** The units that merge on their own: each column, and each key of a map. */
export function* splitByKey(table: TableName, row: AnyRow, fields: object) {
  const { columns } = definitionOf(table);
  for (const [name, value] of Object.entries(fields)) {
    const column = columns[name];
    if (value === undefined) continue;
    if (!column) throw new Error(`${table} has no column ${name}`);
    if (column.kind !== 'map') {
      yield { column, name, key: undefined, field: name, current: row[name], value: value as unknown };
      continue;
    }
    for (const [key, entry] of Object.entries(value as Values)) {
      yield { column, name, key, field: `${name}.${key}`, current: (row[name] as Values)[key] ?? null, value: entry };
    }
  }
}

/** The columns to store when `fields` are set at a given time, and the edits that history should keep. */
export function mergeFields(table: TableName, row: AnyRow, fields: Values, at: string, currency: string) {
  const next: AnyRow = { ...row };
  const times: Record<string, string> = {};
  const edits: FieldEdit[] = [];
  for (const { column, name, key, field, current, value: given } of splitByKey(table, row, fields)) {
    const value = column.kind === 'money' ? roundMoney(given as string, currency) : given;
    // Setting a field to what it holds still counts as its latest edit.
    if (!column.derived && at > editTimeOf(row, field)) times[field] = at;
    if (same(current, value)) continue;
    next[name] = key === undefined ? value : { ...(next[name] as Values), [key]: value };
    if (!column.derived) edits.push({ table, recordId: row.id, field, from: current, to: value, lost: false });
  }
  if (Object.keys(times).length > 0) {
    next.fieldTimes = { ...next.fieldTimes, ...times };
    if (at > next.updatedAt) next.updatedAt = at;
  }
  Object.assign(next, definitionOf(table).derive?.(next));
  const changed: Values = {};
  for (const name in next) if (!same(row[name], next[name])) changed[name] = next[name];
  return { changed, edits };
}
