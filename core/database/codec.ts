import { fromMinorUnits, toMinorUnits } from '../money/amounts';
import type { Column } from './columns';
import { definitionOf, tableNames, type Row, type TableName, type Tables } from './tables';

type Values = Record<string, unknown>;

const convertedColumns = Object.fromEntries(
  tableNames.map((table) => [
    table,
    Object.entries(definitionOf(table).columns).filter(([, { kind }]) => kind !== 'plain'),
  ]),
) as Record<TableName, [string, Column][]>;

function convert(table: TableName, values: object, change: (kind: Column['kind'], value: unknown) => unknown) {
  const result: Values = { ...values };
  for (const [name, { kind }] of convertedColumns[table]) {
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

/** Turns a record, or some of its fields, into what SQL holds. */
export function encodeRow(table: TableName, fields: object, currency: string): Values {
  return convert(table, fields, (kind, value) => {
    if (kind === 'bool') return value ? 1 : 0;
    if (kind === 'money') return toMinorUnits(value as string, currency);
    return JSON.stringify(value);
  });
}
