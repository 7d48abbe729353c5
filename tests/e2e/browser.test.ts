import { company } from '@trades/domain/company/company';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { allSent, DESK, openApp, openBrowser } from '../support/browser';
import { press, see } from '../support/gestures';
import { eventually, startTestServer } from '../support/server';
import { setUpFirm } from '../support/server-builders';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('the app opens with no network, and hears of changes once it is back', async () => {
  const admin = await setUpFirm(server);
  const browser = await openApp(server, admin, DESK, '/more');
  await browser.goOffline();
  await browser.close();

  const page = await browser.launch({ offline: true });
  await page.goto('/more');
  await see(page, 'Office · Malerbetrieb Brandt');

  const listening = page.waitForEvent('websocket').then((socket) => socket.waitForEvent('framereceived'));
  await browser.goOnline();
  await listening;
  await admin.patch(company, admin.companyId, { name: 'Brandt & Töchter' });
  await see(page, 'Office · Brandt & Töchter');
});

test('an open page goes on working once an update has taken its chunks away', async () => {
  const browser = await openApp(server, await setUpFirm(server), DESK, '/projects');
  const { context, page } = browser;
  await page.waitForFunction(() => {
    const fetched = performance.getEntriesByType('resource').map(({ name }) => name);
    return ['/calendar-', '/further-screens-'].every((chunk) => fetched.some((name) => name.includes(chunk)));
  });
  await browser.goOffline();
  await page.evaluate(async () => Promise.all((await caches.keys()).map((name) => caches.delete(name))));
  await context.route('**/_expo/**', (route) => route.fulfill({ status: 404 }));

  await page.getByRole('navigation').getByRole('link', { name: 'Customers' }).click();
  await page.getByRole('button', { name: 'New customer' }).first().waitFor();
  await page.getByRole('navigation').getByRole('link', { name: 'Projects' }).click();
  await page.getByRole('button', { name: 'New project' }).first().click();
  await page.getByRole('button', { name: 'Calendar' }).first().click();
  await press(page, 'Next month');
});

test('a second tab takes over with “Use here”, and the first gets its turn back', async () => {
  const { context, page: first } = await openApp(server, await setUpFirm(server), DESK, '/more');
  const second = await context.newPage();
  await second.goto('/more');
  await press(second, 'Use here');
  await allSent(second);
  await first.getByRole('button', { name: 'Use here' }).waitFor();

  await second.close();
  await allSent(first);
});

test('no script can read a token, and signing out ends the cookie’s session', async () => {
  const { context, page } = await openApp(server, await setUpFirm(server), DESK, '/more');
  const [cookie] = await context.cookies();
  expect(cookie.httpOnly).toBe(true);
  const readable = await page.evaluate(() => document.cookie + JSON.stringify(localStorage));
  expect(readable).not.toContain(cookie.value);
  expect(readable).not.toMatch(/eyJ[\w-]+\./);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await eventually(async () => expect(await context.cookies()).toEqual([]));
});

test('over plain HTTP under another name, the app says that it needs HTTPS', async () => {
  const { page } = await openBrowser(server, { ...DESK, args: ['--host-resolver-rules=MAP office.test 127.0.0.1'] });
  await page.goto(`http://office.test:${server.settings.port}/`);
  await see(page, 'This address needs HTTPS');
});
