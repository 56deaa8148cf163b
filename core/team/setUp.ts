import type { Reading } from '../database/reading';

async function holdsAny({ db, org }: Reading, table: 'products' | 'leads' | 'accounts') {
  const row = await db.selectFrom(table).select('id').where('orgId', '=', org.id).limit(1).executeTakeFirst();
  return row !== undefined;
}

/** What the admin of a new organisation has still to do. */
export async function listSetUpSteps(reading: Reading) {
  const isDone = {
    products: await holdsAny(reading, 'products'),
    company: reading.org.address !== null,
    invites: reading.users.size > 1,
    import: (await holdsAny(reading, 'leads')) || (await holdsAny(reading, 'accounts')),
  };
  return (Object.keys(isDone) as (keyof typeof isDone)[]).filter((step) => !isDone[step]);
}
