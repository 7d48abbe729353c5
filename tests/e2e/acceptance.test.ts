import { saveSmtp } from '@trades/domain/company/api';
import { customer } from '@trades/domain/customers/customer';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { askForSignature, quoteFor } from '../support/acceptance';
import { DESK, openApp, PHONE } from '../support/browser';
import { HOUSE_OWNER } from '../support/drafts';
import { press, see } from '../support/gestures';
import { readPdf } from '../support/pdf';
import { startTestServer } from '../support/server';
import { addWorker, newAddress, setUpFirm } from '../support/server-builders';
import { drawSignature, giveName, signOnPad } from '../support/signing';
import { startSmtpListener } from '../support/smtp';

let server;
let smtp;
beforeAll(async () => {
  [server, smtp] = await Promise.all([startTestServer(), startSmtpListener()]);
});
afterAll(() => server.close().finally(smtp.close));

test('a consumer accepts a quote on a phone without a signal, and signs a second one as it is withdrawn', async () => {
  const admin = await setUpFirm(server);
  const worker = await addWorker(server, admin);
  const email = newAddress('anna');
  await admin.call(saveSmtp, smtp.settings);
  const customerId = await admin.create(customer, { ...HOUSE_OWNER, email, language: 'en' });
  const { quoteId } = await quoteFor(admin, worker, customerId);

  const { page: desk, context } = await openApp(server, admin, DESK, `/documents/${quoteId}`);
  await press(desk, 'Ask for a signature');
  await press(desk, 'Send to the crew');
  await see(desk, 'Waiting for the signature');

  const phone = await openApp(server, worker, PHONE);
  const { page } = phone;
  await page.getByRole('link', { name: /Quote AN-\d{4}-0001/ }).click();
  await phone.goOffline();
  await press(page, 'Hand to the customer');
  await see(page, /inform us \(Malerbetrieb Brandt, Lindenstraße 12/);
  expect(await page.getByRole('dialog').innerText()).toMatch(/Wand streichen\s+12.5 m²/);
  await page.getByRole('checkbox', { name: /start the work before/, checked: false }).click();
  await signOnPad(page, 'Anna Huber');
  await page.getByRole('img', { name: 'Signature of Anna Huber' }).waitFor();
  await page.reload();
  await see(page, 'The customer has signed.');
  await phone.goOnline();

  await desk.getByRole('img', { name: 'Signature of Anna Huber' }).waitFor();
  for (const text of ['Create invoice', 'Expressly asked for', 'May withdraw until']) await see(desk, text);
  const mailed = await readPdf((await smtp.waitForMail(email)).attachments[0].content);
  expect(mailed.text).toMatch(/I expressly ask.*Anna Huber.*Right of withdrawal.*Model withdrawal form/);
  const shown = context.waitForEvent('response', (response) => response.url().includes('/files/confirmations/'));
  await press(desk, 'Open confirmation');
  expect((await shown).ok()).toBe(true);

  const second = await quoteFor(admin, worker, customerId);
  await askForSignature(admin, second.quoteId);
  await page.goto(`/projects/${second.projectId}`);
  await page.getByRole('link', { name: /Quote AN-\d{4}-0002/ }).click();
  await press(page, 'Hand to the customer');
  await giveName(page, 'Anna Huber');
  await drawSignature(page);
  await desk.bringToFront();
  await desk.goto(`/documents/${second.quoteId}`);
  await press(desk, 'Withdraw request');
  await page.getByText('The office no longer needs this signature.').waitFor({ state: 'attached' });
  await press(page, 'Sign');

  await press(desk, 'Today', 'link');
  await desk.getByRole('link', { name: /0002 was signed.*The request had been withdrawn/ }).click();
  await press(desk, 'Noted');
  await see(desk, 'Not asked for');
  await press(desk, 'Mark as accepted');
  await see(desk, 'Confirmation by mail');
});
