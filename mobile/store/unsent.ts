import { useEffect, useState } from 'react';
import { dependentsOf, type Queued } from '../data/outbox';
import { inBackground } from './background';
import { useAppSelector } from './store';
import { currentWorkspace } from './workspace';

export interface Unsent extends Queued {
  /** It waits for a failed item, rather than for the network. */
  isHeld: boolean;
  /** What would be discarded with a failed item. */
  dependents: Queued[];
}

async function readUnsent(): Promise<Unsent[]> {
  const outbox = (await currentWorkspace().store.outbox()).filter(({ state }) => state !== 'accepted');
  const failed = outbox
    .filter(({ state }) => state === 'failed')
    .map((item) => ({ ...item, isHeld: false, dependents: dependentsOf(outbox, [item.id]) }));
  const held = new Set(failed.flatMap(({ dependents }) => dependents));
  const waiting = outbox.filter(({ state }) => state === 'waiting');
  return [...failed, ...waiting.map((item) => ({ ...item, isHeld: held.has(item), dependents: [] }))];
}

/** The edits that the server has not taken: failed ones first, then oldest first. */
export function useUnsent() {
  const marks = useAppSelector(({ sync }) => sync.marks);
  const [unsent, setUnsent] = useState<Unsent[]>();
  useEffect(() => void inBackground(async () => setUnsent(await readUnsent())), [marks]);
  return unsent;
}

export async function retryUnsent(itemId: string) {
  const { store, loop } = currentWorkspace();
  await store.retry(itemId);
  void loop.syncNow();
}

export const discardUnsent = (itemId: string) => currentWorkspace().store.discard(itemId);
