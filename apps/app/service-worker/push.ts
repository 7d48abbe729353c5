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

/** In the one tab that has the database, since any other could only offer to take it over. */
async function open(path: string): Promise<unknown> {
  const { held } = await self.navigator.locks.query();
  const tab = await self.clients.get(held?.find(({ name }) => name === 'active-tab')?.clientId ?? '');
  if (!(tab instanceof WindowClient)) return self.clients.openWindow(path);
  tab.postMessage({ path });
  return tab.focus();
}
