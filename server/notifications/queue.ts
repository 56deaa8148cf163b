import { randomUUID } from 'node:crypto';
import type { PushMessage } from '@sales-crm/core/changes/Change';
import type { PushGateway } from '@sales-crm/core/notifications/gateway';
import type { ServerDatabase } from '../database/tables';

interface Envelope {
  orgId: string;
  createdAt: string;
  series: string | null;
  seriesCount: number | null;
}

/** The sending half of the polled gateway. Given a change's transaction, a message commits or rolls back with it. */
const polledGateway = (db: ServerDatabase, envelope: Envelope): Pick<PushGateway, 'send'> => ({
  async send(userId, title, body, data) {
    await db
      .insertInto('notifications')
      .values({ id: randomUUID(), ...envelope, userId, title, body, data: JSON.stringify(data) })
      .execute();
  },
});

interface Delivery {
  orgId: string;
  userIds: readonly string[];
  message: PushMessage;
  now: string;
}

/** Takes back a user's undelivered message of a series, and says how many it stood for. */
async function withdraw(db: ServerDatabase, userId: string, series: string) {
  const waiting = await db
    .deleteFrom('notifications')
    .where('userId', '=', userId)
    .where('deliveredAt', 'is', null)
    .where('series', '=', series)
    .returning('seriesCount')
    .executeTakeFirst();
  return waiting?.seriesCount ?? 0;
}

export async function queueNotifications(db: ServerDatabase, { orgId, userIds, message, now }: Delivery) {
  const { series } = message;
  for (const userId of new Set(userIds)) {
    const seriesCount = 1 + (series ? await withdraw(db, userId, series.key) : 0);
    const { title, body, data } = series && seriesCount > 1 ? series.summary(seriesCount) : message;
    const gateway = polledGateway(db, { orgId, createdAt: now, series: series?.key ?? null, seriesCount });
    await gateway.send(userId, title, body, data);
  }
}
