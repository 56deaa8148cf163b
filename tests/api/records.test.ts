import { randomUUID } from 'node:crypto';
import { findDuplicates } from '@sales-crm/core/leads/duplicates';
import { findNearestAccount } from '@sales-crm/core/location/queries';
import { afterEach, describe, expect, test } from 'vitest';
import { daysAgo } from '../../demo/firm';
import { pipelineOf } from '../support/pipeline';
import { openShop } from '../support/quoting';
import { readingOf } from '../support/reading';
import { sharedServer } from '../support/sharedServer';
import { signInAgain } from '../support/signIn';
import { storeOnServer } from '../support/storeOnServer';

const server = await sharedServer();
afterEach(() => server.setClock(Date.now()));

const on = (relatedType, { id }) => ({ relatedType, relatedId: id });
const stored = async (user, table, { id }) => (await user.all(table)).find((row) => row.id === id);
const titlesIn = async (user, table) => (await user.all(table)).map((row) => row.title ?? row.name).sort();

describe('the last edit wins', () => {
  test('an edit dated in the future counts from its arrival, so the next one beats it', async () => {
    const { rep, manager } = await server.firm();
    const { id } = await rep.save('accounts', { name: 'Acme' });
    await rep.save('accounts', { phone: '1', updatedAt: daysAgo(-365) }, id);
    expect((await manager.save('accounts', { phone: '2' }, id)).phone).toBe('2');
  });

  test('an edit beats the value that its author saw, though her clock has fallen behind', async () => {
    const { rep, manager } = await server.firm();
    const account = await rep.save('accounts', { name: 'Acme', updatedAt: daysAgo(9) });
    await manager.save('accounts', { phone: '1' }, account.id);
    const { store, sync } = await storeOnServer(rep);
    await store.correctClock(daysAgo(1));
    await store.save([{ table: 'accounts', id: account.id, payload: { phone: '2' } }]);
    await sync();
    expect((await stored(rep, 'accounts', account)).phone).toBe('2');
  });

  test('an edit after a deletion is kept but revives nothing, and an older restore loses', async () => {
    const { rep, manager } = await server.firm();
    const { id } = await rep.save('leads', { company: 'Acme', updatedAt: daysAgo(9) });
    const { deletedAt } = await manager.save('leads', { deletedAt: daysAgo(3), updatedAt: daysAgo(3) }, id);
    expect(await rep.save('leads', { notes: 'Rang back' }, id)).toMatchObject({ notes: 'Rang back', deletedAt });
    expect(await rep.save('leads', { deletedAt: null, updatedAt: daysAgo(4) }, id)).toMatchObject({ deletedAt });
    expect(await rep.save('leads', { deletedAt: null }, id)).toMatchObject({ notes: 'Rang back', deletedAt: null });
  });
});

describe('reassigning', () => {
  test('is for a manager within her team, and for an admin anywhere', async () => {
    const { admin, manager, rep, colleague, outsider } = await server.firm();
    const { id } = await rep.save('leads', { company: 'Acme' });
    const give = (by, to) => by.save('leads', { ownerId: to.id }, id);
    await expect(give(rep, colleague)).rejects.toThrow('Only a manager or an admin');
    await expect(give(manager, outsider)).rejects.toThrow('your own team');
    expect((await give(admin, outsider)).ownerId).toBe(outsider.id);
    await expect(give(manager, rep)).rejects.toThrow('not available');
  });

  test('a lead takes its owner’s open tasks along, and no one else’s', async () => {
    const { manager, rep, colleague } = await server.firm();
    const lead = await rep.save('leads', { company: 'Acme' });
    await rep.save('activities', { type: 'task', title: 'Open', ...on('lead', lead) });
    await rep.save('activities', { type: 'task', title: 'Done', done: true, ...on('lead', lead) });
    await manager.save('activities', { type: 'task', title: 'Manager’s', ...on('lead', lead) });
    await manager.save('leads', { ownerId: colleague.id }, lead.id);
    const assignees = Object.fromEntries((await manager.all('activities')).map(({ title, userId }) => [title, userId]));
    expect(assignees).toEqual({ Open: colleague.id, Done: rep.id, 'Manager’s': manager.id });
  });

  test('a former owner’s earlier plain edit is taken, but not her move or deletion', async () => {
    const firm = await server.firm();
    const { manager, rep, colleague } = firm;
    const { stage, addDeal } = await pipelineOf(firm);
    const deal = await addDeal('Line upgrade', 'Prospect', { updatedAt: daysAgo(9) });
    await manager.save('deals', { ownerId: colleague.id }, deal.id);
    const earlier = (payload) => rep.save('deals', { ...payload, updatedAt: daysAgo(1) }, deal.id);
    for (const action of [{ stageId: stage.Won }, { deletedAt: daysAgo(1) }])
      await expect(earlier(action)).rejects.toThrow('belongs to a colleague');
    expect(await earlier({ amount: '5' })).toMatchObject({ amount: '5.00', ownerId: colleague.id });
  });

  test('a former owner cannot go on writing by dating her edits back', async () => {
    server.setClock(daysAgo(31));
    const { manager, rep, colleague } = await server.firm();
    const { id } = await rep.save('accounts', { name: 'Acme', updatedAt: daysAgo(40) });
    await manager.save('accounts', { ownerId: colleague.id }, id);
    server.setClock(Date.now());
    const returned = await signInAgain(rep);
    await expect(returned.save('accounts', { phone: '1', updatedAt: daysAgo(35) }, id)).rejects.toThrow(
      'not available',
    );
  });
});

describe('who sees what', () => {
  test('work on a colleague’s customer opens that customer and its contacts, and nothing else, while it lasts', async () => {
    const { manager, rep, colleague, account, draft } = await openShop(await server.firm());
    const accountId = account.id;
    await rep.save('contacts', { accountId, name: 'Buyer' });
    async function addWork(text) {
      await rep.save('accounts', { industry: text }, accountId);
      await rep.save('deals', { accountId, title: text });
      await rep.save('cases', { accountId, subject: text });
      await rep.save('activities', { type: 'note', title: text, ...on('account', account) });
      await draft();
    }
    await addWork('Before');
    const deal = await manager.save('deals', { accountId, title: 'Hers', ownerId: colleague.id });
    await addWork('After');
    const { rows, since } = await colleague.sync();
    expect(rows).toMatchObject({
      accounts: [{ id: accountId }],
      contacts: [{ name: 'Buyer' }],
      deals: [{ id: deal.id }],
    });
    for (const table of ['quotes', 'quoteEvents', 'cases', 'activities']) expect(rows[table], table).toBeUndefined();
    expect(rows.fieldChanges.map(({ tableName }) => tableName)).toEqual(['organisations']);
    await manager.save('deals', { ownerId: rep.id }, deal.id);
    expect((await colleague.sync(since)).removed.map(({ table }) => table)).toEqual(
      expect.arrayContaining(['accounts', 'contacts', 'deals']),
    );
  });

  test('a task is seen by its creator and its assignee, and not by a former assignee', async () => {
    const { admin, rep, colleague, outsider } = await server.firm();
    const { id } = await rep.save('activities', { type: 'task', title: 'Ring' });
    for (const assignee of [colleague, outsider]) await admin.save('activities', { userId: assignee.id }, id);
    const seen = await Promise.all([rep, outsider, colleague].map((user) => titlesIn(user, 'activities')));
    expect(seen).toEqual([['Ring'], ['Ring'], []]);
  });
});

test('a converted lead cannot be deleted, and is a duplicate only as its customer until its contact is deleted', async () => {
  const { rep } = await server.firm();
  const { id } = await rep.save('leads', { company: 'Acme', email: 'ann@acme.example' });
  const conversion = { accountId: randomUUID(), contactId: randomUUID() };
  await rep.save('leads', { status: 'converted', conversion }, id);
  await expect(rep.remove('leads', id)).rejects.toThrow('already converted');
  const matches = async () => findDuplicates(await readingOf(server.services.db, rep), { email: 'ann@acme.example' });
  expect(await matches()).toMatchObject([{ table: 'accounts', id: conversion.accountId }]);
  await rep.remove('contacts', conversion.contactId);
  expect(await matches()).toEqual([]);
});

test('the currency can change until there is a deal', async () => {
  const { admin } = await server.firm();
  const { id: accountId } = await admin.save('accounts', { name: 'Acme' });
  const change = (currency) => admin.save('organisations', { currency }, admin.orgId);
  expect((await change('JPY')).currency).toBe('JPY');
  await admin.save('deals', { accountId, title: 'Line upgrade', amount: '1667' });
  await expect(change('USD')).rejects.toThrow('cannot change');
});

test('check-in matches the nearest of her own customers within 300 m', async () => {
  const { rep, colleague } = await server.firm();
  // On the equator, a metre east or north is the same part of a degree.
  const degrees = (metres) => metres / 111_195;
  await rep.save('accounts', { name: 'East', lat: 0, lng: degrees(298) });
  await rep.save('accounts', { name: 'North', lat: degrees(299), lng: 0 });
  await colleague.save('accounts', { name: 'Not hers', lat: 0, lng: 0 });
  const reading = await readingOf(server.services.db, rep);
  const nearest = async (lng) => (await findNearestAccount(reading, { lat: 0, lng }))?.name;
  expect([await nearest(0), await nearest(degrees(-3)), await nearest(degrees(599))]).toEqual([
    'East',
    'North',
    undefined,
  ]);
});
