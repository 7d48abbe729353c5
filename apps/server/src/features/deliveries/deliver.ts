import { domainToASCII } from 'node:url';
import { type Delivery, delivery, sameMailAs } from '@trades/domain/deliveries/delivery';
import type { Reader, Transaction } from '@trades/kernel';
import type { Services } from '../../platform/feature';
import { handleJob, type JobHandler } from '../../platform/jobs';
import { confirmationLetter } from '../acceptance/confirmation';
import { documentLetter } from '../invoicing/letter';
import { reportLetter } from '../reports/letter';
import { ATTEMPTS_MAX, DELIVER, type Letter, type Outcome, UNCONFIRMED } from './queue';

const STATES = { temporary: 'retrying', permanent: 'failed', unknown: 'unknown' } as const;

const subjectIdOf = ({ documentId, reportId, signatureId }: Delivery) =>
  (documentId ?? reportId ?? signatureId) as string;

/** Committed before the mail goes out, so that a crash cannot lead to a second copy. */
async function startAttempt(tx: Transaction, id: string, now: string): Promise<Delivery | undefined> {
  const { state, inFlight, attempts } = await tx.get(delivery, id);
  if (inFlight) await tx.update(delivery, id, { ...UNCONFIRMED, inFlight: false });
  if (inFlight || (state !== 'queued' && state !== 'retrying')) return undefined;
  await tx.update(delivery, id, { inFlight: true, attempts: attempts + 1, attemptedAt: now });
  return tx.get(delivery, id);
}

async function send(services: Services, companyId: string, mailing: Delivery): Promise<Outcome> {
  const { sync, mail, log } = services;
  const compose = mailing.reportId ? reportLetter : mailing.signatureId ? confirmationLetter : documentLetter;
  const letter = await compose(services, companyId, subjectIdOf(mailing), mailing.contentHash).catch((err): Outcome => {
    log.error({ err }, 'A PDF that is to be mailed is unreadable');
    return { state: 'retrying', cause: 'delivery.pdfUnreadable', answer: '' };
  });
  if ('state' in letter) return letter;

  const { from, subject, text, fileName, pdf } = letter;
  const result = await mail.sendAsCompany(companyId, {
    subject,
    text,
    fromName: from.name,
    to: mailing.recipient,
    replyTo: from.email ?? undefined,
    messageId: await messageIdOf(sync.read(companyId), mailing, letter),
    attachments: [{ filename: `${fileName}.pdf`, contentType: 'application/pdf', content: pdf }],
  });
  if (result.status === 'accepted') return { state: 'accepted', cause: null, answer: '' };
  return { state: STATES[result.status], cause: `mail.${result.cause}`, answer: result.answer };
}

/**
 * The same until a mail is known to have gone out. So a mailbox can drop the second copy of an
 * unconfirmed mail, and yet shows one that the customer asked for again, or a corrected report.
 */
async function messageIdOf(read: Reader, mailing: Delivery, { from }: Letter): Promise<string> {
  const earlier = await read.list(delivery, { ...sameMailAs(mailing), state: 'accepted' });
  const name = subjectIdOf(mailing) + (mailing.contentHash?.slice(0, 12) ?? '');
  return `<${name}.${earlier.length + 1}@${domainToASCII(from.email?.split('@')[1] ?? 'trades.invalid')}>`;
}

export const deliveryJob = (services: Services): JobHandler =>
  handleJob(DELIVER, async ({ companyId, id }) => {
    const { sync } = services;
    const mailing = await sync.write(companyId, ({ tx, now }) => startAttempt(tx, id, now));
    if (!mailing) return;
    const outcome = await send(services, companyId, mailing);
    const state = outcome.state === 'retrying' && mailing.attempts >= ATTEMPTS_MAX ? 'failed' : outcome.state;
    await sync.write(companyId, ({ tx }) => tx.update(delivery, id, { ...outcome, state, inFlight: false }));
    if (state === 'retrying') throw new Error(`The mail will be tried again: ${outcome.cause}`);
  });
