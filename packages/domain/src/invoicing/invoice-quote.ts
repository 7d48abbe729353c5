import { command, field, refuse } from '@trades/kernel';
import * as z from 'zod';
import { insertCopy } from './copy';
import { checkUninvoiced } from './decide-quote';
import { document } from './document';
import { documentLine } from './line';

/** Drafts the one invoice of an accepted quote. Deleting that draft frees the quote again. */
export const invoiceQuote = command({
  name: 'quote.invoice',
  roles: ['admin'],
  input: z.object({ id: field.id().schema, quoteId: field.id().schema }),
  async run({ tx }, { id, quoteId }) {
    const quote = await tx.get(document, quoteId);
    if (quote.status !== 'accepted') refuse('quote.notAccepted');
    await checkUninvoiced(tx, quoteId);
    // An optional line was no part of the sum that the customer accepted.
    const ordered = (await tx.list(documentLine, { documentId: quoteId })).filter(({ kind }) => kind !== 'optional');
    await insertCopy(tx, quote, ordered, { id, kind: 'invoice', quoteId });
  },
});
