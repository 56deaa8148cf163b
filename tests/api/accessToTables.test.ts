import { randomUUID } from 'node:crypto';
import { definitionOf, tableNames } from '@sales-crm/core/database/tables';
import { describe, expect, test } from 'vitest';
import { item } from '../../demo/client';
import { accessFixture, CALLERS, SECRET, STRANGERS } from '../support/accessFixture';
import { sharedServer } from '../support/sharedServer';

const server = await sharedServer();
const { callers, ids, payloads } = await accessFixture(server);
const { rep, colleague, manager, otherManager, admin, foreigner } = callers;

/** What each caller may do with the rep's record: read and write it, read it, or neither. */
// prettier-ignore
const TABLES = {
  //              rep colleague manager otherManager admin foreigner inactive nobody
  organisations: ['r  r         r       r            rw    -         -        -', { name: 'Renamed' }],
  users:         ['rw r         r       r            rw    -         -        -', { name: 'Renamed' }],
  stages:        ['r  r         r       r            rw    -         -        -', { name: 'Renamed' }],
  templates:     ['r  r         r       r            rw    -         -        -', { name: 'Renamed' }],
  customFields:  ['r  r         r       r            rw    -         -        -', { label: 'Renamed' }],
  products:      ['r  r         r       r            rw    -         -        -', { name: 'Renamed' }],
  logos:         ['r  r         r       r            r     -         -        -', { picture: 'x' }],
  targets:       ['r  -         rw      -            rw    -         -        -', { amount: '1' }],
  leads:         ['rw -         rw      -            rw    -         -        -', { notes: 'Edited' }],
  accounts:      ['rw -         rw      -            rw    -         -        -', { industry: 'Edited' }],
  contacts:      ['rw -         rw      -            rw    -         -        -', { title: 'Edited' }],
  deals:         ['rw -         rw      -            rw    -         -        -', { tags: ['Edited'] }],
  stageChanges:  ['r  -         r       -            r     -         -        -', { at: '2030' }],
  handovers:     ['r  -         r       -            r     -         -        -', { amount: '1' }],
  quotes:        ['rw -         rw      -            rw    -         -        -', { terms: 'Edited' }],
  quoteEvents:   ['r  -         r       -            r     -         -        -', { reason: 'Edited' }],
  cases:         ['rw -         rw      -            rw    -         -        -', { description: 'Edited' }],
  caseComments:  ['rw -         r       -            r     -         -        -', { body: `${SECRET}!` }],
  activities:    ['rw -         rw      -            rw    -         -        -', { notes: 'Edited' }],
  fieldChanges:  ['r  -         r       -            r     -         -        -', { toValue: 'Edited' }],
};

async function everything() {
  const { rows } = await admin.sync();
  return Object.fromEntries(
    Object.values(rows)
      .flat()
      .map(({ lastSyncAt: _, ...row }) => [row.id, row]),
  );
}

/** Sends items that must all be refused, without changing or revealing anything. */
async function expectRefused(caller, items) {
  const before = await everything();
  for (const each of items) {
    const { status, body } = await caller.request('POST', '/outbox', each);
    expect([401, 422], JSON.stringify(each)).toContain(status);
    expect(JSON.stringify(body)).not.toContain(SECRET);
  }
  expect(await everything()).toEqual(before);
}

test('every table has its row here', () => {
  expect(Object.keys(TABLES).sort()).toEqual([...tableNames].sort());
});

describe.each(Object.entries(TABLES))('%s', (table, [rights, edit]) => {
  const id = ids[table];

  test.each(CALLERS.map((name, column) => [name, rights.split(/ +/)[column]]))('%s: %s', async (name, right) => {
    const caller = callers[name];
    const { body } = await caller.request('GET', '/sync');
    expect(body.rows?.[table]?.some((row) => row.id === id) ?? false).toBe(right !== '-');
    if (right === 'rw') return expect(await caller.save(table, edit, id)).toMatchObject({ id });
    // A manager may delete a comment that she may not reword.
    const deletes = table === 'caseComments' && right === 'r' ? [] : [{ ...item(table, {}, id), op: 'delete' }];
    const takeovers = [
      { ownerId: caller.id },
      { userId: caller.id },
      ...(right === '-' && payloads[table] ? [payloads[table]] : []),
    ];
    await expectRefused(caller, [...[edit, ...takeovers].map((payload) => item(table, payload, id)), ...deletes]);
  });

  test('not even an admin writes a field that the server owns', async () => {
    const ownedByServer = Object.entries(definitionOf(table).columns)
      .filter(
        ([name, { derived }]) => (derived || name === 'createdBy') && !['updatedAt', 'lines', 'logo'].includes(name),
      )
      .map(([name, { initial }]) => item(table, { [name]: name === 'orgId' ? foreigner.orgId : initial }, id));
    await expectRefused(admin, ownedByServer);
  });
});

test.each(STRANGERS)('%s is sent no trace of the rep’s records', async (name) => {
  expect(JSON.stringify((await callers[name].request('GET', '/sync')).body)).not.toContain(SECRET);
});

test.each(['rep', 'manager'])('a %s changes no one’s role, manager, e-mail or active state', async (name) => {
  const changes = [{ role: 'admin' }, { managerId: null }, { active: false }, { email: 'me@firm.example' }];
  const items = [rep, manager].flatMap(({ id }) => changes.map((payload) => item('users', payload, id)));
  await expectRefused(callers[name], [...items, item('users', { name: 'Ghost', role: 'admin', active: true })]);
});

test.each(['colleague', 'otherManager', 'foreigner'])('%s cannot point a record at the rep’s', async (name) => {
  const caller = callers[name];
  const account = await caller.save('accounts', { name: 'Own' });
  const accountId = account.id;
  const [lead, contact] = [
    await caller.save('leads', { company: 'Own' }),
    await caller.save('contacts', { accountId, name: 'Own' }),
  ];
  const convert = (conversion) =>
    item(
      'leads',
      { status: 'converted', conversion: { accountId: randomUUID(), contactId: randomUUID(), ...conversion } },
      lead.id,
    );
  await expectRefused(caller, [
    ...['contacts', 'deals', 'quotes', 'cases', 'caseComments', 'targets'].map((table) => item(table, payloads[table])),
    ...Object.entries({ lead: 'leads', account: 'accounts', deal: 'deals', case: 'cases' }).map(
      ([relatedType, table]) => item('activities', { type: 'note', title: 'Own', relatedType, relatedId: ids[table] }),
    ),
    item('activities', { type: 'task', title: 'Own', userId: rep.id }),
    item('activities', {
      type: 'note',
      title: 'Own',
      relatedType: 'account',
      relatedId: accountId,
      contactId: ids.contacts,
    }),
    item('leads', { company: 'Own', ownerId: rep.id }),
    item('contacts', { accountId: ids.accounts }, contact.id),
    item('deals', { accountId, title: 'Own', contactId: ids.contacts }),
    ...[{ dealId: ids.deals }, { contactId: ids.contacts }].map((link) => item('quotes', { accountId, ...link })),
    ...['copyOfId', 'revisionOfId'].map((link) => item('quotes', { [link]: ids.quotes })),
    item('quotes', { kind: 'order', sourceQuoteId: ids.quotes }),
    item('accounts', { merge: { id: ids.accounts } }, accountId),
    item('leads', { merge: { id: ids.leads } }, lead.id),
    ...[{ accountId: ids.accounts }, { contactId: ids.contacts }, { dealId: ids.deals }].map(convert),
  ]);
});

test('another organisation cannot use this one’s products, stages or custom fields', async () => {
  const { id: accountId } = await foreigner.save('accounts', { name: 'Own' });
  await expectRefused(foreigner, [
    item('quotes', { accountId, lines: payloads.quotes.lines }),
    item('deals', { accountId, title: 'Own', stageId: ids.stages }),
    item('leads', { company: 'Own', custom: { [ids.customFields]: 'North' } }),
  ]);
});

test.each([colleague, otherManager, foreigner])(
  'an id that is taken in one table cannot be used in another',
  async (caller) => {
    const others = ['accounts', 'deals', 'cases'];
    await expectRefused(
      caller,
      others.map((table) => item('leads', { company: 'Own' }, ids[table])),
    );
  },
);

test('someone else’s item id yields none of her records', async () => {
  const hers = item('leads', { notes: 'Again' }, ids.leads);
  await rep.call('POST', '/outbox', hers);
  await expectRefused(colleague, [hers]);
});
