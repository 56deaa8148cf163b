import { forbidden } from '@sales-crm/core/changes/refusal';
import { isPoorAccuracy } from '@sales-crm/core/location/rules';
import { PING_RETENTION_DAYS, type Ping } from '@sales-crm/core/location/schema';
import type { Viewer } from '@sales-crm/core/team/directory';
import { DAY_MS } from '@sales-crm/core/time/calendar';
import type { Services } from '../services';

export const oldestPingKept = (now: Date) => new Date(now.getTime() - PING_RETENTION_DAYS * DAY_MS).toISOString();

/**
 * Stores pings and moves the user's last position. It takes neither the organisation's lock nor a stamp,
 * so a team on the road delays no edit and wakes no phone.
 */
export async function savePings({ db, clock }: Services, { org, user }: Viewer, pings: Ping[]) {
  if (!org.trackingEnabled) throw forbidden('Location tracking is off for your organisation.');
  if (!user.locationConsent) throw forbidden('Agree to location sharing before sending your position.');
  const now = clock().toISOString();
  const oldest = oldestPingKept(clock());
  const rows = pings
    .filter(({ at }) => at >= oldest)
    .sort((a, b) => a.at.localeCompare(b.at))
    .map((ping) => ({
      ...ping,
      // A time in the future would hold the last position until then.
      at: ping.at < now ? ping.at : now,
      orgId: org.id,
      userId: user.id,
      flagged: Number(isPoorAccuracy(ping.accuracyM)),
    }));
  const latest = rows.at(-1);
  if (!latest) return 0;
  await db.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('locationPings')
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await transaction
      .updateTable('users')
      .set({ lastLat: latest.lat, lastLng: latest.lng, lastLocationAt: latest.at })
      .where('id', '=', user.id)
      .where((eb) => eb.or([eb('lastLocationAt', 'is', null), eb('lastLocationAt', '<=', latest.at)]))
      .execute();
  });
  return rows.length;
}
