import { randomUUID } from 'node:crypto';
import { listContacts } from '@sales-crm/core/accounts/contactQueries';
import { countCustomers, customerFacets, listCustomers } from '@sales-crm/core/accounts/queries';
import { summariseCustomer } from '@sales-crm/core/accounts/summary';
import { listDeleted } from '@sales-crm/core/history/deleted';
import { listFieldHistory } from '@sales-crm/core/history/fieldHistory';
import { listTimeline } from '@sales-crm/core/history/timeline';
import { expect, test } from 'vitest';
import { item } from '../../demo/client';
import { daysAgo } from '../../demo/firm';
import { openShop } from '../support/quoting';
import { firstPage, readingOf } from '../support/reading';
import { sharedServer } from '../support/sharedServer';

const server = await sharedServer();
const ask = async (user, query, args, page = firstPage) => query(await readingOf(server.services.db, user), args, page);
const on = ({ id }) => ({ relatedType: 'account', relatedId: id });
const everything = (account) => ({ ...on(account), kind: null, search: '' });
const stageNamed = async (user, name) => (await user.all('stages')).find((stage) => stage.name === name).id;

test('the list searches by contact, filters and sorts', async () => {
  const { rep, colleague, manager, outsider } = await server.firm();
  const acme = await rep.save('accounts', {
    name: 'Acme',
    industry: 'Tools',
    tags: ['key', '100%'],
    lat: -17,
    lng: 178,
  });
  const birch = await rep.save('accounts', { name: 'birch', tags: ['key account'], lat: -17, lng: -179.9 });
  const cobalt = await colleague.save('accounts', { name: 'Çobalt', industry: 'Mining' });
  await outsider.save('accounts', { name: 'Other team', industry: 'Secret' });
  await rep.save('contacts', { accountId: birch.id, name: 'Zoë Buyer', mobile: '+49 (0711) 1234567' });
  await rep.save('activities', { ...on(acme), type: 'call', title: 'Call', doneAt: daysAgo(45) });
  await rep.save('activities', { ...on(birch), type: 'visit', title: 'Visit', doneAt: daysAgo(2) });
  await rep.save('activities', { ...on(acme), type: 'note', title: 'A note is not contact' });
  await rep.save('deals', { accountId: birch.id, title: 'Small', amount: '900' });
  await colleague.save('deals', { accountId: cobalt.id, title: 'Large', amount: '1000.50' });
  const names = async (view) => (await ask(manager, listCustomers, view)).map(({ name }) => name);

  expect(await names({})).toEqual(['Acme', 'birch', 'Çobalt']);
  expect(await ask(manager, listCustomers, { search: 'zoe' })).toMatchObject([
    { name: 'birch', matchedContact: 'Zoë Buyer', openValue: '900.00' },
  ]);
  expect(await names({ search: '0711 1234567' })).toEqual(['birch']);
  expect(await names({ ownerId: colleague.id })).toEqual(['Çobalt']);
  expect(await names({ industry: 'Tools' })).toEqual(['Acme']);
  expect(await names({ tag: 'key' })).toEqual(['Acme']);
  expect(await names({ tag: '%' })).toEqual([]);
  expect(await names({ quietDays: 30 })).toEqual(['Acme', 'Çobalt']);
  expect(await names({ quietDays: 60 })).toEqual(['Çobalt']);
  expect(await names({ sort: 'lastContact' })).toEqual(['birch', 'Acme', 'Çobalt']);
  expect(await names({ sort: 'openValue' })).toEqual(['Çobalt', 'birch', 'Acme']);
  expect(await names({ sort: 'distance', origin: { lat: -17, lng: 179.9 } })).toEqual(['birch', 'Acme', 'Çobalt']);
  expect(await ask(rep, countCustomers, {})).toBe(2);
  expect(await ask(manager, customerFacets)).toEqual({
    industries: ['Mining', 'Tools'],
    tags: ['100%', 'key', 'key account'],
  });
});

test('a customer read through a deal is not listed and cannot be changed', async () => {
  const { rep, colleague, manager } = await server.firm();
  const { id } = await colleague.save('accounts', { name: 'Quay Marine' });
  await manager.save('deals', { accountId: id, title: 'Winches', ownerId: rep.id });
  expect(await rep.all('accounts')).toHaveLength(1);
  expect(await ask(rep, listCustomers, {})).toEqual([]);
  await expect(rep.save('accounts', { phone: '1' }, id)).rejects.toThrow('you can only read it');
  await expect(rep.save('contacts', { accountId: id, name: 'Buyer' })).rejects.toThrow('you can only read it');
});

test('half a position is refused', async () => {
  const { rep } = await server.firm();
  const { id } = await rep.save('accounts', { name: 'Acme', lat: 1, lng: 2 });
  for (const half of [{ lat: 3 }, { lng: null }, { lat: 3, lng: null }])
    await expect(rep.save('accounts', half, id)).rejects.toThrow('both its latitude and its longitude');
});

test('a customer has one primary contact through edits, moves and restores', async () => {
  const { rep } = await server.firm();
  const [acme, birch] = [await rep.save('accounts', { name: 'Acme' }), await rep.save('accounts', { name: 'Birch' })];
  const add = (name, { id }) => rep.save('contacts', { accountId: id, name, isPrimary: true });
  const primaries = async ({ id }) =>
    (await ask(rep, listContacts, { accountId: id, search: '' }))
      .filter(({ isPrimary }) => isPrimary)
      .map(({ name }) => name);
  const first = await add('First', acme);
  await add('Second', acme);
  expect(await primaries(acme)).toEqual(['Second']);
  await rep.save('contacts', { isPrimary: true }, first.id);
  expect(await primaries(acme)).toEqual(['First']);
  await rep.remove('contacts', first.id);
  const third = await add('Third', acme);
  await rep.save('contacts', { deletedAt: null }, first.id);
  expect(await primaries(acme)).toEqual(['Third']);

  await add('Resident', birch);
  await rep.save('deals', { accountId: acme.id, title: 'Upgrade', contactId: third.id });
  await rep.save('activities', { ...on(acme), type: 'call', title: 'Call', contactId: third.id });
  await rep.save('contacts', { accountId: birch.id }, third.id);
  expect([await primaries(acme), await primaries(birch)]).toEqual([[], ['Resident']]);
  expect(await rep.all('deals')).toMatchObject([{ contactId: null }]);
  expect(await rep.all('activities')).toMatchObject([{ contactId: third.id }]);
});

test('the timeline joins everything, planned items first, and the head sums it up', async () => {
  const { rep, colleague, manager, draft } = await openShop(await server.firm());
  const lead = await colleague.save('leads', { company: 'Kestrel', updatedAt: daysAgo(20) });
  await colleague.save('activities', {
    relatedType: 'lead',
    relatedId: lead.id,
    type: 'call',
    title: 'Cold call',
    updatedAt: daysAgo(19),
  });
  await manager.save('leads', { ownerId: rep.id, updatedAt: daysAgo(18) }, lead.id);
  const conversion = { accountId: randomUUID(), contactId: randomUUID() };
  await rep.save('leads', { status: 'converted', conversion, updatedAt: daysAgo(17) }, lead.id);
  const { accountId } = conversion;
  const account = { id: accountId };
  const deal = await rep.save('deals', { accountId, title: 'Racking', amount: '500', updatedAt: daysAgo(16) });
  await rep.save('activities', {
    relatedType: 'deal',
    relatedId: deal.id,
    type: 'note',
    title: 'Budget',
    notes: 'Größe',
    updatedAt: daysAgo(15),
  });
  await rep.save('deals', { stageId: await stageNamed(rep, 'Won'), updatedAt: daysAgo(14) }, deal.id);
  await rep.save('deals', { accountId, title: 'Spares', amount: '70.25', updatedAt: daysAgo(13) });
  await draft({}, { accountId, updatedAt: daysAgo(12) });
  await rep.save('cases', { accountId, subject: 'Late', updatedAt: daysAgo(11) });
  for (const [title, dueAt] of [
    ['Undated', null],
    ['Later', daysAgo(-5)],
    ['Overdue', daysAgo(30)],
  ])
    await rep.save('activities', { ...on(account), type: 'task', title, dueAt });
  await rep.remove('activities', (await rep.save('activities', { ...on(account), type: 'note', title: 'Mistake' })).id);

  const timeline = await ask(rep, listTimeline, everything(account));
  expect(timeline).toMatchObject([
    { title: 'Overdue' },
    { title: 'Later' },
    { title: 'Undated' },
    { kind: 'caseOpened', title: 'Late' },
    { kind: 'quote', state: 'created', amount: '107.00' },
    { kind: 'stage', title: 'Spares' },
    { kind: 'stage', title: 'Racking', previous: deal.stageId },
    { kind: 'note', about: 'Racking' },
    { kind: 'stage', title: 'Racking', previous: null },
    { kind: 'converted' },
    { kind: 'owner', previous: colleague.id, state: rep.id },
    { title: 'Cold call', contactName: 'Kestrel' },
  ]);
  const titles = async (filter) =>
    (await ask(rep, listTimeline, { ...everything(account), ...filter })).map(({ title }) => title);
  expect(await titles({ kind: 'call' })).toEqual(['Cold call']);
  expect(await titles({ kind: 'case' })).toEqual(['Late']);
  expect(await titles({ search: 'grosse' })).toEqual(['Budget']);
  expect(await titles({ kind: 'owner', search: 'x' })).toEqual([]);
  expect(await titles({ relatedType: 'deal', relatedId: deal.id })).toEqual(['Racking', 'Budget', 'Racking']);
  expect(await ask(rep, summariseCustomer, { accountId })).toMatchObject({
    openValue: '70.25',
    wonValue: '500.00',
    lastSaid: { notes: 'Größe' },
    primaryContact: { name: 'Kestrel' },
    counts: { activities: timeline.length, contacts: 1, deals: 2, quotes: 1, cases: 1 },
  });
});

test('pages of the timeline neither repeat nor skip entries made at the same moment', async () => {
  const { rep } = await server.firm();
  const account = await rep.save('accounts', { name: 'Acme' });
  const moments = [daysAgo(1), daysAgo(2), daysAgo(3)];
  await rep.saveAll(
    Array.from({ length: 20 }, (_, index) => moments[index % 3]).flatMap((updatedAt) => [
      item('activities', { ...on(account), type: 'note', title: 'Note', updatedAt }),
      item('activities', { ...on(account), type: 'task', title: 'Task', dueAt: updatedAt }),
      item('deals', { accountId: account.id, title: 'Deal', updatedAt }),
    ]),
  );
  const paged = [];
  for (let offset = 0; offset < 63; offset += 7)
    paged.push(...(await ask(rep, listTimeline, everything(account), { limit: 7, offset })));
  expect(paged).toHaveLength(60);
  expect(paged).toEqual(await ask(rep, listTimeline, everything(account)));
});

test('history tells who changed what, and keeps the value that lost', async () => {
  const { rep, manager } = await server.firm();
  const { id } = await rep.save('accounts', { name: 'Acme', updatedAt: daysAgo(9) });
  await manager.save('accounts', { address: 'New Road', tags: ['key'], taxExempt: true, updatedAt: daysAgo(1) }, id);
  await rep.save('accounts', { address: 'Old Road', updatedAt: daysAgo(2) }, id);
  expect(await ask(rep, listFieldHistory, { table: 'accounts', id, field: null })).toMatchObject([
    { field: 'address', from: null, to: 'New Road', userId: manager.id, lost: false },
    { field: 'tags', from: [], to: ['key'] },
    { field: 'taxExempt', from: false, to: true },
    { field: 'address', to: 'Old Road', userId: rep.id, lost: true },
  ]);
});

test('a customer is deleted only once its work is closed, and comes back whole', async () => {
  const { rep, colleague, account, draft } = await openShop(await server.firm());
  const accountId = account.id;
  const open = {
    deals: await rep.save('deals', { accountId, title: 'Upgrade' }),
    quotes: await draft(),
    cases: await rep.save('cases', { accountId, subject: 'Late' }),
  };
  await rep.save('contacts', { accountId, name: 'Buyer' });
  await expect(rep.remove('accounts', accountId)).rejects.toThrow('1 open deal, 1 live quote, 1 open case');
  for (const [table, { id }] of Object.entries(open)) await rep.remove(table, id);
  await rep.remove('accounts', accountId);
  const bin = async (user) => (await ask(user, listDeleted, { table: null })).map(({ table }) => table).sort();
  expect(await bin(rep)).toEqual(['accounts', 'cases', 'deals', 'quotes']);
  expect(await bin(colleague)).toEqual([]);
  await expect(rep.save('deals', { deletedAt: null }, open.deals.id)).rejects.toThrow('Restore that first');
  await rep.save('accounts', { deletedAt: null }, accountId);
  expect(await rep.all('contacts')).toMatchObject([{ deletedAt: null }]);
  expect(await bin(rep)).toEqual(['cases', 'deals', 'quotes']);
});
