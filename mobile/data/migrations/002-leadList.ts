import type { Migrating } from '@sales-crm/core/database/ddl';

/**
 * Holds all that the list of leads filters, searches and sorts by, so that only the rows shown are read.
 * It replaces two indexes that SQLite would otherwise prefer. PostgreSQL could not hold entries this wide.
 */
export async function indexLeadList(db: Migrating) {
  await db.schema.dropIndex('leadsIndex1').execute();
  await db.schema.dropIndex('leadsIndex2').execute();
  await db.schema
    .createIndex('leadList')
    .on('leads')
    .columns([
      'orgId',
      'createdAt',
      'id',
      'deletedAt',
      'status',
      'ownerId',
      'source',
      'nextStepAt',
      'lastContactAt',
      'nameKey',
      'search',
    ])
    .execute();
}
