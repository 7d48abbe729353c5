import {
  adminOnly,
  command,
  entity,
  field,
  initially,
  optional,
  type Row,
  refuse,
  type Transaction,
} from '@trades/kernel';
import * as z from 'zod';
import { dateIn } from '../calendar/zone';
import { company } from '../company/company';
import { asIssued, document } from '../invoicing/document';
import { offerOf, offerSchema } from './offer';

/** Asks a project's crew to have a quote signed, without showing them the quote. */
export const acceptanceRequest = entity('acceptance_requests', {
  fields: {
    projectId: field.ref('projects', 'archive'),
    quoteId: field.ref('documents', 'archive'),
    /** `answered`: the office has recorded the customer's answer itself. */
    status: initially('open', field.oneOf('open', 'signed', 'answered', 'withdrawn')),
    validUntil: field.date(),
    offer: field.json(offerSchema),
    /** Of the offer's `quoteHash`. */
    salt: adminOnly(optional(field.id())),
  },
  workerSees: { granted: 'projectId' },
  indexed: ['validUntil'],
});

export type AcceptanceRequest = Row<typeof acceptanceRequest>;
type Status = AcceptanceRequest['status'];

/** Two admins can each have asked, so a quote's requests move together. */
export async function moveRequests(tx: Transaction, quoteId: string, from: Status, to: Status): Promise<void> {
  for (const { id } of await tx.list(acceptanceRequest, { quoteId, status: from })) {
    await tx.update(acceptanceRequest, id, { status: to });
  }
}

export const requestAcceptance = command({
  name: 'acceptance.request',
  roles: ['admin'],
  input: z.object({ id: field.id().schema, quoteId: field.id().schema, salt: field.id().schema }),
  async run({ tx, actor, at }, input) {
    const quote = asIssued(await tx.get(document, input.quoteId));
    const firm = await tx.get(company, actor.companyId);
    if (quote.kind !== 'quote') refuse('document.notAQuote');
    if (quote.status !== 'issued') refuse('quote.alreadyDecided');
    if (dateIn(at, firm.timeZone) > quote.dueDate) refuse('acceptance.expired');
    await tx.insert(acceptanceRequest, {
      ...input,
      projectId: quote.projectId ?? refuse('acceptance.noProject'),
      validUntil: quote.dueDate,
      offer: offerOf(quote, firm, input.salt),
    });
  },
});

export const withdrawRequest = command({
  name: 'acceptance.withdrawRequest',
  roles: ['admin'],
  input: z.object({ id: field.id().schema }),
  async run({ tx }, { id }) {
    const { quoteId, status } = await tx.get(acceptanceRequest, id);
    if (status === 'signed') refuse('acceptance.alreadySigned');
    await moveRequests(tx, quoteId, 'open', 'withdrawn');
  },
});
