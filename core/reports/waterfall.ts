import Big from 'big.js';
import { sql, type Expression, type SqlBool } from 'kysely';
import { rowCount, sumMinorUnits, type Reading } from '../database/reading';
import { roundMoney } from '../money/amounts';
import { dealUnits, totalOf } from './arithmetic';
import { peopleIn, rangeOf, type Lens } from './lens';
import { openDeals } from './sets';

export const steps = [
  'opening',
  'new',
  'reopened',
  'movedIn',
  'raised',
  'lowered',
  'won',
  'lost',
  'movedOut',
  'deleted',
  'today',
] as const;
export type Step = (typeof steps)[number];

/** Something about a field's first edit since `start`; null if it has had none. */
const firstEdit = <Value>(field: string, start: string, value: Expression<Value>) =>
  // `fieldTimes` names every edited field, which spares most deals the look-up.
  sql<Value | null>`case when deals."updatedAt" >= ${start} and deals."fieldTimes" like ${`%"${field}"%`} then (
    select ${value} from "fieldChanges" as edit
    where edit."recordId" = deals.id and edit.at >= ${start} and edit.field = ${field} and edit.lost = 0
    order by edit.at, edit."createdAt" limit 1
  ) end`;

const earlierValue = sql<string>`edit."fromValue"`;

/**
 * Moves are read from `stageChanges`, which a phone writes itself, so a deal closed offline counts at once.
 * An undone move is left out; one hidden only by its deal's deletion still happened.
 */
const wasOpen = (reading: Reading, start: string) => sql<SqlBool>`(deals."stageEnteredAt" < ${start} or coalesce((
    select move."fromStageId" from "stageChanges" as move
    where move."dealId" = deals.id and move.at >= ${start}
      and (move."deletedAt" is null or move."deletedWith" is not null) order by move.at limit 1
  ), deals."stageId") in (${sql.join(reading.stages.flatMap(({ id, kind }) => (kind === 'open' ? id : [])))}))`;

/** Stored decimals have all of the currency's places. */
const asUnits = (decimal: Expression<string | null>) => sql<number>`cast(replace(${decimal}, '.', '') as bigint)`;

/** Where a deal stood at `start`, or when it was made if that is later: whose it was, how it counts, and its amount. */
function beginning(reading: Reading, start: string) {
  const wasDeleted = firstEdit('deletedAt', start, sql<number>`case when ${earlierValue} is null then 0 else 1 end`);
  return {
    ownerId: sql<string>`coalesce(${firstEdit('ownerId', start, earlierValue)}, deals."ownerId")`,
    origin: sql<Step>`case
      when deals."createdAt" >= ${start} then 'new'
      when ${wasOpen(reading, start)} and coalesce(${wasDeleted}, 0) = 0 then 'opening'
      else 'reopened' end`,
    units: sql<number>`coalesce(${firstEdit('amount', start, asUnits(earlierValue))}, deals.amount)`,
  };
}

const dealsLiveSince = ({ db }: Reading, start: string) =>
  db
    .selectFrom('deals')
    .where(sql<SqlBool>`coalesce("closedAt", ${start}) >= ${start} and coalesce("deletedAt", ${start}) >= ${start}`);

/** How each deal began the period, from which the server writes its handover. */
export function dealOrigins(reading: Reading, start: string) {
  const { ownerId, origin, units } = beginning(reading, start);
  return dealsLiveSince(reading, start).select([
    'id',
    ownerId.as('firstOwnerId'),
    origin.as('origin'),
    units.as('earlier'),
  ]);
}

/** The deals that are the scope's now, each with how it came into the period's pipeline and how it went out. */
function heldFlows(reading: Reading, lens: Lens) {
  const { start } = rangeOf(reading, lens);
  const people = peopleIn(reading, lens.scope);
  const { ownerId, origin, units } = beginning(reading, start);
  const cameIn = sql<Step>`case when ${ownerId} not in (${sql.join(people)}) then 'movedIn' else ${origin} end`;
  const wentOut = sql<Step>`case
    when deals."deletedAt" is not null then 'deleted'
    when deals."closedAt" is null then 'today'
    when deals."lostReason" is null then 'won'
    else 'lost' end`;
  return dealsLiveSince(reading, start)
    .where('ownerId', 'in', people)
    .select(['id', 'amount', units.as('earlier'), cameIn.as('cameIn'), wentOut.as('wentOut')]);
}

/**
 * The last handover of each deal that has left the scope, with what the scope's earlier ones say of its beginning.
 * The deal itself is never read, so everyone who may see the scope gets the same figures.
 */
export function departures(reading: Reading, lens: Lens) {
  const { start } = rangeOf(reading, lens);
  const people = peopleIn(reading, lens.scope);
  const ofAny = (value: Expression<unknown>) => sql`max(${value}) over (partition by "dealId")`;
  const handovers = reading.db
    .selectFrom('handovers')
    .where('userId', 'in', people)
    .where('createdAt', '>=', start)
    .where(
      sql<SqlBool>`not exists (
      select 1 from deals where deals.id = handovers."dealId" and deals."ownerId" in (${sql.join(people)}))`,
    )
    .select([
      'dealId',
      'userId',
      'createdAt',
      'amount',
      ofAny(asUnits(sql.ref(`${lens.period}Opening`)))
        .$castTo<number | null>()
        .as('opening'),
      ofAny(sql.ref('madeAt')).$castTo<string | null>().as('madeAt'),
      sql<number>`row_number() over (partition by "dealId" order by "createdAt" desc, id desc)`.as('recency'),
    ]);
  return reading.db
    .selectFrom(handovers.as('departure'))
    .where('recency', '=', 1)
    .where((eb) => eb.or([eb('opening', 'is not', null), eb('madeAt', '>=', start)]));
}

/** Each deal that was in the scope's pipeline during the period, with how it came in and how it went out. */
function flows(reading: Reading, lens: Lens, held = heldFlows(reading, lens)) {
  const departed = departures(reading, lens).select([
    'dealId as id',
    'amount',
    sql<number>`coalesce(opening, amount)`.as('earlier'),
    sql<Step>`case when opening is null then 'new' else 'opening' end`.as('cameIn'),
    sql<Step>`'movedOut'`.as('wentOut'),
  ]);
  return reading.db
    .with(
      (named) => named('flows').materialized(),
      () => held.unionAll(departed),
    )
    .selectFrom('flows')
    .where((eb) => eb.or([eb('cameIn', 'in', ['opening', 'new']), eb('wentOut', 'in', ['today', 'won', 'lost'])]));
}

const isInflow = (step: Step) => steps.indexOf(step) < steps.indexOf('raised');

/** The deals of one step, each with the amount that it adds to the step. A deal that came in counts at today's amount. */
export function dealsInStep(reading: Reading, lens: Lens, step: Step) {
  const all = flows(reading, lens);
  if (step === 'raised' || step === 'lowered') {
    return all
      .where('cameIn', '=', 'opening')
      .whereRef('amount', step === 'raised' ? '>' : '<', 'earlier')
      .select(['id', sql<number>`abs(amount - earlier)`.as('units')]);
  }
  return all
    .where(isInflow(step) ? 'cameIn' : 'wentOut', '=', step)
    .select(['id', sql.ref<number>(step === 'opening' ? 'earlier' : 'amount').as('units')]);
}

export const earlierCloseDate = (reading: Reading, lens: Lens) =>
  firstEdit('expectedClose', rangeOf(reading, lens).start, earlierValue);

/** Open deals whose date is later than it was when the period began. */
export const slippedDeals = (reading: Reading, lens: Lens) =>
  openDeals(reading, lens)
    .where('deals.closeDatePushes', '>', 0)
    .where(earlierCloseDate(reading, lens), '<', sql.ref<string>('deals.expectedClose'));

/** The period's deals, added up by how they came in, went out and changed in amount. */
async function flowGroups(reading: Reading, lens: Lens) {
  const { start } = rangeOf(reading, lens);
  const changed = flows(reading, lens, heldFlows(reading, lens).where('updatedAt', '>=', start))
    .select([
      'cameIn',
      'wentOut',
      rowCount,
      sumMinorUnits('amount').as('units'),
      sumMinorUnits('earlier').as('earlierUnits'),
    ])
    .select([
      sql<number>`case when amount > earlier then 1 when amount < earlier then -1 else 0 end`.as('trend'),
      sumMinorUnits(sql`abs(amount - earlier)`).as('changeUnits'),
    ])
    .groupBy(['cameIn', 'wentOut', 'trend']);
  // An open deal that nobody has touched stood then as it stands now, so its history need not be read.
  const untouched = dealsLiveSince(reading, start)
    .where('ownerId', 'in', peopleIn(reading, lens.scope))
    .where('updatedAt', '<', start)
    .select([rowCount, dealUnits]);
  const [groups, still] = await Promise.all([changed.execute(), untouched.executeTakeFirstOrThrow()]);
  return [
    ...groups,
    { ...still, cameIn: 'opening', wentOut: 'today', earlierUnits: still.units, trend: 0, changeUnits: '0' },
  ];
}

/** From the pipeline when the period began to today's. `from` and `to` are the levels that each step spans. */
export async function waterfall(reading: Reading, lens: Lens) {
  const [groups, slipped] = await Promise.all([
    flowGroups(reading, lens),
    slippedDeals(reading, lens).select([rowCount, dealUnits]).execute(),
  ]);
  const opening = groups.filter(({ cameIn }) => cameIn === 'opening');
  function groupsIn(step: Step) {
    if (step === 'opening') return opening.map(({ count, earlierUnits }) => ({ count, units: earlierUnits }));
    if (step !== 'raised' && step !== 'lowered')
      return groups.filter(({ cameIn, wentOut }) => cameIn === step || wentOut === step);
    return opening
      .filter(({ trend }) => trend === (step === 'raised' ? 1 : -1))
      .map(({ count, changeUnits }) => ({ count, units: changeUnits }));
  }
  let level = '0';
  return {
    startDate: rangeOf(reading, lens).startDate,
    steps: steps.map((step) => {
      const { count, amount } = totalOf(reading, groupsIn(step));
      const effect: 'level' | 'gain' | 'loss' =
        step === 'opening' || step === 'today' ? 'level' : isInflow(step) || step === 'raised' ? 'gain' : 'loss';
      const from = effect === 'level' ? '0' : level;
      level = roundMoney(new Big(from)[effect === 'loss' ? 'minus' : 'plus'](amount), reading.org.currency);
      return { step, effect, count, amount, from, to: level };
    }),
    slipped: totalOf(reading, slipped),
  };
}
