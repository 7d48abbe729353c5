import { saveSmtp } from '@trades/domain/company/api';
import { customer } from '@trades/domain/customers/customer';
import { document } from '@trades/domain/invoicing/document';
import { expect, onTestFinished, test } from 'vitest';
import { DESK, openApp } from '../support/browser';
import { HOUSE_OWNER } from '../support/drafts';
import { editorOn } from '../support/editor';
import { see } from '../support/gestures';
import { readPdf } from '../support/pdf';
import { startTestServer } from '../support/server';
import { setUpFirm } from '../support/server-builders';
import { startSmtpListener } from '../support/smtp';

const INBOX = 'anna@huber.example';

test('two invoices drafted offline get consecutive numbers when they are sent, and both arrive', async () => {
  const [server, smtp] = await Promise.all([startTestServer(), startSmtpListener()]);
  onTestFinished(() => server.close().finally(smtp.close));
  const admin = await setUpFirm(server);
  await admin.call(saveSmtp, smtp.settings);
  await admin.create(customer, { ...HOUSE_OWNER, email: INBOX });
  const browser = await openApp(server, admin, DESK, '/invoices');
  const { page } = browser;
  const editor = editorOn(page);

  async function draft(price) {
    await page.getByRole('link', { name: 'Invoices' }).click();
    await editor.start('invoice', 'Anna Huber');
    await editor.typeLine({ description: 'Wand streichen', quantity: '10', price });
    await page.getByLabel('Date of work', { exact: true }).fill('28.02.2025');
  }
  async function send() {
    await editor.button('Send').click();
    await editor.button('Send invoice').click();
  }

  await browser.goOffline();
  await draft('10');
  await send();
  await see(page, 'Will be sent when online');
  expect(await page.getByRole('main').innerText()).not.toContain('RE-');
  await draft('20');
  expect(await admin.rows(document)).toEqual([]);

  await browser.goOnline();
  await send();
  await page.getByRole('heading', { name: /^Invoice RE-\d{4}-0002$/ }).waitFor();
  await page.getByText('Mailed', { exact: true }).waitFor();

  await smtp.waitForMail(INBOX, 2);
  const files = smtp.messages
    .map(({ attachments }) => attachments[0])
    .sort((a, b) => a.filename.localeCompare(b.filename));
  const printed = await Promise.all(files.map(async ({ content }) => (await readPdf(content)).text));
  expect(printed).toEqual([
    expect.stringMatching(/Rechnung RE-\d{4}-0001.*Gesamtbetrag 119,00/),
    expect.stringMatching(/Rechnung RE-\d{4}-0002.*Gesamtbetrag 238,00/),
  ]);
});
