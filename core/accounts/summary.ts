import { sql } from 'kysely';
import { sumMinorUnits, type Reading } from '../database/reading';
import { timelineLength } from '../history/timeline';
import { fromMinorUnits } from '../money/amounts';

/** A note further back than this is no longer what was last said. */
const RECENT_ACTIVITIES = 20;

/** What the head of a customer's page shows, in one query. For the phone, which holds only what its user may see. */
export async function summariseCustomer({ db, org }: Reading, { accountId }: { accountId: string }) {
  const filed = (table: string) =>
    sql`from ${sql.table(table)} where "accountId" = ${accountId} and ${sql.ref(`${table}.deletedAt`)} is null`;
  const count = <Table extends string>(table: Table) => sql<number>`(select count(*) ${filed(table)})`.as(table);
  const dealsWorth = (kind: 'open' | 'won') =>
    sql<string>`(select ${sumMinorUnits('amount')} ${filed('deals')}
      and (select kind from stages where stages.id = "stageId") = ${kind})`;
  const primary = (column: string) =>
    sql<string | null>`(select ${sql.ref(column)} ${filed('contacts')} and "isPrimary" = 1 limit 1)`;
  const latestNote = (column: string) =>
    sql<string | null>`(select ${sql.ref(column)}
      from (select notes, "doneAt" ${filed('activities')} and done = 1 order by "doneAt" desc limit ${RECENT_ACTIVITIES}) as recent
      where notes is not null order by "doneAt" desc limit 1)`;
  const { open, won, said, saidAt, primaryId, primaryName, primaryTitle, ...counts } = await db
    .selectNoFrom([
      dealsWorth('open').as('open'),
      dealsWorth('won').as('won'),
      primary('id').as('primaryId'),
      primary('name').as('primaryName'),
      primary('title').as('primaryTitle'),
      latestNote('notes').as('said'),
      latestNote('doneAt').as('saidAt'),
      timelineLength({ relatedType: 'account', relatedId: accountId }).as('activities'),
      count('contacts'),
      count('deals'),
      count('quotes'),
      count('cases'),
    ])
    .executeTakeFirstOrThrow();
  return {
    openValue: fromMinorUnits(open, org.currency),
    wonValue: fromMinorUnits(won, org.currency),
    primaryContact: primaryId && primaryName ? { id: primaryId, name: primaryName, title: primaryTitle } : null,
    lastSaid: said && saidAt ? { notes: said, at: saidAt } : null,
    counts,
  };
}

export type CustomerSummary = Awaited<ReturnType<typeof summariseCustomer>>;
