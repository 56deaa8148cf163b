import type { SqliteConnection } from '@sales-crm/core/database/sqliteDialect';
import { openDatabaseAsync, type SQLiteBindValue, type SQLiteStatement } from 'expo-sqlite';
import { Platform } from 'react-native';

const MAX_STATEMENTS = 300;

export async function connectPhoneSqlite(): Promise<SqliteConnection> {
  const sqlite = await openDatabaseAsync('sales-crm.db');
  // A browser pays for each read and write of a file rather than for its size, so pages are large there.
  // Its file system cannot share memory between connections, which WAL needs.
  const journal =
    Platform.OS === 'web' ? 'pragma page_size = 65536; pragma locking_mode = exclusive' : 'pragma journal_mode = wal';
  await sqlite.execAsync(
    `${journal}; pragma busy_timeout = 5000; pragma cache_size = -65536; pragma temp_store = memory`,
  );
  // Each call crosses to another thread. A statement that stays prepared takes one to three crossings, not five.
  const statements = new Map<string, SQLiteStatement>();
  async function forgetStatements() {
    // Finalising repeats the error of a statement's last run, which its caller has already had.
    await Promise.allSettled([...statements.values()].map((statement) => statement.finalizeAsync()));
    statements.clear();
  }
  return {
    async query(sql, parameters) {
      if (statements.size >= MAX_STATEMENTS) await forgetStatements();
      const statement = statements.get(sql) ?? (await sqlite.prepareAsync(sql));
      statements.set(sql, statement);
      return (await statement.executeAsync(parameters as SQLiteBindValue[])).getAllAsync();
    },
    close: () => forgetStatements().then(() => sqlite.closeAsync()),
  };
}
