import { command, entity, field, initially, optional, type Row } from '@trades/kernel';

/** What the server made of a signature under a quote. It has the signature's id. */
export const acceptance = entity('acceptances', {
  fields: {
    quoteId: field.ref('documents', 'archive'),
    requestId: field.id(),
    /** What the office must know. Only after `arrivedLate` and `unmailed` has the signature accepted the quote. */
    caveat: optional(
      field.oneOf('altered', 'repeated', 'accepted', 'declined', 'withdrawn', 'expired', 'unmailed', 'arrivedLate'),
    ),
    /** Until the office has noted it. */
    needsAttention: initially(true, field.bool()),
  },
  workerSees: 'none',
  indexed: ['needsAttention'],
});

export type Acceptance = Row<typeof acceptance>;

export const noteAcceptance = command({
  name: 'acceptance.note',
  roles: ['admin'],
  input: acceptance.schema.pick({ id: true }),
  run: ({ tx }, { id }) => tx.update(acceptance, id, { needsAttention: false }),
});
