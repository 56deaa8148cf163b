import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { launchServer } from '../bench/server';
import { Client } from '../demo/client';
import { rowsXml, workbookOf } from './support/workbook';

const server = await launchServer();
afterAll(server.stop);

let files = 0;

function command(kind, content, options, dataDir = server.dataDir) {
  const path = join(server.dataDir, `file-${++files}`);
  writeFileSync(path, content);
  const env = { ...process.env, DATABASE_URL: '', CRM_DATA_DIR: dataDir };
  return [process.execPath, ['dist/server/main.js', 'import', kind, path, ...options], { env, encoding: 'utf8' }];
}

const run = (...args) => spawnSync(...command(...args));

test('a dry run prints the rows as read, with no database or user', () => {
  const unused = join(server.dataDir, 'unused');
  const rows = [
    ['Company', 'Contact', 'Phone', 'Fax'],
    ['Müller', 'Ann', '0301234', 1],
  ];
  const { status, stdout, stderr } = run('accounts', workbookOf({ A: rowsXml(rows) }), ['--dry-run'], unused);
  expect(JSON.parse(stdout)).toEqual([{ name: 'Müller', phone: '0301234', contacts: [{ name: 'Ann' }] }]);
  expect([status, stderr, existsSync(unused)]).toEqual([0, 'Columns left out: Fax\n', false]);
});

test('whatever is in doubt names the option that settles it', () => {
  const file = Buffer.from('Zaak;Customer;Amount;Close date\nCafé;Acme;1,234;03/04/2027', 'latin1');
  const options = ['--dry-run'];
  for (const [advice, ...more] of [
    ['--encoding windows-1252', '--encoding', 'windows-1252'],
    ["--column 'HEADER=title'", '--column', 'Zaak=title'],
    ["--decimal '.' for 1234", '--decimal', '.'],
    ["--dates 'dmy' for 2027-04-03", '--dates', 'dmy'],
  ]) {
    expect(run('deals', file, options)).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining(advice),
    });
    options.push(...more);
  }
  expect(JSON.parse(run('deals', file, options).stdout)).toEqual([
    { title: 'Café', accountName: 'Acme', amount: '1234', expectedClose: '2027-04-03' },
  ]);
});

test('an import runs as a user, beside the server, and fails if a row is refused', async () => {
  const user = await Client.register(server.address);
  const file = 'Company,Status,Email\nAcme,Simmering,\nQuay,new,nonsense';
  const as = ['--as', user.session.user.email.toUpperCase()];
  expect(run('leads', file, ['--as', 'nobody@firm.example']).stderr).toContain('No active user');
  expect(run('leads', file, as).stderr).toContain("--value 'status:Simmering=X'");
  expect(run('leads', file, [...as, '--value', 'status:Simmering=Qualified'])).toMatchObject({
    status: 1,
    stdout: expect.stringContaining('1 added, 0 updated, 0 already there, 1 refused.'),
    stderr: 'Row 3 refused: Enter an e-mail like name@company.com\n',
  });
  expect(await user.all('leads')).toMatchObject([{ company: 'Acme', status: 'qualified', ownerId: user.id }]);
});

test('an import that is killed part of the way is completed by running it again', async () => {
  const user = await Client.register(server.address);
  const total = 8000;
  const file = ['Company,Contact', ...Array.from({ length: total }, (_, n) => `Firm ${n},Buyer`)].join('\n');
  const as = ['--as', user.session.user.email];
  const child = spawn(...command('accounts', file, as));
  const exited = once(child, 'exit');
  const saved = async () => (await user.call('GET', '/imports')).imports[0]?.created ?? 0;
  await expect.poll(saved, { interval: 5, timeout: 40_000 }).toBeGreaterThan(0);
  child.kill('SIGKILL');
  await exited;
  const before = await saved();
  expect(before).toBeLessThan(total);
  expect(run('accounts', file, as).stdout).toContain(`${total - before} added, 0 updated, ${before} already there`);
  expect(await user.all('contacts')).toHaveLength(total);
});
