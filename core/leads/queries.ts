import { sql } from 'kysely';
import { contactsOf } from '../accounts/contactQueries';
import { countRows, inTeam, matchesSearch, type Page, type Reading } from '../database/reading';
import { emailKey, nameKey } from '../text/search';
import { openLeadStatuses, type leadSources, type LeadStatus } from './schema';

export const leadSorts = ['newest', 'name', 'nextStep'] as const;
export const leadFlags = ['notContacted', 'noNextStep'] as const;
type LeadFlag = (typeof leadFlags)[number];

export interface LeadFilter {
  search?: string;
  /** `open` is new, contacted or qualified. */
  status?: LeadStatus | 'open' | null;
  ownerId?: string | null;
  source?: (typeof leadSources)[number] | null;
  flag?: LeadFlag | null;
  sort?: (typeof leadSorts)[number];
}

/** What keeps an open lead from being forgotten. */
export function flagsOf(lead: { status: LeadStatus; lastContactAt: string | null; nextStepAt: string | null }) {
  const holds = {
    notContacted: lead.status === 'new' && lead.lastContactAt === null,
    noNextStep: openLeadStatuses.includes(lead.status) && lead.nextStepAt === null,
  };
  return leadFlags.filter((flag) => holds[flag]);
}

function matchingLeads(reading: Reading, { search = '', status, ownerId, source, flag }: LeadFilter) {
  let leads = reading.db
    .selectFrom('leads')
    .where('orgId', '=', reading.org.id)
    .where('deletedAt', 'is', null)
    .where(inTeam(reading, 'ownerId'));
  if (status) leads = leads.where('status', 'in', status === 'open' ? openLeadStatuses : [status]);
  if (ownerId) leads = leads.where('ownerId', '=', ownerId);
  if (source) leads = leads.where('source', '=', source);
  if (flag === 'notContacted') leads = leads.where('status', '=', 'new').where('lastContactAt', 'is', null);
  if (flag === 'noNextStep') leads = leads.where('status', 'in', openLeadStatuses).where('nextStepAt', 'is', null);
  return leads.where(matchesSearch('search', search));
}

const NEWEST = sql`"createdAt" desc, id desc`;
const ORDERS = {
  newest: NEWEST,
  // The concatenation keeps SQLite on the list's own index. Through the name's, a search would read every row.
  name: sql`"nameKey" || '', id`,
  nextStep: sql`"nextStepAt" nulls last, ${NEWEST}`,
};

export function listLeads(reading: Reading, filter: LeadFilter, { limit, offset }: Page) {
  const order = ORDERS[filter.sort ?? 'newest'];
  const page = matchingLeads(reading, filter).select('id').orderBy(order).limit(limit).offset(offset);
  return reading.db
    .selectFrom('leads')
    .select(['id', 'ownerId', 'company', 'contactName', 'phone', 'status', 'source', 'disqualifiedReason'])
    .select(['doNotContact', 'createdAt', 'lastContactAt', 'nextStepAt'])
    .where('id', 'in', page)
    .orderBy(order)
    .execute();
}

export type ListedLead = Awaited<ReturnType<typeof listLeads>>[number];

export const countLeads = (reading: Reading, filter: LeadFilter) => countRows(matchingLeads(reading, filter));

export const hasLeads = async (reading: Reading) =>
  (await matchingLeads(reading, {}).select('id').limit(1).executeTakeFirst()) !== undefined;

/** The customer's contact who is this person: the one with her e-mail, or with her name and no other e-mail. */
export async function findKnownContact(
  reading: Reading,
  { accountId, name, email }: { accountId: string; name: string; email: string | null },
) {
  const contacts = await contactsOf(reading, accountId).select(['id', 'name', 'emailKey']).execute();
  const key = emailKey(email);
  return (
    contacts.find((contact) => key !== null && contact.emailKey === key) ??
    contacts.find((contact) => nameKey(contact.name) === nameKey(name) && (!key || !contact.emailKey)) ??
    null
  );
}
