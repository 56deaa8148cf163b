import { sqliteDialect, type SqliteConnection } from '@sales-crm/core/database/sqliteDialect';
import Sqlite from 'better-sqlite3';
import { Kysely, sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Engine, ServerDatabase, ServerTables } from './tables';

export function connectSqlite(file: string): SqliteConnection {
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  // An acknowledged write must survive a power cut.
  sqlite.pragma('synchronous = FULL');
  // Savepoints journal to a temporary file otherwise.
  sqlite.pragma('temp_store = MEMORY');
  // Fewer, larger checkpoints write a page that many commits touched only once.
  sqlite.pragma('wal_autocheckpoint = 16000');
  sqlite.pragma('cache_size = -32000');
  const statements = new LRUCache<string, Sqlite.Statement>({ max: 400, memoMethod: (text) => sqlite.prepare(text) });
  return {
    query(text, parameters) {
      const statement = statements.memo(text);
      if (statement.reader) return statement.all(parameters);
      statement.run(parameters);
      return [];
    },
    close: () => void sqlite.close(),
  };
}

async function* scan(db: ServerDatabase, table: string) {
  for (let after: number | undefined = 0; ;) {
    const page = sql<{
      scanned: number;
    }>`select rowid as scanned, * from ${sql.id(table)} where rowid > ${after} order by rowid limit 500`;
    const rows: { scanned: number }[] = (await page.execute(db)).rows;
    after = rows.at(-1)?.scanned;
    if (after === undefined) return;
    yield rows.map(({ scanned: _, ...row }) => row);
  }
}

export function sqliteEngine(file: string): Engine {
  const db = new Kysely<ServerTables>({ dialect: sqliteDialect(connectSqlite(file)) });
  return { db, scan, snapshot: (read) => db.transaction().setAccessMode('read only').execute(read) };
}
