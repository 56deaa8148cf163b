/** Asks the browser to keep the app's files, and not to evict its data when the disk runs low. */
export function keepForOffline() {
  if (__DEV__) return;
  // A browser may refuse either, as in a private window. The app then works for as long as it is open.
  void navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined);
  void navigator.storage?.persist().catch(() => undefined);
}
