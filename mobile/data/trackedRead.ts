import type { Reading } from '@sales-crm/core/database/reading';
import { sqliteDialect } from '@sales-crm/core/database/sqliteDialect';
import { tableNames, type TableName, type Tables } from '@sales-crm/core/database/tables';
import { CompiledQuery, Kysely } from 'kysely';
import type { LocalStore } from './LocalStore';

/** Runs a core query and notes which tables its SQL named, so that it can be run again when one changes. */
export async function trackedRead<Result>(store: LocalStore, query: (reading: Reading) => Promise<Result>) {
  if (!store.viewer) throw new Error('The organisation has not loaded yet.');
  const tables = new Set<TableName>();
  const dialect = sqliteDialect({
    async query(sql, parameters) {
      for (const table of tableNames) if (sql.includes(table)) tables.add(table);
      return (await store.db.executeQuery(CompiledQuery.raw(sql, [...parameters]))).rows;
    },
    close() {},
  });
  const result = await query({ ...store.viewer, db: new Kysely<Tables>({ dialect }), now: store.now() });
  return { result, tables: [...tables] };
}
