import { Migrator, type Kysely, type Migration } from 'kysely';

/** Applies what is missing of one numbered series of migrations, all or nothing. */
export async function migrate<Schema>(db: Kysely<Schema>, series: string, migrations: Record<string, Migration['up']>) {
  const named = Object.fromEntries(Object.entries(migrations).map(([name, up]) => [name, { up }]));
  const { error } = await new Migrator({
    db,
    migrationTableName: `${series}Migrations`,
    migrationLockTableName: 'migrationLock',
    provider: { getMigrations: async () => named },
  }).migrateToLatest();
  if (error instanceof Error && error.message.includes('previously executed migration'))
    throw new Error('This database was written by a newer release. Upgrade to open it; nothing was changed.');
  if (error) throw error;
}
