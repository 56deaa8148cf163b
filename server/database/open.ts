import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { migrate } from '@sales-crm/core/database/migrate';
import { sharedMigrations } from '@sales-crm/core/database/migrations/index';
import type { Settings } from '../settings';
import { serverMigrations } from './migrations/index';
import type { Engine } from './tables';

type Whereabouts = Pick<Settings, 'databaseUrl' | 'dataDir'>;

/** In the order that they are applied. */
export const migrationSeries = { shared: sharedMigrations, server: serverMigrations };

/** Brings a database up to date, or closes it and throws. */
export async function migrated(engine: Engine) {
  try {
    for (const [series, migrations] of Object.entries(migrationSeries)) await migrate(engine.db, series, migrations);
    return engine;
  } catch (error) {
    await engine.db.destroy();
    throw error;
  }
}

/** Connects to the configured database as it is. Each engine's library is loaded only when it is the one in use. */
export async function connectEngine({ databaseUrl, dataDir }: Whereabouts, { mustExist = false } = {}) {
  if (databaseUrl) return (await import('./postgres')).postgresEngine(databaseUrl);
  const file = join(dataDir, 'crm.sqlite');
  if (mustExist && !existsSync(file)) throw new Error(`There is no database in ${dataDir}. Check CRM_DATA_DIR.`);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return (await import('./sqlite')).sqliteEngine(file);
}

export const openEngine = async (whereabouts: Whereabouts) => migrated(await connectEngine(whereabouts));
