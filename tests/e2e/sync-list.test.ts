import { company } from '@trades/domain/company/company';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { allSent, DESK, openApp, PHONE } from '../support/browser';
import { press, see } from '../support/gestures';
import { startTestServer } from '../support/server';
import { setUpFirm } from '../support/server-builders';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('a change waits while offline, and once refused can be fixed, tried again or discarded', async () => {
  const admin = await setUpFirm(server);
  const browser = await openApp(server, admin, PHONE, '/company?tab=documents');
  const { page } = browser;
  const prefix = page.getByLabel('Invoice prefix');
  const row = page.getByRole('group', { name: 'Company details changed' });
  const setQuotePrefix = (quotePrefix) => admin.patch(company, admin.companyId, { quotePrefix });
  const storedPrefix = async () => (await admin.rows(company))[0].invoicePrefix;

  // A colleague gives quotes the same prefix while this device is offline.
  async function collide(value) {
    await browser.goOffline();
    await prefix.fill(value);
    await prefix.press('Enter');
    await page.getByRole('link', { name: '1 waiting' }).click();
    await see(row, 'Malerbetrieb Brandt');
    await page.getByRole('status').getByText('Offline', { exact: true }).waitFor();
    await setQuotePrefix(value);
    await browser.goOnline();
    await see(row, `The prefix ${value} is used twice`);
  }

  await collide('AA');
  expect(await row.innerText()).toMatch(/Invoice prefix\s+AA/);
  await row.getByRole('link', { name: 'Fix' }).click();
  expect(await prefix.inputValue()).toBe('AA');
  await prefix.fill('BB');
  await press(page, 'Save');
  await allSent(page);
  expect(await storedPrefix()).toBe('BB');

  await page.setViewportSize(DESK.viewport);
  await collide('CC');
  await setQuotePrefix('AN');
  await page.goBack();
  await expect.poll(() => page.getByLabel('Quote prefix').inputValue(), { timeout: 30_000 }).toBe('AN');
  await page.getByRole('link', { name: '1 needs attention' }).click();
  await press(row, 'Try again');
  await allSent(page);
  expect(await storedPrefix()).toBe('CC');

  await page.goBack();
  await collide('DD');
  await press(row, 'Discard');
  await press(page.getByRole('dialog'), 'Discard');
  await see(page, 'Nothing is waiting');
  expect(await storedPrefix()).toBe('CC');
});

test('the list tells a failing server and an outdated app from being offline', async () => {
  const { page } = await openApp(server, await setUpFirm(server), { ...DESK, serviceWorkers: 'block' }, '/sync');
  await see(page, 'Last complete sync');
  for (const [status, sentence] of [
    [503, 'The server has a problem'],
    [426, 'The app needs an update'],
  ]) {
    await page.route(/sync\/pull/, (route) => route.fulfill({ status }));
    await press(page, 'Sync now');
    await see(page, sentence);
  }
});
