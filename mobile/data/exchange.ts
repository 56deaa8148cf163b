import { BATCH_LIMIT, type Outcome, type SyncPage } from '@sales-crm/core/sync/contract';
import { ApiError, type Api } from './Api';
import type { LocalStore } from './LocalStore';
import { nextBatch } from './outbox';

interface Listeners {
  onOutcomes?(outcomes: Outcome[]): void;
  onPage?(page: SyncPage): void | Promise<void>;
}

/** Sends everything that can be sent, oldest first. */
async function pushOutbox(store: LocalStore, api: Api, { onOutcomes }: Listeners) {
  for (;;) {
    const outbox = await store.outbox();
    const items = nextBatch(outbox);
    if (items.length === 0) return;
    const sending = new Set(items.map(({ id }) => id));
    // The server then keeps back a notification that sums up these items until it has the rest.
    const more = nextBatch(outbox.filter(({ id }) => !sending.has(id))).length > 0;
    await store.countAttempt(items);
    const { outcomes } = await api.request<{ outcomes: Outcome[] }>({
      method: 'POST',
      url: '/outbox/batch',
      data: { items, more },
    });
    await store.takeOutcomes(outcomes);
    onOutcomes?.(outcomes);
  }
}

/** Pulls until the phone has caught up. Each page commits with its cursor, so a pull can resume. True after a reset. */
export async function pullChanges(store: LocalStore, api: Api, { onPage }: Listeners = {}) {
  const outbox = await store.outbox();
  const unanswered = outbox.filter(({ state, attempts }) => state === 'waiting' && attempts > 0).slice(0, BATCH_LIMIT);
  const awaiting = unanswered.map(({ id }) => id).join() || undefined;
  let since = await store.cursor();
  let wasReset = false;
  for (let more = true; more;) {
    const answer = await api.request<SyncPage>({ url: '/sync', params: { since, awaiting } });
    // With no cursor, whatever the phone still holds dates from before an upgrade.
    const page = { ...answer, reset: answer.reset || since === null };
    await store.correctClock(page.now);
    if (page.since !== since || page.reset || outbox.length > 0) await store.takePage(page);
    await onPage?.(page);
    wasReset ||= page.reset;
    ({ since, more } = page);
  }
  return wasReset;
}

/** One round of sync. Rounds must never overlap. */
export async function exchange(store: LocalStore, api: Api, listeners: Listeners = {}): Promise<void> {
  try {
    await pushOutbox(store, api, listeners);
  } catch (error) {
    // A server that cannot write, as on a full disk, may still have news.
    if (error instanceof ApiError && error.status >= 500) await pullChanges(store, api, listeners);
    throw error;
  }
  // A reset puts accepted items back in the queue.
  const wasReset = await pullChanges(store, api, listeners);
  if (wasReset && nextBatch(await store.outbox()).length > 0) await exchange(store, api, listeners);
}
