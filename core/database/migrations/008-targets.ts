import { createSyncedTable, type Migrating } from '../ddl';

export async function createTargets(db: Migrating) {
  await createSyncedTable(db, 'targets', { userId: 'text not null', month: 'text not null', amount: 'text not null' }, [
    ['userId', 'month'],
  ]);
  // For the funnel. A new deal's first entry comes from no stage, and so costs it nothing.
  await db.schema
    .createIndex('stageExitsIndex')
    .on('stageChanges')
    .columns(['fromStageId', 'at'])
    .where('fromStageId', 'is not', null)
    .execute();
}
