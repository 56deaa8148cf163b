import { createTable, type Migrating } from '@sales-crm/core/database/ddl';

export async function createNotificationsAndPings(db: Migrating) {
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
      series: 'text',
      seriesCount: 'integer',
    },
    indexes: [['userId', 'deliveredAt', 'createdAt']],
  });
  await createTable(db, 'locationPings', {
    columns: {
      id: 'text not null',
      orgId: 'text not null',
      userId: 'text not null',
      lat: 'double precision not null',
      lng: 'double precision not null',
      accuracyM: 'double precision',
      flagged: 'integer not null',
      at: 'text not null',
    },
    primaryKey: ['userId', 'id'],
    indexes: [['at']],
  });
}
