import { timeCorrection } from '@trades/domain/time/correction';
import { approveTime } from '@trades/domain/time/decide';
import { workedMinutes } from '@trades/domain/time/shift';
import { timeEntry } from '@trades/domain/time/time-entry';
import { afterAll, expect, test } from 'vitest';
import { allSent, DESK, openApp, PHONE } from '../support/browser';
import { openPhoneAt, planProject } from '../support/clock';
import { fillBoxes, press, see } from '../support/gestures';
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

test('a timer forgotten for 340 hours asks for its real end, and does not block the clock', async () => {
  const { worker, serverHas } = await openFirm();
  const { page } = await openPhoneAt(server, worker, '2027-01-04T07:00:00+01:00');
  await press(page, 'Clock in');
  await see(page, 'Clocked in since 07:00');

  await page.clock.setFixedTime('2027-01-18T11:00:00+01:00');
  await see(page, 'When did work really end?');
  await press(page, 'Clock in');
  await see(page, 'Clocked in since 11:00');
  await serverHas([{ status: 'needs_review', endedAt: null }, { status: 'running' }]);

  await press(page, 'Enter the end');
  await press(page, 'Save');
  await see(page, 'Enter when the work ended.');
  await fillBoxes(page, { End: '16' });
  await page.getByRole('dialog').getByRole('radio', { name: '30' }).click();
  await press(page, 'Save');
  await serverHas([{ status: 'submitted', minutes: 510 }, { status: 'running' }]);
});

test('a clock-out with no worked minutes offers to discard the start, or to shorten the break', async () => {
  const { worker, serverHas } = await openFirm();
  const { page } = await openPhoneAt(server, worker, '2026-03-02T07:00:00+01:00');
  for (const name of ['Clock in', 'Clock out', 'Discard the start', 'Clock in']) await press(page, name);
  await page.getByRole('radio', { name: '45' }).click();
  await see(page, '0:00 h after the break');

  await page.clock.setFixedTime('2026-03-02T07:40:00+01:00');
  await press(page, 'Clock out');
  const dialog = page.getByRole('dialog');
  await see(dialog, 'the break takes up all the time');
  await dialog.getByRole('radio', { name: '15' }).click();
  await press(dialog, 'Clock out');
  await serverHas([{ status: 'submitted', minutes: 25 }]);
});

test('rejected hours are corrected, submitted again, and approved with their week', async () => {
  const { admin, worker, work, serverHas } = await openFirm();
  await work('2026-03-23');
  const { page: phone } = await openApp(server, worker, PHONE, '/time?week=2026-03-23');
  await press(phone, 'Add hours');
  await fillBoxes(phone, { Date: '28/03/2026', Start: '22', End: '6' });
  await see(phone, 'On the next day');
  await press(phone, 'Save');

  const { page: desk } = await openApp(server, admin, DESK, '/approvals?week=2026-03-30');
  await press(desk, 'Week 13 · 2 waiting');
  await desk.getByRole('checkbox', { name: /23 Mar/ }).click();
  await press(desk, 'Reject (1)');
  await fillBoxes(desk, { Reason: 'You left at three.' });
  await desk.keyboard.press('Enter');

  await see(phone, 'You left at three.');
  await press(phone, 'Correct');
  await press(phone, 'Submit again');
  await see(phone, 'Change the hours, or answer in the note');
  await fillBoxes(phone, { End: '15:00' });
  await press(phone, 'Submit again');

  await press(desk, 'Approve the week (2)');
  await see(desk, '2 entries approved, 14:30 h');
  await press(desk, 'Undo');
  await press(desk, 'Approve the week (2)');
  await serverHas([
    { status: 'approved', minutes: 450, startedAt: '2026-03-23T06:00:17.000Z' },
    { status: 'approved', minutes: 420 },
  ]);

  await press(phone, /07:00–15:00.*Approved/);
  await see(phone, 'Approved hours are locked');
  await phone.getByRole('dialog').getByText('End: 16:00 → 15:00').waitFor();
  await see(phone, `Changed by ${worker.name}`);
  expect(await phone.getByRole('textbox').count()).toBe(0);
});

test('an offline edit of hours that were approved meanwhile reaches the office as a correction request', async () => {
  const { admin, worker, work, serverHas } = await openFirm();
  const id = await work('2026-03-02');
  const phone = await openApp(server, worker, PHONE, '/time?week=2026-03-02');
  await phone.goOffline();
  await admin.run(approveTime, { id, ...dayShift('2026-03-02') });
  await press(phone.page, /07:00–16:00/);
  await fillBoxes(phone.page, { End: '17:00' });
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
  await see(phone.page, 'Correction accepted');
  await press(phone.page.getByRole('dialog'), 'Close');
  await allSent(phone.page);
});

test('a clock-in that the screen has shown survives a browser that is killed at once', async () => {
  const { worker, serverHas } = await openFirm();
  const phone = await openApp(server, worker, PHONE, '/time');
  // Chromium stores a sign-in only after many seconds or when it closes, so this one is from an earlier visit.
  await phone.close();
  await (await phone.launch()).goto('/time');
  await allSent(phone.page);
  await phone.goOffline();
  await press(phone.page, 'Clock in');
  await see(phone.page, 'Clocked in since');
  await phone.kill();
  await serverHas([]);

  const page = await phone.launch();
  await page.goto('/time');
  await see(page, 'Clocked in since');
  await allSent(page);
  await serverHas([{ status: 'running' }]);
});

test('a day of travel, a break and two jobs reaches the office, which sees warnings and deletions, and adds hours', async () => {
  const { admin, worker, serverHas } = await openFirm();
  const kitchenId = await planProject(admin, worker, 'Kitchen', '2026-03-02');
  const roofId = await planProject(admin, worker, 'Roof', '2026-03-02');
  const at = (time) => new Date(`2026-03-02T${time}:00+01:00`).toISOString();
  const phone = await openPhoneAt(server, worker, at('06:00'), `/time?clockOn=${kitchenId}`);
  const { page } = phone;
  async function tap(time, name, shown) {
    await page.clock.setFixedTime(at(time));
    await press(page, name);
    await see(page, shown);
  }
  await phone.goOffline();
  await tap('06:00', 'Start travel', 'Travelling since 06:00');
  await tap('06:45', 'Start work', 'Clocked in since 06:45');
  await tap('12:10', 'Start break', 'On a break since 12:10');
  await page.reload();
  await see(page, '30 minutes of break are due, and 0 count so far');
  await tap('12:42', 'End break', '5:25 h after the break');
  await tap('14:00', 'Switch to Roof', 'Clocked in since 14:00');
  await tap('16:00', 'Start break', 'On a break since 16:00');
  await tap('16:20', 'Clock out', 'Your break has run since 16:00');
  await tap('16:20', 'Clock out as of 16:00', 'Not clocked in');
  await phone.goOnline();
  const day = [
    { kind: 'travel', projectId: kitchenId, startedAt: at('06:00'), endedAt: at('06:45') },
    { kind: 'work', projectId: kitchenId, startedAt: at('06:45'), endedAt: at('14:00'), breakMinutes: 32 },
    { kind: 'work', projectId: roofId, startedAt: at('14:00'), endedAt: at('16:00'), breakStartedAt: null },
  ];
  await serverHas(day);

  const { page: desk } = await openApp(server, admin, DESK, '/approvals?week=2026-03-02');
  await see(desk, 'includes 0:45 h of travel');
  await desk.getByRole('row', { name: /Roof.*Short break/ }).waitFor();
  await press(page, /14:00–16:00/);
  await press(page, 'Delete');
  await desk.getByRole('tab', { name: /Deleted/ }).click();
  await desk.getByText(`Deleted by ${worker.name}`).click();
  await press(desk, 'Restore');

  await desk.getByRole('tab', { name: 'All' }).click();
  await press(desk, 'Add hours');
  for (const name of ['Everyone', /^Mon/, /^Tue/]) await desk.getByRole('checkbox', { name }).click();
  await fillBoxes(desk, { Start: '8', End: '12' });
  await see(desk, '1 entry is left out');
  await press(desk, 'Save');
  const added = { minutes: 240, enteredBy: admin.userId };
  await serverHas([day[0], day[1], { ...added, userId: admin.userId }, day[2], added, added]);
});
