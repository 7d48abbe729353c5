export function prepareOfflineStart(): void {
  if (!isSecureContext) return;
  // Registering fails while offline, and then the worker of an earlier visit is already serving.
  navigator.serviceWorker.register('/sw.js').catch(() => {});
  // Asks the browser not to clear the outbox when the disk runs low.
  void navigator.storage.persist();
}
