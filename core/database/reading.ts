import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Viewer } from '../team/directory';
import { searchTerms } from '../text/search';
import { RowStore } from './rows';
import type { Database, Row, TableName } from './tables';

/** What every query is given: the database, who is asking, and the time. */
export interface Reading extends Viewer {
  db: Database;
  now: Date;
}

/** Lists are read a page at a time, never whole. */
export interface Page {
  limit: number;
  offset: number;
}

/** One record by id, deleted or not. For the phone, which holds only what its user may see. */
export async function findRecord<T extends TableName>(
  { db, org }: Reading,
  { table, id }: { table: T; id: string },
): Promise<Row<T> | null> {
  return (await new RowStore(db, org.currency).get(table, id)) ?? null;
}

/** True where a folded `search` column holds every word typed. `%` and `_` are plain characters. */
export function matchesSearch(columnName: string, typed: string): Expression<SqlBool> {
  const holds = (term: string) =>
    sql`${sql.ref(columnName)} like ${`%${term.replace(/[\\%_]/g, '\\$&')}%`} escape '\\'`;
  const clauses = searchTerms(typed).map((spellings) => sql`(${sql.join(spellings.map(holds), sql` or `)})`);
  return clauses.length > 0 ? sql<SqlBool>`(${sql.join(clauses, sql` and `)})` : sql<SqlBool>`1 = 1`;
}

/** True where a user column names the viewer or someone below her. */
export const inTeam = ({ user, team }: Viewer, columnName: string): Expression<SqlBool> =>
  user.role === 'admin' ? sql<SqlBool>`1 = 1` : sql<SqlBool>`${sql.ref(columnName)} in (${sql.join([...team])})`;

/** The name of the customer that a row of `table` is filed under. */
export const customerNameOf = (table: string) =>
  sql<string | null>`(select name from accounts where accounts.id = ${sql.ref(`${table}.accountId`)})`;

/** A sum of minor units as text, which stays exact past 2^53. Read it with `fromMinorUnits`. */
export const sumMinorUnits = (amount: string | Expression<unknown>) =>
  sql<string>`cast(coalesce(sum(${typeof amount === 'string' ? sql.ref(amount) : amount}), 0) as text)`;

export const rowCount = sql<number>`count(*)`.as('count');

/** How many rows a query that selects nothing yet would give. */
export const countRows = async <Schema, From extends keyof Schema>(query: SelectQueryBuilder<Schema, From, object>) =>
  ((await query.select(rowCount).executeTakeFirstOrThrow()) as { count: number }).count;
