import { createTable, type Migrating } from '@sales-crm/core/database/ddl';

export async function createSync(db: Migrating) {
  await createTable(db, 'orgStates', {
    columns: {
      orgId: 'text not null',
      stamp: 'bigint not null',
      directoryStamp: 'bigint not null',
      epoch: 'bigint not null',
    },
    primaryKey: ['orgId'],
  });
  await createTable(db, 'readers', {
    columns: {
      recordId: 'text not null',
      tableName: 'text not null',
      userId: 'text not null',
      orgId: 'text not null',
      stamp: 'bigint not null',
      current: 'integer not null',
    },
    primaryKey: ['recordId', 'tableName', 'userId'],
    indexes: [
      ['userId', 'stamp'],
      ['orgId', 'stamp'],
    ],
  });
  await createTable(db, 'verdicts', {
    columns: {
      userId: 'text not null',
      id: 'text not null',
      stamp: 'bigint not null',
      code: 'text',
      reason: 'text',
      written: 'text not null',
    },
    primaryKey: ['userId', 'id'],
  });
  await createTable(db, 'counters', {
    columns: { orgId: 'text not null', name: 'text not null', value: 'integer not null' },
    primaryKey: ['orgId', 'name'],
  });
}
