import { command, field, refuse } from '@trades/kernel';
import Big from 'big.js';
import * as z from 'zod';
import { asIssued, document } from './document';
import { settlement } from './settlement';
import { balanceOf } from './state';

/** Money received, or with a negative amount, paid back. More than is owed stays as the customer's credit. */
export const recordPayment = command({
  name: 'invoice.recordPayment',
  roles: ['admin'],
  input: settlement.schema.pick({ id: true, documentId: true, amount: true, date: true, note: true }).extend({
    /** So that two people who read the same bank statement do not both book it. */
    balanceSeen: field.decimal(2).schema,
  }),
  async run({ tx }, { balanceSeen, ...payment }) {
    const invoice = asIssued(await tx.get(document, payment.documentId));
    if (invoice.kind === 'quote') refuse('document.notAnInvoice');
    const balance = balanceOf(invoice, await tx.list(settlement, { documentId: invoice.id }));
    if (!Big(balance).eq(balanceSeen)) refuse('settlement.balanceChanged');
    await tx.insert(settlement, { ...payment, kind: Big(payment.amount).lt(0) ? 'refund' : 'payment' });
  },
});

/** Undoes a mistaken row by its opposite, on the same date. */
export const reverseSettlement = command({
  name: 'invoice.reverseSettlement',
  roles: ['admin'],
  input: z.object({ id: field.id().schema, reversesId: field.id().schema }),
  async run({ tx }, { id, reversesId }) {
    const mistake = await tx.get(settlement, reversesId);
    const reversals = await tx.list(settlement, { reversesId });
    if (mistake.reversesId || reversals.length > 0) refuse('settlement.alreadyReversed');
    await tx.insert(settlement, { ...mistake, id, reversesId, amount: Big(mistake.amount).neg().toFixed(2), note: '' });
  },
});
