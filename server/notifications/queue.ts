import { randomUUID } from 'node:crypto';
import type { PushMessage } from '@sales-crm/core/changes/Change';
import type { ServerDatabase } from '../database/tables';

interface Delivery {
  orgId: string;
  userIds: readonly string[];
  message: PushMessage;
  now: string;
}

export async function queueNotifications(
  db: ServerDatabase,
  { orgId, userIds, message: { title, body, data }, now }: Delivery,
) {
  for (const userId of new Set(userIds)) {
    await db
      .insertInto('notifications')
      .values({ id: randomUUID(), orgId, userId, title, body, data: JSON.stringify(data), createdAt: now })
      .execute();
  }
}
