import { matchesSearch, type Page, type Reading } from '../database/reading';

function contactsAt({ db, org }: Reading, accountId: string) {
  return db
    .selectFrom('contacts')
    .where('accountId', '=', accountId)
    .where('orgId', '=', org.id)
    .where('deletedAt', 'is', null)
    .orderBy('isPrimary', 'desc')
    .orderBy('search')
    .orderBy('id');
}

/** The primary contact first, then by name. */
export const listContacts = (
  reading: Reading,
  { accountId, search }: { accountId: string; search: string },
  { limit, offset }: Page,
) =>
  contactsAt(reading, accountId)
    .select(['id', 'name', 'title', 'buyingRole', 'isPrimary', 'phone', 'mobile', 'email'])
    .where(matchesSearch('search', search))
    .limit(limit)
    .offset(offset)
    .execute();

/** For a form to choose from. */
export const contactOptions = (reading: Reading, { accountId }: { accountId: string }) =>
  contactsAt(reading, accountId).select(['id as value', 'name as label']).execute();
