import { inTeam, matchesSearch, type Page, type Reading } from '../database/reading';
import type { LeadStatus } from './schema';

export interface LeadFilter {
  search: string;
  status: LeadStatus | null;
}

function matchingLeads(reading: Reading, { search, status }: LeadFilter) {
  const leads = reading.db
    .selectFrom('leads')
    .where('orgId', '=', reading.org.id)
    .where('deletedAt', 'is', null)
    .where(inTeam(reading, 'ownerId'))
    .where(matchesSearch('search', search));
  return status ? leads.where('status', '=', status) : leads;
}

export const listLeads = (reading: Reading, filter: LeadFilter, { limit, offset }: Page) =>
  matchingLeads(reading, filter)
    .select(['id', 'company', 'contactName', 'status', 'source'])
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .offset(offset)
    .execute();

export async function countLeads(reading: Reading, filter: LeadFilter) {
  const { count } = await matchingLeads(reading, filter)
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}
