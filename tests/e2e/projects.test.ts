import { dateIn } from '@trades/domain/calendar/zone';
import { customer } from '@trades/domain/customers/customer';
import { assignment } from '@trades/domain/planning/assignment';
import { project } from '@trades/domain/projects/project';
import { task } from '@trades/domain/projects/task';
import { timeEntry } from '@trades/domain/time/time-entry';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { allSent, DESK, openApp, PHONE } from '../support/browser';
import { HOUSE_OWNER } from '../support/drafts';
import { choose, press, see, select } from '../support/gestures';
import { eventually, startTestServer } from '../support/server';
import { addWorker, setUpFirm } from '../support/server-builders';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const holds = (person, entity, rows) => eventually(async () => expect(await person.rows(entity)).toMatchObject(rows));

test('offline, the office makes a project with a new customer, gives out tasks and plans the crew', async () => {
  const admin = await setUpFirm(server);
  const { userId } = await addWorker(server, admin);
  const browser = await openApp(server, admin);
  const { page } = browser;
  await browser.goOffline();

  await page.getByRole('link', { name: 'Add your first project' }).click();
  await press(page, 'New project');
  await page.getByRole('combobox', { name: 'Customer' }).click();
  await page.getByRole('combobox', { name: 'Search' }).fill('Bäckerei Müller');
  await page.keyboard.press('Enter');
  await page.getByLabel('Street and number').fill('Altweg 1');
  await page.getByLabel('Town').fill('Köln');
  expect(await page.getByLabel('VAT ID').count()).toBe(0);
  await page.getByRole('radio', { name: 'Business' }).click();
  await page.getByLabel('VAT ID').fill('de 123 456 789');
  await page.keyboard.press('Enter');
  await eventually(async () => expect(await page.getByLabel('Site address').inputValue()).toBe('Altweg 1, Köln'));

  await page.getByLabel('Title').fill('Shop front');
  await page.getByLabel('Start', { exact: true }).fill('2031-03-10');
  await page.getByLabel('End', { exact: true }).fill('2031-03-07');
  await page.keyboard.press('Enter');
  await see(page, 'The project cannot end before it starts.');
  await page.getByLabel('End', { exact: true }).fill('2031-03-21');
  await page.keyboard.press('Enter');

  await page.getByLabel('New task').pressSequentially('Order paint\nBook the lift\n');
  await page.getByRole('checkbox', { name: 'Book the lift', exact: true }).waitFor();
  await select(page, 'Assigned to: Order paint', 'Jonas Weber');
  await press(page, 'Suggested tasks');
  await page.getByRole('checkbox', { name: 'Paint ceilings' }).click();
  await press(page, 'Add 6 tasks');
  await see(page, '6 tasks added');

  await page.getByRole('tab', { name: 'Crew' }).click();
  await press(page, 'Plan a person');
  await select(page, 'Person', 'Jonas Weber');
  await page.getByLabel('First day').fill('2031-03-14');
  await page.getByLabel('Last day').fill('2031-03-17');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: /Jonas Weber.*2 days/ }).waitFor();
  await page.reload();
  await page.getByRole('button', { name: /Jonas Weber.*2 days/ }).waitFor();

  await page.getByRole('link', { name: 'Bäckerei Müller' }).click();
  await see(page, 'Gets its number when online');
  await browser.goOnline();
  await see(page, 'Customer no. 10001');
  await allSent(page);
  await holds(admin, customer, [{ kind: 'business', vatId: 'DE123456789' }]);
  await holds(admin, project, [{ title: 'Shop front', siteAddress: 'Altweg 1, Köln', endDate: '2031-03-21' }]);
  await holds(admin, assignment, [
    { userId, date: '2031-03-14' },
    { userId, date: '2031-03-17' },
  ]);
  const tasks = await admin.rows(task);
  expect(tasks).toHaveLength(8);
  expect(tasks.filter(({ assigneeId }) => assigneeId)).toMatchObject([{ title: 'Order paint', assigneeId: userId }]);
});

test('searching ignores case and accents, and deleting keeps whatever has history', async () => {
  const admin = await setUpFirm(server);
  const customerId = await admin.create(customer, { ...HOUSE_OWNER, name: 'Café Weiß' });
  await admin.create(customer, HOUSE_OWNER);
  const projectId = await admin.create(project, { customerId, title: 'Façade', status: 'done' });
  await admin.create(project, { customerId, title: 'Kitchen' });
  await admin.create(task, { projectId, title: 'Return the key', dueDate: '2025-01-10' });
  const { page } = await openApp(server, admin, DESK, '/projects');

  await page.getByRole('searchbox').fill('FACADE weiss');
  await press(page, 'Show all');
  await page.getByRole('row', { name: 'Façade' }).click();
  await page.getByRole('button', { name: /Return the key.*Overdue/ }).click();
  expect(Object.fromEntries(new URL(page.url()).searchParams)).toEqual({ q: 'FACADE weiss', status: 'all' });
  await press(page, 'Delete task');
  await holds(admin, task, []);
  await press(page, 'Undo');
  await holds(admin, task, [{ title: 'Return the key', dueDate: '2025-01-10' }]);
  await choose(page, 'More actions', 'Delete');
  await press(page, 'Delete');
  await holds(admin, project, [{ title: 'Kitchen' }]);
  await page.waitForURL(({ pathname }) => pathname === '/projects');

  await page.getByRole('link', { name: 'Customers' }).click();
  await page.getByRole('row', { name: 'Anna Huber' }).click();
  await choose(page, 'More actions', 'Delete');
  await press(page, 'Delete');
  await page.waitForURL(({ pathname }) => pathname === '/customers');
  await page.getByRole('searchbox').fill('cafe');
  await page.getByRole('row', { name: 'Café Weiß' }).click();
  await choose(page, 'More actions', 'Delete');
  await see(page, 'Archived instead');
  await holds(admin, customer, [{ name: 'Café Weiß', archived: true }]);
  await page.getByRole('radio', { name: 'Archived' }).click();
  await page.getByRole('row', { name: 'Café Weiß' }).waitFor();
  await press(page, 'Restore');
  await holds(admin, customer, [{ name: 'Café Weiß', archived: false }]);
});

test('Today shows a worker their own site and tasks, and the office who works and what waits', async () => {
  const admin = await setUpFirm(server);
  const worker = await addWorker(server, admin);
  const { userId } = worker;
  const customerId = await admin.create(customer, { ...HOUSE_OWNER, phone: '+49 (0)221 55 01' });
  const projectId = await admin.create(project, { customerId, title: 'Stairwell', siteAddress: 'Hof 3 & 4, Köln' });
  await admin.create(project, { customerId, title: 'Garage' });
  const { page } = await openApp(server, worker, PHONE, '/projects');
  await see(page, 'No assignments yet');

  // Tomorrow too, in case midnight passes during the test.
  for (const ms of [Date.now(), Date.now() + 86_400_000]) {
    await admin.create(assignment, { projectId, userId, date: dateIn(new Date(ms).toISOString(), 'Europe/Berlin') });
  }
  await admin.create(task, { projectId, title: 'Prime', assigneeId: userId });
  await page.getByRole('link', { name: 'Stairwell' }).waitFor();
  expect(await page.getByText('Garage').count()).toBe(0);

  await page.getByRole('link', { name: 'Today' }).click();
  expect(await page.getByRole('link', { name: 'Call' }).getAttribute('href')).toBe('tel:+492215501');
  const map = new URL(await page.getByRole('link', { name: 'Directions' }).getAttribute('href'));
  expect(map.searchParams.get('query')).toBe('Hof 3 & 4, Köln');
  await page.getByRole('checkbox', { name: 'Prime' }).click();
  await holds(admin, task, [{ done: true }]);
  await press(page, 'Undo');
  await holds(admin, task, [{ done: false }]);
  await press(page, 'Clock in');

  await worker.create(timeEntry, {
    userId,
    startedAt: '2025-02-28T07:00:00.000Z',
    endedAt: '2025-02-28T09:00:00.000Z',
  });
  const { page: desk } = await openApp(server, admin);
  await see(desk, /^since \d/);
  await desk.getByRole('link', { name: 'Stairwell Jonas Weber', exact: true }).waitFor();
  await desk.getByRole('link', { name: '1 time entry to approve' }).click();
  await desk.waitForURL(/approvals\?week=2025-02-24/);
  await see(desk, '08:00–10:00');
});
