import type { Migrating } from '@sales-crm/core/database/ddl';

/** Lets the waterfall add up unchanged deals without reading them, and find a deal's first edit without sorting. */
export async function indexDealFlows(db: Migrating) {
  await db.schema
    .createIndex('dealFlows')
    .on('deals')
    .columns(['ownerId', 'updatedAt', 'closedAt', 'deletedAt', 'amount'])
    .execute();
  await db.schema.dropIndex('fieldChangesIndex1').execute();
  await db.schema.createIndex('editsInOrder').on('fieldChanges').columns(['recordId', 'at', 'createdAt']).execute();
}
