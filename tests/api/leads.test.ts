import { randomUUID } from 'node:crypto';
import { findReach, isBarred } from '@sales-crm/core/contact/reach';
import { findDuplicates } from '@sales-crm/core/leads/duplicates';
import { countLeads, listLeads } from '@sales-crm/core/leads/queries';
import { searchEverything } from '@sales-crm/core/search/everything';
import { loadDirectory, viewerOf } from '@sales-crm/core/team/directory';
import { describe, expect, test } from 'vitest';
import { item } from '../../demo/client';
import { dateInDays, daysAgo } from '../../demo/firm';
import { sharedServer } from '../support/sharedServer';

const server = await sharedServer();
const { db } = server.services;
const page = { limit: 30, offset: 0 };

const readingOf = async (user) => ({ ...viewerOf(await loadDirectory(db, user.orgId), user.id), db, now: new Date() });
const listed = async (user, filter) =>
  (await listLeads(await readingOf(user), filter, page)).map(({ company }) => company);
const converting = (conversion = {}) => ({
  status: 'converted' as const,
  conversion: { accountId: randomUUID(), contactId: randomUUID(), ...conversion },
});
const on = ({ id }) => ({ relatedType: 'lead' as const, relatedId: id });

describe('a lead', () => {
  test('needs only its company, and keeps a number that cannot be parsed as typed', async () => {
    const { rep } = await server.firm();
    await expect(rep.save('leads', { company: '  ' })).rejects.toThrow('Company required');
    await expect(rep.save('leads', { company: 'Acme', email: 'ann@acme' })).rejects.toThrow('Enter an e-mail');
    expect(await rep.save('leads', { company: 'Acme', phone: 'ask at the desk' })).toMatchObject({
      status: 'new',
      phone: 'ask at the desk',
    });
  });

  test('moves freely among the unconverted statuses, and drops its reason on leaving disqualified', async () => {
    const { rep } = await server.firm();
    const { id } = await rep.save('leads', { company: 'Acme' });
    const statuses = ['new', 'contacted', 'qualified', 'disqualified'] as const;
    for (const status of statuses.flatMap((from) => statuses.flatMap((to) => [from, to]))) {
      expect((await rep.save('leads', { status }, id)).status).toBe(status);
    }
    expect((await rep.save('leads', { disqualifiedReason: 'No budget' }, id)).disqualifiedReason).toBe('No budget');
    expect((await rep.save('leads', { status: 'new' }, id)).disqualifiedReason).toBeNull();
  });

  test('counts a sent text as contact, and becomes contacted only once reached', async () => {
    const { rep } = await server.firm();
    const lead = await rep.save('leads', { company: 'Acme' });
    await rep.save('activities', { type: 'call', title: 'Call', outcome: 'no_answer', ...on(lead) });
    expect(await listed(rep, { flag: 'notContacted' })).toEqual(['Acme']);
    await rep.save('activities', { type: 'note', title: 'Text', outcome: 'sent', ...on(lead) });
    expect(await listed(rep, { flag: 'notContacted' })).toEqual([]);
    expect(await listed(rep, { status: 'new' })).toEqual(['Acme']);
    await rep.save('activities', { type: 'call', title: 'Call', outcome: 'reached', ...on(lead) });
    expect(await listed(rep, { status: 'contacted' })).toEqual(['Acme']);
  });
});

describe('the list and the search', async () => {
  const { rep, colleague, manager } = await server.firm();
  const muller = await rep.save('leads', {
    company: 'Müller',
    contactName: 'Ann Lee',
    phone: '+49 (0711) 1234567',
    source: 'web',
    updatedAt: daysAgo(3),
  });
  const steel = await rep.save('leads', {
    company: '100% Steel',
    email: 'a_b@steel.example',
    phone: '0113 496 0100',
    updatedAt: daysAgo(2),
  });
  await colleague.save('leads', { company: '1000 Axes', email: 'axb@axes.example', status: 'disqualified' });
  await rep.save('activities', { type: 'task', title: 'Soon', dueAt: daysAgo(-1), ...on(muller) });
  await rep.save('activities', { type: 'task', title: 'Later', dueAt: daysAgo(-2), ...on(steel) });

  test.each([
    ['muller', 'Müller'],
    ['lee ann', 'Müller'],
    ['0711 1234567', 'Müller'],
    ['+49 (0711) 1234567', 'Müller'],
    ['+49 711', 'Müller'],
    ['+44 113 496 0100', '100% Steel'],
    ['%', '100% Steel'],
    ['a_b', '100% Steel'],
  ])('%s finds only %s', async (search, company) => {
    expect(await listed(manager, { search })).toEqual([company]);
    const hits = await searchEverything(await readingOf(manager), { search, table: null }, page);
    expect(hits).toMatchObject([{ table: 'leads', title: company }]);
  });

  test('filters and sorts, within the team', async () => {
    expect(await listed(manager, {})).toEqual(['1000 Axes', '100% Steel', 'Müller']);
    expect(await listed(manager, { sort: 'nextStep' })).toEqual(['Müller', '100% Steel', '1000 Axes']);
    expect(await listed(manager, { sort: 'name', status: 'open' })).toEqual(['100% Steel', 'Müller']);
    expect(await listed(manager, { ownerId: colleague.id })).toEqual(['1000 Axes']);
    expect(await listed(manager, { source: 'web' })).toEqual(['Müller']);
    expect(await listed(manager, { flag: 'noNextStep' })).toEqual([]);
    expect(await countLeads(await readingOf(rep), {})).toBe(2);
  });
});

describe('the duplicate check', async () => {
  const { rep, manager, outsider } = await server.firm();
  const account = await rep.save('accounts', { name: 'Müller Antriebe' });
  await rep.save('contacts', {
    accountId: account.id,
    name: 'Ann',
    email: 'ann@acme.example',
    mobile: '+49 171 2345678',
  });
  const lead = await rep.save('leads', { company: 'Quay Marine', email: 'quay@marine.example' });
  await rep.remove('leads', (await rep.save('leads', { company: 'Gone Ltd' })).id);
  const found = async (candidate) => findDuplicates(await readingOf(rep), candidate);

  test.each([
    [{ company: ' MULLER  antriebe' }, 'name'],
    [{ email: ' Ann@ACME.example' }, 'email'],
    [{ phone: '0171 / 2345678' }, 'phone'],
  ])('%j matches the customer', async (candidate, field) => {
    expect(await found(candidate)).toEqual([
      { table: 'accounts', id: account.id, name: account.name, ownerId: rep.id, on: field },
    ]);
  });

  test('reports a record once, and ignores blanks, deleted records and the record itself', async () => {
    expect(await found({ company: 'quaymarine', email: 'quay@marine.example' })).toMatchObject([{ id: lead.id }]);
    expect(await found({ company: 'Quay Marine', excludeId: lead.id })).toEqual([]);
    expect(await found({ company: 'Gone Ltd', email: '', phone: ' ' })).toEqual([]);
  });

  test('covers the organisation online, and reveals only the owner’s name', async () => {
    const ask = (user, candidate) => user.call('POST', '/duplicates', candidate);
    expect(await ask(outsider, { company: 'quay marine', email: 'ann@acme.example' })).toEqual({
      owners: ['Rep North'],
    });
    expect(await ask(manager, { company: 'Quay Marine' })).toEqual({ owners: [] });
    expect(await ask(outsider, { company: '%' })).toEqual({ owners: [] });
    expect(await ask(outsider, {})).toEqual({ owners: [] });
    expect(await ask((await server.firm()).rep, { company: 'Quay Marine', email: 'ann@acme.example' })).toEqual({
      owners: [],
    });
    await expect(ask(rep, { company: 'x'.repeat(201) })).rejects.toThrow('at most 200');
  });
});

describe('conversion', () => {
  test('has its defaults, takes the history along, and leaves the lead read-only', async () => {
    const { rep } = await server.firm();
    const lead = await rep.save('leads', { company: 'Acme', doNotContact: true });
    await rep.save('activities', { type: 'call', title: 'Call', ...on(lead) });
    const task = await rep.save('activities', { type: 'task', title: 'Task', dueAt: daysAgo(-1), ...on(lead) });
    const dealId = randomUUID();
    const { convertedAccountId } = await rep.save('leads', converting({ dealId }), lead.id);
    expect(await rep.all('accounts')).toMatchObject([{ name: 'Acme', nextStepAt: task.dueAt, doNotContact: true }]);
    expect(await rep.all('contacts')).toMatchObject([{ name: 'Acme', doNotContact: true }]);
    const first = (await rep.all('stages')).find(({ order }) => order === 0);
    expect(await rep.all('deals')).toMatchObject([
      { title: 'Acme', amount: '0.00', stageId: first.id, expectedClose: dateInDays(30), nextStepAt: task.dueAt },
    ]);
    const filed = (await rep.all('activities')).map(({ type, relatedId, accountId }) => [type, relatedId, accountId]);
    expect(filed.sort()).toEqual([
      ['call', convertedAccountId, convertedAccountId],
      ['task', dealId, convertedAccountId],
    ]);
    await expect(rep.save('leads', { status: 'new' }, lead.id)).rejects.toThrow('already converted');
    await expect(rep.save('leads', { company: 'Other' }, lead.id)).rejects.toThrow('already converted');
  });

  test('happens once when two phones ask together', async () => {
    const { rep, manager } = await server.firm();
    const { id } = await rep.save('leads', { company: 'Acme' });
    const answers = await Promise.all(
      [rep, manager].map((user) => user.request('POST', '/outbox', item('leads', converting(), id))),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
    expect(await manager.all('accounts')).toMatchObject([{ ownerId: rep.id }]);
    expect(await manager.all('contacts')).toHaveLength(1);
  });

  test('is all or nothing, and is refused for a disqualified lead or someone else’s records', async () => {
    const { rep, outsider } = await server.firm();
    const { id } = await rep.save('leads', { company: 'Acme' });
    const theirs = await outsider.save('accounts', { name: 'Theirs' });
    const person = await outsider.save('contacts', { accountId: theirs.id, name: 'Ann' });
    const convert = (conversion) => rep.save('leads', converting(conversion), id);
    await expect(convert({ dealId: randomUUID(), deal: { title: 'Deal', stageId: randomUUID() } })).rejects.toThrow(
      'stages',
    );
    await expect(convert({ accountId: theirs.id })).rejects.toThrow('not available');
    await expect(convert({ contactId: person.id })).rejects.toThrow('contacts');
    await rep.save('leads', { status: 'disqualified' }, id);
    await expect(convert({})).rejects.toThrow('Only a new, contacted or qualified');
    expect([...(await rep.all('accounts')), ...(await rep.all('contacts'))]).toEqual([]);
  });

  test('into an existing customer overwrites nothing and loses nothing', async () => {
    const { rep } = await server.firm();
    const account = await rep.save('accounts', { name: 'Acme Holdings', pinnedNote: 'Pays late' });
    const known = await rep.save('contacts', { accountId: account.id, name: 'Ann Lee', phone: '0113 496 0100' });
    const lead = await rep.save('leads', {
      company: 'Acme',
      phone: '07700 900123',
      email: 'ann@acme.example',
      notes: 'Wants 40',
    });
    await rep.save('leads', converting({ accountId: account.id, contactId: known.id }), lead.id);
    expect(await rep.all('accounts')).toMatchObject([{ name: 'Acme Holdings', pinnedNote: 'Pays late' }]);
    expect(await rep.all('contacts')).toMatchObject([
      { name: 'Ann Lee', phone: '0113 496 0100', mobile: '07700 900123', email: 'ann@acme.example' },
    ]);
    expect(await rep.all('activities')).toMatchObject([{ notes: 'Wants 40', accountId: account.id }]);
  });
});

describe('reaching people', () => {
  test('works from every kind of record, and the customer’s flag bars them all', async () => {
    const { rep } = await server.firm();
    const { id: accountId } = await rep.save('accounts', { name: 'Acme', phone: '0113 496 0100' });
    const ann = await rep.save('contacts', { accountId, name: 'Ann', mobile: '07700 900123' });
    const deal = await rep.save('deals', { accountId, title: 'Deal', contactId: ann.id });
    const quote = await rep.save('quotes', { accountId, kind: 'quotation' });
    const task = await rep.save('activities', { type: 'task', title: 'Ring', relatedType: 'deal', relatedId: deal.id });
    const subjects = Object.entries({
      accounts: accountId,
      contacts: ann.id,
      deals: deal.id,
      quotes: quote.id,
      activities: task.id,
    });
    const reading = await readingOf(rep);
    const reaches = () => Promise.all(subjects.map(([table, id]) => findReach(reading, { table, id })));
    expect(
      (await reaches()).map(({ recipients, link }) => [recipients.map(({ person }) => person), link.relatedId]),
    ).toEqual([
      [['Ann', null], accountId],
      [['Ann'], accountId],
      [['Ann'], deal.id],
      [['Ann', null], accountId],
      [['Ann'], deal.id],
    ]);
    await rep.save('contacts', { doNotContact: true }, ann.id);
    expect((await reaches()).map((reach) => isBarred(reach, 'call'))).toEqual([false, true, true, false, true]);
    await rep.save('accounts', { doNotContact: true }, accountId);
    expect((await reaches()).map((reach) => isBarred(reach, 'call'))).toEqual([true, true, true, true, true]);
  });

  test('a call to a colleague’s customer is filed on the caller’s own deal', async () => {
    const { rep, colleague, manager } = await server.firm();
    const { id } = await colleague.save('accounts', { name: 'Acme' });
    const deal = await manager.save('deals', { accountId: id, title: 'Deal', ownerId: rep.id });
    const { link } = await findReach(await readingOf(rep), { table: 'accounts', id });
    expect(await rep.save('activities', { type: 'call', title: 'Call', ...link })).toMatchObject({
      relatedId: deal.id,
    });
  });

  test('only an admin keeps templates', async () => {
    const { admin, manager, rep } = await server.firm();
    const template = { channel: 'text', name: 'Late', body: 'Hello {firstName}' } as const;
    await expect(manager.save('templates', template)).rejects.toThrow('Only an admin');
    await admin.save('templates', template);
    expect(await rep.all('templates')).toMatchObject([template]);
  });
});

test('a reassignment that arrives after the conversion is refused, since it would leave the customer behind', async () => {
  const { rep, colleague, admin } = await server.firm();
  const lead = await rep.save('leads', { company: 'Acme' });
  await rep.save('leads', converting({}), lead.id);
  await expect(admin.save('leads', { ownerId: colleague.id }, lead.id)).rejects.toThrow('already converted');
  expect(await admin.all('leads')).toMatchObject([{ ownerId: rep.id }]);
});
