import { randomUUID } from 'node:crypto';
import type { PushMessage } from '@sales-crm/core/changes/Change';
import type { PushGateway } from '@sales-crm/core/notifications/gateway';
import type { ServerDatabase } from '../database/tables';

/** The sending half of the polled gateway. Given a change's transaction, a message commits or rolls back with it. */
const polledGateway = (db: ServerDatabase, orgId: string, createdAt: string): Pick<PushGateway, 'send'> => ({
  async send(userId, title, body, data) {
    await db
      .insertInto('notifications')
      .values({ id: randomUUID(), orgId, userId, title, body, data: JSON.stringify(data), createdAt })
      .execute();
  },
});

interface Delivery {
  orgId: string;
  userIds: readonly string[];
  message: PushMessage;
  now: string;
}

export async function queueNotifications(db: ServerDatabase, { orgId, userIds, message, now }: Delivery) {
  const gateway = polledGateway(db, orgId, now);
  for (const userId of new Set(userIds)) await gateway.send(userId, message.title, message.body, message.data);
}
