import { randomUUID } from 'node:crypto';
import { absence } from '@trades/domain/absences/absence';
import { decideAbsence } from '@trades/domain/absences/decide';
import { logOut } from '@trades/domain/accounts/api';
import { markRead } from '@trades/domain/chat/channel';
import { chatMessage } from '@trades/domain/chat/message';
import { customer } from '@trades/domain/customers/customer';
import { describePush, subscribePush, unsubscribePush } from '@trades/domain/notifications/api';
import { KEPT_MAX, markNotificationsRead, notification } from '@trades/domain/notifications/notification';
import { assignment } from '@trades/domain/planning/assignment';
import { project } from '@trades/domain/projects/project';
import { task } from '@trades/domain/projects/task';
import { changeMember } from '@trades/domain/team/change-member';
import { clockIn, clockOut } from '@trades/domain/time/clock';
import { decideCorrection, timeCorrection } from '@trades/domain/time/correction';
import { approveTime, rejectTime, reopenTime } from '@trades/domain/time/decide';
import { timeEntry } from '@trades/domain/time/time-entry';
import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { startExpoService } from '../../../../../tests/support/expo-push';
import { startTestServer } from '../../../../../tests/support/server';
import { addWorker, setUpFirm, signedIn } from '../../../../../tests/support/server-builders';
import { startWebPushService } from '../../../../../tests/support/web-push';
import { startSession } from '../accounts/sessions';
import { findSubscriptions, ofUser } from './subscriptions';

const webService = await startWebPushService();
const expo = await startExpoService('expo-secret');
const server = await startTestServer({
  ALLOW_PRIVATE_PUSH: 'true',
  EXPO_PROJECT_ID: randomUUID(),
  EXPO_ACCESS_TOKEN: 'expo-secret',
  EXPO_PUSH_URL: expo.url,
});
afterAll(async () => {
  await server.close();
  webService.close();
  expo.close();
});

const creation = ({ name }, values) => ({ kind: 'create', entity: name, rowId: randomUUID(), values });
const call = ({ name }, input) => ({ kind: 'command', name, input });
const titles = ({ received }) => received.map(({ title }) => title);
const listOf = async (person) =>
  (await person.rows(notification)).map(({ kind, subjects }) => `${subjects.length} ${kind}`).sort();
const subscriptionsOf = ({ companyId, userId }) => findSubscriptions(server.db, ofUser(companyId, userId));

async function addDevice(person, { language = 'en', phone } = {}) {
  const session = signedIn(server, await startSession(server, person));
  const device = phone ?? webService.addBrowser((await session.call(describePush)).vapidKey);
  await session.call(subscribePush, { target: device.target, language });
  return Object.assign(device, { session });
}

async function runWaiting(name) {
  await server.db.execute(sql`update pgboss.job set start_after = now() - interval '1 minute' where name = ${name}`);
  await server.retryJobs();
}

async function newFirm() {
  const admin = await setUpFirm(server);
  const worker = await addWorker(server, admin);
  const customerId = await admin.create(customer, { name: 'Huber', country: 'DE' });
  const projectId = await admin.create(project, { customerId, title: 'Bad Huber' });
  const giveTask = async (assigneeId = worker.userId) => {
    const id = await admin.create(task, { projectId, assigneeId, title: 'Buy paint for 89.90' });
    await server.jobsSettled();
    return id;
  };
  return { admin, worker, userId: worker.userId, customerId, projectId, giveTask };
}

test('ten planned days are one notification and one push, however they are batched or repeated', async () => {
  const { admin, worker, userId, projectId } = await newFirm();
  const browser = await addDevice(worker, { language: 'de' });
  const days = Array.from({ length: 10 }, (_, day) => ({
    ...creation(assignment, { projectId, userId, date: `2030-03-1${day}` }),
    id: randomUUID(),
  }));
  await admin.push(days.slice(0, 3));
  await admin.push(days);
  await server.jobsSettled();

  const [{ id }] = await worker.rows(notification);
  expect(browser.received).toEqual([{ title: 'Neuer Einsatz', path: `/notifications?open=${id}` }]);
  await worker.run(markNotificationsRead, { ids: [id] });
  await admin.push(days);
  expect(await listOf(worker)).toEqual(['10 assignment']);
});

test('only its owner gets a notification or can mark it as read, even among admins', async () => {
  const { admin, worker, giveTask } = await newFirm();
  await giveTask();
  const [{ id }] = await worker.rows(notification);
  await admin.run(markNotificationsRead, { ids: [id] });
  expect(await admin.rows(notification)).toEqual([]);
  expect(await worker.rows(notification)).toMatchObject([{ read: false }]);
  await worker.run(markNotificationsRead, { ids: [id] });
  expect(await worker.rows(notification)).toMatchObject([{ read: true }]);
});

test('one’s own action, a replay and a mere rewording tell nobody, and a refused neighbour doubles nothing', async () => {
  const { admin, worker, userId, projectId, giveTask } = await newFirm();
  const browser = await addDevice(worker);
  await giveTask(admin.userId);
  const replayed = creation(task, { projectId, assigneeId: userId, title: 'Mask' });
  await admin.push([replayed], { replay: true });
  await admin.patch(task, replayed.rowId, { title: 'Mask the windows' });
  expect([await listOf(admin), await listOf(worker)]).toEqual([[], []]);

  await admin.push(['Sand', ''].map((title) => creation(task, { projectId, assigneeId: userId, title })));
  await server.jobsSettled();
  expect([await listOf(worker), titles(browser)]).toEqual([['1 task'], ['New task']]);
});

test('decisions are gathered by kind, and one that is taken back before it is read disappears', async () => {
  const { admin, worker, userId } = await newFirm();
  for (const day of [1, 2, 3, 4, 5]) {
    const [startedAt, endedAt] = ['07', '12'].map((hour) => `2024-07-0${day}T${hour}:00:00.000Z`);
    await worker.create(timeEntry, { userId, startedAt, endedAt });
  }
  const week = await admin.rows(timeEntry);
  await admin.push(week.map((entry) => call(approveTime, entry)));
  expect(await listOf(worker)).toEqual(['5 hoursApproved']);
  await admin.push([call(reopenTime, week[0]), call(rejectTime, { ...week[0], reason: 'Wrong day' })]);

  await expect(worker.patch(timeEntry, week[1].id, { note: 'Longer' })).rejects.toThrow('time.alreadyApproved');
  await admin.run(decideCorrection, { id: (await admin.rows(timeCorrection))[0].id, status: 'declined' });
  await worker.create(absence, { userId, type: 'vacation', from: '2030-08-05', to: '2030-08-16' });
  const [leave] = await admin.rows(absence);
  await admin.run(decideAbsence, { ...leave, status: 'rejected', rejectionReason: 'A slip' });
  await admin.run(decideAbsence, { ...leave, status: 'approved' });
  expect(await listOf(worker)).toEqual([
    '1 absenceApproved',
    '1 correctionDeclined',
    '1 hoursRejected',
    '4 hoursApproved',
  ]);
});

test('notifications go with their project, after 30 days, and beyond the newest hundred', async () => {
  const { admin, worker, userId, customerId, projectId, giveTask } = await newFirm();
  await giveTask();
  const [{ id }] = await worker.rows(notification);
  const madeAt = new Date(Date.now() - 31 * 24 * 60 * 60_000).toISOString();
  await server.sync.write(admin.companyId, ({ tx }) => tx.update(notification, id, { madeAt }));
  await giveTask();
  expect(await listOf(worker)).toEqual(['1 task']);
  await admin.push([{ kind: 'delete', entity: project.name, rowId: projectId }]);
  expect(await listOf(worker)).toEqual([]);

  const sites = Array.from({ length: KEPT_MAX + 1 }, () => creation(project, { customerId, title: 'Flat' }));
  const days = sites.map(({ rowId }) => creation(assignment, { projectId: rowId, userId, date: '2030-03-11' }));
  await admin.push([...sites, ...days]);
  const kept = (await worker.rows(notification)).map((each) => each.projectId);
  expect(new Set(kept)).toEqual(new Set(sites.slice(1).map(({ rowId }) => rowId)));
});

test('a conversation is pushed to the crew and the office once until it is read or pauses, without its text', async () => {
  const { admin, worker, userId, projectId } = await newFirm();
  await admin.create(assignment, { projectId, userId, date: '2030-03-11' });
  const outsider = await addWorker(server, admin);
  const devices = [await addDevice(admin), await addDevice(worker), await addDevice(outsider)];
  async function say(author, minutesAgo = 0) {
    const message = creation(chatMessage, { projectId, authorId: author.userId, text: 'It costs 480.00' });
    await author.push([{ ...message, at: new Date(Date.now() - minutesAgo * 60_000).toISOString() }]);
    await server.jobsSettled();
    return { messageId: message.rowId, pushes: devices.map(({ received }) => received.length) };
  }

  expect((await say(worker)).pushes).toEqual([1, 0, 0]);
  const { messageId, pushes } = await say(worker);
  expect(pushes).toEqual([1, 0, 0]);
  await admin.run(markRead, { messageId, newMarkId: randomUUID() });
  expect((await say(worker, 20)).pushes).toEqual([2, 0, 0]);
  expect((await say(worker)).pushes).toEqual([3, 0, 0]);
  expect((await say(admin)).pushes).toEqual([3, 1, 0]);
  expect(devices[1].received).toEqual([{ title: 'New message', path: `/projects/${projectId}?tab=chat` }]);
  expect(await listOf(admin)).toEqual([]);
});

test('a clock that still runs after eleven hours is pushed to its owner’s browsers', async () => {
  const { admin, worker } = await newFirm();
  const devices = [
    await addDevice(worker),
    await addDevice(worker, { phone: expo.addPhone() }),
    await addDevice(admin),
  ];
  const start = { projectId: null, startedAt: new Date(Date.now() - 60 * 60_000).toISOString() };
  const ended = { ...start, id: randomUUID(), endedAt: new Date().toISOString(), breakMinutes: 0, note: '' };
  await worker.run(clockIn, { ...start, id: randomUUID() });
  await admin.run(clockIn, ended);
  await admin.run(clockOut, ended);
  const { rows } = await server.db.execute(
    sql`select distinct (start_after - ${start.startedAt})::text as wait from pgboss.job where name = 'clock-reminder'`,
  );
  expect(rows).toEqual([{ wait: '11:00:00' }]);

  await runWaiting('clock-reminder');
  expect(devices.map(titles)).toEqual([['Your clock is still running'], [], []]);
});

test('a failed push is tried again for that device alone, and a dead subscription is removed', async () => {
  const { worker, giveTask } = await newFirm();
  const [sound, failing, dead] = [await addDevice(worker), await addDevice(worker), await addDevice(worker)];
  failing.status = 503;
  dead.status = 410;
  await giveTask();
  expect([sound, failing].map(titles)).toEqual([['New task'], []]);

  failing.status = 201;
  await server.retryJobs();
  expect([sound, failing].map(titles)).toEqual([['New task'], ['New task']]);
  expect(dead.requests).toHaveLength(1);
  expect(await subscriptionsOf(worker)).toHaveLength(2);
  expect(server.logged.join()).not.toContain(new URL(failing.target.endpoint).pathname);
});

test('Expo is given only a headline and a path, and a phone that its ticket or receipt calls gone is removed', async () => {
  const { worker, giveTask } = await newFirm();
  const phones = [{}, { ticketError: 'DeviceNotRegistered' }, { receiptError: 'DeviceNotRegistered' }].map((fate) =>
    Object.assign(expo.addPhone(), fate),
  );
  for (const phone of phones) await addDevice(worker, { phone });
  await giveTask();
  const [{ id }] = await worker.rows(notification);
  expect(phones[0].received).toEqual([
    expect.objectContaining({ title: 'New task', data: { path: `/notifications?open=${id}` } }),
  ]);
  expect(await subscriptionsOf(worker)).toHaveLength(2);
  await runWaiting('expo-receipt');
  expect(await subscriptionsOf(worker)).toMatchObject([{ target: phones[0].target }]);
});

test('switching off, signing out, handing the device on and deactivation each end a subscription', async () => {
  const { admin, worker, userId, giveTask } = await newFirm();
  const devices = [];
  while (devices.length < 4) devices.push(await addDevice(worker));
  await devices[0].session.call(unsubscribePush);
  await server.call(logOut, { refreshToken: devices[1].session.refreshToken });
  await admin.call(subscribePush, { target: devices[2].target, language: 'en' });
  await giveTask();
  expect(devices.map(titles)).toEqual([[], [], [], ['New task']]);

  await admin.run(changeMember, { id: userId, active: false });
  expect(await subscriptionsOf(worker)).toEqual([]);
  expect(await subscriptionsOf(admin)).toHaveLength(1);
});

test('an endpoint without TLS is refused', async () => {
  const { target } = webService.addBrowser();
  const body = { target: { ...target, endpoint: target.endpoint.replace('https', 'http') }, language: 'en' };
  await expect((await setUpFirm(server)).call(subscribePush, body)).rejects.toMatchObject({ reason: 'input.invalid' });
});
