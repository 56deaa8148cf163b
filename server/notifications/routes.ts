import type { Routes } from '../http/routes';

export const notificationRoutes: Routes = (app, { db }) => {
  app.get('/notifications', async ({ caller }) => {
    const queued = await db
      .selectFrom('notifications')
      .select(['id', 'title', 'body', 'data', 'createdAt'])
      .where('userId', '=', caller.viewer.user.id)
      .where('deliveredAt', 'is', null)
      .orderBy('createdAt')
      .limit(200)
      .execute();
    return { notifications: queued.map((message) => ({ ...message, data: JSON.parse(message.data) as unknown })) };
  });
};
