import { fromMinorUnits, toMinorUnits } from '../money/amounts';
import type { Column } from './columns';
import { definitionOf, tableNames, type Row, type TableName, type Tables } from './tables';

type Values = Record<string, unknown>;

const columnLists = (isListed: (column: Column) => boolean) =>
  Object.fromEntries(
    tableNames.map((table) => [
      table,
      Object.entries(definitionOf(table).columns)
        .filter(([, column]) => isListed(column))
        .map(([name, column]) => ({ name, ...column })),
    ]),
  ) as Record<TableName, (Column & { name: string })[]>;

export const columnsOf = columnLists(() => true);
const convertedColumns = columnLists(({ kind }) => kind !== 'plain');

function convert(table: TableName, values: object, change: (kind: Column['kind'], value: unknown) => unknown) {
  const result: Values = { ...values };
  for (const { name, kind } of convertedColumns[table]) {
    if (result[name] !== undefined) result[name] = change(kind, result[name]);
  }
  return result;
}

/** Turns a stored row into a record. Extra columns, as from a join, pass through. */
export function decodeRow<T extends TableName, Stored extends Partial<Tables[T]>>(
  table: T,
  stored: Stored,
  currency: string,
) {
  return convert(table, stored, (kind, value) => {
    if (kind === 'bool') return value === 1;
    if (kind === 'money') return fromMinorUnits(value as number, currency);
    return JSON.parse(value as string);
  }) as { [K in keyof Stored]: K extends keyof Row<T> ? Row<T>[K] : Stored[K] };
}

/** Turns one field into what SQL holds. */
export function encodeValue(kind: Column['kind'], value: unknown, currency: string) {
  if (kind === 'plain') return value;
  if (kind === 'bool') return value ? 1 : 0;
  return kind === 'money' ? toMinorUnits(value as string, currency) : JSON.stringify(value);
}

/** Turns a record, or some of its fields, into what SQL holds. */
export const encodeRow = (table: TableName, fields: object, currency: string): Values =>
  convert(table, fields, (kind, value) => encodeValue(kind, value, currency));
