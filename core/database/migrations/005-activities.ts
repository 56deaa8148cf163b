import { createSyncedTable, type Migrating } from '../ddl';

export async function createActivities(db: Migrating) {
  await createSyncedTable(
    db,
    'activities',
    {
      userId: 'text not null',
      createdBy: 'text not null',
      type: 'text not null',
      title: 'text not null',
      notes: 'text',
      outcome: 'text',
      dueAt: 'text',
      remindMin: 'integer',
      done: 'integer not null',
      doneAt: 'text',
      relatedType: 'text',
      relatedId: 'text',
      accountId: 'text',
      contactId: 'text',
      lat: 'double precision',
      lng: 'double precision',
      accuracyM: 'double precision',
      search: 'text not null',
    },
    [
      ['relatedId', 'done', 'doneAt'],
      ['accountId', 'done', 'doneAt', 'deletedAt'],
      ['userId', 'done', 'doneAt', 'type', 'deletedAt'],
      ['userId', 'done', 'dueAt'],
    ],
  );
}
