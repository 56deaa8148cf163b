// Installs the package in another folder and checks that it serves the API and the app without the build tools.
// Usage: node scripts/checkPackage.js [--git]. With --git it installs the last commit by its git URL, which takes minutes.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

const folder = mkdtempSync(join(tmpdir(), 'crm-package-'));
process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
const npm = (cwd, ...args) =>
  execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

writeFileSync(join(folder, 'package.json'), '{}');
if (process.argv.includes('--git')) {
  npm(folder, 'install', `git+${pathToFileURL('.').href}`);
} else {
  const archive = npm('.', 'pack', '--silent', '--pack-destination', folder).trim().split('\n').at(-1);
  npm(folder, 'install', '--ignore-scripts', `./${archive}`);
  // Reusing the compiled SQLite saves a minute and a half.
  const compiled = 'node_modules/better-sqlite3/build/Release/better_sqlite3.node';
  cpSync(compiled, join(folder, compiled));
}
for (const tool of ['expo', 'react-native', 'esbuild'])
  assert(!existsSync(join(folder, 'node_modules', tool)), `${tool} was installed`);

const server = spawn(join(folder, 'node_modules/.bin/sales-crm'), ['serve'], {
  env: { PATH: process.env.PATH, PORT: '0', CRM_DATA_DIR: join(folder, 'data') },
  stdio: ['ignore', 'pipe', 'inherit'],
});
try {
  let address;
  for await (const text of server.stdout.iterator({ destroyOnReturn: false })) {
    if ((address = /running at (http[^\s"]+)/.exec(text)?.[1])) break;
  }
  const registered = await fetch(`${address}/auth/register`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({
      organisationName: 'Example',
      currency: 'EUR',
      email: 'admin@firm.example',
      password: 'long enough',
    }),
  });
  assert.equal((await registered.json()).user.role, 'admin');
  const [, script] = /<script src="([^"]+)"/.exec(await (await fetch(`${address}/app/today`)).text());
  assert.equal((await fetch(address + script)).status, 200);
  console.log('The installed package serves the API and the app.');
} finally {
  server.kill();
  await once(server, 'exit');
}
