import { timeCorrection } from '@trades/domain/time/correction';
import { approveTime } from '@trades/domain/time/decide';
import { workedMinutes } from '@trades/domain/time/shift';
import { timeEntry } from '@trades/domain/time/time-entry';
import { afterAll, expect, test } from 'vitest';
import { allSent, DESK, openApp, PHONE } from '../support/browser';
import { openPhoneAt, press } from '../support/clock';
import { eventually, startTestServer } from '../support/server';
import { addWorker, setUpFirm } from '../support/server-builders';

const server = await startTestServer();
afterAll(server.close);

const dayShift = (date) => ({
  projectId: null,
  startedAt: `${date}T06:00:17.000Z`,
  endedAt: `${date}T15:00:00.000Z`,
  breakMinutes: 30,
});

async function openFirm() {
  const admin = await setUpFirm(server);
  const worker = await addWorker(server, admin);
  const entries = async () => (await admin.rows(timeEntry)).sort((a, b) => a.startedAt.localeCompare(b.startedAt));
  return {
    admin,
    worker,
    work: (date) => worker.create(timeEntry, { userId: worker.userId, ...dayShift(date) }),
    serverHas: (expected) =>
      eventually(async () => {
        expect((await entries()).map((entry) => ({ ...entry, minutes: workedMinutes(entry) }))).toMatchObject(expected);
      }),
  };
}

const fill = (page, name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);

test('a timer forgotten for 340 hours asks for its real end, and does not block the clock', async () => {
  const { worker, serverHas } = await openFirm();
  const { page } = await openPhoneAt(server, worker, '2027-01-04T07:00:00+01:00');
  await press(page, 'Clock in');
  await page.getByText('Clocked in since 07:00').waitFor();

  await page.clock.setFixedTime('2027-01-18T11:00:00+01:00');
  await page.getByText('When did work really end?').waitFor();
  await press(page, 'Clock in');
  await page.getByText('Clocked in since 11:00').waitFor();
  await serverHas([{ status: 'needs_review', endedAt: null }, { status: 'running' }]);

  await press(page, 'Enter the end');
  await press(page, 'Save');
  await page.getByText('Enter when the work ended.').waitFor();
  await fill(page, 'End', '16');
  await page.getByRole('dialog').getByRole('radio', { name: '30' }).click();
  await press(page, 'Save');
  await serverHas([{ status: 'submitted', minutes: 510 }, { status: 'running' }]);
});

test('a clock-out with no worked minutes offers to discard the start, or to shorten the break', async () => {
  const { worker, serverHas } = await openFirm();
  const { page } = await openPhoneAt(server, worker, '2026-03-02T07:00:00+01:00');
  for (const name of ['Clock in', 'Clock out', 'Discard the start', 'Clock in']) await press(page, name);
  await page.getByRole('radio', { name: '45' }).click();
  await page.getByText('0:00 h after the break').waitFor();

  await page.clock.setFixedTime('2026-03-02T07:40:00+01:00');
  await press(page, 'Clock out');
  const dialog = page.getByRole('dialog');
  await dialog.getByText('the break takes up all the time').waitFor();
  await dialog.getByRole('radio', { name: '15' }).click();
  await press(dialog, 'Clock out');
  await serverHas([{ status: 'submitted', minutes: 25 }]);
});

test('rejected hours are corrected, submitted again, and approved with their week', async () => {
  const { admin, worker, work, serverHas } = await openFirm();
  await work('2026-03-23');
  const { page: phone } = await openApp(server, worker, PHONE, '/time?week=2026-03-23');
  await press(phone, 'Add hours');
  await fill(phone, 'Date', '28/03/2026');
  await fill(phone, 'Start', '22');
  await fill(phone, 'End', '6');
  await phone.getByText('On the next day').waitFor();
  await press(phone, 'Save');

  const { page: desk } = await openApp(server, admin, DESK, '/approvals?week=2026-03-30');
  await press(desk, 'Week 13 · 2 waiting');
  await desk.getByRole('checkbox', { name: /23 Mar/ }).click();
  await press(desk, 'Reject (1)');
  await fill(desk, 'Reason', 'You left at three.');
  await desk.keyboard.press('Enter');

  await phone.getByText('You left at three.').waitFor();
  await press(phone, 'Correct');
  await press(phone, 'Submit again');
  await phone.getByText('Change the hours, or answer in the note').waitFor();
  await fill(phone, 'End', '15:00');
  await press(phone, 'Submit again');

  await press(desk, 'Approve the week (2)');
  await desk.getByText('2 entries approved, 14:30 h').waitFor();
  await press(desk, 'Undo');
  await press(desk, 'Approve the week (2)');
  await serverHas([
    { status: 'approved', minutes: 450, startedAt: '2026-03-23T06:00:17.000Z' },
    { status: 'approved', minutes: 420 },
  ]);

  await press(phone, /07:00–15:00.*Approved/);
  await phone.getByText('Approved hours are locked').waitFor();
  await phone.getByRole('dialog').getByText('07:00–16:00').waitFor();
  expect(await phone.getByRole('textbox').count()).toBe(0);
});

test('an offline edit of hours that were approved meanwhile reaches the office as a correction request', async () => {
  const { admin, worker, work, serverHas } = await openFirm();
  const id = await work('2026-03-02');
  const phone = await openApp(server, worker, PHONE, '/time?week=2026-03-02');
  await phone.goOffline();
  await admin.run(approveTime, { id, ...dayShift('2026-03-02') });
  await press(phone.page, /07:00–16:00/);
  await fill(phone.page, 'End', '17:00');
  await press(phone.page, 'Save');
  await phone.page.getByRole('button', { name: /07:00–17:00.*Not sent yet/ }).waitFor();
  await phone.goOnline();
  await phone.page.getByRole('button', { name: /07:00–16:00.*Correction requested.*Approved/ }).waitFor();

  const { page: desk } = await openApp(server, admin, DESK, '/approvals');
  await press(desk, 'Review');
  await desk.getByRole('group', { name: 'Was' }).getByText('07:00–16:00').waitFor();
  await desk.getByRole('group', { name: 'Wanted' }).getByText('07:00–17:00').waitFor();
  await press(desk, 'Accept');
  await serverHas([{ status: 'approved', minutes: 570 }]);
  const corrections = await admin.rows(timeCorrection);
  expect(corrections).toMatchObject([{ status: 'accepted' }]);
  await phone.page.getByRole('button', { name: /07:00–17:00.*Approved/ }).waitFor();

  await phone.page.getByRole('link', { name: /1 needs attention/ }).waitFor();
  await phone.page.goto(`/time?fix=${corrections[0].id}`);
  await phone.page.getByText('Correction accepted').waitFor();
  await press(phone.page.getByRole('dialog'), 'Close');
  await allSent(phone.page);
});

test('a clock-in that the screen has shown survives a browser that is killed at once', async () => {
  const { worker, serverHas } = await openFirm();
  const phone = await openApp(server, worker, PHONE, '/time');
  const session = await phone.context.browser().newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  await phone.goOffline();
  const gone = phone.context.waitForEvent('close');
  await press(phone.page, 'Clock in');
  await phone.page.getByText('Clocked in since').waitFor();
  // The browser leads a process group of its own, so the page and its storage die with it.
  process.kill(-processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
  await gone;
  await serverHas([]);

  const page = await phone.launch();
  await page.goto('/time');
  await page.getByText('Clocked in since').waitFor();
  await allSent(page);
  await serverHas([{ status: 'running' }]);
});
