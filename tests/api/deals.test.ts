import { stageHistory } from '@sales-crm/core/deals/dealDetails';
import { listDeals, summarisePipeline } from '@sales-crm/core/deals/queries';
import { risks } from '@sales-crm/core/deals/risk';
import { expect, test } from 'vitest';
import { dateInDays, daysAgo } from '../../demo/firm';
import { pipelineOf } from '../support/pipeline';
import { sharedServer } from '../support/sharedServer';
import { storeOnServer } from '../support/storeOnServer';

const server = await sharedServer();
const PAGE = { limit: 100, offset: 0 };

async function setUp(details = {}) {
  const firm = await server.firm(details);
  const readingOf = async ({ orgId, id }, now = new Date()) => {
    const { db, directories } = server.services;
    return { ...(await directories.find(db, orgId, id)).viewer, db, now };
  };
  const titles = async (user, filter) =>
    (await listDeals(await readingOf(user), filter, PAGE)).map(({ title }) => title);
  return { ...firm, ...(await pipelineOf(firm)), readingOf, titles };
}

test('check 3: lost reason required', async () => {
  const { rep, stage, addDeal, stored } = await setUp();
  const deal = await addDeal('Line upgrade', 'Proposal');
  for (const lostReason of [undefined, null, '', '  ']) {
    await expect(rep.save('deals', { stageId: stage.Lost, lostReason }, deal.id)).rejects.toThrow('Reason required');
  }
  expect(await stored(deal)).toMatchObject({ stageId: stage.Proposal, closedAt: null });
  await rep.save('deals', { stageId: stage.Lost, lostReason: 'Price' }, deal.id);
  await expect(rep.save('deals', { lostReason: ' ' }, deal.id)).rejects.toThrow('Reason required');
});

test('check 4: weighted value', async () => {
  const { rep, addDeal, readingOf } = await setUp();
  await addDeal('Small', 'Qualified', { amount: '1000' });
  await addDeal('Large', 'Proposal', { amount: '2000' });
  await addDeal('Done', 'Won', { amount: '5000' });
  await addDeal('Gone', 'Lost', { amount: '7000', lostReason: 'Price' });
  expect(await summarisePipeline(await readingOf(rep), {})).toMatchObject({ total: '3000.00', weighted: '1500.00' });
});

test('an amount cannot be negative', async () => {
  const { addDeal } = await setUp();
  await expect(addDeal('Refund', 'Prospect', { amount: '-1' })).rejects.toThrow('Amount cannot be negative');
});

test('won offline on the 31st counts on the 31st, in the organisation’s time zone', async () => {
  const { rep, stage, addDeal, readingOf } = await setUp({ timeZone: 'America/New_York' });
  const deal = await addDeal('Line upgrade', 'Proposal', { amount: '10', updatedAt: '2024-01-02T00:00:00Z' });
  const won = await rep.save('deals', { stageId: stage.Won, updatedAt: '2024-01-31T23:30:00-05:00' }, deal.id);
  expect(won.closedAt).toBe('2024-02-01T04:30:00.000Z');
  const wonIn = async (day) => {
    const { columns } = await summarisePipeline(await readingOf(rep, new Date(day)), {});
    return columns.find((column) => column.stage.kind === 'won').count;
  };
  expect([await wonIn('2024-01-15'), await wonIn('2024-02-15')]).toEqual([1, 0]);
});

test('reopening clears the closing time and the reason', async () => {
  const { rep, stage, addDeal } = await setUp();
  const deal = await addDeal('Line upgrade', 'Proposal');
  const lost = await rep.save('deals', { stageId: stage.Lost, lostReason: 'Price' }, deal.id);
  expect(lost).toMatchObject({ lastOpenStageId: stage.Proposal, closedAt: expect.any(String) });
  const reopened = await rep.save('deals', { stageId: lost.lastOpenStageId }, deal.id);
  expect(reopened).toMatchObject({ stageId: stage.Proposal, closedAt: null, lostReason: null });
});

test('undoing a move puts the deal back as it was, and leaves no trace in its stage history', async () => {
  const { rep, stage, addDeal, readingOf } = await setUp();
  const deal = await addDeal('Line upgrade', 'Proposal', { updatedAt: daysAgo(50) });
  const lost = await rep.save('deals', { stageId: stage.Lost, lostReason: 'Price', updatedAt: daysAgo(40) }, deal.id);
  await rep.save('deals', { stageId: stage.Prospect }, deal.id);
  const undone = await rep.save('deals', { undoMoveTo: stage.Prospect }, deal.id);
  expect({ ...undone, updatedAt: 0, fieldTimes: 0 }).toEqual({ ...lost, updatedAt: 0, fieldTimes: 0 });
  const history = await stageHistory(await readingOf(rep), { dealId: deal.id });
  expect(history.map(({ stage, days }) => [stage.name, days])).toEqual([
    ['Lost', null],
    ['Proposal', 10],
  ]);
});

test('a move cannot be undone by someone else, after another move, or long afterwards', async () => {
  const { rep, manager, stage, addDeal } = await setUp();
  const deal = await addDeal('Line upgrade', 'Prospect', { updatedAt: daysAgo(5) });
  const undo = (by, name) => by.save('deals', { undoMoveTo: stage[name] }, deal.id);
  await rep.save('deals', { stageId: stage.Qualified, updatedAt: daysAgo(1) }, deal.id);
  await expect(undo(rep, 'Qualified')).rejects.toThrow('too late');
  await manager.save('deals', { stageId: stage.Proposal }, deal.id);
  for (const name of ['Qualified', 'Proposal']) expect((await undo(rep, name)).stageId).toBe(stage.Proposal);
  const { store } = await storeOnServer(rep);
  const late = store.save([{ table: 'deals', id: deal.id, payload: { undoMoveTo: stage.Qualified } }]);
  await expect(late).rejects.toThrow('moved again');
});

test('a colleague’s deal on one’s own customer can be read, but is not in one’s pipeline', async () => {
  const { rep, colleague, outsider, manager, account, stage, addDeal, titles } = await setUp();
  const deal = await addDeal('Theirs', 'Prospect', { ownerId: colleague.id }, manager);
  await addDeal('Hers', 'Prospect', { expectedClose: dateInDays(1) });
  expect(await titles(rep, {})).toEqual(['Hers']);
  expect(await titles(rep, { ownerIds: [colleague.id] })).toEqual([]);
  expect(await titles(rep, { accountId: account.id })).toEqual(['Hers', 'Theirs']);
  expect(await titles(colleague, { accountId: account.id })).toEqual(['Theirs']);
  expect(await titles(outsider, { accountId: account.id })).toEqual([]);
  await expect(rep.save('deals', { stageId: stage.Won }, deal.id)).rejects.toThrow('you can only read it');
});

test('each risk is raised by its own cause, alike in a list and in a filter', async () => {
  const { rep, addDeal, readingOf, titles } = await setUp();
  const log = ({ id }, fields) =>
    rep.save('activities', { title: 'Step', relatedType: 'deal', relatedId: id, ...fields });
  const planned = async (title, fields = {}) => {
    const deal = await addDeal(title, 'Proposal', fields);
    await log(deal, { type: 'task', dueAt: daysAgo(-1) });
    return deal;
  };
  const push = ({ id }, days) => rep.save('deals', { expectedClose: dateInDays(days) }, id);
  await addDeal('noNextStep', 'Proposal');
  await planned('closeDatePassed', { expectedClose: dateInDays(-1) });
  await planned('idle', { updatedAt: daysAgo(15) });
  const slipping = await planned('slipping');
  await push(slipping, 40);
  await push(slipping, 50);
  await planned('due today', { expectedClose: dateInDays(0) });
  await planned('at the idle limit', { updatedAt: daysAgo(14.5) });
  await log(await planned('called since', { updatedAt: daysAgo(20) }), { type: 'call' });
  const steady = await planned('pushed once, then brought forward');
  await push(steady, 40);
  await push(steady, 35);
  await addDeal('won late', 'Won', { expectedClose: dateInDays(-9) });

  for (const deal of await listDeals(await readingOf(rep), {}, PAGE)) {
    expect(deal.risks, deal.title).toEqual(risks.filter((risk) => risk === deal.title));
  }
  for (const risk of risks) expect(await titles(rep, { risk })).toEqual([risk]);
  expect((await titles(rep, { risk: 'any' })).sort()).toEqual([...risks].sort());
});

test('deals are searched by title, tag and customer, and sorted three ways', async () => {
  const { rep, addDeal, titles } = await setUp();
  await addDeal('Kühlraum', 'Prospect', { amount: '9', expectedClose: dateInDays(1), updatedAt: daysAgo(1) });
  await addDeal('Racking', 'Proposal', { amount: '100', expectedClose: dateInDays(2), tags: ['export'] });
  await addDeal('100% uptime', 'Proposal', { amount: '20', expectedClose: dateInDays(3), updatedAt: daysAgo(9) });
  expect(await titles(rep, { search: 'acme KUHL' })).toEqual(['Kühlraum']);
  expect(await titles(rep, { search: 'export' })).toEqual(['Racking']);
  expect(await titles(rep, { search: '%' })).toEqual(['100% uptime']);
  expect(await titles(rep, { sort: 'closeDate' })).toEqual(['Kühlraum', 'Racking', '100% uptime']);
  expect(await titles(rep, { sort: 'amount' })).toEqual(['Racking', '100% uptime', 'Kühlraum']);
  expect(await titles(rep, { sort: 'idle' })).toEqual(['100% uptime', 'Kühlraum', 'Racking']);
});
