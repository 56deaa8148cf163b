import { randomUUID } from 'node:crypto';
import { DAY_MS, periodRange, periods } from '@sales-crm/core/time/calendar';
import fc from 'fast-check';
import { item } from '../../../demo/client';

/** Just before and after month ends, and in the weeks when the clocks change. */
const MOMENTS = [
  ['Europe/Berlin', '2030-03-31T21:30:00Z'],
  ['Europe/Berlin', '2030-10-31T23:20:00Z'],
  ['Pacific/Auckland', '2029-12-31T11:30:00Z'],
  ['Pacific/Auckland', '2030-04-07T10:00:00Z'],
  ['America/New_York', '2030-11-03T20:00:00Z'],
  ['America/Santiago', '2030-09-08T15:00:00Z'],
  ['Asia/Kathmandu', '2032-02-29T18:00:00Z'],
];
export const moments = MOMENTS.map(([timeZone, now]) => ({ timeZone, now }));

export const OWNERS = ['manager', 'rep', 'colleague', 'outsider'];
export const PROBABILITIES = [10, 30, 60, 80];
export const [WON, LOST] = [4, 5];

const owner = fc.constantFrom(...OWNERS);
const cents = fc.oneof(fc.nat(5000), fc.nat(99_999_999));
const stage = fc.nat(5);
const closeIn = fc.integer({ min: -40, max: 150 });
const reason = fc.constantFrom('Price', 'Timing');

/** Some time ago, or on the very edge of a period. */
const time = fc.oneof(
  fc.record({ days: fc.constantFrom(1, 10, 190), share: fc.integer({ min: 1, max: 1000 }) }),
  fc.record({ period: fc.constantFrom(...periods), offset: fc.constantFrom(0, -1), ms: fc.constantFrom(-1, 0, 1) }),
);
const edit = fc.oneof(
  { weight: 3, arbitrary: fc.record({ stage, reason }) },
  { weight: 2, arbitrary: fc.record({ cents }) },
  fc.record({ owner }),
  fc.record({ closeIn }),
  fc.record({ deleted: fc.boolean() }),
);
const many = (arbitrary, minLength, maxLength) => fc.array(arbitrary, { minLength, maxLength, size: 'max' });

export const histories = fc.record({
  deals: many(
    fc.record({
      first: fc.record({ owner, cents, stage, closeIn, reason }),
      edits: many(edit, 0, 5),
      times: many(time, 6, 6),
    }),
    25,
    40,
  ),
  activities: many(
    fc.record({
      owner,
      time,
      type: fc.constantFrom('call', 'visit', 'email', 'meeting', 'note', 'task'),
      done: fc.boolean(),
    }),
    10,
    25,
  ),
  leads: many(fc.record({ owner, time, converted: fc.boolean() }), 0, 12),
  cases: many(fc.record({ owner, priority: fc.constantFrom('low', 'medium', 'high', 'urgent') }), 0, 5),
});

export const decimal = (units) =>
  `${units < 0 ? '-' : ''}${Math.floor(Math.abs(units) / 100)}.${String(Math.abs(units) % 100).padStart(2, '0')}`;

/** Plays a history through the API. Returns it as plain facts: each deal as the list of states that it went through. */
export async function play(firm, history, { timeZone, now }) {
  const stages = (await firm.admin.all('stages')).sort((a, b) => a.order - b.order);
  const account = await firm.admin.save('accounts', { name: 'Acme Tools' });
  const instantOf = ({ days, share, period, offset, ms }) =>
    period
      ? Date.parse(periodRange(period, now, timeZone, offset).start) + ms
      : Date.parse(now) - (days * DAY_MS * share) / 1000;
  const iso = (ms) => new Date(ms).toISOString();
  const dateIn = (days) => iso(Date.parse(now) + days * DAY_MS).slice(0, 10);
  const items = [];
  const send = (table, payload, at, id = randomUUID()) => (
    items.push(item(table, { ...payload, updatedAt: iso(at) }, id)),
    id
  );
  const payloadOf = (change) => ({
    ...('stage' in change && { stageId: stages[change.stage].id, lostReason: change.reason }),
    ...('cents' in change && { amount: decimal(change.cents) }),
    ...('owner' in change && { ownerId: firm[change.owner].id }),
    ...('closeIn' in change && { expectedClose: dateIn(change.closeIn) }),
    ...('deleted' in change && { deletedAt: change.deleted ? now : null }),
  });
  const deals = history.deals.map(({ first, edits, times }) => {
    const [createdAt, ...later] = [...new Set(times.map(instantOf))].sort((a, b) => a - b);
    const id = send('deals', { accountId: account.id, title: 'Deal', ...payloadOf(first) }, createdAt);
    const states = [{ ...first, at: createdAt, enteredAt: createdAt, deleted: false }];
    for (const [index, change] of edits.slice(0, later.length).entries()) {
      const [last, at] = [states.at(-1), later[index]];
      if (last.deleted && !('deleted' in change)) continue;
      send('deals', payloadOf(change), at, id);
      states.push({
        ...last,
        ...change,
        at,
        enteredAt: 'stage' in change && change.stage !== last.stage ? at : last.enteredAt,
      });
    }
    return states.map((state) => ({ ...state, id, createdAt, expectedClose: dateIn(state.closeIn) }));
  });
  const activities = history.activities.map((each) => ({ ...each, at: instantOf(each.time) }));
  for (const { owner: name, type, done, at } of activities)
    send('activities', { userId: firm[name].id, type, done, title: type, dueAt: done ? null : iso(at) }, at);
  const leads = history.leads.map((each) => ({ ...each, at: instantOf(each.time) }));
  for (const { owner: name, converted, at } of leads) {
    const id = send('leads', { ownerId: firm[name].id, company: 'Kestrel Foods' }, at);
    if (converted)
      send(
        'leads',
        { status: 'converted', conversion: { accountId: randomUUID(), contactId: randomUUID() } },
        Date.parse(now),
        id,
      );
  }
  for (const { owner: name, priority } of history.cases)
    send(
      'cases',
      { accountId: account.id, ownerId: firm[name].id, subject: 'Late delivery', priority },
      Date.parse(now),
    );
  await firm.admin.saveAll(items);
  return { deals, activities, leads, cases: history.cases };
}
