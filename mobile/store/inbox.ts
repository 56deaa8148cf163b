import type { Push, PushGateway } from '@sales-crm/core/notifications/gateway';
import { mergeInbox, type InboxEntry } from '@sales-crm/core/notifications/inbox';
import { afterEachSync } from './afterSync';
import { newId } from './edits';
import { defineNote } from './notes';
import { currentWorkspace } from './workspace';

/** A backlog, as after a holiday, is left to the inbox rather than rung through one by one. */
const ALERTS_PER_POLL = 5;

const inbox = defineNote<InboxEntry[]>('inbox', []);
const registeredToken = defineNote<string | null>('pushToken', null);

/** Newest first. */
export const useInbox = inbox.useValue;

export const useUnread = () => useInbox().filter(({ isRead }) => !isRead);

/** Works offline: the server is told at the next poll. */
export async function markRead(ids: string[]) {
  await inbox.update((entries) =>
    entries.map((entry) => (ids.includes(entry.id) ? { ...entry, isRead: true } : entry)),
  );
  currentWorkspace().loop.nudge();
}

/** Acting on a record answers the messages about it. */
export const markReadAbout = (recordId: string) =>
  inbox.update((entries) => entries.map((entry) => (entry.data.id === recordId ? { ...entry, isRead: true } : entry)));

async function poll(deliver: (message: Push) => unknown) {
  const workspace = currentWorkspace();
  const { notifications } = await workspace.api.request<{ notifications: Push[] }>({ url: '/notifications' });
  // A slow answer must not reach whoever has signed in since.
  if (currentWorkspace() !== workspace) return;
  const { arrived, toAcknowledge } = mergeInbox(await inbox.read(), notifications);
  await inbox.update((entries) => mergeInbox(entries, notifications).entries);
  for (const message of arrived.slice(-ALERTS_PER_POLL)) await deliver(message);
  if (toAcknowledge.length > 0)
    await workspace.api.request({ method: 'POST', url: '/notifications/acknowledge', data: { ids: toAcknowledge } });
}

/** The receiving half of the polled gateway. */
export const pushGateway: Omit<PushGateway, 'send'> = {
  async register() {
    if (await registeredToken.read()) return;
    const pushToken = newId();
    await currentWorkspace().api.request({ method: 'PUT', url: '/users/me/push-token', data: { pushToken } });
    await registeredToken.update(() => pushToken);
  },
  onReceive: (handler) => afterEachSync(() => poll(handler)),
};
