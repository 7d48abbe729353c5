import { command, field, type Reader, refuse } from '@trades/kernel';
import * as z from 'zod';
import { asIssued, document } from './document';

export async function checkUninvoiced(read: Reader, quoteId: string): Promise<void> {
  const [invoice] = await read.list(document, { quoteId });
  if (invoice) refuse('quote.alreadyInvoiced', { invoiceId: invoice.id });
}

/** Records the customer's answer. The status `issued` takes it back. */
export const decideQuote = command({
  name: 'quote.decide',
  roles: ['admin'],
  input: z.object({ id: field.id().schema, status: z.enum(['accepted', 'declined', 'issued']) }),
  async run({ tx }, { id, status }) {
    const quote = asIssued(await tx.get(document, id));
    if (quote.kind !== 'quote') refuse('document.notAQuote');
    if (quote.status === status) return;
    // One answer never replaces another, which its device may not have seen.
    if (quote.status !== 'issued' && status !== 'issued') refuse('quote.alreadyDecided');
    await checkUninvoiced(tx, id);
    await tx.update(document, id, { status });
  },
});
