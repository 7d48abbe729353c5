import { randomUUID } from 'node:crypto';
import { company } from '@trades/domain/company/company';
import { customer } from '@trades/domain/customers/customer';
import { linkFile } from '@trades/domain/files/api';
import { assignNumber, linkDraftPdf, reviewDocument } from '@trades/domain/invoicing/api';
import { billHours } from '@trades/domain/invoicing/bill-hours';
import { document } from '@trades/domain/invoicing/document';
import { documentLine } from '@trades/domain/invoicing/line';
import { recordPayment } from '@trades/domain/invoicing/settle';
import { assignment } from '@trades/domain/planning/assignment';
import { project } from '@trades/domain/projects/project';
import { task } from '@trades/domain/projects/task';
import { approveTime } from '@trades/domain/time/decide';
import { timeEntry } from '@trades/domain/time/time-entry';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { allSent, DESK, openBrowser, PHONE } from '../support/browser';
import { HOUSE_OWNER, item } from '../support/drafts';
import { press, see } from '../support/gestures';
import { eventually, startTestServer } from '../support/server';
import { addWorker, PASSWORD, setUpFirm } from '../support/server-builders';

// Each has three digits before the point, so that none can be the seconds of a timestamp.
const PRICES = {
  rate: '171.93',
  quoted: '283.47',
  invoiced: '319.61',
  hours: '157.29',
  paid: '246.83',
  laterRate: '188.39',
  laterQuoted: '437.59',
};

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** A project with a worker, a quote, and a partly paid invoice that bills the worker's hours. */
async function setUpJob() {
  const admin = await setUpFirm(server, { hourlyRate: PRICES.rate });
  const worker = await addWorker(server, admin);
  const { userId } = worker;
  const customerId = await admin.create(customer, HOUSE_OWNER);
  const projectId = await admin.create(project, { customerId, title: 'Stairwell', status: 'active' });
  await admin.create(assignment, { projectId, userId, date: '2025-02-28' });

  const shift = { projectId, startedAt: '2025-02-28T07:00:00.000Z', endedAt: '2025-02-28T09:00:00.000Z' };
  const entryId = await worker.create(timeEntry, { ...shift, userId });
  await admin.run(approveTime, (await admin.rows(timeEntry))[0]);

  const markers = Object.values(PRICES);
  async function draft(kind, price) {
    const documentId = await admin.create(document, { kind, customerId, projectId });
    await admin.create(documentLine, { ...item('1', price), documentId, sortKey: 'a0' });
    markers.push(documentId);
    return documentId;
  }
  async function issue(id) {
    const { contentHash } = await admin.call(reviewDocument, { id });
    const issued = await admin.call(assignNumber, { id, contentHash });
    markers.push(issued.number, issued.gross, issued.pdfHash);
    return issued;
  }

  const quote = await issue(await draft('quote', PRICES.quoted));
  const documentId = await draft('invoice', PRICES.invoiced);
  const line = { ...item('2', PRICES.hours), id: randomUUID(), documentId, sortKey: 'a1' };
  await admin.run(billHours, { line, entries: [{ id: entryId, minutes: 120 }] });
  markers.push(line.id);
  const invoice = await issue(documentId);
  const payment = { id: randomUUID(), documentId, amount: PRICES.paid, date: invoice.issueDate, note: '' };
  await admin.run(recordPayment, { ...payment, balanceSeen: invoice.gross });

  /** Changes prices, then adds a task. A page that shows the task has been told of the prices, if it ever will be. */
  async function changePricesWhileOpen(page) {
    await admin.patch(company, admin.companyId, { hourlyRate: PRICES.laterRate });
    const draftId = await draft('quote', PRICES.laterQuoted);
    await admin.create(task, { projectId, title: 'Sand the handrail' });
    await page.getByRole('checkbox', { name: 'Sand the handrail' }).waitFor();
    return draftId;
  }

  return { admin, worker, projectId, quote, invoice, markers, changePricesWhileOpen };
}

/** Signs in and opens the project, recording each response and WebSocket frame from the first byte on. */
async function openProject(person, device) {
  const { context, page } = await openBrowser(server, device);
  const responses = [];
  const frames = [];
  context.on('requestfinished', (request) => responses.push(read(request)));
  page.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => frames.push(String(payload))));

  async function read(request) {
    const response = await request.response();
    // The app's own code is the same for every firm, and full of numbers.
    if (/javascript|wasm/.test(response.headers()['content-type'])) return '';
    return `${request.url()} ${JSON.stringify(response.headers())} ${await response.body()}`;
  }

  await page.goto('/');
  await page.getByLabel('E-mail').fill(person.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await press(page, 'Sign in');
  await allSent(page);
  await eventually(() => expect(frames).not.toEqual([]));

  const screens = [];
  const look = async () => screens.push(await page.locator('body').ariaSnapshot());
  await look();
  await press(page, 'Projects', 'link');
  await see(page, HOUSE_OWNER.name);
  await look();
  await page.getByText('Stairwell').click();
  await page.getByLabel('New task').waitFor();

  const received = async () => [...(await Promise.all(responses)), ...frames].join('\n');
  return { page, look, received, seen: () => screens.join('\n') };
}

// On a screen, a price may have a decimal comma.
const found = (markers, text) => markers.filter((marker) => new RegExp(marker.replace('.', '[.,]')).test(text));

test('a worker sees no price or document, and their browser never receives one', async () => {
  const { admin, worker, projectId, invoice, markers, changePricesWhileOpen } = await setUpJob();
  const { page, look, received, seen } = await openProject(worker, PHONE);

  await page.getByLabel('New task').fill('Buy masking tape');
  await page.getByRole('button', { name: 'Add task' }).click();
  await page.getByRole('button', { name: 'Clock in' }).click();
  await eventually(async () => expect(await admin.rows(timeEntry)).toHaveLength(2));
  const draftId = await changePricesWhileOpen(page);

  const contents = { Tasks: 'Buy masking tape', Photos: 'No photos', Crew: worker.name, Hours: '2:00 h' };
  const tabs = await page.getByRole('tab').allInnerTexts();
  expect(tabs).toEqual(expect.arrayContaining(Object.keys(contents)));
  for (const name of tabs) {
    await page.getByRole('tab', { name }).click();
    await page.getByRole('tab', { name, selected: true }).waitFor();
    const panel = page.getByRole('tabpanel').filter({ hasText: /\S/ });
    await (contents[name] ? page.getByText(contents[name]).first() : panel).waitFor();
    await look();
  }

  await allSent(page);
  const bytes = await received();
  for (const expected of ['/sync/pull', '/sync/push', 'Sand the handrail']) expect(bytes).toContain(expected);
  expect(found(markers, bytes)).toEqual([]);

  await page.goto(`/projects/${projectId}?tab=documents`);
  await page.getByRole('checkbox', { name: 'Buy masking tape' }).waitFor();
  await look();
  await page.goto(`/documents/${invoice.id}`);
  await see(page, 'Only the office can open this page');
  await look();
  expect(found(markers, seen())).toEqual([]);
  expect(seen()).not.toMatch(/€|price|quote|invoice|document|billed/i);

  const pdf = { entity: document.name, id: invoice.id, field: 'pdfHash' };
  await expect(worker.call(linkFile, pdf)).rejects.toMatchObject({ reason: 'record.missing' });
  await expect(worker.call(linkDraftPdf, { id: draftId })).rejects.toMatchObject({ status: 403 });
  await expect(worker.call(reviewDocument, { id: draftId })).rejects.toMatchObject({ status: 403 });
});

test('the same recording finds every marker when the office signs in', async () => {
  const { admin, quote, invoice, markers, changePricesWhileOpen } = await setUpJob();
  const { page, look, received, seen } = await openProject(admin, DESK);
  await changePricesWhileOpen(page);
  await page.getByRole('tab', { name: 'Documents' }).click();
  await see(page, invoice.number);
  await look();

  expect(found(markers, await received())).toEqual(markers);
  expect(found(markers, seen())).toEqual(expect.arrayContaining([quote.number, quote.gross, invoice.gross]));

  const { path } = await admin.call(linkFile, { entity: document.name, id: invoice.id, field: 'pdfHash' });
  expect(await (await fetch(server.address + path)).text()).toMatch(/^%PDF/);
});
