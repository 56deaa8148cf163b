import { createTable, type Migrating } from '@sales-crm/core/database/ddl';

export async function createNotifications(db: Migrating) {
  await createTable(db, 'notifications', {
    columns: {
      id: 'text not null',
      orgId: 'text not null',
      userId: 'text not null',
      title: 'text not null',
      body: 'text not null',
      data: 'text not null',
      createdAt: 'text not null',
      deliveredAt: 'text',
    },
    indexes: [['userId', 'deliveredAt']],
  });
}
