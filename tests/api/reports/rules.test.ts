import { randomUUID } from 'node:crypto';
import { listApprovals, waitingApprovals } from '@sales-crm/core/reports/approvals';
import { attainment, forecast } from '@sales-crm/core/reports/forecast';
import { funnel, outcomes } from '@sales-crm/core/reports/outcomes';
import { previewReassignment } from '@sales-crm/core/reports/reassignment';
import { listSlice } from '@sales-crm/core/reports/records';
import { needsAttention } from '@sales-crm/core/reports/team';
import { waterfall } from '@sales-crm/core/reports/waterfall';
import { targetId } from '@sales-crm/core/targets/schema';
import { beforeEach, expect, test, vi } from 'vitest';
import { item } from '../../../demo/client';
import { sharedServer } from '../../support/sharedServer';
import { signInAgain } from '../../support/signIn';
import { storeOnServer } from '../../support/storeOnServer';

const server = await sharedServer();
const NOW = '2030-05-01T10:00:00.000Z';
const MONTH = { period: 'month', scope: 'team' };
let firm, stage, account;

beforeEach(async () => {
  server.setClock(NOW);
  firm = await server.firm({ timeZone: 'Europe/Berlin' });
  stage = Object.fromEntries((await firm.admin.all('stages')).map(({ id, name }) => [name, id]));
  account = await firm.rep.save('accounts', { name: 'Acme Tools' });
});

const addDeal = (fields) => firm.rep.save('deals', { accountId: account.id, title: 'Line upgrade', ...fields });
const setTarget = (by, user, month, amount) =>
  by.save('targets', { userId: user.id, month, amount }, targetId(user.id, month));
const inboxOf = async (user) => (await user.call('GET', '/notifications')).notifications;

async function phoneOf(user) {
  const { store } = await storeOnServer(user);
  return { ...store.viewer, db: store.db, now: new Date(NOW), store };
}

test('a rep is refused a team’s figures, and a manager those of another team', async () => {
  const statusOf = async (user, query) => (await user.request('GET', `/reports?${query}`)).status;
  expect(await statusOf(firm.rep, 'period=month&scope=self')).toBe(200);
  expect(await statusOf(firm.rep, 'period=month&scope=team')).toBe(403);
  expect(await statusOf(firm.rep, `scope=user:${firm.colleague.id}`)).toBe(403);
  expect(await statusOf(firm.manager, `scope=team:${firm.otherManager.id}`)).toBe(403);
  expect(await statusOf(firm.admin, `scope=user:${(await server.firm()).rep.id}`)).toBe(403);
  expect((await firm.rep.request('GET', '/reports?period=year')).body.reason).toBe(
    'Period must be one of: week, month, quarter',
  );
});

test('a deal won offline on the last evening of a month counts in that month', async () => {
  const deal = await addDeal({ amount: '100', updatedAt: '2030-04-01T10:00:00Z' });
  await firm.rep.save('deals', { stageId: stage.Won, updatedAt: '2030-04-30T21:59:00Z' }, deal.id);
  await addDeal({ amount: '7', stageId: stage.Won, updatedAt: '2030-04-30T22:00:00Z' });
  expect((await firm.rep.call('GET', '/reports')).won).toEqual({
    current: { count: 1, amount: '7.00' },
    previous: { count: 1, amount: '100.00' },
  });
});

test('a rate with nothing to divide is null, and win rate is won over won and lost', async () => {
  expect((await firm.rep.call('GET', '/reports')).conversion.current.rate).toBeNull();
  expect(await outcomes(await phoneOf(firm.manager), MONTH)).toMatchObject({
    winRate: null,
    averageDeal: null,
    cycleDays: null,
  });
  for (const amount of ['100', '200', '0.01']) await addDeal({ amount, stageId: stage.Won });
  await addDeal({ amount: '900', stageId: stage.Lost, lostReason: 'Price' });
  await addDeal({ amount: '5000' });
  expect(await outcomes(await phoneOf(firm.manager), MONTH)).toMatchObject({ winRate: 0.75, averageDeal: '100.00' });
});

test('a deal that arrived already won, as from an import, is no part of the cycle length', async () => {
  await addDeal({ stageId: stage.Won, updatedAt: '2030-05-01T06:00:00Z' });
  expect(await outcomes(await phoneOf(firm.manager), MONTH)).toMatchObject({ won: { count: 1 }, cycleDays: null });
  const { id } = await addDeal({ updatedAt: '2030-04-11T06:00:00Z' });
  await firm.rep.save('deals', { stageId: stage.Won, updatedAt: '2030-05-01T06:00:00Z' }, id);
  expect(await outcomes(await phoneOf(firm.manager), MONTH)).toMatchObject({ won: { count: 2 }, cycleDays: 20 });
});

test('a target is set from above, is read by its person, and rolls up by days', async () => {
  await setTarget(firm.manager, firm.rep, '2030-04', '3000');
  await setTarget(firm.manager, firm.rep, '2030-05', '1');
  await setTarget(firm.admin, firm.rep, '2030-05', '6200');
  await setTarget(firm.admin, firm.manager, '2030-05', '310');
  await setTarget(firm.admin, firm.outsider, '2030-05', '99999');
  for (const [by, user] of [
    [firm.rep, firm.rep],
    [firm.manager, firm.manager],
    [firm.manager, firm.outsider],
  ]) {
    for (const month of ['2030-05', '2030-06'])
      await expect(setTarget(by, user, month, '1')).rejects.toThrow(/manager|not available/);
  }
  await expect(firm.manager.save('targets', { userId: firm.rep.id, month: '2030-05', amount: '1' })).rejects.toThrow(
    'must follow',
  );
  expect(await firm.colleague.all('targets')).toEqual([]);
  const phone = await phoneOf(firm.manager);
  const targetFor = async (period) => (await attainment(phone, { period, scope: 'team' })).target;
  // The week has two days of April and five of May.
  expect([await targetFor('week'), await targetFor('month'), await targetFor('quarter')]).toEqual([
    '1250.00',
    '6510.00',
    '9510.00',
  ]);
});

test('the gap is the target less won and weighted, and coverage is open value over what is left', async () => {
  await setTarget(firm.manager, firm.rep, '2030-05', '5000');
  await addDeal({ amount: '3000', stageId: stage.Won });
  await addDeal({ amount: '1000', stageId: stage.Qualified, expectedClose: '2030-03-15' });
  await addDeal({ amount: '2000', stageId: stage.Proposal, expectedClose: '2030-05-31' });
  await addDeal({ amount: '8000', expectedClose: '2030-06-01' });
  const { total } = await forecast(await phoneOf(firm.manager), MONTH);
  expect(total).toMatchObject({ won: '3000.00', weighted: '1500.00', open: '3000.00', gap: '500.00', coverage: 1.5 });
});

test('the waterfall reconciles while edits still wait on the phone', async () => {
  const [won, deleted] = [
    await addDeal({ amount: '100', updatedAt: '2030-04-01T10:00:00Z' }),
    await addDeal({ amount: '20', updatedAt: '2030-04-01T10:00:00Z' }),
  ];
  const phone = await phoneOf(firm.manager);
  await phone.store.correctClock(NOW);
  await phone.store.save([
    { table: 'deals', id: won.id, payload: { stageId: stage.Won } },
    { table: 'deals', id: deleted.id, payload: {}, op: 'delete' },
  ]);
  const steps = (await waterfall(phone, MONTH)).steps.filter(({ count }) => count > 0);
  expect(steps.map(({ step, to }) => [step, to])).toEqual([
    ['opening', '120.00'],
    ['won', '20.00'],
    ['deleted', '0.00'],
  ]);
});

test('a deal given to another team shows as moved out, at the amount it left with, and nothing else of it stays', async () => {
  const deal = await addDeal({ amount: '100', updatedAt: '2030-04-01T10:00:00Z' });
  await firm.manager.save('deals', { ownerId: firm.colleague.id }, deal.id);
  await firm.colleague.save('deals', { amount: '130.05' }, deal.id);
  await firm.admin.save('accounts', { ownerId: firm.outsider.id }, account.id);
  await firm.admin.save('deals', { ownerId: firm.outsider.id }, deal.id);
  await firm.outsider.save('deals', { amount: '77777.77' }, deal.id);
  const phone = await phoneOf(firm.manager);
  const changes = await waterfall(phone, MONTH);
  expect(changes.steps.filter(({ count }) => count > 0).map(({ step, to }) => [step, to])).toEqual([
    ['opening', '100.00'],
    ['raised', '130.05'],
    ['movedOut', '0.00'],
  ]);
  const report = await firm.admin.call('GET', `/reports?scope=team:${firm.manager.id}&include=changes`);
  expect(report.changes).toEqual(changes);
  expect(
    await listSlice(phone, { ...MONTH, figure: 'step', part: 'movedOut' }, { limit: 30, offset: 0 }),
  ).toMatchObject([{ table: 'handovers', ownerId: firm.colleague.id, amount: '130.05' }]);
  const { users: _, ...received } = (await firm.manager.sync()).rows;
  for (const secret of ['Line upgrade', 'Acme Tools', '77777.77', firm.outsider.id])
    expect(JSON.stringify(received)).not.toContain(secret);
});

test('a move that was undone is no part of the funnel', async () => {
  const { id } = await addDeal({ updatedAt: '2030-04-21T09:00:00Z' });
  await firm.rep.save('deals', { stageId: stage.Lost, lostReason: 'Price', updatedAt: '2030-05-01T08:00:00Z' }, id);
  await firm.rep.save('deals', { undoMoveTo: stage.Lost, updatedAt: '2030-05-01T08:00:02Z' }, id);
  await firm.rep.save('deals', { stageId: stage.Qualified, updatedAt: '2030-05-01T09:00:00Z' }, id);
  const [prospect] = await funnel(await phoneOf(firm.manager), MONTH);
  expect(prospect).toMatchObject({ left: 1, advanced: 1, lost: 0, days: 10 });
});

test('attention counts only what is still neglected', async () => {
  await firm.rep.save('leads', { company: 'Untouched' });
  const called = await firm.rep.save('leads', { company: 'Called' });
  await firm.rep.save('activities', {
    type: 'call',
    title: 'Call',
    outcome: 'left_message',
    relatedType: 'lead',
    relatedId: called.id,
  });
  for (const [dueAt, done] of [
    ['2030-04-30T10:00:00Z', false],
    ['2030-04-30T10:00:00Z', true],
    ['2030-05-02T10:00:00Z', false],
  ])
    await firm.rep.save('activities', { type: 'task', title: 'Send prices', dueAt, done });
  for (const priority of ['urgent', 'high'])
    await firm.rep.save('cases', { accountId: account.id, subject: 'Leak', priority });
  expect(await needsAttention(await phoneOf(firm.manager), MONTH)).toEqual({
    untouchedLeads: 1,
    overdueTasks: 1,
    urgentCases: 1,
  });
});

test('the inbox holds what the manager may decide, with the money given away against list prices', async () => {
  const product = await firm.admin.save('products', { name: 'Torque driver', sku: 'TD-40', unitPrice: '100' });
  const line = (unitPrice, discountPct) => ({
    id: randomUUID(),
    productId: product.id,
    qty: '2',
    unitPrice,
    discountPct,
  });
  for (const user of [firm.rep, firm.manager]) {
    const quote = await user.save('quotes', {
      accountId: account.id,
      kind: 'quotation',
      lines: [line('100', '20'), line('70', '0'), line('150', '0')],
    });
    await user.save('quotes', { status: 'sent' }, quote.id);
  }
  expect(await listApprovals(await phoneOf(firm.manager), MONTH, { limit: 30, offset: 0 })).toMatchObject([
    { customer: 'Acme Tools', givenAway: '100.00', quote: { ownerId: firm.rep.id } },
  ]);
  expect((await waitingApprovals(await phoneOf(firm.admin), MONTH)).count).toBe(2);
});

test('a reassignment moves what its preview said', async () => {
  const deal = await addDeal({});
  await addDeal({ stageId: stage.Won });
  await addDeal({ title: 'Deleted' }).then(({ id }) => firm.rep.remove('deals', id));
  await firm.manager.save('deals', { accountId: account.id, title: 'The manager’s own' });
  await firm.rep.save('quotes', { accountId: account.id, dealId: deal.id, kind: 'quotation', lines: [] });
  await firm.rep.save('cases', { accountId: account.id, subject: 'Leak' });
  for (const done of [true, false])
    await firm.rep.save('activities', { type: 'task', title: 'Call', done, relatedType: 'deal', relatedId: deal.id });
  const phone = await phoneOf(firm.manager);
  const toId = firm.colleague.id;
  expect(await previewReassignment(phone, { table: 'deals', ids: [deal.id], toId })).toEqual({
    deals: 1,
    quotes: 1,
    tasks: 1,
  });
  const preview = await previewReassignment(phone, { table: 'accounts', ids: [account.id], toId });
  await firm.manager.save('accounts', { ownerId: toId }, account.id);
  const hers = async (table) =>
    (await firm.manager.all(table)).filter((row) => (row.ownerId ?? row.userId) === toId).length;
  const moved = {
    accounts: await hers('accounts'),
    deals: await hers('deals'),
    quotes: await hers('quotes'),
    cases: await hers('cases'),
    tasks: await hers('activities'),
  };
  expect(moved).toEqual({ accounts: 1, deals: 1, quotes: 1, cases: 1, tasks: 1 });
  expect(preview).toEqual(moved);
  expect(await inboxOf(firm.colleague)).toMatchObject([
    { title: 'Sales Manager gave you a customer', data: { table: 'accounts', id: account.id } },
  ]);
});

test('a selection larger than one request is one notification, however often its new owner looks', async () => {
  const leads = Array.from({ length: 131 }, (_, index) => item('leads', { company: `Lead ${index}` }));
  await firm.rep.saveAll(leads);
  const { store, sync } = await storeOnServer(firm.manager);
  const [last, ...selection] = leads.map(
    ({ recordId: id }) => ({ table: 'leads', id, payload: { ownerId: firm.colleague.id } }) as const,
  );
  // The third request holds no reassignment.
  const others = Array.from(
    { length: 71 },
    () => ({ table: 'leads', id: randomUUID(), payload: { company: 'Own' } }) as const,
  );
  await store.save([...selection, ...others]);
  const looks = [];
  const takeOutcomes = store.takeOutcomes.bind(store);
  vi.spyOn(store, 'takeOutcomes').mockImplementation(async (outcomes) => {
    looks.push(await inboxOf(firm.colleague));
    return takeOutcomes(outcomes);
  });
  await sync();
  expect(looks).toMatchObject([[], [], [{ title: 'Sales Manager gave you 130 leads' }]]);

  await firm.colleague.call('POST', '/notifications/acknowledge', { ids: [looks[2][0].id] });
  await store.save([last]);
  await sync();
  expect(await inboxOf(firm.colleague)).toMatchObject([{ title: 'Sales Manager gave you a lead', body: 'Lead 0' }]);
});

test('a notification waits an hour for the rest of a selection, and no longer', async () => {
  const items = [item('accounts', { ownerId: firm.colleague.id }, account.id)];
  await firm.manager.call('POST', '/outbox/batch', { items, more: true });
  const inboxAfter = async (minutes) => {
    server.setClock(Date.parse(NOW) + minutes * 60_000);
    return inboxOf(await signInAgain(firm.colleague));
  };
  expect([await inboxAfter(59), await inboxAfter(62)]).toMatchObject([[], [{ body: 'Acme Tools' }]]);
});

test('a comment on a deal notifies its owner, and her own note does not', async () => {
  const deal = await addDeal({});
  const note = { type: 'note', title: 'Comment', relatedType: 'deal', relatedId: deal.id };
  await firm.rep.save('activities', { ...note, notes: 'Sent the drawings' });
  await firm.manager.save('activities', { ...note, notes: 'Ask for the budget' });
  expect(await inboxOf(firm.rep)).toMatchObject([
    {
      title: 'Sales Manager commented on Line upgrade',
      body: 'Ask for the budget',
      data: { table: 'deals', id: deal.id },
    },
  ]);
});
