import { decodeRow } from '../database/codec';
import type { Reading } from '../database/reading';
import type { CustomisableTable } from './schema';

/** The live custom fields of one table, in the order that forms show them. */
export async function listCustomFields(
  { db, org }: Pick<Reading, 'db' | 'org'>,
  { table }: { table: CustomisableTable },
) {
  const fields = await db
    .selectFrom('customFields')
    .selectAll()
    .where('orgId', '=', org.id)
    .where('tableName', '=', table)
    .where('deletedAt', 'is', null)
    .orderBy('order')
    .orderBy('id')
    .execute();
  return fields.map((field) => decodeRow('customFields', field, org.currency));
}
