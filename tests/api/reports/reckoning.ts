import { expect } from 'vitest';
import { decimal, LOST, PROBABILITIES, WON } from './history';

/** The same figures worked out by other means: from each deal's states, in whole cents, with the calendar from Intl. */

const DAY = 86_400_000;

/** Numbers the weeks, months or quarters, so that neighbours differ by one. */
function periodOfDate(period, date) {
  if (period === 'week') return Math.floor((Date.parse(date) / DAY + 3) / 7);
  const month = Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
  return period === 'month' ? month : Math.floor(month / 3);
}

const total = (states) => ({
  count: states.length,
  amount: decimal(states.reduce((sum, { cents }) => sum + cents, 0)),
});
const weighted = (states) =>
  decimal(Math.floor((states.reduce((sum, { cents, stage }) => sum + cents * PROBABILITIES[stage], 0) + 50) / 100));
const share = (part, whole) => (whole === 0 ? null : expect.closeTo(part / whole, 6));
const wholeMinutes = (from, to) => Math.floor(to / 60_000) - Math.floor(from / 60_000);

export function reckon(facts, { timeZone, now }, period, owners) {
  const calendar = new Intl.DateTimeFormat('sv', { timeZone });
  const offsetOfDate = (date, unit = period) =>
    periodOfDate(unit, date) - periodOfDate(unit, calendar.format(new Date(now)));
  const offsetOf = (at, unit = period) => offsetOfDate(calendar.format(at), unit);
  const isOurs = ({ owner }) => owners.includes(owner);
  const isLive = (state) => isOurs(state) && !state.deleted;
  const isOpen = (state) => isLive(state) && state.stage < WON;
  const today = facts.deals.map((states) => states.at(-1));
  const open = today.filter(isOpen);
  const closed = (stage, offset, unit = period) =>
    today.filter((deal) => isLive(deal) && deal.stage === stage && offsetOf(deal.enteredAt, unit) === offset);
  const conversion = (offset) => {
    const leads = facts.leads.filter((lead) => isOurs(lead) && offsetOf(lead.at) === offset);
    return { created: leads.length, converted: leads.filter(({ converted }) => converted).length };
  };
  const outlook = (offset, unit) => {
    const due = open.filter(({ expectedClose }) => Math.max(0, offsetOfDate(expectedClose, unit)) === offset);
    return { won: total(closed(WON, offset, unit)).amount, open: total(due).amount, weighted: weighted(due) };
  };
  const pairs = facts.deals.map((states) => ({
    first: states[0],
    before: states.findLast(({ at }) => offsetOf(at) < 0),
    // A deal that has left counts as it last stood here, whatever became of it.
    after: { ...states.at(-1), cents: states.findLast(isOurs)?.cents },
  }));
  const opening = pairs.filter(({ before }) => before && isOpen(before));
  const change = (sign) =>
    total(
      opening
        .map(({ before, after }) => ({ cents: sign * (after.cents - before.cents) }))
        .filter(({ cents }) => cents > 0),
    );
  const fresh = pairs.filter(({ before, first }) => !before && isOurs(first));
  const arrived = pairs.filter(({ after }) => isLive(after) && (after.stage < WON || offsetOf(after.enteredAt) === 0));
  const afters = (some) => some.map(({ after }) => after);
  const held = afters([...opening, ...fresh]);
  const moves = facts.deals
    .filter((states) => isLive(states.at(-1)))
    .flatMap((states) => states.slice(1).map((to, index) => ({ from: states[index], to })))
    .filter(({ from, to }) => from.stage !== to.stage && offsetOf(to.at) === 0);
  const wins = closed(WON, 0);
  return {
    pipeline: {
      ...total(open),
      weighted: weighted(open),
      stages: PROBABILITIES.map((_, stage) => total(open.filter((deal) => deal.stage === stage))),
    },
    won: { current: total(wins), previous: total(closed(WON, -1)) },
    lost: total(closed(LOST, 0)),
    cycleDays: share(
      wins.reduce((sum, deal) => sum + wholeMinutes(deal.createdAt, deal.enteredAt), 0) / 1440,
      wins.filter(({ createdAt, enteredAt }) => enteredAt > createdAt).length,
    ),
    contacts: (name) =>
      facts.activities.filter(
        ({ owner, done, type, at }) => owner === name && done && !['note', 'task'].includes(type) && offsetOf(at) === 0,
      ).length,
    conversion: { current: conversion(0), previous: conversion(-1) },
    openCases: ['low', 'medium', 'high', 'urgent'].map((priority) => ({
      priority,
      count: facts.cases.filter((each) => isOurs(each) && each.priority === priority).length,
    })),
    attention: {
      untouchedLeads: facts.leads.filter((lead) => isOurs(lead) && !lead.converted).length,
      overdueTasks: facts.activities.filter((activity) => isOurs(activity) && !activity.done).length,
      urgentCases: facts.cases.filter((each) => isOurs(each) && each.priority === 'urgent').length,
    },
    outlook,
    steps: {
      opening: total(opening.map(({ before }) => before)),
      new: total(afters(fresh)),
      reopened: total(afters(arrived.filter(({ before }) => before && isOurs(before) && !isOpen(before)))),
      movedIn: total(afters(arrived.filter(({ before, first }) => !isOurs(before ?? first)))),
      raised: change(1),
      lowered: change(-1),
      won: total(wins),
      lost: total(closed(LOST, 0)),
      movedOut: total(held.filter((deal) => !isOurs(deal))),
      deleted: total(held.filter((deal) => isOurs(deal) && deal.deleted)),
      today: total(open),
    },
    slipped: total(
      afters(
        pairs.filter(
          ({ before, first, after }) => isOpen(after) && after.expectedClose > (before ?? first).expectedClose,
        ),
      ),
    ),
    funnel: PROBABILITIES.map((_, stage) => {
      const exits = moves.filter(({ from }) => from.stage === stage);
      return {
        left: exits.length,
        advanced: exits.filter(({ to }) => to.stage > stage && to.stage !== LOST).length,
        lost: exits.filter(({ to }) => to.stage === LOST).length,
        days: share(
          exits.reduce((sum, { from, to }) => sum + wholeMinutes(from.enteredAt, to.at), 0) / 1440,
          exits.length,
        ),
      };
    }),
  };
}
