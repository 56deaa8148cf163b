import { sharedTables } from '@sales-crm/core/database/tables';
import { sumAmounts } from '@sales-crm/core/money/amounts';
import { dashboard } from '@sales-crm/core/reports/dashboard';
import { forecast } from '@sales-crm/core/reports/forecast';
import { teamScope, userScope } from '@sales-crm/core/reports/lens';
import { funnel, outcomes } from '@sales-crm/core/reports/outcomes';
import { listSlice, sliceTotal } from '@sales-crm/core/reports/records';
import { needsAttention, teamReview } from '@sales-crm/core/reports/team';
import { waterfall } from '@sales-crm/core/reports/waterfall';
import { periods } from '@sales-crm/core/time/calendar';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sharedServer } from '../../support/sharedServer';
import { storeOnServer } from '../../support/storeOnServer';
import { histories, moments, OWNERS, play } from './history';
import { reckon } from './reckoning';

const server = await sharedServer();
const RUNS = Number(process.env.REPORT_RUNS ?? 1);
const PAGE = 16;

/** Opens a figure's list, reads it page by page, and checks that both its rows and its heading add up to the figure. */
async function expectList(reading, slice, figure) {
  const rows = [];
  for (let offset = 0; rows.length === offset; offset += PAGE)
    rows.push(...(await listSlice(reading, slice, { limit: PAGE, offset })));
  const { count = rows.length, amount, weighted, expected } = figure;
  const name = JSON.stringify(slice);
  expect(new Set(rows.map(({ id }) => id)).size, name).toBe(count);
  if (amount)
    expect(
      sumAmounts(
        rows.map((row) => row.amount),
        'USD',
      ),
      name,
    ).toBe(amount);
  expect(await sliceTotal(reading, slice), name).toMatchObject({
    count,
    ...(amount && { amount }),
    ...(weighted && { weighted }),
    ...(expected && { expected }),
  });
}

async function checkDashboard({ reading, lens, expected, list, firm, owners }) {
  const report = await dashboard(reading, lens);
  const { pipeline, won, conversion, openCases } = expected;
  expect(report).toMatchObject({ pipeline, won, conversion, openCases });
  for (const name of owners) {
    const count = expected.contacts(name);
    expect(report.activities.find(({ userId }) => userId === firm[name].id).count).toBe(count);
    await list('contacts', { count }, { scope: userScope(firm[name].id) });
  }
  for (const stage of report.pipeline.stages) await list('open', stage, { part: stage.stageId });
  for (const { priority, count } of openCases) await list('openCases', { count }, { part: priority });
  await list('won', won.previous, { offset: -1 });
  await list('leadsCreated', { count: conversion.current.created });
}

async function checkTeam({ reading, lens, expected, list }) {
  const review = await teamReview(reading, lens);
  expect(review).toMatchObject({ pipeline: expected.pipeline, won: expected.won.current.amount });
  expect(
    sumAmounts(
      review.people.map(({ open }) => open),
      'USD',
    ),
  ).toBe(expected.pipeline.amount);
  for (const { id, won, open, weighted, atRisk } of review.people) {
    await list('won', { amount: won }, { scope: userScope(id) });
    await list('open', { amount: open, weighted }, { scope: userScope(id) });
    await list('atRisk', { count: atRisk }, { scope: userScope(id) });
  }
  await list('atRisk', review.atRisk);
  const attention = await needsAttention(reading, lens);
  expect(attention).toEqual(expected.attention);
  for (const figure of ['untouchedLeads', 'overdueTasks']) await list(figure, { count: attention[figure] });
  await list('openCases', { count: attention.urgentCases }, { part: 'urgent' });
}

async function checkForecast({ reading, lens, expected, list }) {
  const { total, months } = await forecast(reading, lens);
  for (const outlook of [total, ...months]) {
    expect(outlook).toMatchObject(expected.outlook(outlook.lens.offset ?? 0, outlook.lens.period));
    await list('closing', { amount: outlook.open, weighted: outlook.weighted }, outlook.lens);
  }
  await list('outlook', { amount: sumAmounts([total.won, total.open], 'USD'), expected: total.expected });
}

async function checkWaterfall({ reading, lens, expected, list }) {
  const { steps, slipped } = await waterfall(reading, lens);
  expect(Object.fromEntries(steps.map((each) => [each.step, each]))).toMatchObject(expected.steps);
  expect(steps.at(-2).to, 'the steps lead from the opening pipeline to today’s').toBe(expected.pipeline.amount);
  expect(slipped).toEqual(expected.slipped);
  for (const each of steps) await list('step', each, { part: each.step });
  await list('slipped', slipped);
  return steps.filter(({ count }) => count > 0).map(({ step }) => step);
}

async function checkOutcomes({ reading, lens, expected, list }) {
  const ended = await outcomes(reading, lens);
  expect(ended).toMatchObject({ won: expected.won.current, lost: expected.lost, cycleDays: expected.cycleDays });
  for (const reason of ended.reasons) await list('lost', reason, { part: reason.reason });
  await list('closed', { count: ended.won.count + ended.lost.count });
  const stages = await funnel(reading, lens);
  expect(stages).toMatchObject(expected.funnel);
  for (const { stageId, left } of stages) await list('exits', { count: left }, { part: stageId });
}

async function checkHistory(history, moment, stepsSeen) {
  server.setClock(moment.now);
  const firm = await server.firm({ timeZone: moment.timeZone });
  const facts = await play(firm, history, moment);
  const readingOf = async (user) => {
    const { store } = await storeOnServer(user);
    return { ...store.viewer, db: store.db, now: new Date(moment.now) };
  };
  const [admin, manager] = [await readingOf(firm.admin), await readingOf(firm.manager)];
  const views = [
    [{ ...admin, db: sharedTables(server.services.db) }, teamScope(firm.manager.id), ['manager', 'rep', 'colleague']],
    [admin, 'team', OWNERS],
    [manager, userScope(firm.rep.id), ['rep']],
  ];
  for (const period of periods) {
    for (const [reading, scope, owners] of views) {
      const lens = { period, scope };
      const list = (figure, value, narrowed = {}) => expectList(reading, { ...lens, figure, ...narrowed }, value);
      const view = { reading, lens, firm, owners, list, expected: reckon(facts, moment, period, owners) };
      for (const check of [checkDashboard, checkTeam, checkForecast, checkOutcomes]) await check(view);
      for (const step of await checkWaterfall(view)) stepsSeen.add(step);
    }
    for (const scope of ['self', 'team']) {
      expect(await firm.manager.call('GET', `/reports?period=${period}&scope=${scope}&include=changes`)).toEqual({
        ...(await dashboard(manager, { period, scope })),
        changes: await waterfall(manager, { period, scope }),
      });
    }
  }
}

test(
  'every figure matches an independent reckoning and its own list, on the phone and on the server',
  { timeout: 120_000 * RUNS },
  async () => {
    const stepsSeen = new Set();
    for (const [seed, moment] of moments.entries()) {
      await fc.assert(
        fc.asyncProperty(histories, (history) => checkHistory(history, moment, stepsSeen)),
        { seed, numRuns: RUNS, endOnFailure: true },
      );
    }
    expect(stepsSeen.size, 'the histories reach every step of the waterfall').toBe(11);
  },
);
