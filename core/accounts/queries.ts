import { sql } from 'kysely';
import { countRows, inTeam, matchesSearch, sumMinorUnits, type Page, type Reading } from '../database/reading';
import { radians } from '../location/rules';
import type { Point } from '../location/schema';
import { fromMinorUnits } from '../money/amounts';
import { DAY_MS } from '../time/calendar';

export const customerSorts = ['name', 'lastContact', 'openValue', 'distance'] as const;
export const quietPeriods = [30, 60, 90] as const;

/** With nothing set, the team's customers by name. */
export interface CustomerFilter {
  /** Words in the customer's own details, or in those of one of its contacts. */
  search?: string;
  ownerId?: string | null;
  industry?: string | null;
  tag?: string | null;
  /** No contact for this many days, or ever. */
  quietDays?: number | null;
}

interface CustomerOrder {
  sort?: (typeof customerSorts)[number];
  /** Where distances are measured from. */
  origin?: Point | null;
}

function matchingCustomers(reading: Reading, { search, ownerId, industry, tag, quietDays }: CustomerFilter) {
  const { db, org, now } = reading;
  let accounts = db
    .selectFrom('accounts')
    .where('accounts.orgId', '=', org.id)
    .where('accounts.deletedAt', 'is', null)
    .where(inTeam(reading, 'accounts.ownerId'));
  if (ownerId) accounts = accounts.where('accounts.ownerId', '=', ownerId);
  if (industry) accounts = accounts.where('industry', '=', industry);
  // Unlike `like`, this is exact in case on both engines and has no wildcards.
  if (tag) accounts = accounts.where(sql<boolean>`replace(accounts.tags, ${JSON.stringify(tag)}, '') != accounts.tags`);
  if (quietDays) {
    const cutoff = new Date(now.getTime() - quietDays * DAY_MS).toISOString();
    accounts = accounts.where((eb) => eb('lastContactAt', 'is', null).or('lastContactAt', '<=', cutoff));
  }
  if (!search?.trim()) return accounts;
  const employers = db
    .selectFrom('contacts')
    .select('accountId')
    .where(matchesSearch('contacts.search', search))
    .where('contacts.deletedAt', 'is', null);
  return accounts.where((eb) => eb.or([matchesSearch('accounts.search', search), eb('accounts.id', 'in', employers)]));
}

const openDeals = sql`from deals where "accountId" = accounts.id and "closedAt" is null and deals."deletedAt" is null`;

/** Grows with distance, treating the earth as flat around the origin: exact enough to order a territory. */
function remoteness({ lat, lng }: Point) {
  const gap = sql`abs(lng - ${lng})`;
  const east = sql`(case when ${gap} > 180 then 360 - ${gap} else ${gap} end * ${Math.cos(radians(lat))})`;
  return sql`(lat - ${lat}) * (lat - ${lat}) + ${east} * ${east}`;
}

function orderOf({ sort, origin }: CustomerOrder) {
  if (sort === 'lastContact') return sql`"lastContactAt" desc nulls last, "nameKey", id`;
  if (sort === 'openValue') return sql`(select coalesce(sum(amount), 0) ${openDeals}) desc, "nameKey", id`;
  return sort === 'distance' && origin ? sql`${remoteness(origin)} nulls last, "nameKey", id` : sql`"nameKey", id`;
}

export async function listCustomers(reading: Reading, view: CustomerFilter & CustomerOrder, { limit, offset }: Page) {
  const { db, org } = reading;
  const page = matchingCustomers(reading, view)
    .select(['id', 'name', 'nameKey', 'ownerId', 'industry', 'lat', 'lng', 'lastContactAt'])
    .orderBy(orderOf(view))
    .limit(limit)
    .offset(offset);
  const rows = await db
    .selectFrom(page.as('accounts'))
    .selectAll()
    .select(sql<string>`(select ${sumMinorUnits('amount')} ${openDeals})`.as('openValue'))
    .select((eb) =>
      eb
        .selectFrom('contacts')
        .select('contacts.name')
        .whereRef('accountId', '=', 'accounts.id')
        .where('contacts.deletedAt', 'is', null)
        .where(view.search?.trim() ? matchesSearch('contacts.search', view.search) : sql<boolean>`1 = 0`)
        .limit(1)
        .as('matchedContact'),
    )
    .orderBy(orderOf(view))
    .execute();
  return rows.map((row) => ({ ...row, openValue: fromMinorUnits(row.openValue, org.currency) }));
}

export type ListedCustomer = Awaited<ReturnType<typeof listCustomers>>[number];

export const countCustomers = (reading: Reading, filter: CustomerFilter) =>
  countRows(matchingCustomers(reading, filter));

const sortedOnce = (values: string[]) => [...new Set(values)].sort((a, b) => a.localeCompare(b));

/** The industries and tags in use, for the list's filters. */
export async function customerFacets(reading: Reading) {
  const rows = await matchingCustomers(reading, {}).select(['industry', 'tags']).distinct().execute();
  return {
    industries: sortedOnce(rows.flatMap(({ industry }) => industry ?? [])),
    tags: sortedOnce(rows.flatMap(({ tags }) => JSON.parse(tags) as string[])),
  };
}
