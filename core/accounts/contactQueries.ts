import { matchesSearch, type Page, type Reading } from '../database/reading';

/** The primary contact first, then by name. */
export const listContacts = (
  { db, org }: Reading,
  { accountId, search }: { accountId: string; search: string },
  { limit, offset }: Page,
) =>
  db
    .selectFrom('contacts')
    .select(['id', 'name', 'title', 'buyingRole', 'isPrimary', 'phone', 'mobile', 'email'])
    .where('accountId', '=', accountId)
    .where('orgId', '=', org.id)
    .where('deletedAt', 'is', null)
    .where(matchesSearch('search', search))
    .orderBy('isPrimary', 'desc')
    .orderBy('search')
    .orderBy('id')
    .limit(limit)
    .offset(offset)
    .execute();
