import { DAY_MS } from '@sales-crm/core/time/calendar';
import type { Services } from '../services';
import { oldestPingKept } from './pings';

const DELIVERED_KEPT_DAYS = 30;

/** Drops pings after 90 days, and notifications 30 days after they were read. An unread one stays queued. */
export async function dropOldPingsAndNotifications({ db, clock }: Pick<Services, 'db' | 'clock'>) {
  const readBefore = new Date(clock().getTime() - DELIVERED_KEPT_DAYS * DAY_MS).toISOString();
  await db.deleteFrom('locationPings').where('at', '<', oldestPingKept(clock())).execute();
  await db.deleteFrom('notifications').where('deliveredAt', '<', readBefore).execute();
}
