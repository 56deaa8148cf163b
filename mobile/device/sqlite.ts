import type { SqliteConnection } from '@sales-crm/core/database/sqliteDialect';
import { openDatabaseAsync, type SQLiteBindValue, type SQLiteStatement } from 'expo-sqlite';
import { Platform } from 'react-native';

const MAX_STATEMENTS = 300;
const SETTINGS = [
  'journal_mode = wal',
  'synchronous = full',
  'busy_timeout = 5000',
  'cache_size = -65536',
  'temp_store = memory',
];
const IN_A_BROWSER = [
  // Its file system has no shared memory, without which a write-ahead log needs the file to itself.
  'locking_mode = exclusive',
  // It pays for each read and write of a file rather than for its size.
  'page_size = 65536',
  // The next start reads the whole log.
  'wal_autocheckpoint = 200',
];

export async function connectPhoneSqlite(): Promise<SqliteConnection> {
  const sqlite = await openDatabaseAsync('sales-crm.db');
  await sqlite.execAsync(
    [...(Platform.OS === 'web' ? IN_A_BROWSER : []), ...SETTINGS].map((each) => `pragma ${each};`).join(''),
  );
  // Each call crosses to another thread. A statement that stays prepared takes one to three crossings, not five.
  // One that is running is out of this map, which leaves the longest unused first and lets the same SQL run twice at once.
  const idle = new Map<string, SQLiteStatement>();
  async function forget(sql: string | undefined = '') {
    const statement = idle.get(sql);
    idle.delete(sql);
    // Finalising repeats the error of a statement's last run, which its caller has already had.
    await statement?.finalizeAsync().catch(() => undefined);
  }
  return {
    async query(sql, parameters) {
      const kept = idle.get(sql);
      idle.delete(sql);
      const statement = kept ?? (await sqlite.prepareAsync(sql));
      try {
        return await (await statement.executeAsync(parameters as SQLiteBindValue[])).getAllAsync();
      } finally {
        void forget(idle.has(sql) || idle.size < MAX_STATEMENTS ? sql : idle.keys().next().value);
        idle.set(sql, statement);
      }
    },
    close: () => Promise.all([...idle.keys()].map(forget)).then(() => sqlite.closeAsync()),
  };
}
