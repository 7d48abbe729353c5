import { entity, field, initially, isAdmin, optional, type Row, refuse } from '@trades/kernel';
import * as z from 'zod';

export const DOCUMENT_KINDS = ['quote', 'invoice', 'progress', 'final', 'cancellation'] as const;

export const percentField = field.decimal(3, { min: 0, max: 100 });

export function checkDraft({ status }: { status: string }): void {
  if (status !== 'draft') refuse('document.locked');
}

export const document = entity('documents', {
  fields: {
    kind: field.oneOf(...DOCUMENT_KINDS),
    /** `issuing` exists only on a device, until the server has drawn the number. */
    status: initially('draft', field.oneOf('draft', 'issuing', 'issued', 'accepted', 'declined')),
    customerId: field.ref('customers', 'archive'),
    projectId: optional(field.ref('projects', 'archive')),
    /** The issued documents that this one follows from, such as an invoice's quote. */
    earlierIds: initially([], field.json(z.array(field.id().schema).max(100))),
    title: field.text(200),
    intro: field.text(4000),
    notes: field.text(4000),
    supplyFrom: optional(field.date()),
    supplyTo: optional(field.date()),
    /** Days until an invoice is due or a quote expires. Empty means the customer's or the company's. */
    termDays: optional(field.int(0, 365)),
    discountPercent: optional(percentField),

    number: optional(field.name(40)),
    issueDate: optional(field.date()),
    dueDate: optional(field.date()),
    gross: optional(field.decimal(2)),
    snapshot: optional(field.json(z.looseObject({}))),
    pdfHash: optional(field.name(64)),
    xmlHash: optional(field.name(64)),
  },
  workerSees: 'none',
  together: [
    ['supplyFrom', 'supplyTo'],
    ['customerId', 'projectId'],
  ],
  edit: {
    fields: [
      'customerId',
      'projectId',
      'title',
      'intro',
      'notes',
      'supplyFrom',
      'supplyTo',
      'termDays',
      'discountPercent',
    ],
    createWith: ['kind'],
    deletable: true,
    allow: isAdmin,
    guard: checkDraft,
  },
});

export type Document = Row<typeof document>;
