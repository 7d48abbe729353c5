import { readFileSync } from 'node:fs';
import { saveSmtp } from '@trades/domain/company/api';
import { customer } from '@trades/domain/customers/customer';
import { assignNumber, reviewDocument } from '@trades/domain/invoicing/api';
import { document } from '@trades/domain/invoicing/document';
import { documentLine, inOrder } from '@trades/domain/invoicing/line';
import { project } from '@trades/domain/projects/project';
import { approveTime } from '@trades/domain/time/decide';
import { timeEntry } from '@trades/domain/time/time-entry';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { DESK, openApp } from '../support/browser';
import { HOUSE_OWNER, item } from '../support/drafts';
import { editorOn } from '../support/editor';
import { see } from '../support/gestures';
import { readPdf } from '../support/pdf';
import { eventually, startTestServer } from '../support/server';
import { newAddress, setUpFirm } from '../support/server-builders';
import { startSmtpListener } from '../support/smtp';

let server;
let smtp;
beforeAll(async () => {
  [server, smtp] = await Promise.all([startTestServer(), startSmtpListener()]);
});
afterAll(() => server.close().finally(smtp.close));

/** A further firm without a mail server, with a draft of one line open in its office. */
async function openDraft(head) {
  const admin = await setUpFirm(server);
  const customerId = await admin.create(customer, HOUSE_OWNER);
  const projectId = await admin.create(project, { customerId, title: 'Treppenhaus' });
  const documentId = await admin.create(document, { customerId, projectId, ...head });
  const lineId = await admin.create(documentLine, { documentId, sortKey: 'a0', ...item('10', '25.00') });
  const path = `/documents/${documentId}`;
  const browser = await openApp(server, admin, DESK, path);
  const editor = editorOn(browser.page);
  await editor.row(1).waitFor();
  return { ...browser, admin, editor, path, projectId, lineId };
}

const storedLines = async (admin) =>
  inOrder(await admin.rows(documentLine)).map(({ description, quantity, price }) => [description, quantity, price]);

test('nothing typed is lost to a colleague’s edit, a move, a delete or a closed tab', async () => {
  const { page, context, admin, editor, path, lineId } = await openDraft({ kind: 'quote' });
  const { keyboard } = page;

  await editor.cell(1, 'Description').fill('Decke ');
  await admin.patch(documentLine, lineId, { price: '30.00', pricePer: '1' });
  await editor
    .row(1)
    .getByText(/300.00/)
    .waitFor();
  await eventually(async () => expect(await storedLines(admin)).toEqual([['Decke', '10', '30.00']]));
  await keyboard.type('streichen');
  await keyboard.press('Shift+Enter');
  await keyboard.type('zweimal\n');
  await editor.typeLine({ description: 'Gerüst', quantity: '1,5', price: '1.234' });
  await editor.row(2).getByText('Read as 1234').waitFor();
  await keyboard.press('Alt+ArrowUp');
  await keyboard.type(',5\n');
  await keyboard.type('28.5');
  expect(await editor.descriptions()).toEqual(['Gerüst', 'Decke streichen\nzweimal']);

  await editor.choose('Actions for item 1', 'Delete item');
  await editor.row(2).waitFor({ state: 'detached' });
  await editor.button('Undo').click();
  await eventually(async () => expect(await editor.descriptions()).toEqual(['Gerüst', 'Decke streichen\nzweimal']));
  await editor.cell(2, 'Qty').fill('12');
  const next = await context.newPage();
  await page.close();
  await next.goto(path);
  await eventually(async () =>
    expect(await storedLines(admin)).toEqual([
      ['Gerüst', '1.5', '1234.5'],
      ['Decke streichen\nzweimal', '12', '28.5'],
    ]),
  );

  await editorOn(next).cell(2, 'Qty').fill('about 14');
  await admin.push([{ kind: 'delete', entity: documentLine.name, rowId: lineId }]);
  await next
    .getByRole('alert')
    .filter({ hasText: /could not be saved.*about 14/s })
    .waitFor();
});

test('sending names what is wrong, shows a refusal and a failed mail, and ends in the inbox', async () => {
  const { page, admin, editor } = await openDraft({ kind: 'invoice' });
  const dialog = page.getByRole('dialog');
  const inbox = newAddress('anna');

  await editor.cell(1, 'Unit price').fill('2o');
  await editor.button('Send').click();
  await see(dialog, 'No mail server is set up');
  await admin.call(saveSmtp, smtp.settings);
  await dialog.getByLabel('Customer’s e-mail').fill(inbox);
  await dialog.getByLabel('Date of work', { exact: true }).fill('28.2.25');
  await editor.button('Send invoice').click();
  await see(dialog, 'Nothing was issued');
  await dialog.getByRole('listitem').filter({ hasText: 'Item 1: Enter a number.' }).getByRole('button').click();
  await editor.cell(1, 'Unit price').and(page.locator(':focus')).fill('20');

  await editor.cell(1, 'Description').fill('Wand 🎨');
  await editor.button('Send').click();
  await editor.button('Send invoice').click();
  await page
    .getByRole('alert')
    .filter({ hasText: /This is a draft again.*cannot be printed/ })
    .waitFor();

  smtp.failNext(550);
  await editor.cell(1, 'Description').fill('Wand');
  await page.keyboard.press('Enter');
  await editor.button('Send').click();
  await editor.button('Send invoice').click();
  await see(page, 'The mail server refused the recipient’s address.');
  await editor.button('Send again').click();
  await editor.button('Send').click();
  const { attachments } = await smtp.waitForMail(inbox);
  expect((await readPdf(attachments[0].content)).text).toMatch(/RE-\d{4}-0001.*28\.02\.2025.*Gesamtbetrag 238,00/);
});

test('a printed quote is accepted, billed with approved hours under the firm’s next number, and paid', async () => {
  const { page, context, admin, editor, path, projectId } = await openDraft({ kind: 'quote' });
  for (const day of ['2025-02-27', '2025-02-28']) {
    const shift = { projectId, startedAt: `${day}T07:00:00.000Z`, endedAt: `${day}T08:40:00.000Z`, breakMinutes: 0 };
    await admin.run(approveTime, { ...shift, id: await admin.create(timeEntry, { ...shift, userId: admin.userId }) });
  }
  async function issueAndPrint(fileName) {
    await editor.button('Send').click();
    const shown = context.waitForEvent('response', (response) => response.ok() && fileName.test(response.url()));
    await editor.button('Issue and print').click();
    await shown;
    await page.bringToFront();
  }

  await page.goto('/company?tab=documents');
  await editor.button('Change: Next invoice').click();
  await page.getByLabel('Running number').fill('120');
  await page.keyboard.press('Enter');
  await see(page, /^RE-\d{4}-0120$/);

  await page.goto(path);
  await issueAndPrint(/AN-\d{4}-0001\.pdf/);
  await editor.button('Mark as accepted').click();
  await editor.button('Create invoice').click();
  await editor.button('Add approved hours').click();
  await page.getByRole('checkbox', { name: /27 Feb/ }).click();
  await page.getByRole('button', { name: /^Add 1.67 h$/ }).click();
  await editor.choose('Actions for item 2', 'Delete item');
  await editor.row(2).waitFor({ state: 'detached' });
  await editor.button('Undo').click();
  await editor
    .row(2)
    .getByText(/103.54/)
    .waitFor();
  await issueAndPrint(/RE-\d{4}-0120\.pdf/);
  const billed = (await admin.rows(timeEntry)).filter(({ billedOnLineId }) => billedOnLineId);
  expect(billed).toMatchObject([{ startedAt: '2025-02-28T07:00:00.000Z' }]);

  const [download] = await Promise.all([page.waitForEvent('download'), editor.choose('More actions', 'Download PDF')]);
  expect((await readPdf(readFileSync(await download.path()))).text).toMatch(/Gesamtbetrag 420,71/);

  await editor.button('Record payment').click();
  await page.getByLabel('Amount', { exact: true }).fill('100');
  await page.keyboard.press('Enter');
  await see(page, /320.71/);
  await editor.choose('Actions for this payment', 'Reverse payment');
  await page.getByText('Reversed', { exact: true }).waitFor();
  await editor.button('Record payment').click();
  await editor.button('Save').click();
  await page.getByText('Paid', { exact: true }).waitFor();

  await page.goto('/invoices?state=paid&q=huber');
  await page.getByRole('row', { name: /RE-\d{4}-0120 Anna Huber.*Paid.*420.71/ }).waitFor();
  await page.getByRole('radio', { name: 'Unpaid' }).click();
  await editor.button('Show all').waitFor();
});

test('a draft is printed, copied with its last key, declined once issued, and deleted', async () => {
  const { page, context, admin, editor, path } = await openDraft({ kind: 'quote' });
  const current = page.getByRole('navigation').locator('[aria-current=page]');
  expect(await current.innerText()).toBe('Quotes');

  await editor.cell(1, 'Description').fill('Decke');
  const shown = context.waitForEvent('response', (response) => response.url().includes('/files/drafts/'));
  await editor.choose('More actions', /PDF/);
  expect((await readPdf(await (await fetch((await shown).url())).arrayBuffer())).text).toMatch(/Entwurf.*Decke/);
  await page.bringToFront();

  await editor.cell(1, 'Description').fill('Decke und Wand');
  await editor.choose('More actions', 'Copy as a new quote');
  await page.waitForURL(({ pathname }) => pathname !== path);
  await eventually(async () => expect(await editor.descriptions()).toEqual(['Decke und Wand']));
  await editor.choose('More actions', 'Delete draft');
  await editor.button('Delete draft').click();
  await page.getByRole('row', { name: /Anna Huber.*Draft/ }).click();
  await eventually(async () => expect(await storedLines(admin)).toEqual([['Decke und Wand', '10', '25.00']]));

  const id = path.split('/').at(-1);
  await admin.call(assignNumber, { id, contentHash: (await admin.call(reviewDocument, { id })).contentHash });
  await editor.button('Mark as accepted').waitFor();
  await editor.choose('More actions', 'Mark as declined');
  await eventually(async () => expect(await admin.rows(document)).toMatchObject([{ status: 'declined' }]));
  await page.getByRole('link', { name: 'Invoices' }).click();
  await see(page, 'No invoices yet');
});
