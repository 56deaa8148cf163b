// Time for the page before a reload to let go.
const PATIENCE_MS = 1500;

const tabs = new BroadcastChannel('sales-crm database');
let isHeld = false;

// Only leaving the page closes the database's worker. The tab comes back to find the database taken.
tabs.onmessage = () => isHeld && window.location.reload();

function takeLock(takeOver: boolean) {
  if (takeOver) tabs.postMessage('give up');
  return new Promise<boolean>((resolve) => {
    const signal = AbortSignal.timeout(takeOver ? 10 * PATIENCE_MS : PATIENCE_MS);
    const holdForGood = () => new Promise(() => resolve((isHeld = true)));
    navigator.locks.request('sales-crm database', { signal }, holdForGood).catch(() => resolve(false));
  });
}

/** A worker that was busy outlives its page by a moment, and expo-sqlite never recovers from finding its files open. */
function awaitFiles() {
  const watcher = new Worker('/await-store.js');
  return new Promise((resolve) => (watcher.onmessage = watcher.onerror = resolve));
}

/** Only one tab can open the database. False if another has it, unless that one is told to give it up. */
export async function claimDatabase({ takeOver }: { takeOver: boolean }) {
  if (isHeld) return true;
  if (!(await takeLock(takeOver))) return false;
  await awaitFiles();
  return true;
}
