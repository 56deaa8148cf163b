import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { addressOf } from '../../bench/server';

const MAIN = 'dist/server/main.js';

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'crm-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Runs the built command line to its end. */
export const runCli = (environment, ...args) =>
  spawnSync(process.execPath, [MAIN, ...args], { env: environment, encoding: 'utf8' });

/** The built server in a process of its own, for the length of a test. `limits` is a shell command such as `ulimit`. */
export async function serverProcess(environment, limits = 'true') {
  const child = spawn('/bin/sh', ['-c', `${limits} && exec "$0" ${MAIN} serve`, process.execPath], {
    env: { PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const stop = async (signal = 'SIGKILL') => (child.kill(signal), (await exited)[0]);
  onTestFinished(async () => void (await stop()));
  const address = await addressOf(child);
  return { address, port: new URL(address).port, stop };
}
