import { timeEntry } from '@trades/domain/time/time-entry';
import { afterAll, expect, test } from 'vitest';
import { allSent } from '../support/browser';
import { openPhoneAt, planProject } from '../support/clock';
import { press, see } from '../support/gestures';
import { startTestServer } from '../support/server';
import { addWorker, setUpFirm } from '../support/server-builders';

const server = await startTestServer();
afterAll(server.close);

test('a second clock-in is blocked, and shows the running entry', async () => {
  const admin = await setUpFirm(server);
  const worker = await addWorker(server, admin);
  const roofId = await planProject(admin, worker, 'Roof', '2026-03-03');
  const kitchenId = await planProject(admin, worker, 'Kitchen', '2026-03-02');
  const { page } = await openPhoneAt(server, worker, '2026-03-02T07:00:00+01:00');
  await press(page, 'Clock in');
  await see(page, 'Clocked in since 07:00');
  expect(await page.getByRole('button', { name: 'Clock in' }).count()).toBe(0);

  await page.clock.setFixedTime('2026-03-02T08:15:00+01:00');
  await page.goto(`/projects/${roofId}`);
  await page
    .getByRole('link', { name: /Kitchen/ })
    .getByText('1:15:00')
    .waitFor();
  await press(page, 'Clock in');
  const blocked = page.getByRole('dialog', { name: 'You are already clocked in' });
  for (const text of ['Kitchen', 'Clocked in since 07:00', '1:15:00']) await see(blocked, text);
  await press(blocked, 'Keep the clock running');

  await allSent(page);
  expect(await admin.rows(timeEntry)).toMatchObject([
    { projectId: kitchenId, status: 'running', startedAt: '2026-03-02T06:00:00.000Z', endedAt: null },
  ]);
});
