import { randomUUID } from 'node:crypto';
import { removeSmtp, uploadLogo } from '@trades/domain/company/api';
import { company } from '@trades/domain/company/company';
import { customer } from '@trades/domain/customers/customer';
import { linkFile } from '@trades/domain/files/api';
import {
  assignNumber,
  issueAndSend,
  linkDraftPdf,
  readNextNumbers,
  reviewDocument,
  saveNextNumber,
} from '@trades/domain/invoicing/api';
import { document } from '@trades/domain/invoicing/document';
import { issueDocument } from '@trades/domain/invoicing/issue';
import { documentLine } from '@trades/domain/invoicing/line';
import { recordPayment } from '@trades/domain/invoicing/settle';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { openOffice, server, setClock, smtp } from '../../../../../tests/support/billing';
import { item } from '../../../../../tests/support/drafts';
import { readPdf } from '../../../../../tests/support/pdf';
import { addWorker } from '../../../../../tests/support/server-builders';
import { drawDemoLogo } from '../demo/firm';

const download = async ({ path }) => Buffer.from(await (await fetch(server.address + path)).arrayBuffer());
const pdfLink = (id) => ({ entity: document.name, id, field: 'pdfHash' });
const nextInvoice = async (office) =>
  (await office.call(readNextNumbers)).numbers.find(({ kind }) => kind === 'invoice').next;
const setNext = (office, next, year = 2025) => office.call(saveNextNumber, { kind: 'invoice', year, next });

test('neither a worker nor another company can review, issue or fetch a document', async () => {
  const office = await openOffice();
  const [draft, issued] = [await office.draft(), await office.issue()];
  for (const [stranger, status] of [
    [await addWorker(server, office), 403],
    [await openOffice(), 404],
  ]) {
    for (const endpoint of [reviewDocument, linkDraftPdf, assignNumber, issueAndSend]) {
      await expect(stranger.call(endpoint, draft)).rejects.toMatchObject({ status });
    }
    await expect(stranger.call(linkFile, pdfLink(issued.id))).rejects.toMatchObject({ status: 404 });
    expect(JSON.stringify(await stranger.pull())).not.toMatch(/392\.70|RE-2025/);
  }
});

test('simultaneous sends, each made twice, give consecutive numbers and one mail each', async () => {
  const office = await openOffice();
  await setNext(office, 7);
  const drafts = [await office.draft(), await office.draft(), await office.draft()];
  const answers = await Promise.all([...drafts, ...drafts].map((draft) => office.call(issueAndSend, draft)));
  await server.jobsSettled();

  const numbers = answers.map(({ number }) => number);
  expect(numbers.slice(3)).toEqual(numbers.slice(0, 3));
  expect(numbers.slice(3).sort()).toEqual(['RE-2025-0007', 'RE-2025-0008', 'RE-2025-0009']);
  expect(await nextInvoice(office)).toBe(10);
  expect(smtp.sentTo(office.inbox)).toHaveLength(3);
});

test('each kind counts by itself, and a new prefix does not restart the count', async () => {
  const office = await openOffice();
  await setNext(office, 193);
  await office.issue();
  expect((await office.issue(undefined, { kind: 'quote' })).number).toBe('AN-2025-0001');
  await office.patch(company, office.companyId, { invoicePrefix: 'R' });
  expect((await office.issue()).number).toBe('R-2025-0194');
});

test('the count starts again when the year turns in the company’s zone', async () => {
  setClock('2024-12-31T13:30:00Z');
  const [sydney, berlin] = [await openOffice({ company: { timeZone: 'Australia/Sydney' } }), await openOffice()];
  for (const office of [sydney, berlin]) await setNext(office, 144, 2024);
  expect(await sydney.issue()).toMatchObject({
    number: 'RE-2025-0001',
    issueDate: '2025-01-01',
    dueDate: '2025-01-15',
  });
  expect(await berlin.issue()).toMatchObject({ number: 'RE-2024-0144', issueDate: '2024-12-31' });
});

test('the next number can be put back, but never onto one that was issued', async () => {
  const office = await openOffice();
  await office.issue();
  await setNext(office, 2000);
  await expect(setNext(office, 1)).rejects.toMatchObject({ reason: 'number.belowIssued', details: { nextMin: 2 } });
  await setNext(office, 2);
  expect((await office.issue()).number).toBe('RE-2025-0002');
});

test('a refusal names its cause, uses no number and leaves the draft open', async () => {
  const office = await openOffice();
  const refused = (body, reason, details = {}) =>
    expect(office.call(issueAndSend, body)).rejects.toMatchObject({ reason, details });

  await refused(await office.draft([item('1', '5'), item('1', null)]), 'document.incomplete', {
    fields: ['line.price'],
    positions: ['2'],
  });
  await refused(await office.draft([item('1', '5', { description: 'Bad 🛁' })]), 'document.unprintable', {
    characters: ['🛁'],
  });
  const seen = await office.draft();
  await office.patch(customer, office.customerId, { email: null });
  await refused(seen, 'document.changedMeanwhile');
  await refused(await office.review(seen.id), 'document.incomplete', { fields: ['customer.email'] });
  await office.call(removeSmtp);
  await refused(await office.review(seen.id), 'mail.notSetUp');

  expect((await office.rows(document)).map(({ status }) => status)).toEqual(['draft', 'draft', 'draft']);
  const printed = await office.call(assignNumber, await office.review(seen.id));
  expect(printed).toMatchObject({ number: 'RE-2025-0001', gross: '392.70', delivery: null });
});

test('a number that another kind has used is refused', async () => {
  const office = await openOffice();
  await office.issue(undefined, { kind: 'quote' });
  await office.patch(company, office.companyId, { quotePrefix: 'Q', invoicePrefix: 'AN' });
  await expect(office.issue()).rejects.toMatchObject({ reason: 'number.taken', details: { number: 'AN-2025-0001' } });
});

test('a replay after a restore neither numbers nor mails', async () => {
  const office = await openOffice();
  const input = { ...(await office.draft()), deliveryId: randomUUID() };
  const { results } = await office.push([{ kind: 'command', name: issueDocument.name, input }], { replay: true });
  await server.jobsSettled();
  expect(results[0].refusal.reason).toBe('document.issuedBeforeRestore');
  expect([await nextInvoice(office), smtp.sentTo(office.inbox)]).toEqual([1, []]);
});

test('once an admin’s device reports lost history, each kind waits for its next number to be confirmed', async () => {
  const [office, otherFirm] = [await openOffice(), await openOffice()];
  const lost = { head: `900.${randomUUID()}` };
  await expect((await addWorker(server, office)).pull(lost)).rejects.toThrow('sync.historyLost');
  expect((await office.issue()).number).toBe('RE-2025-0001');

  for (const [next, report] of [
    [5, () => office.pull(lost)],
    [6, () => office.push([], lost)],
  ]) {
    await expect(report()).rejects.toThrow('sync.historyLost');
    await expect(office.issue()).rejects.toThrow('number.unconfirmed');
    expect((await setNext(office, next)).numbers).toMatchObject([
      { kind: 'quote', unconfirmed: true },
      { kind: 'invoice', unconfirmed: false },
    ]);
    expect((await office.issue()).number).toBe(`RE-2025-000${next}`);
  }
  await expect(office.issue(undefined, { kind: 'quote' })).rejects.toThrow('number.unconfirmed');
  expect((await otherFirm.issue()).number).toBe('RE-2025-0001');
});

test('a new address or logo changes no issued document, and a repeat still finds it', async () => {
  const office = await openOffice();
  const draft = await office.draft([item('1', '5', { description: 'Access point MU\u0002MIMO' })], {
    supplyFrom: '2021-01-05',
  });
  const issued = await office.call(assignNumber, draft);
  const before = await download(await office.call(linkFile, pdfLink(draft.id)));

  await office.patch(customer, office.customerId, { street: 'Neuweg 2' });
  await office.call(uploadLogo, { base64: (await drawDemoLogo()).toString('base64') });
  expect(await office.call(assignNumber, await office.review(draft.id))).toEqual(issued);
  expect((await download(await office.call(linkFile, pdfLink(draft.id)))).equals(before)).toBe(true);
  expect((await office.rows(document))[0]).toMatchObject({
    supplyFrom: '2021-01-05',
    snapshot: { buyer: { street: 'Altweg 1' } },
  });
  expect((await readPdf(before)).text).toMatch(/Altweg 1.*05\.01\.2021.*Access point MUMIMO/);

  const later = await download(await office.call(linkFile, pdfLink((await office.issue()).id)));
  expect([before, later].map((pdf) => pdf.includes('/Subtype /Image'))).toEqual([false, true]);
});

test('a draft can be looked at with a watermark and no number, by a signed link only', async () => {
  const office = await openOffice();
  const link = await office.call(linkDraftPdf, await office.draft([item('3', null)]));
  const { text } = await readPdf(await download(link));
  expect(text).toMatch(/^Entwurf .*Wand streichen/);
  expect(text).not.toContain('RE-');
  expect((await fetch(`${server.address}${link.path}x`)).status).toBe(403);
});

test('sync refuses to change an issued document, and so does the database itself', async () => {
  const office = await openOffice();
  const { id } = await office.issue();
  const [line] = await office.rows(documentLine);
  await office.run(recordPayment, {
    id: randomUUID(),
    documentId: id,
    amount: '1',
    date: '2025-03-03',
    note: '',
    balanceSeen: '392.70',
  });
  await expect(office.patch(document, id, { title: 'x' })).rejects.toThrow('document.locked');
  await expect(office.patch(documentLine, line.id, { price: '1' })).rejects.toThrow('document.locked');

  const draft = await office.draft();
  for (const statement of [
    `update documents set gross = 1 where id = '${id}'`,
    `update documents set status = 'declined' where id = '${id}'`,
    `update documents set deleted_at = now() where id = '${id}'`,
    `delete from documents where id = '${id}'`,
    `update document_lines set price = 1 where document_id = '${id}'`,
    `update document_lines set document_id = '${id}' where document_id = '${draft.id}'`,
    `insert into document_lines select * from document_lines where document_id = '${id}'`,
    `delete from document_lines where document_id = '${id}'`,
    `update settlements set amount = 2 where document_id = '${id}'`,
    `delete from settlements where document_id = '${id}'`,
    'truncate documents cascade',
  ]) {
    const cause = { message: expect.stringContaining('cannot be changed') };
    await expect(server.db.execute(sql.raw(statement)), statement).rejects.toMatchObject({ cause });
  }
});
