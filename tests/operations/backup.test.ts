import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import { afterAll, expect, test } from 'vitest';
import { Client } from '../../demo/client';
import { seedDemo } from '../../demo/seed';
import { startPostgres } from '../../scripts/postgres.js';
import { readLines } from '../../server/backup/format';
import { runCli, scratchFolder, serverProcess } from '../support/processes';
import { createPostgresDatabase } from '../support/server';
import { storeOnServer } from '../support/storeOnServer';

const cluster = await startPostgres();
afterAll(() => cluster.remove());

const emptySqlite = () => ({ CRM_DATA_DIR: scratchFolder() });
const emptyPostgres = async () => ({ DATABASE_URL: await createPostgresDatabase(cluster.url) });

function backUp(environment) {
  const file = join(scratchFolder(), 'crm.backup');
  expect(runCli(environment, 'backup', file)).toMatchObject({ status: 0, stderr: '' });
  return file;
}

async function contentsOf(file) {
  const tables = {};
  for await (const { table, rows = [] } of readLines(file)) {
    for (const { epoch: _, ...row } of rows) if (table !== 'counters') (tables[table] ??= []).push(JSON.stringify(row));
  }
  return Object.fromEntries(Object.entries(tables).map(([table, rows]) => [table, rows.sort()]));
}

test('a backup taken while running goes to PostgreSQL and back with every table the same', async () => {
  const source = emptySqlite();
  await seedDemo((await serverProcess(source)).address);
  let file = backUp(source);
  const original = await contentsOf(file);
  expect(Object.keys(original)).toEqual(
    expect.arrayContaining(['leads', 'quotes', 'readers', 'verdicts', 'credentials']),
  );
  for (const target of [await emptyPostgres(), emptySqlite()]) {
    expect(runCli(target, 'restore', file)).toMatchObject({ status: 0, stderr: '' });
    file = backUp(target);
    expect(await contentsOf(file)).toEqual(original);
  }
});

test('a phone that was ahead of the backup reloads and keeps its outbox, and no quote number is issued twice', async () => {
  const [source, target] = [emptySqlite(), await emptyPostgres()];
  const admin = await Client.register((await serverProcess(source)).address);
  const account = await admin.save('accounts', { name: 'Acme' });
  const phone = await storeOnServer(admin);
  await phone.addLead('In the backup');
  await phone.sync();
  const file = backUp(source);
  await phone.addLead('Lost with the old server');
  await phone.sync();
  const lost = await admin.save('quotes', { accountId: account.id, kind: 'quotation' });
  await phone.addLead('Still unsent');

  expect(runCli(target, 'restore', file).stdout).toContain('numbers skip 1000 ahead');
  const { address } = await serverProcess(target);
  await phone.sync(address);
  expect(await phone.companies()).toEqual(['In the backup', 'Still unsent']);
  const next = await new Client(address, admin.session).save('quotes', { accountId: account.id, kind: 'quotation' });
  expect([lost.number.slice(-4), next.number.slice(-4)]).toEqual(['0001', '1001']);
});

test('a damaged or newer backup, and a database in use, are refused untouched', async () => {
  const source = emptySqlite();
  await Client.register((await serverProcess(source)).address);
  const file = backUp(source);
  const whole = readFileSync(file);
  const text = gunzipSync(whole).toString();
  expect(runCli(source, 'restore', file)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('already holds an organisation'),
  });
  for (const [bytes, cause] of [
    [whole.subarray(0, -20), 'damaged'],
    [whole.map((byte, index) => (index === 500 ? byte ^ 1 : byte)), 'damaged'],
    [gzipSync(text.replace(/\{"table":"users".*\n/, '')), 'damaged'],
    ['company,phone\n', 'not a backup'],
    [gzipSync(text.replace('"001"', '"999"')), 'newer release'],
  ]) {
    const target = emptySqlite();
    writeFileSync(file, bytes);
    expect(runCli(target, 'restore', file)).toMatchObject({ status: 1, stderr: expect.stringContaining(cause) });
    expect(existsSync(join(target.CRM_DATA_DIR, 'crm.sqlite'))).toBe(false);
  }
});

test('a database from a newer release is refused untouched', async () => {
  const environment = emptySqlite();
  await (await serverProcess(environment)).stop('SIGTERM');
  const file = join(environment.CRM_DATA_DIR, 'crm.sqlite');
  new Sqlite(file).exec("insert into serverMigrations values ('999', '2099-01-01T00:00:00.000Z')").close();
  const before = readFileSync(file);
  expect(runCli({ ...environment, PORT: '0' }, 'serve')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('newer release'),
  });
  expect(readFileSync(file).equals(before)).toBe(true);
});

test('a backup of a folder with no database says so', () => {
  expect(runCli(emptySqlite(), 'backup', join(scratchFolder(), 'crm.backup'))).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Check CRM_DATA_DIR'),
  });
});
