import { randomUUID } from 'node:crypto';
import { listDeleted } from '@sales-crm/core/history/deleted';
import { listFieldHistory } from '@sales-crm/core/history/fieldHistory';
import { listTimeline } from '@sales-crm/core/history/timeline';
import { expect, test } from 'vitest';
import { daysAgo } from '../../demo/firm';
import { openShop } from '../support/quoting';
import { firstPage, readingOf } from '../support/reading';
import { sharedServer } from '../support/sharedServer';
import { storeOnServer } from '../support/storeOnServer';

const server = await sharedServer();
const on = ({ id }) => ({ relatedType: 'account', relatedId: id });
const stored = async (user, table, { id }) => (await user.all(table)).find((row) => row.id === id);

async function timelineOn(db, user, account) {
  const items = await listTimeline(await readingOf(db, user), { ...on(account), kind: null, search: '' }, firstPage);
  return items.map(({ title }) => title).sort();
}

test('two notes, a task and a deal all end on the survivor, on every phone', async () => {
  const { rep, manager, admin } = await server.firm();
  const [kept, twin] = [await rep.save('accounts', { name: 'Acme' }), await rep.save('accounts', { name: 'ACME' })];
  for (const title of ['Note 1', 'Note 2']) await rep.save('activities', { ...on(twin), type: 'note', title });
  await rep.save('activities', { ...on(kept), type: 'task', title: 'Task' });
  await rep.save('deals', { accountId: kept.id, title: 'Deal' });
  const users = [rep, manager, admin];
  const phones = await Promise.all(users.map((user) => storeOnServer(user)));
  const all = ['Deal', 'Note 1', 'Note 2', 'Task'];

  await phones[0].store.save([{ table: 'accounts', id: kept.id, payload: { merge: { id: twin.id } } }]);
  expect(await timelineOn(phones[0].store.db, rep, kept)).toEqual(all);
  for (const [index, { sync, store }] of phones.entries()) {
    await sync();
    expect(await timelineOn(store.db, users[index], kept)).toEqual(all);
    expect(await listDeleted(await readingOf(store.db, users[index]), { table: null }, firstPage)).toEqual([]);
  }
});

test('chosen values win, blanks are filled, and tags, notes and a ban are combined', async () => {
  const { rep, admin } = await server.firm();
  const tier = await admin.save('customFields', { tableName: 'accounts', label: 'Tier', type: 'text' });
  const kept = await rep.save('accounts', {
    name: 'Acme',
    phone: '1',
    lat: 1,
    lng: 2,
    tags: ['a'],
    pinnedNote: 'Gate 2',
    custom: { [tier.id]: 'Gold' },
  });
  const twin = await rep.save('accounts', {
    ...{ name: 'Acme Ltd', phone: '2', website: 'acme.example', lat: 3, lng: 4, tags: ['b', 'a'] },
    ...{ pinnedNote: 'Boots', doNotContact: true, custom: { [tier.id]: 'Silver' } },
  });
  const merge = { id: twin.id, take: ['name', 'lat', `custom.${tier.id}`] };
  expect(await rep.save('accounts', { merge }, kept.id)).toMatchObject({
    ...{ name: 'Acme Ltd', nameKey: 'acmeltd', phone: '1', website: 'acme.example', lat: 3, lng: 4, tags: ['a', 'b'] },
    ...{ pinnedNote: 'Gate 2\n\nBoots', doNotContact: true, custom: { [tier.id]: 'Silver' } },
  });
});

test('contacts, quotes, cases and the former lead follow, through a second merge too', async () => {
  const { rep, account, draft } = await openShop(await server.firm());
  const lead = await rep.save('leads', { company: 'Former lead' });
  const conversion = { accountId: randomUUID(), contactId: randomUUID() };
  await rep.save('leads', { status: 'converted', conversion }, lead.id);
  const quote = await draft();
  await rep.save('cases', { accountId: account.id, subject: 'Late' });
  const last = await rep.save('accounts', { name: 'Last' });
  await rep.save('contacts', { accountId: last.id, name: 'Resident', isPrimary: true });
  await rep.save('accounts', { merge: { id: conversion.accountId } }, account.id);
  await rep.save('accounts', { merge: { id: account.id } }, last.id);
  expect(await timelineOn(server.services.db, rep, last)).toEqual(['Former lead', 'Late', quote.number]);
  const contacts = await rep.all('contacts');
  expect(contacts.map(({ accountId }) => accountId)).toEqual([last.id, last.id]);
  expect(contacts.filter(({ isPrimary }) => isPrimary)).toMatchObject([{ name: 'Resident' }]);
});

test('what the duplicate’s owner did offline before the merge reaches the survivor', async () => {
  const { rep, colleague, manager } = await server.firm();
  const twin = await colleague.save('accounts', { name: 'ACME', phone: 'old', updatedAt: daysAgo(9) });
  const kept = await rep.save('accounts', { name: 'Acme' });
  await manager.save('accounts', { merge: { id: twin.id } }, kept.id);
  const updatedAt = daysAgo(1);
  await colleague.save('accounts', { phone: 'new', website: 'acme.example', updatedAt }, twin.id);
  await colleague.save('activities', { ...on(twin), type: 'note', title: 'From the van', updatedAt });
  expect(await stored(rep, 'accounts', kept)).toMatchObject({ phone: 'new', website: 'acme.example' });
  expect(await rep.all('activities')).toMatchObject([{ title: 'From the van', relatedId: kept.id }]);
  expect(await stored(colleague, 'accounts', kept)).toBeUndefined();
});

test.each([
  ['accounts', { name: 'Acme' }],
  ['leads', { company: 'Acme' }],
] as const)(
  'the field history of merged %s reaches the survivor’s owner, through a second merge',
  async (table, named) => {
    const { rep, colleague, manager } = await server.firm();
    const [first, second] = [await colleague.save(table, { ...named, phone: '1' }), await colleague.save(table, named)];
    await colleague.save(table, { phone: '2' }, first.id);
    const kept = await rep.save(table, { ...named, phone: '3' });
    await rep.save(table, { phone: '4' }, kept.id);
    const { store, sync } = await storeOnServer(rep);
    await manager.save(table, { merge: { id: first.id } }, second.id);
    await manager.save(table, { merge: { id: second.id } }, kept.id);
    await sync();
    const filter = { table, id: kept.id, field: 'phone' };
    expect(await listFieldHistory(await readingOf(store.db, rep), filter, firstPage)).toMatchObject([
      { from: null, to: '2', fromDuplicate: true, userId: manager.id },
      { from: '3', to: '4', fromDuplicate: false, userId: rep.id },
      { from: '1', to: '2', fromDuplicate: true, userId: colleague.id },
    ]);
    expect((await colleague.all('fieldChanges')).filter(({ field }) => field === 'phone')).toEqual([]);
    expect((await manager.all('fieldChanges')).filter(({ tableName }) => tableName !== table)).toEqual([]);
  },
);

test('two phones that merge the same pair in opposite directions leave one customer', async () => {
  const { rep } = await server.firm();
  const [a, b] = [await rep.save('accounts', { name: 'A' }), await rep.save('accounts', { name: 'B' })];
  await rep.save('accounts', { merge: { id: b.id } }, a.id);
  await rep.save('accounts', { merge: { id: a.id } }, b.id);
  expect((await rep.all('accounts')).filter(({ deletedAt }) => !deletedAt)).toMatchObject([{ name: 'A' }]);
  await expect(rep.save('accounts', { deletedAt: null }, b.id)).rejects.toThrow('was merged into another');
});

test('two leads merge, with their calls', async () => {
  const { rep } = await server.firm();
  const kept = await rep.save('leads', { company: 'Acme', status: 'disqualified', disqualifiedReason: 'No budget' });
  const twin = await rep.save('leads', { company: 'ACME', contactName: 'Buyer', status: 'qualified' });
  const call = await rep.save('activities', { relatedType: 'lead', relatedId: twin.id, type: 'call', title: 'Call' });
  expect(await rep.save('leads', { merge: { id: twin.id, take: ['status'] } }, kept.id)).toMatchObject({
    company: 'Acme',
    contactName: 'Buyer',
    status: 'qualified',
    disqualifiedReason: null,
    lastContactAt: call.doneAt,
  });
  expect(await rep.all('activities')).toMatchObject([{ relatedId: kept.id }]);
});

test('a merge takes nothing that its user may not change', async () => {
  const { rep, colleague } = await server.firm();
  const own = await rep.save('accounts', { name: 'Own' });
  const merging = (id, take = undefined) => rep.save('accounts', { merge: { id, take } }, own.id);
  const hers = await colleague.save('accounts', { name: 'Hers' });
  await expect(merging(hers.id)).rejects.toThrow('not available to you');
  await expect(merging(randomUUID())).rejects.toThrow('not available to you');
  const spare = await rep.save('accounts', { name: 'Spare' });
  await expect(merging(spare.id, ['ownerId'])).rejects.toThrow('cannot be chosen in a merge: ownerId');
  await rep.remove('accounts', spare.id);
  await expect(merging(spare.id)).rejects.toThrow('Restore it first');

  const [open, converted] = [await rep.save('leads', { company: 'A' }), await rep.save('leads', { company: 'B' })];
  await rep.save(
    'leads',
    { status: 'converted', conversion: { accountId: own.id, contactId: randomUUID() } },
    converted.id,
  );
  await expect(rep.save('leads', { merge: { id: converted.id } }, open.id)).rejects.toThrow('converted lead');
});
