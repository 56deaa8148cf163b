// Runs a command with TEST_DATABASE_URL pointing at a throwaway PostgreSQL cluster on loopback.
import { spawnSync } from 'node:child_process';
import { startPostgres } from './postgres.js';

const [command, ...args] = process.argv.slice(2);
const cluster = await startPostgres();
const { status } = spawnSync(command, args, {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: cluster.url },
});
cluster.remove();
process.exit(status ?? 1);
