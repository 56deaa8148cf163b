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

/** What a SQLite library must supply. It may be given several reads at once. Row counts are not reported: use `returning` to learn what a write touched. */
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

/** Gives turns in the order asked. Shared turns that follow one another overlap; any other turn is had alone. */
class Turns {
  private lastAlone: Promise<unknown> = Promise.resolve();
  private all: Promise<unknown> = Promise.resolve();

  /** Waits for a turn, and gives the function that ends it. */
  async take({ isShared = false } = {}) {
    const before = isShared ? this.lastAlone : this.all;
    let end = () => {};
    const ended = new Promise<void>((resolve) => (end = resolve));
    this.all = this.all.then(() => ended);
    if (!isShared) this.lastAlone = this.all;
    await before;
    return end;
  }
}

const isRead = (sql: string) => /^\s*(select|with)\b/.test(sql);

/** One caller's use of the single connection. A transaction has it alone; reads outside one overlap. */
class Use implements DatabaseConnection {
  private endTransactionTurn: (() => void) | undefined;

  constructor(
    private readonly sqlite: SqliteConnection,
    private readonly turns: Turns,
  ) {}

  async executeQuery<R>({ sql, parameters }: CompiledQuery): Promise<QueryResult<R>> {
    const endTurn = this.endTransactionTurn ? undefined : await this.turns.take({ isShared: isRead(sql) });
    try {
      return { rows: (await this.sqlite.query(sql, parameters)) as R[] };
    } finally {
      endTurn?.();
    }
  }

  streamQuery(): never {
    throw new Error('Streaming would hold the only connection; read in pages instead.');
  }

  async begin({ accessMode }: TransactionSettings) {
    this.endTransactionTurn ??= await this.turns.take();
    await this.sqlite.query(accessMode === 'read only' ? 'begin' : 'begin immediate', []);
  }

  release() {
    this.endTransactionTurn?.();
  }
}

function driverOf(sqlite: SqliteConnection): Driver {
  const turns = new Turns();
  return {
    async init() {},
    acquireConnection: async () => new Use(sqlite, turns),
    releaseConnection: async (use: Use) => use.release(),
    beginTransaction: (use: Use, settings) => use.begin(settings),
    async commitTransaction(use) {
      await use.executeQuery(CompiledQuery.raw('commit'));
    },
    async rollbackTransaction(use) {
      // After a full disk SQLite has already rolled back, and its complaint would hide the real error.
      await use.executeQuery(CompiledQuery.raw('rollback')).catch(() => undefined);
    },
    async destroy() {
      const endTurn = await turns.take();
      await Promise.resolve(sqlite.close()).finally(endTurn);
    },
  };
}

// Shared, because compiled queries are cached per adapter.
const adapter = new TransactionalAdapter();

export const sqliteDialect = (sqlite: SqliteConnection): Dialect => ({
  createAdapter: () => adapter,
  createDriver: () => driverOf(sqlite),
  createIntrospector: (db) => new SqliteIntrospector(db),
  createQueryCompiler: () => new SqliteQueryCompiler(),
});
