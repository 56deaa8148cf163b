import { sqliteDialect, type SqliteConnection } from '@sales-crm/core/database/sqliteDialect';
import Sqlite from 'better-sqlite3';
import { Kysely } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Engine, ServerTables } from './tables';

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
  const statements = new LRUCache<string, Sqlite.Statement>({ max: 400, memoMethod: (sql) => sqlite.prepare(sql) });
  return {
    query(sql, parameters) {
      const statement = statements.memo(sql);
      if (statement.reader) return statement.all(parameters);
      statement.run(parameters);
      return [];
    },
    close: () => void sqlite.close(),
  };
}

export function sqliteEngine(file: string): Engine {
  const db = new Kysely<ServerTables>({ dialect: sqliteDialect(connectSqlite(file)) });
  return { db, snapshot: (read) => db.transaction().setAccessMode('read only').execute(read) };
}
