import { definitionOf, type TableName } from '@sales-crm/core/database/tables';
import { sql } from 'kysely';
import type { PhoneDatabase } from './phoneTables';

/** A list of any length as one bound value, for `in`. */
export const listOf = (values: Iterable<string>) =>
  sql<string>`(select value from json_each(${JSON.stringify([...values])}))`;

/** Writes stored rows in one statement: crossing to SQLite once per row is ten times slower. */
export async function replaceRows(db: PhoneDatabase, table: TableName, rows: Record<string, unknown>[]) {
  if (rows.length === 0) return;
  const names = Object.keys(definitionOf(table).columns);
  const values = JSON.stringify(rows.map((row) => names.map((name) => row[name])));
  const columns = sql.join(names.map((name) => sql.id(name)));
  const cells = sql.raw(names.map((_, index) => `value ->> ${index}`).join());
  await sql`replace into ${sql.id(table)} (${columns}) select ${cells} from json_each(${values})`.execute(db);
}

export async function deleteRows(db: PhoneDatabase, table: TableName, ids: string[]) {
  if (ids.length > 0) await sql`delete from ${sql.id(table)} where id in ${listOf(ids)}`.execute(db);
}
