import { sql, type Expression, type RawBuilder } from 'kysely';
import type { ActivityType } from '../activities/schema';
import { matchesSearch } from '../database/reading';

export interface TimelineSubject {
  relatedType: 'lead' | 'account' | 'deal';
  relatedId: string;
}

export type EventKind = 'stage' | 'quote' | 'caseOpened' | 'caseResolved' | 'owner' | 'converted';

/** One line of a timeline. Every source fills the same columns, so that one query can merge them. */
export interface TimelineItem {
  id: string;
  kind: ActivityType | EventKind;
  isPlanned: 0 | 1;
  /** Null only for a planned item with no due time. */
  at: string | null;
  /** The activity, deal, quote, case or lead that it opens. */
  recordId: string;
  userId: string | null;
  title: string | null;
  notes: string | null;
  /** An activity's outcome, a quote's event, or the stage or owner that was moved to. */
  state: string | null;
  /** The stage or owner that was left. */
  previous: string | null;
  contactName: string | null;
  /** The deal or case that an activity is filed under. */
  about: string | null;
  amount: string | null;
}

export type TimelineColumn = keyof TimelineItem;

export interface TimelineSource {
  /** The filter that shows it. */
  group: 'activity' | 'stage' | 'quote' | 'case' | 'owner';
  isPlanned?: boolean;
  from: RawBuilder<unknown>;
  where: Expression<unknown>[];
  columns: Partial<Record<TimelineColumn, Expression<unknown>>>;
}

const ref = (name: string) => sql.ref(name);
const is = (name: string, value: string) => sql`${ref(name)} = ${value}`;
const isLive = (alias: string) => sql`${ref(`${alias}.deletedAt`)} is null`;

function activities({ relatedType, relatedId }: TimelineSubject, search: string, isPlanned: boolean): TimelineSource {
  return {
    group: 'activity',
    isPlanned,
    from: sql`activities a`,
    where: [
      is(relatedType === 'account' ? 'a.accountId' : 'a.relatedId', relatedId),
      sql`a.done = ${sql.lit(isPlanned ? 0 : 1)}`,
      isLive('a'),
      matchesSearch('a.search', search),
    ],
    columns: {
      id: ref('a.id'),
      kind: ref('a.type'),
      isPlanned: sql.lit(Number(isPlanned)),
      at: ref(isPlanned ? 'a.dueAt' : 'a.doneAt'),
      recordId: ref('a.id'),
      userId: ref('a.userId'),
      title: ref('a.title'),
      notes: ref('a.notes'),
      state: ref('a.outcome'),
      contactName: sql`(select name from contacts where id = a."contactId")`,
      about:
        relatedType === 'account'
          ? sql`coalesce((select title from deals where id = a."relatedId"), (select subject from cases where id = a."relatedId"))`
          : undefined,
    },
  };
}

const stageMoves = ({ relatedType, relatedId }: TimelineSubject, search: string): TimelineSource => ({
  group: 'stage',
  from: sql`deals d join "stageChanges" s on s."dealId" = d.id`,
  where: [
    is(relatedType === 'deal' ? 'd.id' : 'd.accountId', relatedId),
    isLive('d'),
    isLive('s'),
    matchesSearch('d.search', search),
  ],
  columns: {
    id: ref('s.id'),
    kind: sql.lit('stage'),
    at: ref('s.at'),
    recordId: ref('d.id'),
    userId: ref('s.userId'),
    title: ref('d.title'),
    notes: sql`case when s.at = d."closedAt" then d."lostReason" end`,
    state: ref('s.toStageId'),
    previous: ref('s.fromStageId'),
  },
});

const quoteEvents = ({ relatedType, relatedId }: TimelineSubject, search: string): TimelineSource => ({
  group: 'quote',
  from: sql`quotes q join "quoteEvents" e on e."quoteId" = q.id`,
  where: [
    is(relatedType === 'deal' ? 'q.dealId' : 'q.accountId', relatedId),
    isLive('q'),
    matchesSearch('q.search', search),
  ],
  columns: {
    id: ref('e.id'),
    kind: sql.lit('quote'),
    at: ref('e.at'),
    recordId: ref('q.id'),
    userId: ref('e.userId'),
    title: ref('q.number'),
    notes: ref('e.reason'),
    state: ref('e.event'),
    amount: sql`cast(q.total as text)`,
  },
});

const caseEvents = (accountId: string, search: string, kind: EventKind, time: string): TimelineSource => ({
  group: 'case',
  from: sql`cases c`,
  where: [is('c.accountId', accountId), isLive('c'), sql`${ref(time)} is not null`, matchesSearch('c.search', search)],
  columns: {
    id: sql`c.id || ${sql.lit(kind)}`,
    kind: sql.lit(kind),
    at: ref(time),
    recordId: ref('c.id'),
    title: ref('c.subject'),
  },
});

/** A customer's id, and those of the customers that were merged into it. */
const idsOf = (accountId: string) =>
  sql`select id from accounts where id = ${accountId} or "mergedIntoId" = ${accountId}`;

function ownerChanges({ relatedType, relatedId }: TimelineSubject): TimelineSource {
  const related = sql`${idsOf(relatedId)}
    union all select id from deals where "accountId" = ${relatedId} and "deletedAt" is null
    union all select id from leads where "convertedAccountId" in (${idsOf(relatedId)})`;
  return {
    group: 'owner',
    from: sql`"fieldChanges" f`,
    where: [
      relatedType === 'account' ? sql`f."recordId" in (${related})` : is('f.recordId', relatedId),
      sql`f.field = 'ownerId' and f.lost = 0`,
    ],
    columns: {
      id: ref('f.id'),
      kind: sql.lit('owner'),
      at: ref('f.at'),
      recordId: ref('f.recordId'),
      userId: ref('f.userId'),
      state: ref('f.toValue'),
      previous: ref('f.fromValue'),
      about: relatedType === 'account' ? sql`(select title from deals where id = f."recordId")` : undefined,
    },
  };
}

/** A converted lead is read-only, so its last edit is its conversion. */
const conversions = ({ relatedType, relatedId }: TimelineSubject): TimelineSource => ({
  group: 'owner',
  from: sql`leads l`,
  where: [
    relatedType === 'lead' ? is('l.id', relatedId) : sql`l."convertedAccountId" in (${idsOf(relatedId)})`,
    sql`l.status = 'converted'`,
  ],
  columns: {
    id: ref('l.id'),
    kind: sql.lit('converted'),
    at: ref('l.updatedAt'),
    recordId: ref('l.id'),
    title: ref('l.company'),
  },
});

/** Everything that a record's timeline draws on. Sources with no text of their own match no search. */
export function sourcesOf(subject: TimelineSubject, search: string): TimelineSource[] {
  const { relatedType, relatedId } = subject;
  const sources = [activities(subject, search, true), activities(subject, search, false)];
  if (relatedType !== 'lead') sources.push(stageMoves(subject, search), quoteEvents(subject, search));
  if (relatedType === 'account') {
    sources.push(
      caseEvents(relatedId, search, 'caseOpened', 'c.createdAt'),
      caseEvents(relatedId, search, 'caseResolved', 'c.resolvedAt'),
    );
  }
  return search.trim() ? sources : [...sources, ownerChanges(subject), conversions(subject)];
}
