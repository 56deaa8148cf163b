import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@sales-crm/core/time/calendar';
import { afterAll, afterEach, expect, test } from 'vitest';
import { item } from '../../demo/client';
import { daysAgo } from '../../demo/firm';
import { Api, sessionFrom } from '../../mobile/data/Api';
import { exchange } from '../../mobile/data/exchange';
import { buildApp } from '../../server/app';
import { createServices } from '../../server/services';
import { startStandIn } from '../support/standIn';
import { storeOnServer } from '../support/storeOnServer';

const server = await startStandIn();
afterAll(() => server.close());
afterEach(() => {
  server.fail(null);
  server.setClock(Date.now());
});

const rowsOn = ({ store }, table) => store.db.selectFrom(table).selectAll().execute();
const statesOn = async ({ store }) => (await store.outbox()).map(({ state }) => state);
const apiOf = (user, defaults = {}) =>
  new Api({ session: sessionFrom(user.address, user.session), saveSession: async () => {}, defaults });

test('a polling reader misses no row while several processes write', async () => {
  const { admin, manager, rep, colleague } = await server.firm();
  const { engine, settings } = server.services;
  // Each has its own write queue and a clock that disagrees, as separate machines would.
  const processes = await Promise.all(
    [-5000, 0, 5000].map((error) => buildApp(createServices(engine, settings, () => new Date(Date.now() + error)))),
  );
  const written = [];
  async function write(app, user) {
    for (let count = 0; count < 40; count++) {
      const payload = item('leads', { company: 'Acme' });
      const headers = { authorization: `Bearer ${user.session.accessToken}` };
      expect((await app.inject({ method: 'POST', url: '/outbox', payload, headers })).statusCode).toBe(200);
      written.push(payload.recordId);
    }
  }
  let isWriting = true;
  const writers = processes.flatMap((app) => [rep, colleague, manager].map((user) => write(app, user)));
  const finished = Promise.all(writers).finally(() => (isWriting = false));
  async function poll(reader) {
    const seen = [];
    for (let page, wasWriting = true; wasWriting || page.more;) {
      wasWriting = isWriting;
      page = await reader.call('GET', `/sync?limit=25&since=${page?.since ?? ''}`);
      expect(page.reset).toBe(false);
      seen.push(...(page.rows.leads ?? []).map(({ id }) => id));
    }
    return seen.sort();
  }
  const [, ...readers] = await Promise.all([finished, poll(manager), poll(admin)]);
  expect(written).toHaveLength(360);
  for (const seen of readers) expect(seen).toEqual(written.sort());
});

test('an offline edit survives a manager’s edit and reassignment, and the reassignment stands', async () => {
  const { rep, colleague, manager } = await server.firm();
  const { id } = await rep.save('accounts', { name: 'Acme', phone: '0113 496 0000', updatedAt: daysAgo(9) });
  const phone = await storeOnServer(rep);
  await phone.store.save([{ table: 'accounts', id, payload: { phone: '0113 496 0999' } }]);
  server.setClock(Date.now() + 60_000);
  await manager.save('accounts', { address: 'New Road', ownerId: colleague.id }, id);
  await phone.sync();
  expect(await colleague.all('accounts')).toMatchObject([
    { phone: '0113 496 0999', address: 'New Road', ownerId: colleague.id },
  ]);
  expect([await rowsOn(phone, 'accounts'), await statesOn(phone)]).toEqual([[], []]);
});

test('an edit made after the reassignment fails with its reason and keeps what was typed', async () => {
  const { rep, colleague, manager } = await server.firm();
  const { id } = await rep.save('accounts', { name: 'Acme', updatedAt: daysAgo(9) });
  const phone = await storeOnServer(rep);
  await manager.save('accounts', { ownerId: colleague.id }, id);
  await new Promise((resolve) => setTimeout(resolve, 20));
  await phone.store.save([{ table: 'accounts', id, payload: { phone: '0113 496 0999' } }]);
  await phone.sync();
  expect(await phone.store.outbox()).toMatchObject([
    { state: 'failed', reason: expect.stringContaining('reassigned'), payload: { phone: '0113 496 0999' } },
  ]);
  expect(await rowsOn(phone, 'accounts')).toEqual([]);
});

test('a year-old customer reaches its new owner’s phone whole, and leaves the old one’s', async () => {
  server.setClock(Date.now() - 365 * DAY_MS);
  const { rep, colleague, manager } = await server.firm();
  const { id } = await rep.save('accounts', { name: 'Acme' });
  const link = { relatedType: 'account', relatedId: id };
  await rep.saveAll([
    ...['Buyer', 'Engineer'].map((name) => item('contacts', { accountId: id, name })),
    item('accounts', { phone: '0113 496 0000' }, id),
  ]);
  await manager.save('activities', { type: 'call', title: 'Manager’s call', ...link });
  await rep.save('activities', { type: 'call', title: 'Own call', ...link });
  server.setClock(Date.now());
  const [from, to] = [await storeOnServer(rep), await storeOnServer(colleague)];
  await manager.save('accounts', { ownerId: colleague.id }, id);
  const holdings = async (phone) => {
    await phone.sync();
    const tables = ['accounts', 'contacts', 'activities', 'fieldChanges'];
    const rows = await Promise.all(tables.map((table) => rowsOn(phone, table)));
    return rows
      .flat()
      .map((row) => row.name ?? row.title ?? row.field)
      .sort();
  };
  expect(await holdings(to)).toEqual(['Acme', 'Buyer', 'Engineer', 'Manager’s call', 'Own call', 'ownerId', 'phone']);
  // The author of an activity always sees it.
  expect(await holdings(from)).toEqual(['Own call']);
});

test('a refusal holds back only what depends on it, and a retry releases that', async () => {
  const { rep } = await server.firm();
  const phone = await storeOnServer(rep);
  const accountId = randomUUID();
  await phone.store.save([{ table: 'accounts', id: accountId, payload: { name: 'Acme' } }]);
  server.fail(422, { times: 1 });
  await phone.sync();
  await phone.store.save([{ table: 'contacts', id: randomUUID(), payload: { accountId, name: 'Buyer' } }]);
  await phone.addLead('Quay');
  await phone.sync();
  expect(await statesOn(phone)).toEqual(['failed', 'waiting']);
  expect(await rep.all('leads')).toHaveLength(1);
  await phone.store.retry((await phone.store.outbox())[0].id);
  await phone.sync();
  expect(await rep.all('contacts')).toMatchObject([{ name: 'Buyer' }]);
});

test('editing a refused value corrects the refused item', async () => {
  const { admin } = await server.firm();
  const phone = await storeOnServer(admin);
  const id = randomUUID();
  await phone.store.save([{ table: 'products', id, payload: { name: 'Drill', sku: 'TD-40', unitPrice: '5' } }]);
  await admin.save('products', { name: 'Driver', sku: 'TD-40', unitPrice: '9' });
  server.fail('timeout', { path: /^\/sync/ });
  await expect(exchange(phone.store, apiOf(admin, { timeout: 1500 }))).rejects.toThrow('cannot be reached');
  expect(await statesOn(phone)).toEqual(['failed']);
  server.fail(null);
  await phone.store.save([{ table: 'products', id, payload: { sku: 'TD-41' } }]);
  await phone.sync();
  expect(await statesOn(phone)).toEqual([]);
  expect((await admin.all('products')).find((product) => product.id === id)).toMatchObject({
    name: 'Drill',
    sku: 'TD-41',
  });
});

test('a timeout fails no item', async () => {
  const { rep } = await server.firm();
  const phone = await storeOnServer(rep);
  await phone.addLead('Acme');
  server.fail('timeout');
  await expect(exchange(phone.store, apiOf(rep, { timeout: 100 }))).rejects.toMatchObject({ status: 0 });
  expect(await phone.store.outbox()).toMatchObject([{ state: 'waiting', attempts: 1 }]);
});

test('calls that meet a 401 together share one refresh', async () => {
  const { rep } = await server.firm();
  const api = apiOf({ ...rep, session: { ...rep.session, accessToken: 'expired' } });
  server.calls.length = 0;
  await Promise.all(Array.from({ length: 5 }, () => api.request({ url: '/sync' })));
  expect(server.calls.filter((url) => url === '/auth/refresh')).toHaveLength(1);
});

test('a phone hears that its user is deactivated even when its refresh token is gone', async () => {
  const { admin, rep } = await server.firm();
  await rep.call('POST', '/auth/logout', { refreshToken: rep.session.refreshToken });
  await admin.save('users', { active: false }, rep.id);
  await expect(apiOf(rep).request({ url: '/sync' })).rejects.toMatchObject({ code: 'deactivated' });
});

test('a phone whose schema was upgraded loads everything again and keeps its outbox', async () => {
  const { rep, colleague, manager } = await server.firm();
  const [kept, lost] = [await rep.save('leads', { company: 'Kept' }), await rep.save('leads', { company: 'Lost' })];
  const phone = await storeOnServer(rep);
  await phone.addLead('Unsent');
  await manager.save('leads', { ownerId: colleague.id }, lost.id);
  await phone.store.db.updateTable('leads').set({ company: '' }).where('id', '=', kept.id).execute();
  await phone.store.db.updateTable('notes').set({ name: 'cursor 0' }).where('name', 'like', 'cursor %').execute();
  await phone.sync();
  expect([await phone.companies(), await statesOn(phone)]).toEqual([['Kept', 'Unsent'], []]);
});
