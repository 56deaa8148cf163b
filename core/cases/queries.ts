import { sql } from 'kysely';
import { inTeam, matchesSearch, type Page, type Reading } from '../database/reading';
import { casePriorities, openCaseStatuses, type CasePriority, type CaseStatus } from './schema';

export interface CaseFilter {
  /** Gives every case on this customer, colleagues' included; without it, the team's cases. */
  accountId?: string;
  ownerId?: string | null;
  /** `unresolved` stands for open, in progress and waiting. */
  status?: CaseStatus | 'unresolved' | null;
  priority?: CasePriority | null;
  search?: string;
}

const urgencyWhileOpen = sql`case when cases.status not in (${sql.join(openCaseStatuses.map(sql.lit))}) then -1 ${sql.join(
  casePriorities.map((priority, rank) => sql`when cases.priority = ${sql.lit(priority)} then ${sql.lit(rank)}`),
  sql` `,
)} end`;

/** Unresolved cases first, the most urgent on top, then the newest. */
export function listCases(reading: Reading, filter: CaseFilter, { limit, offset }: Page) {
  const { accountId, ownerId, status, priority, search = '' } = filter;
  let cases = reading.db
    .selectFrom('cases')
    .leftJoin('accounts', 'accounts.id', 'cases.accountId')
    .where('cases.orgId', '=', reading.org.id)
    .where('cases.deletedAt', 'is', null)
    .where((eb) => eb.or([matchesSearch('cases.search', search), matchesSearch('accounts.search', search)]));
  cases = accountId ? cases.where('cases.accountId', '=', accountId) : cases.where(inTeam(reading, 'cases.ownerId'));
  if (ownerId) cases = cases.where('cases.ownerId', '=', ownerId);
  if (status) cases = cases.where('cases.status', 'in', status === 'unresolved' ? openCaseStatuses : [status]);
  if (priority) cases = cases.where('cases.priority', '=', priority);
  return cases
    .select(['cases.id', 'subject', 'cases.status', 'priority', 'cases.createdAt', 'accounts.name as accountName'])
    .orderBy(urgencyWhileOpen, 'desc')
    .orderBy('cases.createdAt', 'desc')
    .orderBy('cases.id')
    .limit(limit)
    .offset(offset)
    .execute();
}

export type ListedCase = Awaited<ReturnType<typeof listCases>>[number];

/** Newest first. */
export const listComments = ({ db, org }: Reading, { caseId }: { caseId: string }, { limit, offset }: Page) =>
  db
    .selectFrom('caseComments')
    .select(['id', 'userId', 'body', 'at'])
    .where('orgId', '=', org.id)
    .where('caseId', '=', caseId)
    .where('deletedAt', 'is', null)
    .orderBy('at', 'desc')
    .orderBy('id')
    .limit(limit)
    .offset(offset)
    .execute();
