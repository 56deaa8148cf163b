// NetInfo follows the browser's connection type where there is one, and so misses plain online events.
export function onWakeUp(callback: () => void) {
  const listening = new AbortController();
  const { signal } = listening;
  window.addEventListener('online', callback, { signal });
  document.addEventListener('visibilitychange', () => !document.hidden && callback(), { signal });
  return () => listening.abort();
}
