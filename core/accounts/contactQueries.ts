import { matchesSearch, type Page, type Reading } from '../database/reading';

/** A customer's contacts: the primary one first, then by name. */
export const contactsOf = ({ db, org }: Reading, accountId: string) =>
  db
    .selectFrom('contacts')
    .where('accountId', '=', accountId)
    .where('orgId', '=', org.id)
    .where('deletedAt', 'is', null)
    .orderBy('isPrimary', 'desc')
    .orderBy('search')
    .orderBy('id');

export const listContacts = (
  reading: Reading,
  { accountId, search }: { accountId: string; search: string },
  { limit, offset }: Page,
) =>
  contactsOf(reading, accountId)
    .select(['id', 'name', 'title', 'buyingRole', 'isPrimary', 'phone', 'mobile', 'email'])
    .where(matchesSearch('search', search))
    .limit(limit)
    .offset(offset)
    .execute();

/** The people whom a deal, quote or activity can name. */
export const contactChoices = (reading: Reading, { accountId }: { accountId: string }) =>
  contactsOf(reading, accountId).select(['id', 'name']).execute();
