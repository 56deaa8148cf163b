import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Engine, ServerDatabase, ServerTables } from './tables';

// Stamps, counts and minor units all stay below 2^53; sums, which may not, are cast to text.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

async function* scan(db: ServerDatabase, table: string) {
  await sql`declare scanning cursor for select * from ${sql.id(table)}`.execute(db);
  for (;;) {
    const { rows } = await sql<Record<string, unknown>>`fetch 500 from scanning`.execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close scanning`.execute(db);
}

export function postgresEngine(connectionString: string): Engine {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // A dropped connection fails its query and is replaced; unheard, the event would end the process.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  const db = new Kysely<ServerTables>({ dialect: new PostgresDialect({ pool }) });
  return {
    db,
    scan,
    snapshot: (read) => db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(read),
  };
}
