import { randomUUID } from 'node:crypto';
import type { PushMessage } from '@sales-crm/core/changes/Change';
import { runPrepared } from '@sales-crm/core/database/prepared';
import type { PushGateway } from '@sales-crm/core/notifications/gateway';
import { sql } from 'kysely';
import type { ServerDatabase } from '../database/tables';

interface Envelope {
  orgId: string;
  createdAt: string;
  series: string | null;
  seriesCount: number | null;
  senderId: string | null;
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
async function withdraw(db: ServerDatabase, userId: string, { key, senderId }: NonNullable<PushMessage['series']>) {
  const waiting = await db
    .deleteFrom('notifications')
    .where('userId', '=', userId)
    .where('deliveredAt', 'is', null)
    .where('series', '=', key)
    .where('senderId', '=', senderId)
    .returning('seriesCount')
    .executeTakeFirst();
  return waiting?.seriesCount ?? 0;
}

export async function queueNotifications(db: ServerDatabase, { orgId, userIds, message, now }: Delivery) {
  const { series } = message;
  for (const userId of new Set(userIds)) {
    const seriesCount = 1 + (series ? await withdraw(db, userId, series) : 0);
    const { title, body, data } = series && seriesCount > 1 ? series.summary(seriesCount) : message;
    const gateway = polledGateway(db, {
      orgId,
      createdAt: now,
      series: series?.key ?? null,
      seriesCount,
      senderId: series?.senderId ?? null,
    });
    await gateway.send(userId, title, body, data);
  }
}

/** How long a series waits for a phone that lost its signal between two batches. */
const HOLD_MS = 60 * 60_000;

/** Keeps back the series that a user has added to at `now`, since her next batch may add more. */
export async function holdSeries(db: ServerDatabase, senderId: string, now: string) {
  await db
    .updateTable('notifications')
    .set({ heldUntil: new Date(Date.parse(now) + HOLD_MS).toISOString() })
    .where('senderId', '=', senderId)
    .where('createdAt', '=', now)
    .execute();
}

export async function releaseSeries(db: ServerDatabase, senderId: string) {
  const build = () =>
    db
      .updateTable('notifications')
      .set({ heldUntil: sql.lit(null) })
      .where('senderId', '=', senderId)
      .where('heldUntil', 'is not', null);
  await runPrepared(db, 'release series', build, [senderId]);
}
