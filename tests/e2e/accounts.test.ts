import { logIn, resetPassword } from '@trades/domain/accounts/api';
import { company } from '@trades/domain/company/company';
import { invite, makeResetLink } from '@trades/domain/team/api';
import { user } from '@trades/domain/team/user';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { setUpLink } from '../../apps/server/src/features/accounts/set-up';
import { drawDemoLogo } from '../../apps/server/src/features/demo/firm';
import { allSent, DESK, openApp, openBrowser, PHONE } from '../support/browser';
import { field, fill, press, see, submit } from '../support/gestures';
import { eventually, startTestServer } from '../support/server';
import { addWorker, newAddress, PASSWORD, setUpFirm, signedIn, tokenIn } from '../support/server-builders';
import { startSmtpListener } from '../support/smtp';

const NEW_PASSWORD = 'roller and tray 12';

let smtp;
let server;
beforeAll(async () => {
  smtp = await startSmtpListener();
  server = await startTestServer(smtp.env);
});
afterAll(() => Promise.all([server.close(), smtp.close()]));

const linkIn = (mail) => mail.text.match(/http\S+/)[0];

async function chooseFor(page, name, action) {
  await press(page, `Actions for ${name}`);
  await page.getByRole('menuitem', { name: action }).click();
}

async function pickLogo(page, button, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
}

test('on a new server without mail, the set-up link leads to Home, and a worker joins by link', async () => {
  const fresh = await startTestServer();
  onTestFinished(() => fresh.close());
  const { page } = await openBrowser(fresh);
  await page.goto('/');
  await see(page, 'This server is not set up yet');

  await page.goto(await setUpLink(fresh));
  await submit(page, { 'Your name': 'Petra Brandt', 'E-mail address': 'Petra@brandt.example', Password: 'short' });
  await see(page, 'Use at least 10 characters.');
  expect(
    await page.evaluate(() =>
      navigation
        .entries()
        .map(({ url }) => url)
        .join(),
    ),
  ).not.toContain('token');
  await submit(page, { Password: PASSWORD });
  await page.getByRole('checkbox', { name: 'Painter' }).click();
  await field(page, 'Country').press('G');
  await page.keyboard.type('ermany');
  await page.getByRole('option', { name: 'Germany' }).click();
  await submit(page, {
    'Company name': 'Malerbetrieb Brandt',
    'Street and number': 'Lindenstraße 12',
    Postcode: '50674',
    Town: 'Köln',
  });
  await fill(page, { 'Hourly rate (net)': '62,50', IBAN: 'de89 3704 0044 0532 0130 00' });
  await press(page, 'Back');
  await press(page, 'Continue');
  await pickLogo(page, 'Choose a logo', await drawDemoLogo());
  await see(page, 'Replace logo');
  await press(page, 'Finish set-up');
  await allSent(page);
  expect(new URL(page.url()).pathname).toBe('/');
  const admin = signedIn(fresh, await fresh.call(logIn, { email: 'petra@brandt.example', password: PASSWORD }));
  expect(await admin.rows(company)).toMatchObject([
    {
      trades: ['painter'],
      city: 'Köln',
      timeZone: 'Europe/Berlin',
      currency: 'EUR',
      vatPercent: '19',
      invoicePrefix: 'RE',
      hourlyRate: '62.50',
      iban: 'DE89370400440532013000',
      logoHash: expect.any(String),
    },
  ]);

  await page.getByRole('navigation').getByRole('link', { name: 'Team' }).click();
  await press(page, 'Invite');
  await submit(page, { Name: 'Jonas Weber', 'E-mail address': 'jonas@brandt.example' });
  await see(page, 'No mail was sent');
  const link = await field(page, 'Link').inputValue();
  await page.goto(link);
  await see(page, 'signed in as Petra Brandt');
  await press(page, 'Stay signed in');
  await allSent(page);

  const { page: phone } = await openBrowser(fresh, { ...PHONE, locale: 'de-DE' });
  await phone.goto(link);
  await see(phone, 'Willkommen bei Malerbetrieb Brandt');
  expect(await phone.getByRole('link', { name: 'In der App öffnen' }).getAttribute('href')).toBe(
    `trades://join?server=${encodeURIComponent(fresh.url)}&token=${tokenIn(link)}`,
  );
  await submit(phone, { Passwort: PASSWORD });
  await allSent(phone);
  expect(await admin.rows(user)).toContainEqual(expect.objectContaining({ name: 'Jonas Weber', role: 'worker' }));

  await phone.goto(link);
  await phone.getByRole('radio', { name: 'English' }).click();
  await see(phone, 'This link does not work');
  await phone.goto('/more');
  await press(phone, 'Sign out');
  await press(phone, 'Forgot password');
  await see(phone, 'Ask the office for a password link');
  await press(phone, 'Back to sign-in');
  expect(await field(phone, 'E-mail address').inputValue()).toBe('jonas@brandt.example');
  expect(await phone.getByText('Sign in with a code').count()).toBe(0);
});

test('the office completes the company, sets its logo, and tests its mail server', async () => {
  const own = await startSmtpListener();
  onTestFinished(() => own.close());
  const admin = await setUpFirm(server, { taxNumber: '' });
  const { page } = await openApp(server, admin, DESK, '/company');

  await pickLogo(page, 'Choose a logo', Buffer.from('no picture'));
  await see(page, 'The logo could not be read');
  const shown = page.waitForResponse(
    (answer) => answer.url().includes('/files/') && answer.headers()['content-type'] === 'image/png',
  );
  await pickLogo(page, 'Choose a logo', await drawDemoLogo());
  await shown;

  await page.getByRole('radio', { name: 'Registered company' }).click();
  await submit(page, { 'Registered office': 'Köln', 'Register court': 'AG Köln', 'Register number': 'HRB 1' });
  await see(page, 'Your directors’ names are missing.');
  await submit(page, { Directors: 'Petra Brandt' });
  await press(page, 'Go to Billing');
  await submit(page, { 'Tax number': '214/5678/9012' });
  await page.getByText('Before you can issue an invoice').waitFor({ state: 'detached' });
  await eventually(async () =>
    expect(await admin.rows(company)).toMatchObject([{ directors: 'Petra Brandt', taxNumber: '214/5678/9012' }]),
  );

  await page.goto('/company?tab=mail');
  await fill(page, { 'SMTP server': '127.0.0.1', Port: `${own.port}` });
  await press(page, 'Send a test mail');
  await see(page, 'No secure connection to the mail server');
  await field(page, 'Encryption').click();
  await page.getByRole('option', { name: 'None' }).click();
  await press(page, 'Send a test mail');
  await see(page, 'The mail server accepted the test mail');
  expect((await own.waitForMail(admin.email)).from.value).toEqual([
    { name: 'Malerbetrieb Brandt', address: 'buero@brandt.example' },
  ]);
});

test('an invitation is mailed, renewed and accepted, and its member deactivated and let back in', async () => {
  const admin = await setUpFirm(server);
  const email = newAddress('mia');
  await admin.call(invite, { email: newAddress(), name: 'Wrong Person', role: 'admin' });
  const { page } = await openApp(server, admin, DESK, '/team');
  await chooseFor(page, 'Wrong Person', 'Revoke invitation');
  await press(page, 'Revoke invitation');
  await page.getByText('Open invitations').waitFor({ state: 'detached' });

  await press(page, 'Invite');
  await submit(page, { Name: 'Mia Roth', 'E-mail address': email });
  await see(page, 'The invitation was mailed');
  await press(page, 'Done');
  await chooseFor(page, 'Mia Roth', 'Renew with a new link');
  await press(page, 'Done');

  const { page: phone } = await openBrowser(server, PHONE);
  await phone.goto(linkIn(await smtp.waitForMail(email)));
  await see(phone, 'This link does not work');
  await phone.goto(linkIn(await smtp.waitForMail(email, 2)));
  await submit(phone, { Password: PASSWORD });
  await allSent(phone);
  expect(
    await phone.evaluate(() =>
      navigation
        .entries()
        .map(({ url }) => url)
        .join(),
    ),
  ).not.toContain('token');

  await page.getByText('Open invitations').waitFor({ state: 'detached' });
  await chooseFor(page, 'Mia Roth', 'Deactivate');
  await page.getByRole('heading', { name: 'Deactivated' }).waitFor();
  await see(phone, 'The office has deactivated the account of Mia Roth');
  await chooseFor(page, 'Mia Roth', 'Reactivate');
  await page.getByRole('heading', { name: 'Deactivated' }).waitFor({ state: 'detached' });
  await chooseFor(page, 'Mia Roth', 'Change role to Office');
  await eventually(async () =>
    expect(await admin.rows(user)).toContainEqual(expect.objectContaining({ email, role: 'admin', active: true })),
  );
  await chooseFor(page, 'Mia Roth', 'Make a password link');
  await phone.goto(await field(page, 'Link').inputValue());
  await submit(phone, { 'New password': NEW_PASSWORD });
  await allSent(phone);
});

test('a code leads an invited address to its invitation and later signs it in, and a mailed link resets its password', async () => {
  const admin = await setUpFirm(server);
  const email = newAddress('ali');
  await admin.call(invite, { email, role: 'worker' });
  const { page } = await openBrowser(server);
  await page.goto('/');

  async function mailedCode(ordinal) {
    await press(page, 'Sign in with a code');
    await submit(page, { 'E-mail address': email });
    return (await smtp.waitForMail(email, ordinal)).text.match(/\d{6}/)[0];
  }
  async function signOut() {
    await page.goto('/more');
    await press(page, 'Sign out');
  }

  const code = await mailedCode(2);
  await submit(page, { '6-digit code': code === '000000' ? '111111' : '000000' });
  await see(page, 'This code is wrong or too old');
  await submit(page, { '6-digit code': code });
  await submit(page, { 'Your name': 'Ali Demir', Password: PASSWORD });
  await allSent(page);

  await signOut();
  await submit(page, { '6-digit code': await mailedCode(3) });
  await allSent(page);

  await signOut();
  await press(page, 'Forgot password');
  await press(page, 'Mail me a link');
  await page.goto(linkIn(await smtp.waitForMail(email, 4)));
  await submit(page, { 'New password': NEW_PASSWORD });
  await page.getByRole('link', { name: 'Ali Demir' }).click();
  await press(page, 'Change password');
  await submit(page, { 'Current password': PASSWORD, 'New password': 'a third password' });
  await see(page, 'This password does not match');
  await submit(page, { 'Current password': NEW_PASSWORD });
  await see(page, 'Password changed');
  expect(await server.call(logIn, { email, password: 'a third password' })).toHaveProperty('accessToken');
});

test('an expired session keeps unsent work, and sends it after the next sign-in', async () => {
  const admin = await setUpFirm(server);
  const worker = await addWorker(server, admin);
  const browser = await openApp(server, worker, PHONE, '/more');
  await browser.goOffline();
  await press(browser.page, 'Change name');
  await submit(browser.page, { Name: 'Jonas Weber-Roth' });
  await see(browser.page, '1 waiting');
  await browser.close();

  const { link } = await admin.call(makeResetLink, { userId: worker.userId });
  await server.call(resetPassword, { token: tokenIn(link), password: NEW_PASSWORD });
  const page = await browser.launch();
  await page.goto('/');
  await see(page, 'Anything not yet sent is safe on this device');
  await submit(page, { Password: NEW_PASSWORD });
  await allSent(page);
  expect(await admin.rows(user)).toContainEqual(expect.objectContaining({ name: 'Jonas Weber-Roth' }));
});
