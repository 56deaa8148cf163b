import { afterAll, expect, test } from 'vitest';
import { Client } from '../../demo/client';
import { startPostgres } from '../../scripts/postgres.js';
import { serverProcess } from '../support/processes';
import { createPostgresDatabase } from '../support/server';
import { storeOnServer } from '../support/storeOnServer';

const cluster = await startPostgres();
afterAll(() => cluster.remove());

async function twoProcesses() {
  const environment = { DATABASE_URL: await createPostgresDatabase(cluster.url) };
  // Started together, so that they race to migrate and to make the signing key.
  const [first, second] = await Promise.all([serverProcess(environment), serverProcess(environment)]);
  const admin = await Client.register(first.address);
  return { first, second, admin, phone: await storeOnServer(admin) };
}

test('a phone carries on through the other process when one is killed', async () => {
  const { first, second, admin, phone } = await twoProcesses();
  await phone.addLead('Before');
  await phone.sync(first.address);
  await first.stop();
  await phone.addLead('After');
  await expect(phone.sync(first.address)).rejects.toThrow('cannot be reached');
  await phone.sync(second.address);
  expect(await phone.store.outbox()).toEqual([]);
  expect(await new Client(second.address, admin.session).all('leads')).toHaveLength(2);
});

test('a deactivation made through one process holds at once in the other', async () => {
  const { second, admin } = await twoProcesses();
  const rep = new Client(second.address, (await admin.invite('rep', 'Rep')).session);
  await rep.sync();
  await admin.save('users', { active: false, transferToId: admin.id }, rep.id);
  expect(await rep.request('GET', '/sync')).toMatchObject({ status: 401, body: { code: 'deactivated' } });
});

test('phones recover by themselves after PostgreSQL restarts, with nothing marked failed', async () => {
  const { first, admin, phone } = await twoProcesses();
  cluster.stop();
  await phone.addLead('During the outage');
  await expect(phone.sync()).rejects.toMatchObject({ status: 500 });
  expect((await fetch(`${first.address}/health`)).status).toBe(500);
  expect(await phone.store.outbox()).toMatchObject([{ state: 'waiting' }]);
  cluster.start();
  await phone.sync();
  expect(await phone.store.outbox()).toEqual([]);
  expect(await admin.all('leads')).toMatchObject([{ company: 'During the outage' }]);
});
