import { createTable, type Migrating } from '@sales-crm/core/database/ddl';

export async function createOutbox(db: Migrating) {
  await createTable(db, 'outbox', {
    columns: {
      seq: 'integer',
      id: 'text not null',
      userId: 'text not null',
      tableName: 'text not null',
      recordId: 'text not null',
      op: 'text not null',
      payload: 'text not null',
      creates: 'integer not null',
      dependsOn: 'text not null',
      attempts: 'integer not null',
      state: 'text not null',
      reason: 'text',
    },
    primaryKey: ['seq'],
    indexes: [['id'], ['recordId']],
  });
  await createTable(db, 'kept', {
    columns: { recordId: 'text not null', tableName: 'text not null', row: 'text', madeBy: 'text' },
    primaryKey: ['recordId', 'tableName'],
  });
  await createTable(db, 'notes', { columns: { name: 'text not null', value: 'text not null' }, primaryKey: ['name'] });
}
