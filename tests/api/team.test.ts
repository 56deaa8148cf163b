import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { item } from '../../demo/client';
import { daysAgo } from '../../demo/firm';
import { openShop } from '../support/quoting';
import { sharedServer } from '../support/sharedServer';

const server = await sharedServer();

const idsOf = (rows) => rows.map(({ id }) => id);

test('check 10: a rep is sent none of another rep’s customers', async () => {
  const { rep, colleague, manager } = await server.firm();
  const [own] = [await rep.save('accounts', { name: 'Acme' }), await colleague.save('accounts', { name: 'Quay' })];
  expect(idsOf(await rep.all('accounts'))).toEqual([own.id]);
  expect(await manager.all('accounts')).toHaveLength(2);
});

test('a new manager reloads exactly the phones whose view changes, at any depth', async () => {
  const firm = await server.firm();
  const { admin, manager, otherManager, rep } = firm;
  const lead = await rep.save('leads', { company: 'Acme' });
  const cursors = await Promise.all(
    Object.entries(firm).map(async ([name, user]) => [name, (await user.sync()).since]),
  );
  await admin.save('users', { managerId: otherManager.id }, manager.id);
  const reloaded = [];
  for (const [name, since] of cursors) if ((await firm[name].sync(since)).reset) reloaded.push(name);
  expect(reloaded).toEqual(['otherManager']);
  expect(idsOf(await otherManager.all('leads'))).toEqual([lead.id]);
});

test('a demotion counts at once, whatever her token says, and her reports move up', async () => {
  const { admin, manager, otherManager, rep } = await server.firm();
  await admin.save('users', { managerId: otherManager.id }, manager.id);
  await rep.save('leads', { company: 'Acme' });
  const { since } = await manager.sync();
  await admin.save('users', { role: 'rep' }, manager.id);
  const page = await manager.sync(since);
  expect([page.reset, page.rows.leads]).toEqual([true, undefined]);
  expect(page.rows.users.find(({ id }) => id === rep.id).managerId).toBe(otherManager.id);
  expect((await manager.request('POST', '/invites', { role: 'rep' })).status).toBe(403);
});

test('the reporting line has no cycles, and no rep in it', async () => {
  const { admin, manager, otherManager, rep } = await server.firm();
  await admin.save('users', { managerId: manager.id }, otherManager.id);
  for (const { id } of [manager, otherManager, rep])
    await expect(admin.save('users', { managerId: id }, manager.id)).rejects.toThrow('Choose an active manager');
});

test('the last admin stays, even when two admins remove each other at once', async () => {
  const { admin, manager } = await server.firm();
  for (const payload of [{ role: 'manager' }, { active: false }])
    await expect(admin.save('users', payload, admin.id)).rejects.toThrow('The organisation needs an admin.');
  await admin.save('users', { role: 'admin' }, manager.id);
  await Promise.allSettled([
    admin.save('users', { role: 'rep' }, manager.id),
    manager.save('users', { role: 'rep' }, admin.id),
  ]);
  expect((await admin.all('users')).filter(({ role }) => role === 'admin')).toHaveLength(1);
});

test('deactivating transfers open work in one step, with one notification; closed work keeps its credit', async () => {
  const { admin, rep, outsider } = await server.firm();
  const won = (await rep.all('stages')).find(({ kind }) => kind === 'won');
  const { id: accountId } = await rep.save('accounts', { name: 'Acme' });
  await rep.saveAll([
    item('leads', { company: 'Open' }),
    item('leads', { company: 'Closed', status: 'disqualified' }),
    item('deals', { accountId, title: 'Open' }),
    item('deals', { accountId, title: 'Closed', stageId: won.id }),
    item('activities', { type: 'task', title: 'Open', dueAt: daysAgo(-1) }),
    item('activities', { type: 'call', title: 'Closed' }),
    item('quotes', { accountId, kind: 'quotation', lines: [] }),
    item('cases', { accountId, subject: 'Open' }),
  ]);
  await admin.save('users', { active: false, transferToId: outsider.id }, rep.id);
  for (const table of ['leads', 'accounts', 'deals', 'quotes', 'cases', 'activities'])
    for (const row of await admin.all(table))
      expect(row.ownerId ?? row.userId, table).toBe((row.company ?? row.title) === 'Closed' ? rep.id : outsider.id);
  expect((await outsider.call('GET', '/notifications')).notifications).toMatchObject([
    { title: 'You took over from Rep North', body: '1 lead, 1 customer, 1 deal, 1 quote, 1 case, 1 task' },
  ]);
  expect(await rep.request('GET', '/sync')).toMatchObject({ status: 401, body: { code: 'deactivated' } });
  await expect(admin.save('accounts', { ownerId: rep.id }, accountId)).rejects.toThrow('is deactivated');
});

test('nothing comes to a deactivated user, whichever of her records it is made from', async () => {
  const { admin, manager, rep, colleague, account, draft } = await openShop(await server.firm());
  const lead = await rep.save('leads', { company: 'Kestrel Foods' });
  const task = await rep.save('activities', { type: 'task', title: 'Call', relatedType: 'lead', relatedId: lead.id });
  const [revised, accepted] = [await draft({}, { status: 'sent' }), await draft({}, { status: 'sent' })];
  await rep.save('quotes', { status: 'accepted' }, accepted.id);
  const twin = await colleague.save('accounts', { name: 'ACME' });
  await admin.save('users', { active: false }, rep.id);
  const { since } = await admin.sync();

  const conversion = { accountId: randomUUID(), contactId: randomUUID(), dealId: randomUUID() };
  await manager.save('leads', { status: 'converted', conversion }, lead.id);
  await manager.save('quotes', { revisionOfId: revised.id });
  await manager.save('quotes', { copyOfId: revised.id });
  await manager.save('quotes', { kind: 'order', sourceQuoteId: accepted.id });
  const { accounts, deals, quotes, activities } = (await admin.sync(since)).rows;
  const made = [...accounts, ...deals, ...quotes].filter(
    ({ id }) => ![account.id, revised.id, accepted.id].includes(id),
  );
  expect(made.map(({ ownerId }) => ownerId)).toEqual(Array(5).fill(manager.id));
  expect(activities).toMatchObject([{ id: task.id, userId: manager.id, relatedId: conversion.dealId }]);

  for (const refused of [
    item('accounts', { merge: { id: twin.id } }, account.id),
    item('leads', { company: 'New', ownerId: rep.id }),
    item('deals', { ownerId: rep.id }, conversion.dealId),
    item('activities', { type: 'task', title: 'New', userId: rep.id }),
    item('activities', { userId: rep.id }, task.id),
    item('users', { transferToId: rep.id }, colleague.id),
  ])
    await expect(manager.saveAll([refused])).rejects.toThrow('Rep North is deactivated');
});

test('an admin who deactivates herself in mid-batch is deactivated, and the rest of the batch waits', async () => {
  const { admin, manager } = await server.firm();
  await admin.save('users', { role: 'admin' }, manager.id);
  const items = [item('users', { active: false }, admin.id), item('leads', { company: 'Acme' })];
  const { outcomes } = await admin.call('POST', '/outbox/batch', { items });
  expect(outcomes).toMatchObject([{ ok: true }, { ok: false, code: 'blocked' }]);
  expect((await admin.request('GET', '/sync')).status).toBe(401);
});

test('a refused transfer deactivates no one, and a manager transfers only within her team', async () => {
  const { admin, manager, rep, colleague, outsider } = await server.firm();
  const lead = await rep.save('leads', { company: 'Acme' });
  await expect(admin.save('users', { active: false, transferToId: rep.id }, rep.id)).rejects.toThrow('someone else');
  await expect(manager.save('users', { transferToId: outsider.id }, rep.id)).rejects.toThrow('your own team');
  await expect(rep.save('users', { transferToId: colleague.id }, rep.id)).rejects.toThrow('Only a manager');
  expect(await rep.all('leads')).toMatchObject([{ ownerId: rep.id }]);
  await manager.save('users', { transferToId: colleague.id }, rep.id);
  expect(idsOf(await colleague.all('leads'))).toEqual([lead.id]);
});

test.each([
  ['europe/berlin', 'Europe/Berlin'],
  ['US/Eastern', 'America/New_York'],
  ['GMT', 'UTC'],
  ['America/Coyhaique', 'Etc/GMT+3'],
])('the zone %s is held as %s, which phones can compute, from registering and from settings', async (given, held) => {
  const { admin } = await server.firm({ timeZone: given });
  const [org] = await admin.all('organisations');
  expect(org.timeZone).toBe(held);
  await admin.save('organisations', { timeZone: 'Asia/Tokyo' }, org.id);
  expect(await admin.save('organisations', { timeZone: given }, org.id)).toMatchObject({ timeZone: held });
});
