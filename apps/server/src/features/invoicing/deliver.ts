import { domainToASCII } from 'node:url';
import { type Delivery, delivery } from '@trades/domain/invoicing/delivery';
import { asIssued, document } from '@trades/domain/invoicing/document';
import { coverMailOf } from '@trades/domain/invoicing/print/cover-mail';
import type { Snapshot } from '@trades/domain/invoicing/snapshot';
import type { Reader, Transaction } from '@trades/kernel';
import type { ServerContext } from '@trades/sync/server';
import * as z from 'zod';
import type { Services } from '../../platform/feature';
import { handleJob, type JobHandler, type Jobs } from '../../platform/jobs';

const ATTEMPTS_MAX = 10;

const DELIVER = {
  name: 'deliver-document',
  data: z.object({ companyId: z.string(), id: z.string() }),
  // More than the attempts, so that a run is left to report a last attempt that was cut off.
  retries: ATTEMPTS_MAX + 5,
  retryDelaySeconds: 60,
  timeoutSeconds: 300,
};

type Outcome = Pick<Delivery, 'state' | 'cause' | 'answer'>;

const UNCONFIRMED: Outcome = { state: 'unknown', cause: 'mail.unconfirmed', answer: '' };
const STATES = { temporary: 'retrying', permanent: 'failed', unknown: 'unknown' } as const;

export async function queueDelivery({ tx, db, actor, replay }: ServerContext, jobs: Jobs, id: string): Promise<void> {
  // A repeated command adds no mailing.
  if ((await tx.find(delivery, id))?.attempts !== 0) return;
  if (replay) await tx.update(delivery, id, UNCONFIRMED);
  else await jobs.enqueue(db, DELIVER, { companyId: actor.companyId, id });
}

/** Committed before the mail goes out, so that a crash cannot lead to a second copy. */
async function startAttempt(tx: Transaction, id: string, now: string): Promise<Delivery | undefined> {
  const { state, inFlight, attempts } = await tx.get(delivery, id);
  if (inFlight) await tx.update(delivery, id, { ...UNCONFIRMED, inFlight: false });
  if (inFlight || (state !== 'queued' && state !== 'retrying')) return undefined;
  await tx.update(delivery, id, { inFlight: true, attempts: attempts + 1, attemptedAt: now });
  return tx.get(delivery, id);
}

async function send({ sync, files, mail, log }: Services, companyId: string, mailing: Delivery): Promise<Outcome> {
  const { number, snapshot, pdfHash } = asIssued(await sync.read(companyId).get(document, mailing.documentId));
  const content = await files.get(companyId, pdfHash).catch((err) => log.error({ err }, 'An issued PDF is unreadable'));
  if (!content) return { state: 'retrying', cause: 'delivery.pdfUnreadable', answer: '' };

  const result = await mail.sendAsCompany(companyId, {
    ...coverMailOf(snapshot),
    fromName: snapshot.seller.name,
    to: mailing.recipient,
    replyTo: snapshot.seller.email ?? undefined,
    messageId: await messageIdOf(sync.read(companyId), mailing, snapshot),
    attachments: [{ filename: `${number}.pdf`, contentType: 'application/pdf', content }],
  });
  if (result.status === 'accepted') return { state: 'accepted', cause: null, answer: '' };
  return { state: STATES[result.status], cause: `mail.${result.cause}`, answer: result.answer };
}

/**
 * The same until a mail is known to have gone out. So a mailbox can drop the second copy of an
 * unconfirmed mail, and yet shows one that the customer asked for again.
 */
async function messageIdOf(read: Reader, { documentId, recipient }: Delivery, { seller }: Snapshot): Promise<string> {
  const earlier = await read.list(delivery, { documentId, recipient, state: 'accepted' });
  return `<${documentId}.${earlier.length + 1}@${domainToASCII(seller.email?.split('@')[1] ?? 'trades.invalid')}>`;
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
