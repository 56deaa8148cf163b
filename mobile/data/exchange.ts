import { BATCH_LIMIT, type Outcome, type SyncPage } from '@sales-crm/core/sync/contract';
import type { Api } from './Api';
import type { LocalStore } from './LocalStore';
import { nextBatch } from './outbox';

/** Sends everything that can be sent, oldest first. Pushes and pulls must never overlap. */
export async function pushOutbox(store: LocalStore, api: Api, onOutcomes?: (outcomes: Outcome[]) => void) {
  for (let items = nextBatch(await store.outbox()); items.length > 0; items = nextBatch(await store.outbox())) {
    await store.countAttempt(items);
    const { outcomes } = await api.request<{ outcomes: Outcome[] }>({
      method: 'POST',
      url: '/outbox/batch',
      data: { items },
    });
    await store.takeOutcomes(outcomes);
    onOutcomes?.(outcomes);
  }
}

/** Pulls pages until the phone has caught up. Each page commits with its cursor, so a pull can resume. */
export async function pullChanges(store: LocalStore, api: Api, onPage?: (page: SyncPage) => void) {
  const outbox = await store.outbox();
  const unanswered = outbox.filter(({ state, attempts }) => state === 'waiting' && attempts > 0).slice(0, BATCH_LIMIT);
  const awaiting = unanswered.map(({ id }) => id).join() || undefined;
  let since = await store.cursor();
  for (let more = true; more;) {
    const page = await api.request<SyncPage>({ url: '/sync', params: { since, awaiting } });
    await store.correctClock(page.now);
    if (page.since !== since || page.reset || outbox.length > 0) await store.takePage(page);
    onPage?.(page);
    ({ since, more } = page);
  }
}
