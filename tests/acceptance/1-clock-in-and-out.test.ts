import { timeEntry } from '@trades/domain/time/time-entry';
import { afterAll, expect, test } from 'vitest';
import { allSent } from '../support/browser';
import { openPhoneAt } from '../support/clock';
import { press, see } from '../support/gestures';
import { startTestServer } from '../support/server';
import { addWorker, setUpFirm } from '../support/server-builders';

const server = await startTestServer();
afterAll(server.close);

test('clocking out after 2 hours with a break of 30 minutes submits 90 minutes', async () => {
  const admin = await setUpFirm(server);
  const worker = await addWorker(server, admin);
  const { page } = await openPhoneAt(server, worker, '2026-03-02T07:00:00+01:00');
  await see(page, 'No hours in this week');

  await press(page, 'Clock in');
  await see(page, 'Clocked in since 07:00');
  await page.clock.setFixedTime('2026-03-02T09:00:00+01:00');
  await page.getByRole('radio', { name: '30' }).click();
  await see(page, '1:30 h after the break');
  await press(page, 'Clock out');

  await see(page, 'Saved 1:30 h: 07:00–09:00 · 30 min break');
  await page.getByRole('button', { name: /07:00–09:00.*1:30\sh.*Submitted/ }).waitFor();
  await allSent(page);
  expect(await admin.rows(timeEntry)).toMatchObject([
    {
      userId: worker.userId,
      status: 'submitted',
      startedAt: '2026-03-02T06:00:00.000Z',
      endedAt: '2026-03-02T08:00:00.000Z',
      breakMinutes: 30,
    },
  ]);
});
