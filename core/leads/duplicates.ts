import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import * as inputs from '../changes/inputs';
import { inTeam, type Reading } from '../database/reading';
import { phoneKey } from '../text/phone';
import { emailKey, nameKey } from '../text/search';

/** What has been typed so far, so an e-mail need not be whole yet. */
export const candidateInput = z.strictObject({
  company: inputs.optionalText('Company'),
  email: inputs.optionalText('E-mail', 254),
  phone: inputs.optionalPhone,
});

export type Candidate = z.input<typeof candidateInput>;

/** A lead or customer that looks the same. A contact's match is reported as its customer's. */
export interface Duplicate {
  table: 'leads' | 'accounts';
  id: string;
  name: string;
  ownerId: string;
  on: 'email' | 'phone' | 'name';
}

const MOST_REPORTED = 5;

/** One indexed look-up per key and table, or null when nothing typed can match. */
function matchesOf({ org }: Reading, { company, email, phone }: Candidate) {
  const keys = { email: emailKey(email ?? null), phone: phoneKey(phone ?? null), name: nameKey(company ?? '') };
  const lookups: RawBuilder<unknown>[] = [];
  for (const [on, key] of Object.entries(keys)) {
    if (!key) continue;
    const columns = (table: string, name: string) =>
      sql`${sql.lit(table)} as "table", r.id, r.${sql.id(name)} as name, r."ownerId", ${sql.lit(on)} as "on"`;
    // The concatenation keeps SQLite from preferring the organisation's index to the far narrower one on the key.
    const isLive = sql`r."orgId" ${sql.raw(on === 'name' ? '' : "|| ''")} = ${org.id} and r."deletedAt" is null`;
    const hasKey = sql`r.${sql.id(`${on}Key`)} = ${key}`;
    lookups.push(
      sql`select ${columns('accounts', 'name')} from accounts r where ${hasKey} and ${isLive}`,
      // A converted lead is found as its customer.
      sql`select ${columns('leads', 'company')} from leads r where ${hasKey} and ${isLive} and r.status != 'converted'`,
    );
    for (const column of { email: ['emailKey'], phone: ['phoneKey', 'mobileKey'] }[on] ?? []) {
      lookups.push(
        sql`select ${columns('accounts', 'name')} from contacts c join accounts r on r.id = c."accountId"
          where c.${sql.id(column)} = ${key} and c."deletedAt" is null and ${isLive}`,
      );
    }
  }
  return lookups.length > 0 ? sql<Duplicate>`(${sql.join(lookups, sql` union all `)})`.as('matches') : null;
}

/** Matches among all that the database holds, which on a phone is what its user may see. Customers come first. */
export async function findDuplicates(
  reading: Reading,
  { excludeId, ...candidate }: Candidate & { excludeId?: string | null },
): Promise<Duplicate[]> {
  const matches = matchesOf(reading, candidate);
  if (!matches) return [];
  return reading.db
    .selectFrom(matches)
    .select(['table', 'id', 'name', 'ownerId', (eb) => eb.fn.min('on').as('on')])
    .where('id', '!=', excludeId ?? '')
    .groupBy(['table', 'id', 'name', 'ownerId'])
    .orderBy('table')
    .orderBy('id')
    .limit(MOST_REPORTED)
    .execute();
}

/** For the server: who, outside the user's team, has a match. Nothing else about those records is read. */
export async function findDuplicateOwners(reading: Reading, candidate: Candidate): Promise<string[]> {
  const matches = matchesOf(reading, candidate);
  if (!matches) return [];
  const owners = await reading.db
    .selectFrom(matches)
    .select('ownerId')
    .distinct()
    .where((eb) => eb.not(inTeam(reading, 'ownerId')))
    .limit(MOST_REPORTED)
    .execute();
  return owners.flatMap(({ ownerId }) => reading.users.get(ownerId)?.name ?? []).sort();
}
