import { INBOX_LIMIT, type Push } from './gateway';

export interface InboxEntry extends Push {
  isRead: boolean;
}

/**
 * A device's inbox, newest first, after a poll. The server queues a message until its user has read it somewhere,
 * so one that has left the queue was read on another device.
 */
export function mergeInbox(inbox: InboxEntry[], queued: Push[]) {
  const known = new Set(inbox.map(({ id }) => id));
  const stillQueued = new Set(queued.map(({ id }) => id));
  const arrived = queued.filter(({ id }) => !known.has(id));
  const entries = [
    ...arrived.map((message) => ({ ...message, isRead: false })),
    ...inbox.map((entry) => ({ ...entry, isRead: entry.isRead || !stillQueued.has(entry.id) })),
  ].sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  return {
    // Forgetting a queued message would make it arrive again.
    entries: entries.filter(({ id }, position) => position < INBOX_LIMIT || stillQueued.has(id)),
    arrived,
    toAcknowledge: inbox.filter(({ id, isRead }) => isRead && stillQueued.has(id)).map(({ id }) => id),
  };
}
