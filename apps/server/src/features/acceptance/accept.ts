import { type Acceptance, acceptance } from '@trades/domain/acceptance/acceptance';
import { acceptanceRequest, moveRequests } from '@trades/domain/acceptance/request';
import { signQuote } from '@trades/domain/acceptance/sign';
import { dateIn } from '@trades/domain/calendar/zone';
import { company } from '@trades/domain/company/company';
import { customer } from '@trades/domain/customers/customer';
import { requestDelivery } from '@trades/domain/deliveries/request';
import { decideQuote } from '@trades/domain/invoicing/decide-quote';
import { document, type IssuedDocument, isIssued } from '@trades/domain/invoicing/document';
import { hashOf } from '@trades/domain/invoicing/draft';
import { type Reader, refuse } from '@trades/kernel';
import { afterCommand, type ServerPart } from '@trades/sync/server';
import { v7 } from 'uuid';
import type * as z from 'zod';
import type { Jobs } from '../../platform/jobs';
import { queueWithFiles } from '../deliveries/await-files';
import { filesOfConfirmation } from './confirmation';

/** Why a signature cannot accept its quote by itself. */
async function obstacleTo(
  read: Reader,
  { id, shown }: z.output<typeof signQuote.input>,
  quote: IssuedDocument,
  signedOn: string,
): Promise<Acceptance['caveat']> {
  const request = await read.find(acceptanceRequest, id);
  if (request && (request.quoteId !== quote.id || hashOf(request.offer) !== hashOf(shown.offer))) return 'altered';
  if ((await read.list(acceptance, { quoteId: quote.id, requestId: id })).length > 0) return 'repeated';
  if (quote.status === 'accepted' || quote.status === 'declined') return quote.status;
  if (request?.status !== 'signed') return 'withdrawn';
  return signedOn > quote.dueDate ? 'expired' : null;
}

export const acceptPart = (jobs: Jobs): ServerPart =>
  afterCommand(signQuote, async (context, input) => {
    const { tx, actor, at, now } = context;
    const { id: requestId, quoteId, projectId, signatureId } = input;
    const quote = await tx.find(document, quoteId);
    if (quote?.kind !== 'quote' || quote.projectId !== projectId || !isIssued(quote)) refuse('acceptance.noSuchQuote');
    const { timeZone, mailReady } = await tx.get(company, actor.companyId);
    const record = (caveat: Acceptance['caveat']) =>
      tx.insert(acceptance, { id: signatureId, quoteId, requestId, caveat });

    const obstacle = await obstacleTo(tx, input, quote, dateIn(at, timeZone));
    if (obstacle) return record(obstacle);

    await tx.update(document, quoteId, { status: 'accepted' });
    const { email } = await tx.get(customer, quote.customerId);
    if (!email || !mailReady) return record('unmailed');
    const id = v7();
    await requestDelivery({ ...context, at: now }, { id, signatureId, recipient: email });
    await queueWithFiles(context, jobs, id, filesOfConfirmation);
    await record(dateIn(now, timeZone) > quote.dueDate ? 'arrivedLate' : null);
  });

/** The office's own answer takes the request off the crew's phones, and taking it back returns it. */
export const answerPart = afterCommand(decideQuote, ({ tx }, { id, status }) =>
  status === 'issued' ? moveRequests(tx, id, 'answered', 'open') : moveRequests(tx, id, 'open', 'answered'),
);
