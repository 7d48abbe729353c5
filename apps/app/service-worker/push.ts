import type { PushMessage } from '@trades/domain/notifications/message';

declare const self: ServiceWorkerGlobalScope;

self.addEventListener('push', (event) => {
  if (!event.data) return;
  const { title, path }: PushMessage = event.data.json();
  const options = { tag: path, renotify: true, data: path, icon: '/favicon.svg' };
  event.waitUntil(self.registration.showNotification(title, options));
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(open(event.notification.data));
});

/** Prefers an open tab, since a new one could only offer to take the database over. Only the tab that has it listens. */
async function open(path: string): Promise<unknown> {
  const windows = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const tabs = windows.filter(({ url }) => !url.startsWith('blob:') && !new URL(url).pathname.startsWith('/files/'));
  for (const tab of tabs) tab.postMessage({ path });
  const [lastUsed] = tabs;
  return lastUsed ? lastUsed.focus() : self.clients.openWindow(path);
}
