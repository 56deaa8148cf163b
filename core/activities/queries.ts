import { sql } from 'kysely';
import { countRows, customerNameOf, type Page, type Reading } from '../database/reading';
import type { RelatedType } from './schema';

const openActivities = ({ db, org }: Reading) =>
  db.selectFrom('activities').where('orgId', '=', org.id).where('deletedAt', 'is', null).where('done', '=', 0);

const myOpenActivities = (reading: Reading) => openActivities(reading).where('userId', '=', reading.user.id);

const undatedLast = sql`"dueAt" asc nulls last`;

/** The name of the lead, or else the customer, that an activity is for. */
const companyName = sql<string | null>`coalesce(
  ${customerNameOf('activities')},
  (select company from leads where leads.id = activities."relatedId"))`.as('company');

/** The user's open tasks and meetings in time order, leaving out any due before `from`. */
export function listAgenda(reading: Reading, { from }: { from: string | null }, { limit, offset }: Page) {
  const mine = myOpenActivities(reading);
  return (from ? mine.where((eb) => eb.or([eb('dueAt', '>=', from), eb('dueAt', 'is', null)])) : mine)
    .select(['id', 'type', 'title', 'dueAt', companyName])
    .orderBy(undatedLast)
    .orderBy('id')
    .limit(limit)
    .offset(offset)
    .execute();
}

export type AgendaItem = Awaited<ReturnType<typeof listAgenda>>[number];

/** How many of the user's open items were due before an instant, and when the latest `keep` of them begin. */
export async function findBacklog(reading: Reading, { before, keep }: { before: string; keep: number }) {
  const late = myOpenActivities(reading).where('dueAt', '<', before);
  const oldestKept = await late
    .select('dueAt')
    .orderBy('dueAt', 'desc')
    .limit(1)
    .offset(keep - 1)
    .executeTakeFirst();
  if (!oldestKept?.dueAt) return { from: null, earlier: 0 };
  const earlier = await countRows(late.where('dueAt', '<', oldestKept.dueAt));
  return { from: earlier > 0 ? oldestKept.dueAt : null, earlier };
}

export interface Link {
  relatedType: RelatedType;
  relatedId: string;
}

/** The soonest open task or meeting on a record. On a customer that includes its deals and cases. */
export async function findNextStep(reading: Reading, { relatedType, relatedId }: Link) {
  const next = await openActivities(reading)
    .select(['id', 'title', 'dueAt', 'userId'])
    .where(relatedType === 'account' ? 'accountId' : 'relatedId', '=', relatedId)
    .orderBy(undatedLast)
    .limit(1)
    .executeTakeFirst();
  return next ?? null;
}

/** The user's open items that ask for a reminder and were not yet due at `since`. */
export const listReminding = (reading: Reading, since: string) =>
  myOpenActivities(reading)
    .select(['id', 'title', 'dueAt', 'remindMin', companyName])
    .where('dueAt', '>=', since)
    .where('remindMin', 'is not', null)
    .$narrowType<{ dueAt: string; remindMin: number }>()
    .execute();
