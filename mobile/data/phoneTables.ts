import { migrate } from '@sales-crm/core/database/migrate';
import { sharedMigrations } from '@sales-crm/core/database/migrations/index';
import { sqliteDialect, type SqliteConnection } from '@sales-crm/core/database/sqliteDialect';
import type { TableName, Tables } from '@sales-crm/core/database/tables';
import { Kysely, type Generated } from 'kysely';
import { phoneMigrations } from './migrations/index';

/** The shared tables, and those that only the phone holds. */
export interface PhoneTables extends Tables {
  outbox: {
    seq: Generated<number>;
    id: string;
    userId: string;
    tableName: TableName;
    recordId: string;
    op: 'upsert' | 'delete';
    payload: string;
    /** Whether it made its record, rather than edited one. */
    creates: number;
    dependsOn: string;
    attempts: number;
    /** An accepted item stays, and is replayed, until a pull holds its effect. */
    state: 'waiting' | 'accepted' | 'failed';
    reason: string | null;
  };
  /** The server's version, as stored JSON, of each row that an item touched; null where `madeBy` made the row. */
  kept: { recordId: string; tableName: TableName; row: string | null; madeBy: string | null };
  /** Small values by name, such as the sync cursor. */
  notes: { name: string; value: string };
}

export type PhoneDatabase = Kysely<PhoneTables>;

export async function openPhoneDatabase(connection: SqliteConnection): Promise<PhoneDatabase> {
  const db = new Kysely<PhoneTables>({ dialect: sqliteDialect(connection) });
  await migrate(db, 'shared', sharedMigrations);
  await migrate(db, 'phone', phoneMigrations);
  return db;
}
