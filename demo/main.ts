import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { serve } from '../server/cli/serve';
import { readSettings } from '../server/settings';
import { PASSWORD } from './client';
import { seedDemo } from './seed';

const dataDir = mkdtempSync(join(tmpdir(), 'sales-crm-demo-'));
process.on('exit', () => rmSync(dataDir, { recursive: true, force: true }));

const { address } = await serve(readSettings({ PORT: process.env.PORT, CRM_DATA_DIR: dataDir }), resolve('dist/web'));
const { admin, manager, rep } = await seedDemo(address);
console.log('The demo is ready. Its data is thrown away when you stop it. Sign in as:');
for (const { session } of [rep, manager, admin])
  console.log(`  ${session.user.role.padEnd(8)} ${session.user.email}  ${PASSWORD}`);
