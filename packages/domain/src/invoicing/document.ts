import { entity, field, initially, isAdmin, optional, type Row, refuse } from '@trades/kernel';
import * as z from 'zod';
import { DOCUMENT_KINDS, headFields, WRITABLE_KINDS } from './fields';
import { snapshotSchema } from './snapshot';

export const hashField = field.format(z.hash('sha256'));

const written = {
  customerId: field.ref('customers', 'archive'),
  projectId: optional(field.ref('projects', 'archive')),
  ...headFields,
};

export function checkDraft({ status }: { status: string }): void {
  if (status !== 'draft') refuse('document.locked');
}

export const document = entity('documents', {
  fields: {
    kind: field.oneOf(...DOCUMENT_KINDS),
    /** `issuing` is stored only on a device, until the server has drawn the number. */
    status: initially('draft', field.oneOf('draft', 'issuing', 'issued', 'accepted', 'declined')),
    ...written,
    /** The accepted quote that this bills. */
    quoteId: optional(field.ref('documents', 'archive')),
    /** The invoices that this one deducts or cancels. */
    earlierIds: initially([], field.json(z.array(field.id().schema).max(100))),

    /** Of what the admin saw when issuing. */
    contentHash: optional(hashField),
    number: optional(field.name(40)),
    /** The counted part of the number. */
    serial: optional(field.int(1, 2 ** 31 - 1)),
    issueDate: optional(field.date()),
    /** An invoice's last day to be paid, or a quote's to be accepted. */
    dueDate: optional(field.date()),
    gross: optional(field.decimal(2)),
    snapshot: optional(field.json(snapshotSchema)),
    pdfHash: optional(hashField),
    xmlHash: optional(hashField),
  },
  workerSees: 'none',
  together: [
    ['supplyFrom', 'supplyTo'],
    ['customerId', 'projectId'],
  ],
  edit: {
    fields: Object.keys(written) as (keyof typeof written)[],
    createWith: ['kind'],
    deletable: true,
    allow: (actor, row) => isAdmin(actor) && WRITABLE_KINDS.some((kind) => kind === row.kind),
    guard: checkDraft,
  },
  check({ supplyFrom, supplyTo }) {
    if (supplyFrom && supplyTo && supplyTo < supplyFrom) refuse('document.endsBeforeStart', { fields: ['supplyTo'] });
  },
});

export type Document = Row<typeof document>;

type SetByIssuing = 'number' | 'issueDate' | 'dueDate' | 'gross' | 'snapshot' | 'pdfHash';
export type IssuedDocument = Document & { [Key in SetByIssuing]: NonNullable<Document[Key]> };

export const isIssued = (row: Document): row is IssuedDocument => row.number !== null;

export const asIssued = (row: Document): IssuedDocument => (isIssued(row) ? row : refuse('document.notIssued'));
