import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeEach, expect, test } from 'vitest';
import { allSent, DESK, openBrowser, PHONE } from '../support/browser';
import { trades } from '../support/command';
import { editorOn } from '../support/editor';
import { field, fill, press, see, select, submit } from '../support/gestures';
import { readPdf } from '../support/pdf';
import { eventually } from '../support/server';
import { PASSWORD } from '../support/server-builders';
import { startSmtpListener } from '../support/smtp';

// Everything here happens through the built command on an empty folder, and through the screens.
let DATA_DIR;
let smtp;
beforeEach(async ({ onTestFinished }) => {
  DATA_DIR = mkdtempSync(join(tmpdir(), 'trades-main-job-'));
  smtp = await startSmtpListener();
  onTestFinished(() => smtp.close().finally(() => rmSync(DATA_DIR, { recursive: true })));
});

const go = (page, name) => page.getByRole('navigation').getByRole('link', { name }).click();

async function setUpFirm(page, link) {
  await page.goto(link);
  await submit(page, { 'Your name': 'Petra Brandt', 'E-mail address': 'petra@brandt.example', Password: PASSWORD });
  await press(page, 'Painter', 'checkbox');
  await field(page, 'Country').press('G');
  await page.keyboard.type('ermany');
  await press(page, 'Germany', 'option');
  const address = { 'Street and number': 'Lindenstraße 12', Postcode: '50674', Town: 'Köln' };
  await submit(page, { 'Company name': 'Malerbetrieb Brandt', ...address });
  await fill(page, { 'Tax number': '214/5678/9012', 'Hourly rate (net)': '62', IBAN: 'DE89 3704 0044 0532 0130 00' });
  await press(page, 'Finish set-up');
  await allSent(page);

  await page.goto('/company?tab=mail');
  await select(page, 'Encryption', 'None');
  await fill(page, { 'SMTP server': '127.0.0.1', Port: `${smtp.port}` });
  await press(page, 'Send a test mail');
  await smtp.waitForMail('petra@brandt.example');
}

async function inviteWorker(page, phone) {
  await go(page, 'Team');
  await press(page, 'Invite');
  await submit(page, { Name: 'Jonas Weber', 'E-mail address': 'Jonas@Brandt.example' });
  await press(page, 'Done');
  await phone.goto((await smtp.waitForMail('jonas@brandt.example')).text.match(/http\S+/)[0]);
  await submit(phone, { Password: PASSWORD });
  await allSent(phone);
}

async function startProject(page) {
  await go(page, 'Customers');
  await page.getByRole('button', { name: 'New customer' }).first().click();
  const address = { 'Street and number': 'Altweg 1', Postcode: '50667', Town: 'Köln' };
  await submit(page, { Name: 'Anna Huber', 'E-mail': 'anna@huber.example', ...address });
  await page.getByRole('button', { name: 'New project' }).first().click();
  await submit(page, { Title: 'Treppenhaus' });
  await submit(page, { 'New task': 'Wände streichen' });
  await select(page, 'Assigned to: Wände streichen', 'Jonas Weber');
}

async function sendQuote(page) {
  const editor = editorOn(page);
  await press(page, 'Documents', 'tab');
  await editor.button('New quote').first().click();
  await editor.cell(1, 'Description').focus();
  await editor.typeLine({ description: 'Wände streichen', quantity: '34,71', price: '12,90' });
  await page.keyboard.press('Enter');
  await editor.typeLine({ description: 'Tür lackieren', quantity: '2', unit: 'pc', price: '84.50' });
  await press(page, 'Send');
  await press(page, 'Send quote');
  await smtp.waitForMail('anna@huber.example');
  await press(page, 'Mark as accepted');
  await editor.button('Create invoice').waitFor();
  return page.url();
}

async function workWithoutSignal(phone) {
  async function reopenAt(instant) {
    await phone.close();
    const page = await phone.launch({ offline: true });
    await page.clock.setFixedTime(instant);
    await page.goto('/');
    return page;
  }

  await see(phone.page, 'Wände streichen');
  await phone.goOffline();
  let page = await reopenAt('2026-03-02T07:00:00+01:00');
  await go(page, 'Projects');
  await page.getByText('Treppenhaus').click();
  await page.getByRole('button', { name: /^Clock in/ }).click();
  await see(page, '1 waiting');

  page = await reopenAt('2026-03-02T15:40:00+01:00');
  await page.getByRole('radio', { name: '30' }).click();
  await see(page, '8:10 h after the break');
  await press(page, 'Clock out');
  await see(page, 'Saved 8:10 h');

  page = await reopenAt('2026-03-02T18:00:00+01:00');
  await see(page, '3 waiting');
  await phone.goOnline();
  await allSent(page);
}

test('a shift clocked without a signal ends up on an invoice in the customer’s inbox', {
  timeout: 400_000,
}, async () => {
  const { output } = trades(['serve'], { DATA_DIR, PORT: '0', ALLOW_PRIVATE_SMTP: 'true' });
  const setUpLink = await eventually(() => output.stdout.match(/http\S+\/setup#\S+/)[0]);
  const server = { url: new URL(setUpLink).origin };
  const { page } = await openBrowser(server, DESK);
  const phone = await openBrowser(server, PHONE);

  await setUpFirm(page, setUpLink);
  await inviteWorker(page, phone.page);
  await startProject(page);
  const quoteUrl = await sendQuote(page);
  await workWithoutSignal(phone);

  await page.goto('/approvals?week=2026-03-02');
  await press(page, 'Approve the week (1)');
  await see(page, '1 entry approved');
  await page.goto(quoteUrl);
  await press(page, 'Create invoice');
  await press(page, 'Add approved hours');
  await press(page, /^Add 8.17 h$/);
  await press(page, 'Send');
  await press(page, 'Send invoice');

  const { attachments } = await smtp.waitForMail('anna@huber.example', 2);
  const [number] = attachments[0].filename.match(/^RE-\d{4}-0001(?=\.pdf$)/);
  const { text } = await readPdf(attachments[0].content);
  expect(text).toContain(`Rechnung ${number}`);
  expect(text).toMatch(/34,71 m² 12,90 .*447,76.* 2 Stk\. 84,50 .*169,00.*02\.03\.2026 8,17 Std\. 62,00 .*506,54/);
  expect(text).toMatch(/netto 1\.123,30.*19\s% .*213,43.*Gesamtbetrag 1\.336,73/);
  await go(page, 'Invoices');
  await page.getByRole('row', { name: new RegExp(`${number} Anna Huber.*Sent.*1.336.73`) }).waitFor();
});
