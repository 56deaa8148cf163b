import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// Debian keeps the server's programs off the PATH.
const DEBIAN_HOME = '/usr/lib/postgresql';
const NOBODY = 65534;

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Starts a throwaway PostgreSQL cluster on loopback. */
export async function startPostgres() {
  const bin = existsSync(DEBIAN_HOME) ? join(DEBIAN_HOME, readdirSync(DEBIAN_HOME).sort().at(-1), 'bin') : '';
  const data = mkdtempSync(join(tmpdir(), 'crm-postgres-'));
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : {};
  if (user.uid) chownSync(data, NOBODY, NOBODY);
  const run = (program, ...args) =>
    execFileSync(join(bin, program), ['-D', data, ...args], {
      ...user,
      cwd: data,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  const port = await freePort();
  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c max_connections=300`;
  const start = () => run('pg_ctl', '-w', '-l', join(data, 'log'), '-o', options, 'start');
  const stop = () => run('pg_ctl', '-w', '-m', 'immediate', 'stop');
  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove() {
      stop();
      rmSync(data, { recursive: true, force: true });
    },
  };
}
