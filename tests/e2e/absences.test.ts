import { workSchedule } from '@trades/domain/absences/schedule';
import readXlsxFile from 'read-excel-file/node';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { allSent, DESK, openApp, PHONE } from '../support/browser';
import { fill, press, see, select, submit } from '../support/gestures';
import { startTestServer } from '../support/server';
import { addWorker, setUpFirm } from '../support/server-builders';

const YEAR = new Date().getUTCFullYear() + 1;

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('a worker asks for leave offline, the office rejects it, then approves it, and it reaches the timesheet', async () => {
  const admin = await setUpFirm(server);
  const worker = await addWorker(server, admin);
  const { page: desk } = await openApp(server, admin, DESK, '/company');
  await select(desk, 'State or province', 'Bayern');
  await press(desk, 'Save');

  await press(desk, 'Absences', 'link');
  await press(desk, 'Leave accounts', 'tab');
  await desk.getByRole('row', { name: 'Jonas Weber' }).click();
  await press(desk, 'Set entitlement');
  await submit(desk, { 'Days a year': '30' });
  await press(desk, 'Next year');
  await press(desk, 'Set entitlement');
  await submit(desk, { 'Carried over': '2' });

  // A week of seven days, so that Epiphany falls on a working day in any year.
  await press(desk, 'Timesheets', 'link');
  await desk.getByRole('row', { name: 'Jonas Weber' }).click();
  await press(desk, 'Schedule and overtime', 'tab');
  await press(desk, 'Add schedule');
  await submit(desk, { Sat: '4,5', Sun: '2:15' });
  await see(desk, /46:45\sh a week · From/);
  await allSent(desk);
  expect(await worker.rows(workSchedule)).toMatchObject([{ minutes: [480, 480, 480, 480, 480, 270, 135] }]);

  const phone = await openApp(server, worker, PHONE, '/time');
  const { page } = phone;
  await phone.goOffline();
  await page.getByRole('link', { name: 'Vacation left' }).click();
  await press(page, 'Request absence');
  await fill(page, { 'First day': `${YEAR}-01-04`, 'Last day': `${YEAR}-01-08` });
  await see(page, `4 working days. Free anyway: Heilige Drei Könige. Left for ${YEAR} after all requests: 28 days.`);
  await press(page, 'Send request');
  await page.getByLabel('Not sent yet').waitFor();
  await phone.goOnline();

  await press(desk, 'Today', 'link');
  await desk.getByRole('link', { name: '1 absence to decide' }).click();
  await press(desk, 'Reject');
  await submit(desk, { Reason: 'Handover on the 8th' });

  await page.getByRole('button', { name: 'Handover on the 8th' }).click();
  await submit(page, { 'Last day': `${YEAR}-01-07` });
  await see(desk, '3 working days');
  await press(desk, 'Approve');
  await page.getByRole('button', { name: 'Approved' }).click();
  await see(page, 'Ask the office if it has to change.');

  await desk.goto(`/timesheets/${worker.userId}?month=${YEAR}-01`);
  await desk.getByRole('group', { name: 'Vacation days 3' }).waitFor();
  const [download] = await Promise.all([desk.waitForEvent('download'), press(desk, 'Spreadsheet')]);
  expect(download.suggestedFilename()).toBe(`Timesheet ${YEAR}-01 Jonas Weber.xlsx`);
  const [days] = await readXlsxFile(await download.path());
  expect(days.data.filter((row) => row.includes('Vacation'))).toHaveLength(3);
});

test('the office’s holidays and overtime adjustments reach the timesheet', async () => {
  const admin = await setUpFirm(server);
  const { userId } = await addWorker(server, admin);
  await admin.create(workSchedule, { userId, validFrom: `${YEAR}-01-01`, minutes: Array(7).fill(480) });
  const { page } = await openApp(server, admin, DESK, `/absences?show=holidays&year=${YEAR}`);
  const open = (name) => page.getByRole('button', { name }).click();
  await open('Neujahr');
  await press(page, 'Working day', 'radio');
  await press(page, 'Save');
  await see(page, 'Working day · Changed by the office');
  await press(page, 'Add holiday');
  await press(page, 'Half day', 'radio');
  await submit(page, { Name: 'Stocktaking', Date: `${YEAR}-01-15` });
  await open('Stocktaking');
  await press(page, 'Delete');
  await press(page, 'Undo');
  await see(page, 'Half day · Added by the office');

  await page.goto(`/timesheets/${userId}?month=${YEAR}-01&show=account`);
  for (const [kind, Hours] of Object.entries({ 'Opening balance': '12:30', Correction: '-0,75', 'Paid out': '4' })) {
    await press(page, 'Add adjustment');
    await press(page, kind, 'radio');
    await submit(page, { Date: `${YEAR}-01-01`, Hours });
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  }
  await open('Paid out');
  await submit(page, { Hours: '-5' });
  await see(page, 'Enter the hours that were paid out, without a minus.');
  await submit(page, { Hours: '5' });
  await press(page, 'Month', 'tab');
  await page.getByRole('group', { name: /^Credited 4:00/ }).waitFor();
  await page.getByRole('group', { name: /^Overtime balance \+?6:45/ }).waitFor();
});
