import { sql } from 'kysely';
import { activityTypes, type ActivityType } from '../activities/schema';
import type { Page, Reading } from '../database/reading';
import { fromMinorUnits } from '../money/amounts';
import {
  sourcesOf,
  type TimelineColumn,
  type TimelineItem,
  type TimelineSource,
  type TimelineSubject,
} from './timelineSources';

export type TimelineKind = ActivityType | Exclude<TimelineSource['group'], 'activity'>;

/** What each record's timeline can be filtered by. */
export const timelineKinds: Record<TimelineSubject['relatedType'], TimelineKind[]> = {
  lead: [...activityTypes, 'owner'],
  deal: [...activityTypes, 'stage', 'quote', 'owner'],
  account: [...activityTypes, 'stage', 'quote', 'case', 'owner'],
};

export const isActivityKind = (kind: string): kind is ActivityType => activityTypes.includes(kind as ActivityType);

interface TimelineFilter extends TimelineSubject {
  kind: TimelineKind | null;
  search: string;
}

const COLUMNS: TimelineColumn[] = [
  'id',
  'kind',
  'isPlanned',
  'at',
  'recordId',
  'userId',
  'title',
  'notes',
  'state',
  'previous',
  'contactName',
  'about',
  'amount',
];

const rowsOf = ({ from, where }: TimelineSource) => sql`from ${from} where ${sql.join(where, sql` and `)}`;

/** Each source gives only its newest rows, through its index, so a long history costs no more than a short one. */
function newest(source: TimelineSource, count: number) {
  const { columns } = source;
  const selection = COLUMNS.map(
    (name) => sql`${columns[name] ?? sql.lit(name === 'isPlanned' ? 0 : null)} as ${sql.id(name)}`,
  );
  const order = source.isPlanned ? sql`asc nulls last` : sql`desc`;
  return sql`select * from (select ${sql.join(selection)} ${rowsOf(source)}
    order by ${columns.at} ${order}, ${columns.id} limit ${count}) as source`;
}

function chosenSources({ kind, search, ...subject }: TimelineFilter) {
  const sources = sourcesOf(subject, search);
  if (!kind) return sources;
  if (!isActivityKind(kind)) return sources.filter(({ group }) => group === kind);
  return sources
    .filter(({ group }) => group === 'activity')
    .map((source) => ({ ...source, where: [...source.where, sql`${source.columns.kind} = ${kind}`] }));
}

/** A record's planned items, soonest first, then all that happened, latest first. For the phone. */
export async function listTimeline({ db, org }: Reading, filter: TimelineFilter, { limit, offset }: Page) {
  const sources = chosenSources(filter).map((source) => newest(source, offset + limit));
  if (sources.length === 0) return [];
  const { rows } = await sql<TimelineItem>`select * from (${sql.join(sources, sql` union all `)}) as item
    order by "isPlanned" desc, case when "isPlanned" = 1 then at end asc nulls last, at desc, id
    limit ${limit} offset ${offset}`.execute(db);
  return rows.map((row) => ({ ...row, amount: row.amount && fromMinorUnits(row.amount, org.currency) }));
}

/** How many lines a record's timeline has, as an SQL expression. */
export const timelineLength = (subject: TimelineSubject) =>
  sql<number>`cast(${sql.join(
    sourcesOf(subject, '').map((source) => sql`(select count(*) ${rowsOf(source)})`),
    sql` + `,
  )} as integer)`;
