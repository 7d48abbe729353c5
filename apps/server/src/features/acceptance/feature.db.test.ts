import { acceptance, noteAcceptance } from '@trades/domain/acceptance/acceptance';
import { linkConfirmationPdf } from '@trades/domain/acceptance/api';
import { acceptanceRequest, requestAcceptance, withdrawRequest } from '@trades/domain/acceptance/request';
import { sendConfirmation } from '@trades/domain/acceptance/send';
import { signQuote } from '@trades/domain/acceptance/sign';
import { company } from '@trades/domain/company/company';
import { delivery } from '@trades/domain/deliveries/delivery';
import { decideQuote } from '@trades/domain/invoicing/decide-quote';
import { document } from '@trades/domain/invoicing/document';
import { hashOf } from '@trades/domain/invoicing/draft';
import { signature } from '@trades/domain/signatures/signature';
import { v7 } from 'uuid';
import { expect, test } from 'vitest';
import { askForSignature, QUOTE_SECRETS, quoteFor } from '../../../../../tests/support/acceptance';
import { openOffice, server, setClock, smtp } from '../../../../../tests/support/billing';
import { hashOf as hashOfBytes, upload } from '../../../../../tests/support/media';
import { readPdf } from '../../../../../tests/support/pdf';
import { picture } from '../../../../../tests/support/pictures';
import { addWorker } from '../../../../../tests/support/server-builders';

const INK = await picture(1000, 500).png().toBuffer();
// In Berlin, and closer together than a sign-in lasts.
const BEFORE_MIDNIGHT = '2025-03-03T22:56:00.000Z';
const AFTER_MIDNIGHT = '2025-03-03T23:01:00.000Z';

async function openRequest(changes, head) {
  const office = await openOffice(changes);
  const worker = await addWorker(server, office);
  const subject = await quoteFor(office, worker, office.customerId, head);
  const id = await askForSignature(office, subject.quoteId);
  const [{ offer }] = await worker.rows(acceptanceRequest);

  async function sign({ at, by = worker, ...given } = {}) {
    const signing = { signatureId: v7(), signerName: 'Anna Huber', image: hashOfBytes(INK) };
    const input = { id, ...subject, ...signing, shown: { offer, wantsEarlyStart: true }, ...given };
    const answer = await by.push([{ kind: 'command', name: signQuote.name, input, ...(at && { at }) }]);
    const file = { entity: signature.name, rowId: input.signatureId, field: 'image', hash: input.image };
    return { ...answer.results[0], id: file.rowId, answer, upload: () => upload(server.address, by, file, INK) };
  }
  const quote = async () => (await office.rows(document)).find((row) => row.id === subject.quoteId);
  const decide = (status) => office.run(decideQuote, { id: subject.quoteId, status });
  return { office, worker, id, offer, sign, quote, decide, ...subject };
}

async function confirmationOf(office, id) {
  const { path } = await office.call(linkConfirmationPdf, { id });
  return readPdf(await (await fetch(server.address + path)).arrayBuffer());
}

test('a consumer’s signature accepts the quote, and the confirmation is mailed once its image is there', async () => {
  const { office, offer, sign, quote } = await openRequest();
  expect(offer.lines).toEqual([
    { kind: 'item', position: '1', description: 'Wand streichen', quantity: '12.5', unit: 'MTK' },
  ]);
  const signed = await sign();

  expect(await quote()).toMatchObject({ status: 'accepted' });
  expect(await office.rows(acceptance)).toMatchObject([{ id: signed.id, caveat: null, needsAttention: true }]);
  expect(await office.rows(signature)).toMatchObject([{ contentHash: hashOf({ offer, wantsEarlyStart: true }) }]);
  await server.jobsSettled();
  expect(smtp.sentTo(office.inbox)).toEqual([]);

  await signed.upload();
  const mail = await smtp.waitForMail(office.inbox);
  expect(mail.subject).toContain('Auftragsbestätigung AN-2025-0001');
  const [letter, notice, form] = (await readPdf(mail.attachments[0].content)).pages;
  expect(letter.text).toMatch(/10\.877,79.*Wand streichen.*zahlungspflichtig.*Ich verlange ausdrücklich.*Anna Huber/);
  expect(notice.text).toMatch(/Widerrufsbelehrung.*Lindenstraße 12.*0221 555010.*Folgen des Widerrufs/);
  expect(form.text).toMatch(/Muster-Widerrufsformular.*An Malerbetrieb Brandt/);
  expect(mail.attachments[0].content.includes('/DCTDecode')).toBe(true);

  await server.jobsSettled();
  await office.run(sendConfirmation, { id: v7(), signatureId: signed.id, recipient: office.inbox });
  expect((await smtp.waitForMail(office.inbox, 2)).messageId).not.toBe(mail.messageId);
});

test('the bytes that a worker receives hold no price, no document and no hash to try prices against', async () => {
  const { office, worker, offer, sign, quote, id, quoteId } = await openRequest();
  const before = await worker.pull();
  const signed = await sign();
  await signed.upload();
  const received = JSON.stringify([before, signed.answer, await worker.pull()]);
  const ofOffice = JSON.stringify(await office.pull());

  const { pdfHash, contentHash } = await quote();
  const [{ salt }] = await office.rows(acceptanceRequest);
  expect(offer.quoteHash).toBe(hashOf({ salt, pdfHash }));
  expect(received).toContain(offer.quoteHash);
  const tables = ['"documents"', '"document_lines"', '"acceptances"', '"deliveries"'];
  for (const secret of [...QUOTE_SECRETS, ...tables, pdfHash, contentHash, salt, office.inbox]) {
    expect(ofOffice).toContain(secret);
    expect(received).not.toContain(secret);
  }

  const denied = { reason: 'access.denied' };
  await expect(worker.call(linkConfirmationPdf, { id: signed.id })).rejects.toMatchObject({ status: 403 });
  await expect(worker.run(requestAcceptance, { id: v7(), quoteId, salt: v7() })).rejects.toMatchObject(denied);
  await expect(worker.run(withdrawRequest, { id })).rejects.toMatchObject(denied);
  await expect(worker.run(noteAcceptance, { id: signed.id })).rejects.toMatchObject(denied);
});

test('a worker of another project neither gets the request nor can sign it', async () => {
  const { office, sign, quote } = await openRequest();
  const by = await addWorker(server, office);
  const { projectId } = await quoteFor(office, by, office.customerId);

  expect(await by.rows(acceptanceRequest)).toEqual([]);
  expect((await sign({ by })).refusal.reason).toBe('access.denied');
  expect((await sign({ by, projectId })).refusal.reason).toBe('access.denied');
  expect((await sign({ by, projectId, id: v7() })).refusal.reason).toBe('acceptance.noSuchQuote');
  expect(await quote()).toMatchObject({ status: 'issued' });
});

test.each([
  ['declined', 'declined', ({ decide }) => decide('declined')],
  ['accepted', 'accepted', ({ decide }) => decide('accepted')],
  ['withdrawn', 'issued', ({ office, id }) => office.run(withdrawRequest, { id })],
  ['expired', 'issued', () => void setClock(AFTER_MIDNIGHT)],
  ['altered', 'issued', ({ offer }) => ({ shown: { offer: { ...offer, withdrawal: null }, wantsEarlyStart: false } })],
])('a signature is kept, and the office is told “%s”, while the quote stays %s', async (caveat, status, meanwhile) => {
  setClock(BEFORE_MIDNIGHT);
  const request = await openRequest({}, { termDays: 0 });
  const { office, sign, quote } = request;
  const signed = await sign(await meanwhile(request));

  expect(await signed.upload()).toEqual({ state: 'stored' });
  expect(await office.rows(acceptance)).toMatchObject([{ id: signed.id, caveat, needsAttention: true }]);
  expect(await quote()).toMatchObject({ status });
  expect(await office.rows(delivery)).toEqual([]);
});

test('a signature given in time accepts the quote after it has expired, and a second one changes nothing', async () => {
  setClock(BEFORE_MIDNIGHT);
  const { office, sign, quote, decide } = await openRequest({}, { termDays: 0 });
  setClock(AFTER_MIDNIGHT);
  const first = await sign({ at: BEFORE_MIDNIGHT });
  expect(await quote()).toMatchObject({ status: 'accepted' });

  await decide('issued');
  await sign({ at: BEFORE_MIDNIGHT });
  expect((await office.rows(acceptance)).map(({ caveat }) => caveat).sort()).toEqual(['arrivedLate', 'repeated']);
  expect(await quote()).toMatchObject({ status: 'issued' });
  await first.upload();
  await server.jobsSettled();
  expect(await office.rows(delivery)).toMatchObject([{ state: 'failed', cause: 'quote.notAccepted' }]);
});

test('a business gets no withdrawal notice, and the office is told if nothing could be mailed', async () => {
  const { office, offer, sign } = await openRequest({ customer: { kind: 'business', email: null, language: 'en' } });
  const { id } = await sign();

  expect(offer.withdrawal).toBeNull();
  expect(await office.rows(acceptance)).toMatchObject([{ caveat: 'unmailed' }]);
  const { text } = await confirmationOf(office, id);
  expect(text).toMatch(/Order confirmation.*obligation to pay/);
  expect(text).not.toMatch(/withdraw/i);
});

test('the office’s own answer closes the request, and taking it back opens it again', async () => {
  const { office, worker, decide, quoteId } = await openRequest();
  await decide('declined');
  expect(await worker.rows(acceptanceRequest)).toMatchObject([{ status: 'answered' }]);
  await expect(askForSignature(office, quoteId)).rejects.toMatchObject({ reason: 'quote.alreadyDecided' });
  await decide('issued');
  expect(await worker.rows(acceptanceRequest)).toMatchObject([{ status: 'open' }]);
});

test('a request needs a quote with a project, and for a consumer the firm’s phone number', async () => {
  const { office, quoteId, projectId } = await openRequest();
  const refusalOf = (id) => askForSignature(office, id).catch(({ reason }) => reason);
  expect(await refusalOf((await office.issue(undefined, { kind: 'quote' })).id)).toBe('acceptance.noProject');
  expect(await refusalOf((await office.issue(undefined, { projectId })).id)).toBe('document.notAQuote');
  await office.patch(company, office.companyId, { phone: '' });
  expect(await refusalOf(quoteId)).toBe('acceptance.contactMissing');
});
