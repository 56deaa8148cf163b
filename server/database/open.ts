import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { migrate } from '@sales-crm/core/database/migrate';
import { sharedMigrations } from '@sales-crm/core/database/migrations/index';
import type { Settings } from '../settings';
import { serverMigrations } from './migrations/index';
import type { Engine } from './tables';

/** Brings a database up to date, or closes it and throws. */
export async function migrated(engine: Engine) {
  try {
    await migrate(engine.db, 'shared', sharedMigrations);
    await migrate(engine.db, 'server', serverMigrations);
    return engine;
  } catch (error) {
    await engine.db.destroy();
    throw error;
  }
}

/** Opens the configured database. Each engine's library is loaded only when it is the one in use. */
export async function openEngine({ databaseUrl, dataDir }: Pick<Settings, 'databaseUrl' | 'dataDir'>) {
  if (databaseUrl) return migrated((await import('./postgres')).postgresEngine(databaseUrl));
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return migrated((await import('./sqlite')).sqliteEngine(join(dataDir, 'crm.sqlite')));
}
