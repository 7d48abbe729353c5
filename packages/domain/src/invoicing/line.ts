import { entity, field, initially, isAdmin, optional, type Row } from '@trades/kernel';
import { quantityField, unitField } from '../measurements/units';
import { checkDraft, document, percentField } from './document';

/** Codes of UNTDID 5305: standard, zero rated, exempt, reverse charge, intra-EU, export, outside the scope. */
export const TAX_CATEGORIES = ['S', 'Z', 'E', 'AE', 'K', 'G', 'O'] as const;

const priceField = field.decimal(6, { min: -1e9, max: 1e9 });

const content = {
  kind: initially('item', field.oneOf('item', 'heading', 'text', 'optional')),
  sortKey: field.name(200),
  /** A position given from outside, such as a tender's. Empty means counted. */
  position: field.text(30),
  description: field.text(12_000),
  quantity: optional(quantityField),
  unit: unitField,
  /** Empty is not zero: issuing refuses it. */
  price: optional(priceField),
  pricePer: initially('1', field.decimal(4, { min: 0.0001 })),
  discountPercent: optional(percentField),
  taxCategory: field.oneOf(...TAX_CATEGORIES),
  taxPercent: percentField,
  labourPercent: optional(percentField),
  cost: optional(priceField),
};

export const documentLine = entity('document_lines', {
  fields: {
    documentId: field.ref('documents', 'cascade'),
    ...content,
    source: optional(field.oneOf('hours', 'quote_line', 'report_item', 'measurement_row')),
    /** Empty for hours: each of those entries points at this line instead. */
    sourceId: optional(field.id()),
  },
  workerSees: 'none',
  together: [
    ['quantity', 'unit'],
    ['price', 'pricePer'],
    ['taxCategory', 'taxPercent'],
  ],
  edit: {
    fields: Object.keys(content) as (keyof typeof content)[],
    createWith: ['documentId'],
    deletable: true,
    allow: isAdmin,
    guard: async (row, read) => checkDraft(await read.get(document, row.documentId)),
  },
});

export type DocumentLine = Row<typeof documentLine>;
