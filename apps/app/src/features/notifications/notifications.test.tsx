import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { customer } from '@trades/domain/customers/customer';
import { subscribePush } from '@trades/domain/notifications/api';
import { notification } from '@trades/domain/notifications/notification';
import { project } from '@trades/domain/projects/project';
import { task } from '@trades/domain/projects/task';
import { clockIn } from '@trades/domain/time/clock';
import { AppState, Linking } from 'react-native';
import { newFirm, openApp, setOnline } from '../../../../../tests/support/phone';
import { press } from '../../../../../tests/support/phone-gestures';
import { system } from '../../../../../tests/support/phone-notifications';

const HOUR_MS = 60 * 60_000;

test('a refused permission leads to the settings, and once it is given a pushed task opens with a tap', async () => {
  const { admin, worker } = await newFirm();
  const atExpo = async () => (await nodeFetch(`${process.env.FIRMS_URL}/phones/${worker.userId}`)).json();
  Object.assign(system, { granted: false, token: (await atExpo()).target.token });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openApp(worker, '/more');
  await press('Notify me on this device', 'checkbox');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();

  const requests = jest.spyOn(globalThis, 'fetch').mock;
  const subscribing = () => requests.results[requests.calls.findIndex(([url]) => url.endsWith(subscribePush.path))];
  system.granted = true;
  for (const [event, listener] of AppState.addEventListener.mock.calls) if (event === 'change') listener('active');
  await waitFor(async () => expect((await subscribing().value).status).toBe(200));
  expect(screen.queryByText('Notifications are blocked')).toBeNull();

  const customerId = await admin.create(customer, { name: 'Huber', country: 'DE' });
  const projectId = await admin.create(project, { customerId, title: 'Bad Huber' });
  await admin.create(task, { projectId, assigneeId: worker.userId, title: 'Seal the shower' });
  await waitFor(async () => expect((await atExpo()).received).toMatchObject([{ title: 'New task' }]));
  const [pushed] = (await atExpo()).received;
  await act(async () => system.tap(pushed));
  await screen.findByRole('checkbox', { name: /Seal the shower/ });
  await waitFor(async () => expect(await worker.rows(notification)).toMatchObject([{ read: true }]));
});

test('clocking in without a signal sets the phone’s own reminder, and signing out clears it', async () => {
  const { worker } = await newFirm();
  system.granted = true;
  await openApp(worker, '/more');
  await setOnline(false);
  await press('Notify me on this device', 'checkbox');
  await press('Time', 'link');
  const beforeMs = Date.now();
  await press('Clock in');
  await waitFor(() => expect(system.scheduled.size).toBe(1));
  const [{ content, trigger }] = system.scheduled.values();
  expect(content).toMatchObject({ title: 'Your clock is still running', data: { path: '/time' } });
  expect(Math.round((trigger.date - beforeMs) / HOUR_MS)).toBe(11);

  await press('More', 'link');
  await press('Sign out');
  await press('Sign out anyway');
  await waitFor(() => expect(system.scheduled.size).toBe(0));
});

test('a tap that starts the app is followed, and the list works out by itself that a clock was left running', async () => {
  const { worker } = await newFirm();
  const startedAt = new Date(Date.now() - 12 * HOUR_MS).toISOString();
  await worker.run(clockIn, { id: randomUUID(), projectId: null, startedAt });
  system.tap({ data: { path: '/notifications' } });
  await openApp(worker);
  await screen.findByText('Your clock is still running');
});
