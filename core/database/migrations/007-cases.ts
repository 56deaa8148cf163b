import { createSyncedTable, type Migrating } from '../ddl';

export async function createCases(db: Migrating) {
  await createSyncedTable(
    db,
    'cases',
    {
      accountId: 'text not null',
      ownerId: 'text not null',
      subject: 'text not null',
      description: 'text not null',
      category: 'text not null',
      priority: 'text not null',
      status: 'text not null',
      resolvedAt: 'text',
      search: 'text not null',
    },
    [['accountId'], ['ownerId', 'status']],
  );
  await createSyncedTable(
    db,
    'caseComments',
    { caseId: 'text not null', userId: 'text not null', body: 'text not null', at: 'text not null' },
    [['caseId', 'at']],
  );
}
