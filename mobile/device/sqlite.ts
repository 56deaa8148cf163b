import type { SqliteConnection } from '@sales-crm/core/database/sqliteDialect';
import { openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';
import { Platform } from 'react-native';

export async function connectPhoneSqlite(): Promise<SqliteConnection> {
  const sqlite = await openDatabaseAsync('sales-crm.db');
  // The browser's file system cannot share memory between connections, which WAL needs.
  const journal = Platform.OS === 'web' ? 'pragma locking_mode = exclusive' : 'pragma journal_mode = wal';
  await sqlite.execAsync(
    `${journal}; pragma busy_timeout = 5000; pragma cache_size = -65536; pragma temp_store = memory`,
  );
  return {
    query: (sql, parameters) => sqlite.getAllAsync(sql, parameters as SQLiteBindValue[]),
    close: () => sqlite.closeAsync(),
  };
}
