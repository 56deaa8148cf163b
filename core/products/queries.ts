import { decodeRow } from '../database/codec';
import { countRows, matchesSearch, type Page, type Reading } from '../database/reading';

interface ProductFilter {
  search: string;
  /** Null lists both. */
  active: boolean | null;
}

function matchingProducts({ db, org }: Reading, { search, active }: ProductFilter) {
  const products = db
    .selectFrom('products')
    .where('orgId', '=', org.id)
    .where('deletedAt', 'is', null)
    .where(matchesSearch('search', search));
  return active === null ? products : products.where('active', '=', Number(active));
}

export async function listProducts(reading: Reading, filter: ProductFilter, { limit, offset }: Page) {
  const stored = await matchingProducts(reading, filter)
    .select(['id', 'name', 'sku', 'unitPrice', 'active'])
    .orderBy('search')
    .limit(limit)
    .offset(offset)
    .execute();
  return stored.map((product) => decodeRow('products', product, reading.org.currency));
}

export const countProducts = (reading: Reading, filter: ProductFilter) => countRows(matchingProducts(reading, filter));

/** Today's list prices, by product id. */
export async function listPricesOf({ db, org }: Reading, { ids }: { ids: string[] }): Promise<Record<string, string>> {
  if (ids.length === 0) return {};
  const products = await db
    .selectFrom('products')
    .select(['id', 'orgId', 'unitPrice'])
    .where('id', 'in', ids)
    .execute();
  // Filtered here, since SQLite would take the organisation's index and read the whole catalogue.
  return Object.fromEntries(
    products.filter(({ orgId }) => orgId === org.id).map(({ id, unitPrice }) => [id, unitPrice]),
  );
}
