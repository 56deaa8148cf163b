import { createSyncedTable, type Migrating } from '../ddl';

export async function createTargets(db: Migrating) {
  await createSyncedTable(db, 'targets', { userId: 'text not null', month: 'text not null', amount: 'text not null' }, [
    ['userId', 'month'],
  ]);
}
