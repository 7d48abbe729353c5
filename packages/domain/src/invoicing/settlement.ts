import { entity, field, optional, type Row, refuse } from '@trades/kernel';
import Big from 'big.js';

/** Something that settles part of an invoice. Rows are only ever added. */
export const settlement = entity('settlements', {
  fields: {
    documentId: field.ref('documents', 'archive'),
    kind: field.oneOf('payment', 'cash_discount', 'retention', 'withholding', 'write_off', 'refund'),
    /** What it takes off the balance, so a refund is negative. */
    amount: field.decimal(2),
    date: field.date(),
    note: field.text(500),
    /** The mistaken row that this one undoes. */
    reversesId: optional(field.ref('settlements', 'archive')),
  },
  workerSees: 'none',
  check({ amount }) {
    if (Big(amount).eq(0)) refuse('settlement.zero', { fields: ['amount'] });
  },
});

export type Settlement = Row<typeof settlement>;
