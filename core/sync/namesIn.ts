import type { Reading } from '../database/reading';

/** The names of the customer and the products that an unsent edit points at, by id, as far as the phone holds them. */
export async function namesIn({ db }: Reading, { ids }: { ids: string[] }): Promise<Record<string, string>> {
  const named = await db
    .selectFrom('accounts')
    .select(['id', 'name'])
    .where('id', 'in', ids)
    .unionAll(db.selectFrom('products').select(['id', 'name']).where('id', 'in', ids))
    .execute();
  return Object.fromEntries(named.map(({ id, name }) => [id, name]));
}
