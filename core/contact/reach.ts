import { contactsOf } from '../accounts/contactQueries';
import { relatedTables, type RelatedType } from '../activities/schema';
import { findRecord, inTeam, type Reading } from '../database/reading';
import type { Row } from '../database/tables';
import type { Place } from './links';

export interface ContactSubject {
  table: 'leads' | 'accounts' | 'contacts' | 'deals' | 'quotes' | 'cases' | 'activities';
  id: string;
}

export type Channel = 'call' | 'text' | 'email';

/** One number or e-mail address. `person` is null for a company's own. */
export interface Recipient {
  kind: 'phone' | 'mobile' | 'email';
  address: string;
  person: string | null;
  contactId: string | null;
  doNotContact: boolean;
}

type Link = { relatedType: RelatedType; relatedId: string };

/** How to reach whoever is behind a record. */
export interface Reach {
  company: string;
  /** Covers everyone at the company. */
  doNotContact: boolean;
  recipients: Recipient[];
  place: Place | null;
  /** The record that a call is logged on, where the user may add to one. */
  link: Link | null;
  /** The open task that the call is made from. */
  task?: Pick<Row<'activities'>, 'id' | 'title' | 'type' | 'notes'>;
}

type Addresses = Partial<Record<Recipient['kind'], string | null>> & { doNotContact: boolean };

const recipientsOf = (record: Addresses, person: string | null, contactId: string | null = null): Recipient[] =>
  (['mobile', 'phone', 'email'] as const).flatMap((kind) => {
    const address = record[kind];
    return address ? [{ kind, address, person, contactId, doNotContact: record.doNotContact }] : [];
  });

/** On a colleague's customer, the user can add only to a deal of her own. */
async function writableLink(reading: Reading, account: Row<'accounts'>): Promise<Link | null> {
  if (reading.team.has(account.ownerId)) return { relatedType: 'account', relatedId: account.id };
  const deal = await reading.db
    .selectFrom('deals')
    .select('id')
    .where('accountId', '=', account.id)
    .where('deletedAt', 'is', null)
    .where(inTeam(reading, 'ownerId'))
    .orderBy('updatedAt', 'desc')
    .executeTakeFirst();
  return deal ? { relatedType: 'deal', relatedId: deal.id } : null;
}

async function reachCustomer(reading: Reading, id: string, link: Link | null = null): Promise<Reach | null> {
  const account = await findRecord(reading, { table: 'accounts', id });
  if (!account) return null;
  if (account.mergedIntoId) return reachCustomer(reading, account.mergedIntoId, link);
  const contacts = await contactsOf(reading, id)
    .select(['id', 'name', 'phone', 'mobile', 'email', 'doNotContact'])
    .execute();
  const people = contacts.flatMap((contact) =>
    recipientsOf({ ...contact, doNotContact: contact.doNotContact === 1 }, contact.name, contact.id),
  );
  // Conversion gives a customer and its contact the same number. It is offered once, under the person's own flag.
  const own = recipientsOf(account, null).filter(({ address }) => !people.some((each) => each.address === address));
  const { name, doNotContact, address, lat, lng } = account;
  return {
    company: name,
    doNotContact,
    recipients: [...people, ...own],
    place: address || (lat !== null && lng !== null) ? { address, lat, lng } : null,
    link: link ?? (await writableLink(reading, account)),
  };
}

/** Keeps to a record's own contact wherever that person has a number or an address. */
function preferring(contactId: string | null, reach: Reach | null) {
  if (!reach || !contactId) return reach;
  const theirs = reach.recipients.filter((each) => each.contactId === contactId);
  const isCovered = ({ kind }: Recipient) => theirs.some((each) => (each.kind === 'email') === (kind === 'email'));
  return { ...reach, recipients: [...theirs, ...reach.recipients.filter((each) => !isCovered(each))] };
}

export async function findReach(reading: Reading, { table, id }: ContactSubject): Promise<Reach | null> {
  const linkIfOurs = (relatedType: RelatedType, record: { id: string; ownerId: string } | null) =>
    record && reading.team.has(record.ownerId) ? { relatedType, relatedId: record.id } : null;
  switch (table) {
    case 'accounts':
      return reachCustomer(reading, id);
    case 'leads': {
      const lead = await findRecord(reading, { table, id });
      if (!lead) return null;
      if (lead.convertedAccountId) return reachCustomer(reading, lead.convertedAccountId);
      const { company, doNotContact, contactName } = lead;
      const recipients = recipientsOf(lead, contactName || null);
      return { company, doNotContact, recipients, place: null, link: linkIfOurs('lead', lead) };
    }
    case 'contacts': {
      const contact = await findRecord(reading, { table, id });
      const reach = contact && (await reachCustomer(reading, contact.accountId));
      if (!contact || !reach) return null;
      const doNotContact = reach.doNotContact || contact.doNotContact;
      return { ...reach, doNotContact, recipients: recipientsOf(contact, contact.name, id) };
    }
    case 'deals': {
      const deal = await findRecord(reading, { table, id });
      return deal && preferring(deal.contactId, await reachCustomer(reading, deal.accountId, linkIfOurs('deal', deal)));
    }
    case 'quotes': {
      const quote = await findRecord(reading, { table, id });
      if (!quote) return null;
      const deal = quote.dealId ? await findRecord(reading, { table: 'deals', id: quote.dealId }) : null;
      const link = deal?.deletedAt ? null : linkIfOurs('deal', deal);
      return preferring(quote.contactId, await reachCustomer(reading, quote.accountId, link));
    }
    case 'cases': {
      const ticket = await findRecord(reading, { table, id });
      return ticket && reachCustomer(reading, ticket.accountId, linkIfOurs('case', ticket));
    }
    case 'activities': {
      const task = await findRecord(reading, { table, id });
      if (!task?.relatedType || !task.relatedId) return null;
      const related = await findReach(reading, { table: relatedTables[task.relatedType], id: task.relatedId });
      const reach = preferring(task.contactId, related);
      const { title, type, notes, done, userId } = task;
      return reach && !done && reading.team.has(userId) ? { ...reach, task: { id, title, type, notes } } : reach;
    }
  }
}

/** The user's earliest open call on a record that is due by `until`. A call made from the record settles it. */
export const findDueCall = ({ db, user }: Reading, { relatedId }: Link, until: string) =>
  db
    .selectFrom('activities')
    .select(['id', 'title', 'type', 'notes', 'contactId'])
    .where('relatedId', '=', relatedId)
    .where('userId', '=', user.id)
    .where('type', '=', 'call')
    .where('done', '=', 0)
    .where('deletedAt', 'is', null)
    .where('dueAt', '<=', until)
    .orderBy('dueAt')
    .limit(1)
    .executeTakeFirst();

/** The numbers or addresses that suit a channel, whether or not they may be used. */
export const recipientsFor = ({ recipients }: Reach, channel: Channel) =>
  recipients.filter(({ kind }) => (kind === 'email') === (channel === 'email'));

/** True when the do-not-contact flag leaves nobody to reach on a channel. */
export function isBarred(reach: Reach, channel: Channel) {
  const recipients = recipientsFor(reach, channel);
  return reach.doNotContact || (recipients.length > 0 && recipients.every(({ doNotContact }) => doNotContact));
}
