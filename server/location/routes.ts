import { randomUUID } from 'node:crypto';
import { pingInput, PINGS_PER_REQUEST, type Presence } from '@sales-crm/core/location/schema';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { savePings } from './pings';
import { SyncTimes } from './SyncTimes';

const ping = pingInput.partial({ id: true, at: true });

/** `{pings: [...]}`, or one ping by itself. */
const upload = z.preprocess(
  (body) => (body && typeof body === 'object' && 'pings' in body ? body : { pings: [body] }),
  z.object({ pings: z.array(ping).max(PINGS_PER_REQUEST, `Send at most ${PINGS_PER_REQUEST} pings at a time`) }),
);

export const locationRoutes: Routes = (app, services) => {
  const syncTimes = new SyncTimes(services, (err) => app.log.error({ err }, 'could not record sync times'));
  app.addHook('onResponse', (request, reply, done) => {
    if (request.routeOptions.url === '/sync' && reply.statusCode === 200) syncTimes.note(request.caller.viewer.user.id);
    done();
  });
  app.addHook('onClose', () => syncTimes.flush());

  app.post('/location-pings', { schema: { body: upload } }, async ({ caller, body }) => {
    const now = services.clock().toISOString();
    const pings = body.pings.map(({ id = randomUUID(), at = now, ...place }) => ({ ...place, id, at }));
    return { saved: await savePings(services, caller.viewer, pings) };
  });

  // These fields change without a stamp, so the copies that sync brings are old.
  app.get('/presence', async ({ caller: { viewer } }): Promise<{ presence: Presence }> => {
    await syncTimes.flush();
    const users = await services.db
      .selectFrom('users')
      .select(['id', 'lastLat', 'lastLng', 'lastLocationAt', 'lastSyncAt'])
      .where('orgId', '=', viewer.org.id)
      .execute();
    const team = users.filter(({ id }) => viewer.team.has(id));
    return { presence: Object.fromEntries(team.map(({ id, ...seen }) => [id, seen])) };
  });
};
