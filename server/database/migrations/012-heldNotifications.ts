import type { Migrating } from '@sales-crm/core/database/ddl';

export async function holdNotifications(db: Migrating) {
  for (const column of ['senderId', 'heldUntil'])
    await db.schema.alterTable('notifications').addColumn(column, 'text').execute();
  await db.schema
    .createIndex('notificationSendersIndex')
    .on('notifications')
    .columns(['senderId', 'heldUntil'])
    .where('senderId', 'is not', null)
    .execute();
}
