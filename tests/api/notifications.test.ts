import type { Push } from '@sales-crm/core/notifications/gateway';
import { expect, test } from 'vitest';
import { item, type Client } from '../../demo/client';
import { sharedServer } from '../support/sharedServer';

const server = await sharedServer();

const inboxOf = async (user: Client) =>
  (await user.call<{ notifications: Push[] }>('GET', '/notifications')).notifications;
const acknowledge = (user: Client, ids: string[]) => user.call('POST', '/notifications/acknowledge', { ids });

test('an assignee who is someone else is told, once for each handover', async () => {
  const { rep, colleague, manager } = await server.firm();
  await manager.save('activities', { type: 'task', title: 'My own' });
  const given = item('activities', { type: 'meeting', title: 'Site visit', userId: rep.id });
  await manager.saveAll([given, given, item('activities', { notes: 'Gate 2' }, given.recordId)]);
  await manager.save('activities', { userId: colleague.id }, given.recordId);
  const told = [
    {
      title: 'Sales Manager assigned you a meeting',
      body: 'Site visit',
      data: { table: 'activities', id: given.recordId },
    },
  ];
  expect([await inboxOf(rep), await inboxOf(colleague), await inboxOf(manager)]).toMatchObject([told, told, []]);
});

test('a message stays queued until its own user acknowledges it', async () => {
  const { rep, colleague, manager } = await server.firm();
  await manager.save('activities', { type: 'task', title: 'Send pricing', userId: rep.id });
  const ids = (await inboxOf(rep)).map(({ id }) => id);
  expect(await acknowledge(colleague, ids)).toEqual({ acknowledged: 0 });
  expect(await acknowledge(rep, [])).toEqual({ acknowledged: 0 });
  expect(await inboxOf(rep)).toHaveLength(1);
  expect(await acknowledge(rep, ids)).toEqual({ acknowledged: 1 });
  expect(await inboxOf(rep)).toEqual([]);
});

test('a long unread backlog does not hide a new message', async () => {
  const { rep, manager } = await server.firm();
  const task = (title: string) => item('activities', { type: 'task', title, userId: rep.id });
  await manager.saveAll(Array.from({ length: 200 }, () => task('Old')));
  await manager.saveAll([task('New')]);
  const inbox = await inboxOf(rep);
  expect([inbox.length, inbox.at(-1)?.body]).toEqual([200, 'New']);
});

test('a push token is stored for its user and never synced', async () => {
  const { rep, admin } = await server.firm();
  await rep.call('PUT', '/users/me/push-token', { pushToken: 'device-1' });
  const holders = await server.services.db
    .selectFrom('credentials')
    .select('userId')
    .where('pushToken', '=', 'device-1')
    .execute();
  expect(holders).toEqual([{ userId: rep.id }]);
  expect(JSON.stringify(await admin.all('users'))).not.toContain('device-1');
  await expect(rep.call('PUT', '/users/me/push-token', {})).rejects.toThrow('Push token required');
});
