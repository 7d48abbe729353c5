import { chatMessage } from '@trades/domain/chat/message';
import { describePush } from '@trades/domain/notifications/api';
import { notification } from '@trades/domain/notifications/notification';
import { task } from '@trades/domain/projects/task';
import { afterAll, expect, test } from 'vitest';
import { findSubscriptions, ofUser } from '../../apps/server/src/features/notifications/subscriptions';
import { openApp, PHONE } from '../support/browser';
import { planProject } from '../support/clock';
import { press, see } from '../support/gestures';
import { eventually, startTestServer } from '../support/server';
import { addWorker, setUpFirm } from '../support/server-builders';
import { startWebPushService } from '../support/web-push';

const service = await startWebPushService();
const server = await startTestServer({ ALLOW_PRIVATE_PUSH: 'true' });
afterAll(() => server.close().finally(service.close));

/** Gives the page the stand-in's subscription, so that Chromium never asks its maker's service for one. */
function subscribeOnPaper(target) {
  PushManager.prototype.subscribe = async () => ({ toJSON: () => target });
}

test('a worker reads notifications offline, switches push on, and is led to a new task by it', async () => {
  const admin = await setUpFirm(server);
  const worker = await addWorker(server, admin);
  const projectId = await planProject(admin, worker, 'Bad Huber', '2030-03-11');
  await admin.create(chatMessage, { projectId, authorId: admin.userId, text: 'The key is next door' });
  const subscriptions = () => findSubscriptions(server.db, ofUser(worker.companyId, worker.userId));
  const { page, context, goOffline, goOnline } = await openApp(server, worker, PHONE);
  const link = (name) => page.getByRole('link', { name });

  await goOffline();
  await link('2 unread More').click();
  await link('Notifications 2 unread').click();
  await link(/1 new message Bad Huber.*Unread/).waitFor();
  await link(/New assignment Mon,? 11 Mar · Bad Huber.*Unread/).click();
  await page.waitForURL(`/projects/${projectId}?tab=crew`);
  await goOnline();
  await eventually(async () => expect(await worker.rows(notification)).toMatchObject([{ read: true }]));

  const standIn = service.addBrowser((await worker.call(describePush)).vapidKey);
  await context.addInitScript(subscribeOnPaper, standIn.target);
  await context.grantPermissions([]);
  await page.goto('/more');
  await page.getByRole('checkbox', { name: 'Notify me on this device' }).click();
  await see(page, 'Notifications are blocked');
  await context.grantPermissions(['notifications']);
  await press(page, 'Try again');
  await eventually(async () => expect(await subscriptions()).toHaveLength(1));

  await admin.create(task, { projectId, assigneeId: worker.userId, title: 'Seal the shower' });
  await eventually(() => expect(standIn.received).toHaveLength(1));
  const devTools = await context.newCDPSession(page);
  const registered = new Promise((resolve) => devTools.once('ServiceWorker.workerRegistrationUpdated', resolve));
  await devTools.send('ServiceWorker.enable');
  const { registrationId } = (await registered).registrations.find(({ scopeURL }) => scopeURL.startsWith(server.url));
  const data = JSON.stringify(standIn.received[0]);
  const serviceWorker = context.serviceWorkers().find((each) => each.url().startsWith(server.url));
  await devTools.send('ServiceWorker.deliverPushMessage', { origin: server.url, registrationId, data });
  const shown = () =>
    serviceWorker.evaluate(async () => (await registration.getNotifications()).map(({ title }) => title));
  await eventually(async () => expect(await shown()).toEqual(['New task']));

  await serviceWorker.evaluate(async () => {
    const [tapped] = await registration.getNotifications();
    const tap = new NotificationEvent('notificationclick', { notification: tapped });
    // Only a person's tap may extend an event or focus a window.
    tap.waitUntil = (work) => work.catch(() => {});
    dispatchEvent(tap);
  });
  await page.waitForURL(`/projects/${projectId}?tab=tasks`);
  await see(page, 'Seal the shower');
  await eventually(async () => expect(await worker.rows(notification)).toMatchObject([{ read: true }, { read: true }]));

  await page.goto('/more');
  await press(page, 'Sign out');
  await eventually(async () => expect(await subscriptions()).toEqual([]));
});
