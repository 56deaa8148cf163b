import { sql } from 'kysely';
import { nameColumns } from '../database/names';
import { customerNameOf, matchesSearch, type Page, type Reading } from '../database/reading';
import { untyped } from '../database/rows';

export const searchedTables = ['accounts', 'contacts', 'leads', 'deals', 'quotes'] as const;
export type SearchedTable = (typeof searchedTables)[number];

/** How many of each kind a search across everything shows. */
export const HITS_PER_KIND = 5;

export interface Hit {
  table: SearchedTable;
  id: string;
  title: string;
  /** A lead's person, or the customer that the record is filed under. */
  detail: string | null;
  phone: string | null;
  accountId: string | null;
}

const none = sql`null`;
const underCustomer = { detail: customerNameOf('r'), accountId: sql`r."accountId"`, phone: none };

const SHOWN = {
  accounts: { detail: sql`r.industry`, accountId: none, phone: sql`r.phone` },
  contacts: { ...underCustomer, phone: sql`coalesce(r.mobile, r.phone)` },
  leads: { detail: sql`r."contactName"`, accountId: none, phone: sql`r.phone` },
  deals: underCustomer,
  quotes: underCustomer,
};

async function searchTable({ db, org }: Reading, table: SearchedTable, search: string, { limit, offset }: Page) {
  const hits = await untyped(db)
    .selectFrom<string>(`${table} as r`)
    .select([sql`r.id`.as('id'), sql.ref(`r.${nameColumns[table]}`).as('title')])
    .select(Object.entries(SHOWN[table]).map(([name, value]) => value.as(name)))
    // Only leads have an index that holds their search text. Elsewhere a plain scan is quicker than the organisation's.
    .where(table === 'leads' ? sql`r."orgId"` : sql`r."orgId" || ''`, '=', org.id)
    .where(matchesSearch('r.search', search))
    .where(sql`r."deletedAt"`, 'is', null)
    // A converted lead is found as its customer and contact.
    .$if(table === 'leads', (leads) => leads.where(sql`r.status`, '!=', 'converted'))
    .orderBy(sql`r."createdAt" desc, r.id desc`)
    .limit(limit)
    .offset(offset)
    .execute();
  return hits.map((hit) => ({ ...hit, table }) as Hit);
}

/** For the phone, which holds only what its user may see. With no table, the newest few hits of each. */
export async function searchEverything(
  reading: Reading,
  { search, table }: { search: string; table: SearchedTable | null },
  page: Page,
): Promise<Hit[]> {
  if (!search.trim()) return [];
  if (table) return searchTable(reading, table, search, page);
  if (page.offset > 0) return [];
  const few = { limit: HITS_PER_KIND, offset: 0 };
  return (await Promise.all(searchedTables.map((each) => searchTable(reading, each, search, few)))).flat();
}
