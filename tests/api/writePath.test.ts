import { randomUUID } from 'node:crypto';
import { definitionOf, tableNames } from '@sales-crm/core/database/tables';
import { expect, test } from 'vitest';
import { item } from '../../demo/client';
import { daysAgo } from '../../demo/firm';
import { sharedServer } from '../support/sharedServer';

const server = await sharedServer();

test('the migrations give every table exactly its declared columns', async () => {
  const actual = await server.services.db.introspection.getTables();
  for (const table of tableNames) {
    const columns = actual.find(({ name }) => name === table).columns.map(({ name }) => name);
    expect(columns.sort(), table).toEqual(Object.keys(definitionOf(table).columns).sort());
  }
});

test('a new organisation holds only its users and the default stages', async () => {
  const { admin } = await server.firm();
  const { rows } = await admin.sync();
  expect(Object.keys(rows).sort()).toEqual(['organisations', 'stages', 'users']);
  expect(rows.stages.sort((a, b) => a.order - b.order).map((stage) => `${stage.name} ${stage.probabilityPct}`)).toEqual(
    ['Prospect 10', 'Qualified 30', 'Proposal 60', 'Negotiation 80', 'Won 100', 'Lost 0'],
  );
  expect(rows.organisations[0]).toMatchObject({ taxRatePct: '0', discountApprovalPct: '15', trackingEnabled: false });
});

test('a repeated conversion makes one customer, one contact and one deal', async () => {
  const { rep } = await server.firm();
  const lead = await rep.save('leads', { company: 'Acme Tools' });
  const conversion = item(
    'leads',
    { status: 'converted', conversion: { accountId: randomUUID(), contactId: randomUUID(), dealId: randomUUID() } },
    lead.id,
  );
  const first = await rep.call('POST', '/outbox', conversion);
  expect(await rep.call('POST', '/outbox', conversion)).toEqual(first);
  expect(await rep.all('accounts')).toMatchObject([{ name: 'Acme Tools' }]);
  expect(await rep.all('contacts')).toMatchObject([{ name: 'Acme Tools' }]);
  expect(await rep.all('deals')).toMatchObject([{ title: 'Acme Tools', amount: '0.00' }]);
});

test('edits of different fields both survive, and the loser of one field stays in history', async () => {
  const { rep, manager } = await server.firm();
  const { id } = await rep.save('accounts', { name: 'Acme', updatedAt: daysAgo(9) });
  await manager.save('accounts', { address: 'New Road', industry: 'Tools', updatedAt: daysAgo(1) }, id);
  const merged = await rep.save('accounts', { address: 'Old Road', phone: '0113 4960000', updatedAt: daysAgo(2) }, id);
  expect(merged).toMatchObject({ address: 'New Road', industry: 'Tools', phone: '0113 4960000' });
  expect((await rep.all('fieldChanges')).filter(({ lost }) => lost)).toMatchObject([
    { field: 'address', toValue: 'Old Road', userId: rep.id },
  ]);
});

test('a reassigned customer arrives whole and leaves its old owner', async () => {
  const { rep, colleague, manager } = await server.firm();
  const account = await rep.save('accounts', { name: 'Acme' });
  const contact = await rep.save('contacts', { accountId: account.id, name: 'Buyer' });
  const deal = await rep.save('deals', { accountId: account.id, title: 'Racking', amount: '10' });
  const [before, colleagueBefore] = [await rep.sync(), await colleague.sync()];
  await manager.save('accounts', { ownerId: colleague.id }, account.id);
  expect((await rep.sync(before.since)).removed.map(({ id }) => id)).toEqual(
    expect.arrayContaining([account.id, contact.id, deal.id]),
  );
  expect((await colleague.sync(colleagueBefore.since)).rows).toMatchObject({
    contacts: [{ id: contact.id }],
    deals: [{ ownerId: colleague.id }],
  });
});

test.each([
  ['leads', { company: ' ' }, 'Company required'],
  ['leads', { company: 'A', email: 'buying@acme' }, 'Enter an e-mail like name@company.com'],
  ['leads', { company: 'A\0' }, 'Company holds a character that cannot be saved'],
  ['leads', { company: 'A', orgId: randomUUID() }, 'This field cannot be set: orgId'],
  ['products', { name: 'A', sku: 'A', unitPrice: '1' }, 'Only an admin can add a product.'],
  ['deals', { accountId: randomUUID(), title: 'A', amount: '-1' }, 'Amount cannot be negative'],
  [
    'deals',
    { accountId: randomUUID(), title: 'A' },
    'This customer is not available to you. It may have been reassigned.',
  ],
  ['fieldChanges', { field: 'name' }, 'A history entry is written by the server and cannot be changed.'],
])('a bad item for %s is refused with its cause and changes nothing: %j', async (table, payload, reason) => {
  const { rep } = await server.firm();
  const { since } = await rep.sync();
  expect(await rep.request('POST', '/outbox', item(table, payload))).toMatchObject({ status: 422, body: { reason } });
  expect((await rep.sync(since)).rows).toEqual({});
});

test('a job that fails takes none of the others in its commit with it, and leaves nothing behind', async () => {
  const { admin } = await server.firm();
  const { orgId } = await admin.save('leads', { company: 'First' });
  const outcomes = await Promise.allSettled(
    ['A', 'Bad', 'B', 'Bad', 'Bad', 'C'].map((company) =>
      server.services.writer.submit(orgId, async (transaction) => {
        await transaction.change(transaction.viewer(admin.id), randomUUID(), transaction.now, (change) =>
          change.insert('leads', randomUUID(), { company, ownerId: admin.id }),
        );
        if (company === 'Bad') throw new Error('failed');
        return company;
      }),
    ),
  );
  expect(
    outcomes.map((outcome) => (outcome.status === 'fulfilled' ? outcome.value : outcome.reason.message)).join(),
  ).toBe('A,failed,B,failed,failed,C');
  expect((await admin.all('leads')).map(({ company }) => company).sort()).toEqual(['A', 'B', 'C', 'First']);
});

test('the API describes itself', async () => {
  const { admin } = await server.firm();
  const { paths } = await admin.call('GET', '/openapi.json');
  expect(paths['/outbox'].post.requestBody.content['application/json'].schema.required).toContain('recordId');
});
