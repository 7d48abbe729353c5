import { createHash } from 'node:crypto';
import { delivery } from '@trades/domain/deliveries/delivery';
import { assignNumber, issueAndSend } from '@trades/domain/invoicing/api';
import { sendDocument } from '@trades/domain/invoicing/send';
import { v7 } from 'uuid';
import { expect, test } from 'vitest';
import { openOffice, server, smtp } from '../../../../../tests/support/billing';
import { readPdf } from '../../../../../tests/support/pdf';

async function send(failures, changes) {
  const office = await openOffice(changes);
  smtp.failNext(...failures);
  const issued = await office.call(issueAndSend, await office.draft());
  await server.jobsSettled();
  const again = () => ({ id: v7(), documentId: issued.id, recipient: office.inbox });
  return {
    office,
    issued,
    again,
    mails: () => smtp.sentTo(office.inbox),
    deliveries: () => office.rows(delivery),
    resend: () => office.run(sendDocument, again()).then(server.jobsSettled),
  };
}

test('the customer gets the stored PDF, named after its number', async () => {
  const { issued, mails, deliveries } = await send([]);
  const [{ subject, text, attachments }] = mails();
  expect(subject).toBe('Rechnung RE-2025-0001 von Malerbetrieb Brandt');
  expect(text).toContain('392,70\u00a0€ ohne Abzug bis zum 17.03.2025');
  expect(attachments).toMatchObject([{ filename: 'RE-2025-0001.pdf', contentType: 'application/pdf' }]);
  expect(createHash('sha256').update(attachments[0].content).digest('hex')).toBe(issued.pdfHash);
  expect((await readPdf(attachments[0].content)).text).toMatch(/RE-2025-0001.*330,00.*62,70.*392,70/);
  expect(await deliveries()).toMatchObject([{ state: 'accepted', cause: null }]);
});

test('the mail is in the customer’s language, and a name cannot add a header', async () => {
  const { office, mails } = await send([], {
    customer: { language: 'en' },
    company: { name: 'Brandt\nBcc: other@brandt.example' },
  });
  expect(mails()).toMatchObject([
    { subject: expect.stringMatching(/^Invoice RE-2025-0001 from/), recipients: [office.inbox] },
  ]);
  expect(mails()[0].headers.has('bcc')).toBe(false);
});

test('a document that was numbered first is mailed once by a later send', async () => {
  const office = await openOffice();
  const draft = await office.draft();
  for (const endpoint of [assignNumber, issueAndSend, issueAndSend]) {
    expect((await office.call(endpoint, draft)).number).toBe('RE-2025-0001');
    await server.jobsSettled();
    expect(smtp.sentTo(office.inbox)).toHaveLength(endpoint === assignNumber ? 0 : 1);
  }
});

test('a passing failure shows its cause and is tried again, under the same number', async () => {
  const { mails, deliveries } = await send([421, 'dropBeforeBody']);
  expect(await deliveries()).toMatchObject([{ state: 'retrying', answer: '421 Try again later' }]);
  await server.retryJobs();
  expect(await deliveries()).toMatchObject([{ state: 'retrying', cause: 'mail.unreachable' }]);
  await server.retryJobs();
  expect(await deliveries()).toMatchObject([{ state: 'accepted', attempts: 3, cause: null }]);
  expect(mails()).toMatchObject([{ attachments: [{ filename: 'RE-2025-0001.pdf' }] }]);
});

test.each([
  ['a refused mailbox', [550]],
  ['ten passing failures', Array(10).fill(451)],
])('after %s the delivery has failed, and stays so', async (_name, failures) => {
  const { mails, deliveries } = await send(failures);
  for (const _failure of failures) await server.retryJobs();
  expect(await deliveries()).toMatchObject([
    { state: 'failed', cause: 'mail.recipientRefused', attempts: failures.length },
  ]);
  expect(mails()).toEqual([]);
});

test('a mail without an answer is unknown, and only a person resends it, under its Message-ID', async () => {
  const { mails, deliveries, resend } = await send(['dropAfterBody']);
  await server.retryJobs();
  expect(await deliveries()).toMatchObject([{ state: 'unknown', cause: 'mail.unconfirmed' }]);
  expect(mails()).toHaveLength(1);

  await resend();
  await resend();
  const [unconfirmed, confirmed, askedForAgain] = mails().map(({ messageId }) => messageId);
  expect(confirmed).toBe(unconfirmed);
  expect(askedForAgain).toMatch(/\.2@brandt\.example>$/);
});

test('an attempt that its server never finished becomes unknown, and is not repeated', async () => {
  const { office, issued, mails, deliveries } = await send([421]);
  await server.sync.write(office.companyId, ({ tx }) => tx.update(delivery, issued.delivery.id, { inFlight: true }));
  await server.retryJobs();
  expect(await deliveries()).toMatchObject([{ state: 'unknown', inFlight: false }]);
  expect(mails()).toEqual([]);
});

test('resending takes the place of a mail that waits for its retry', async () => {
  const { mails, resend } = await send([421]);
  await resend();
  await server.retryJobs();
  expect(mails()).toHaveLength(1);
});

test('a replayed resend mails nothing', async () => {
  const { office, again, mails, deliveries } = await send([]);
  await office.push([{ kind: 'command', name: sendDocument.name, input: again() }], { replay: true });
  await server.jobsSettled();
  expect((await deliveries()).map(({ state }) => state).sort()).toEqual(['accepted', 'unknown']);
  expect(mails()).toHaveLength(1);
});
