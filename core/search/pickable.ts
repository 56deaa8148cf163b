import { sql } from 'kysely';
import { nameColumns } from '../database/names';
import { customerNameOf, inTeam, matchesSearch, type Page, type Reading } from '../database/reading';
import { untyped } from '../database/rows';

/** What tells two records of one name apart. */
const DETAILS = {
  leads: sql.ref('contactName'),
  accounts: sql.ref('address'),
  deals: customerNameOf('deals'),
  cases: customerNameOf('cases'),
};

export type PickableTable = keyof typeof DETAILS;

/** The team's records of one table, by name, for a form to link to. A converted lead is picked as its customer. */
export function listPickable(
  reading: Reading,
  { table, search }: { table: PickableTable; search: string },
  { limit, offset }: Page,
) {
  return untyped(reading.db)
    .selectFrom<string>(table)
    .select([sql.ref<string>('id').as('id'), sql.ref<string>(nameColumns[table]).as('name')])
    .select(sql<string | null>`${DETAILS[table]}`.as('detail'))
    .where('orgId', '=', reading.org.id)
    .where('deletedAt', 'is', null)
    .$if(table === 'leads', (query) => query.where('status', '!=', 'converted'))
    .where(inTeam(reading, 'ownerId'))
    .where(matchesSearch('search', search))
    .orderBy(table === 'leads' || table === 'accounts' ? 'nameKey' : 'search')
    .limit(limit)
    .offset(offset)
    .execute();
}
