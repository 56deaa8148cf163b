import { sql, type Kysely } from 'kysely';

/** Column types that mean the same on SQLite and PostgreSQL. */
type SqlType = `${'text' | 'integer' | 'bigint' | 'double precision'}${'' | ' not null'}`;

export type Migrating = Kysely<unknown>;

interface TableShape {
  columns: Record<string, SqlType>;
  primaryKey?: string[];
  indexes?: string[][];
}

export async function createTable(
  db: Migrating,
  name: string,
  { columns, primaryKey = ['id'], indexes = [] }: TableShape,
) {
  const definitions = Object.entries(columns).map(([column, type]) => sql`${sql.id(column)} ${sql.raw(type)}`);
  const key = sql.join(primaryKey.map((column) => sql.id(column)));
  await sql`create table ${sql.id(name)} (${sql.join(definitions)}, primary key (${key}))`.execute(db);
  for (const [position, index] of indexes.entries()) {
    await db.schema
      .createIndex(`${name}Index${position + 1}`)
      .on(name)
      .columns(index)
      .execute();
  }
}

/** Landed migrations depend on these columns, so a new common column needs a migration of its own. */
export const createSyncedTable = (db: Migrating, name: string, columns: TableShape['columns'], indexes: string[][]) =>
  createTable(db, name, {
    indexes,
    columns: {
      id: 'text not null',
      orgId: 'text not null',
      createdAt: 'text not null',
      updatedAt: 'text not null',
      deletedAt: 'text',
      deletedWith: 'text',
      fieldTimes: 'text not null',
      ...columns,
    },
  });
