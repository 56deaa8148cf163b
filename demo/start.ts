import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { serve } from '../server/cli/serve';
import { readSettings, type Settings } from '../server/settings';
import { PASSWORD } from './client';
import { seedDemo } from './seed';

/** Serves a made-up firm from a throwaway database, and prints its sign-ins. Returns the port. */
export async function startDemo(overrides: Partial<Settings> = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'sales-crm-demo-'));
  process.on('exit', () => rmSync(dataDir, { recursive: true, force: true }));

  const { address } = await serve(
    { ...readSettings({ PORT: process.env.PORT, CRM_DATA_DIR: dataDir }), ...overrides },
    resolve('dist/web'),
  );
  const { port } = new URL(address);
  const { admin, manager, rep } = await seedDemo(`http://127.0.0.1:${port}`);
  console.log('The demo is ready. Its data is thrown away when you stop it. Sign in as:');
  for (const { session } of [rep, manager, admin])
    console.log(`  ${session.user.role.padEnd(8)} ${session.user.email}  ${PASSWORD}`);
  return port;
}
