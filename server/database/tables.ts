import type { Tables } from '@sales-crm/core/database/tables';
import type { Ping } from '@sales-crm/core/location/schema';
import type { Role } from '@sales-crm/core/team/schema';
import type { ImportProgress } from '@sales-crm/core/transfer/contract';
import type { Kysely } from 'kysely';

/** The shared tables, and those that never leave the server. */
export interface ServerTables extends Tables {
  /** The row that every write locks. `epoch` changes when a backup is restored. */
  orgStates: { orgId: string; stamp: number; directoryStamp: number; epoch: number };
  /** Each record's direct readers; an organisation's id stands for all its users. Former readers have `current` 0. */
  readers: { recordId: string; tableName: string; userId: string; orgId: string; stamp: number; current: number };
  /** What became of each outbox item. `written` lists the records it changed, as JSON. */
  verdicts: { userId: string; id: string; stamp: number; code: string | null; reason: string | null; written: string };
  /** `head`, `plan` and `removedUpTo` are JSON, as are a chunk's `rows` and a refusal's `cells`. */
  imports: ImportProgress & {
    orgId: string;
    userId: string;
    head: string;
    plan: string | null;
    removedUpTo: string | null;
  };
  importChunks: { importId: string; position: number; rows: string };
  importRefusals: { importId: string; row: number; reason: string; cells: string };
  counters: { orgId: string; name: string; value: number };
  notifications: {
    id: string;
    orgId: string;
    userId: string;
    title: string;
    body: string;
    data: string;
    createdAt: string;
    deliveredAt: string | null;
    series: string | null;
    seriesCount: number | null;
    /** Whose edits made a series, and until when it waits for the rest of them. */
    senderId: string | null;
    heldUntil: string | null;
  };
  /** `flagged` marks a position of poor accuracy. */
  locationPings: Ping & { orgId: string; userId: string; flagged: number };
  credentials: { userId: string; orgId: string; email: string; passwordHash: string; pushToken: string | null };
  refreshTokens: { hash: string; userId: string; orgId: string; parentHash: string | null; expiresAt: string };
  invites: {
    id: string;
    orgId: string;
    codeHash: string;
    role: Role;
    managerId: string | null;
    createdBy: string;
    expiresAt: string;
  };
  resetCodes: { userId: string; orgId: string; codeHash: string; expiresAt: string };
  /** Recent tries at signing in, by a hash of who tried what. `resetAt` is in milliseconds. */
  attempts: { key: string; userId: string | null; count: number; resetAt: number };
  secrets: { name: string; value: string };
}

export type ServerDatabase = Kysely<ServerTables>;

/** A database, with the few things that differ between SQLite and PostgreSQL. */
export interface Engine {
  db: ServerDatabase;
  /** Runs reads that all see the database as it was at one moment. */
  snapshot<Result>(read: (db: ServerDatabase) => Promise<Result>): Promise<Result>;
  /** Every row of a table, some at a time. Call it inside a snapshot. */
  scan(db: ServerDatabase, table: string): AsyncIterable<Record<string, unknown>[]>;
}
