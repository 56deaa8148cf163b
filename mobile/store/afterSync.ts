import { inBackground } from './background';
import { reduxStore } from './store';

/**
 * Runs work after each completed sync, one run at a time. It so shares the sync loop's pace and backoff,
 * and finds on the phone every record that the server had. Returns how to stop.
 */
export function afterEachSync(work: () => Promise<unknown>) {
  let handled: string | null = null;
  let isRunning = false;
  let isStopped = false;
  async function check() {
    const { lastSyncAt } = reduxStore.getState().sync;
    if (isStopped || isRunning || lastSyncAt === null || lastSyncAt === handled) return;
    handled = lastSyncAt;
    isRunning = true;
    await inBackground(work);
    isRunning = false;
    void check();
  }
  const unsubscribe = reduxStore.subscribe(check);
  void check();
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
