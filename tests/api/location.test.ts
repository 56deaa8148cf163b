import { randomUUID } from 'node:crypto';
import type { Presence } from '@sales-crm/core/location/schema';
import { expect, test } from 'vitest';
import type { Client } from '../../demo/client';
import { daysAgo } from '../../demo/firm';
import { dropOldPingsAndNotifications } from '../../server/location/retention';
import { sharedServer } from '../support/sharedServer';

const server = await sharedServer();
const { db } = server.services;

const ping = (fields = {}) => ({ id: randomUUID(), lat: 53.8, lng: -1.55, accuracyM: 12, at: daysAgo(0), ...fields });
const upload = (user: Client, ...pings: object[]) => user.call('POST', '/location-pings', { pings });
const presenceFor = async (user: Client) => (await user.call<{ presence: Presence }>('GET', '/presence')).presence;
const pingsOf = ({ id }: Client) =>
  db.selectFrom('locationPings').selectAll().where('userId', '=', id).orderBy('at').execute();

async function trackedFirm() {
  const firm = await server.firm();
  await firm.admin.save('organisations', { trackingEnabled: true }, firm.admin.orgId);
  await firm.rep.save('users', { locationConsent: true }, firm.rep.id);
  return firm;
}

test('pings need both the organisation’s switch and the user’s consent', async () => {
  const { rep, admin } = await server.firm();
  await rep.save('users', { locationConsent: true }, rep.id);
  await expect(upload(rep, ping())).rejects.toThrow('tracking is off for your organisation');
  await admin.save('organisations', { trackingEnabled: true }, admin.orgId);
  await rep.save('users', { locationConsent: false }, rep.id);
  expect(await rep.request('POST', '/location-pings', ping())).toMatchObject({ status: 403 });
  expect(await pingsOf(rep)).toEqual([]);
});

test('a position is seen by its user and those above her, by any route', async () => {
  const { rep, manager, admin, colleague, otherManager } = await trackedFirm();
  await rep.call('POST', '/location-pings', { lat: 53.8, lng: -1.55 });
  for (const user of [rep, manager, admin])
    expect((await presenceFor(user))[rep.id]).toMatchObject({ lastLat: 53.8, lastLng: -1.55 });
  for (const user of [colleague, otherManager]) {
    expect(await presenceFor(user)).not.toHaveProperty(rep.id);
    expect((await user.all('users')).find(({ id }) => id === rep.id)).toMatchObject({ lastLat: null, lastLng: null });
  }
});

test('a repeated, late or future ping cannot spoil the last position', async () => {
  const { rep, manager } = await trackedFirm();
  const recent = ping({ lat: 1, at: daysAgo(1), accuracyM: 100 });
  await upload(rep, recent, recent);
  await upload(rep, recent, ping({ lat: 0, at: daysAgo(91) }));
  await upload(rep, ping({ lat: 2, at: daysAgo(2), accuracyM: 101 }));
  expect((await presenceFor(manager))[rep.id]).toMatchObject({ lastLat: 1, lastLocationAt: recent.at });
  expect(await pingsOf(rep)).toMatchObject([
    { lat: 2, flagged: 1 },
    { lat: 1, flagged: 0 },
  ]);
  await upload(rep, ping({ lat: 3, at: daysAgo(-30) }));
  await upload(rep, ping({ lat: 4 }));
  expect((await presenceFor(manager))[rep.id]).toMatchObject({ lastLat: 4 });
});

test('bad pings are refused with their cause', async () => {
  const { rep } = await trackedFirm();
  await expect(upload(rep, ping({ lat: 91 }))).rejects.toThrow('lat');
  await expect(upload(rep, ...Array.from({ length: 501 }, () => ping()))).rejects.toThrow('at most 500 pings');
});

test('pings and sync times wake no phone', async () => {
  const { rep, manager } = await trackedFirm();
  const { since } = await manager.sync();
  await rep.sync();
  await upload(rep, ping());
  await presenceFor(manager);
  expect(await manager.sync(since)).toMatchObject({ since, rows: {} });
});

test('pings go after 90 days and read notifications after 30; unread ones stay', async () => {
  const { rep, manager } = await trackedFirm();
  await upload(rep, ping({ lat: 1, at: daysAgo(60) }), ping({ lat: 2, at: daysAgo(58) }));
  for (const title of ['Read', 'Unread']) await manager.save('activities', { type: 'task', title, userId: rep.id });
  const stored = db.selectFrom('notifications').select(['id', 'body']).where('userId', '=', rep.id);
  const { id } = await stored.where('body', '=', 'Read').executeTakeFirstOrThrow();
  await rep.call('POST', '/notifications/acknowledge', { ids: [id] });
  await dropOldPingsAndNotifications({ db, clock: () => new Date(daysAgo(-29)) });
  expect([(await pingsOf(rep)).length, (await stored.execute()).length]).toEqual([2, 2]);
  await dropOldPingsAndNotifications({ db, clock: () => new Date(daysAgo(-31)) });
  expect([await pingsOf(rep), await stored.execute()]).toMatchObject([[{ lat: 2 }], [{ body: 'Unread' }]]);
});

test('a sync is recorded at most once a minute', async () => {
  const { rep, manager } = await server.firm();
  const lastSync = async () => (await presenceFor(manager))[rep.id]?.lastSyncAt;
  expect(await lastSync()).toBeNull();
  await rep.sync();
  const first = await lastSync();
  await rep.sync();
  expect(await lastSync()).toBe(first);
  server.setClock(Date.now() + 61_000);
  await rep.sync();
  expect(Date.parse((await lastSync()) ?? '') - Date.parse(first ?? '')).toBeGreaterThan(60_000);
});

test('a check-in’s coordinates are seen by its author and those above her', async () => {
  const { rep, manager, admin } = await server.firm();
  const { id: relatedId } = await rep.save('accounts', { name: 'Acme Tools' });
  const place = { lat: 53.8, lng: -1.55 };
  await manager.save('activities', { type: 'visit', title: 'Visit', relatedType: 'account', relatedId, ...place });
  for (const user of [manager, admin]) expect(await user.all('activities')).toMatchObject([place]);
  expect(await rep.all('activities')).toMatchObject([{ title: 'Visit', lat: null, lng: null }]);
});
