import { sql, type Expression } from 'kysely';
import { nameColumns, type NamedTable } from '../database/names';
import { inTeam, type Page, type Reading } from '../database/reading';

export type RestorableTable = NamedTable;
export const restorableTables = Object.keys(nameColumns) as RestorableTable[];

export interface DeletedRecord {
  id: string;
  table: RestorableTable;
  name: string | null;
  customer: string | null;
  deletedAt: string;
}

function mayRestore(reading: Reading, table: RestorableTable): Expression<unknown> {
  if (table === 'activities') return sql`(${inTeam(reading, 'r.userId')} or ${inTeam(reading, 'r.createdBy')})`;
  return inTeam(reading, table === 'contacts' ? 'a.ownerId' : 'r.ownerId');
}

function deletedIn(reading: Reading, table: RestorableTable) {
  const standsAlone = table === 'leads' || table === 'accounts';
  return sql`select r.id, ${sql.lit(table)} as "table", r.${sql.id(nameColumns[table])} as name, r."deletedAt",
      ${standsAlone ? sql`cast(null as text)` : sql`a.name`} as customer
    from ${sql.table(table)} r ${standsAlone ? sql`` : sql`left join accounts a on a.id = r."accountId"`}
    where r."deletedAt" is not null and r."deletedWith" is null and r."orgId" || '' = ${reading.org.id}
      and ${mayRestore(reading, table)} ${standsAlone ? sql`and r."mergedIntoId" is null` : sql``}`;
}

/** What the viewer can restore, latest first. A record hidden with its parent comes back with it, so it is not listed. */
export async function listDeleted(
  reading: Reading,
  { table }: { table: RestorableTable | null },
  { limit, offset }: Page,
) {
  const parts = (table ? [table] : restorableTables).map((each) => deletedIn(reading, each));
  const { rows } = await sql<DeletedRecord>`select * from (${sql.join(parts, sql` union all `)}) as deleted
    order by "deletedAt" desc, id limit ${limit} offset ${offset}`.execute(reading.db);
  return rows;
}
