import {
  CompiledQuery,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
  type TransactionSettings,
} from 'kysely';

/** What a SQLite library must supply. Row counts are not reported: use `returning` to learn what a write touched. */
export interface SqliteConnection {
  query(sql: string, parameters: readonly unknown[]): unknown[] | Promise<unknown[]>;
  close(): void | Promise<void>;
}

class TransactionalAdapter extends SqliteAdapter {
  // SQLite can roll back schema changes, so a migration that is cut short leaves nothing behind.
  override get supportsTransactionalDdl() {
    return true;
  }
}

/** One connection behind one queue, so that transactions never overlap. */
class QueuedDriver implements Driver, DatabaseConnection {
  private tail: Promise<void> = Promise.resolve();
  private release = () => {};

  constructor(private readonly sqlite: SqliteConnection) {}

  async init() {}

  async acquireConnection() {
    const previous = this.tail;
    let release = () => {};
    this.tail = new Promise((resolve) => (release = resolve));
    await previous;
    this.release = release;
    return this;
  }

  async releaseConnection() {
    this.release();
  }

  async executeQuery<R>({ sql, parameters }: CompiledQuery): Promise<QueryResult<R>> {
    return { rows: (await this.sqlite.query(sql, parameters)) as R[] };
  }

  streamQuery(): never {
    throw new Error('Streaming would hold the only connection; read in pages instead.');
  }

  async beginTransaction(_: DatabaseConnection, { accessMode }: TransactionSettings) {
    await this.executeQuery(CompiledQuery.raw(accessMode === 'read only' ? 'begin' : 'begin immediate'));
  }

  async commitTransaction() {
    await this.executeQuery(CompiledQuery.raw('commit'));
  }

  async rollbackTransaction() {
    // After a full disk SQLite has already rolled back, and its complaint would hide the real error.
    await this.executeQuery(CompiledQuery.raw('rollback')).catch(() => undefined);
  }

  async destroy() {
    await this.tail;
    await this.sqlite.close();
  }
}

// Shared, because compiled queries are cached per adapter.
const adapter = new TransactionalAdapter();

export const sqliteDialect = (sqlite: SqliteConnection): Dialect => ({
  createAdapter: () => adapter,
  createDriver: () => new QueuedDriver(sqlite),
  createIntrospector: (db) => new SqliteIntrospector(db),
  createQueryCompiler: () => new SqliteQueryCompiler(),
});
