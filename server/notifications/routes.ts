import * as inputs from '@sales-crm/core/changes/inputs';
import { runPrepared } from '@sales-crm/core/database/prepared';
import { INBOX_LIMIT, type Push } from '@sales-crm/core/notifications/gateway';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Routes } from '../http/routes';

const acknowledgement = z.object({
  ids: z.array(inputs.id('Notification id')).max(INBOX_LIMIT, `Acknowledge at most ${INBOX_LIMIT} at a time`),
});

const registration = z.object({ pushToken: inputs.requiredText('Push token', 500).nullable() });

export const notificationRoutes: Routes = (app, { db, clock }) => {
  // Reading removes nothing, so an answer that is lost on its way loses no message.
  app.get('/notifications', async ({ caller }): Promise<{ notifications: Push[] }> => {
    const userId = caller.viewer.user.id;
    const now = clock().toISOString();
    const build = () =>
      db
        .selectFrom('notifications')
        .select(['id', 'title', 'body', 'data', 'createdAt'])
        .where('userId', '=', userId)
        .where('deliveredAt', 'is', null)
        .where((eb) => eb.or([eb('heldUntil', 'is', null), eb('heldUntil', '<=', now)]))
        .orderBy('createdAt', 'desc')
        .limit(sql.lit(INBOX_LIMIT));
    const newest = await runPrepared(db, 'queued notifications', build, [userId, now]);
    return { notifications: newest.map((row) => ({ ...row, data: JSON.parse(row.data) as Push['data'] })).reverse() };
  });

  app.post('/notifications/acknowledge', { schema: { body: acknowledgement } }, async ({ caller, body }) => {
    if (body.ids.length === 0) return { acknowledged: 0 };
    const acknowledged = await db
      .updateTable('notifications')
      .set({ deliveredAt: clock().toISOString() })
      .where('userId', '=', caller.viewer.user.id)
      .where('id', 'in', body.ids)
      .where('deliveredAt', 'is', null)
      .returning('id')
      .execute();
    return { acknowledged: acknowledged.length };
  });

  app.put('/users/me/push-token', { schema: { body: registration } }, async ({ caller, body }) => {
    await db.updateTable('credentials').set(body).where('userId', '=', caller.viewer.user.id).execute();
    return body;
  });
};
