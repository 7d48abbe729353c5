import { field, initially, optional } from '@trades/kernel';
import { generateKeyBetween } from 'fractional-indexing';
import * as z from 'zod';
import { quantityField, unitField } from '../measurements/units';

export const DOCUMENT_KINDS = ['quote', 'invoice', 'progress', 'final', 'cancellation'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

/** The kinds that a person starts from nothing, or by a copy. */
export const WRITABLE_KINDS = ['quote', 'invoice'] as const;

/** Codes of UNTDID 5305: standard, zero rated, exempt, reverse charge, intra-EU, export, outside the scope. */
export const TAX_CATEGORIES = ['S', 'Z', 'E', 'AE', 'K', 'G', 'O'] as const;
export type TaxCategory = (typeof TAX_CATEGORIES)[number];

export const LINES_MAX = 2000;

const percentField = field.decimal(3, { min: 0, max: 100 });
const priceField = field.decimal(6, { min: -1e9, max: 1e9 });

// One malformed key from an API client would keep the editor from placing a line beside it.
function isSortKey(key: string): boolean {
  try {
    return /^[0-9A-Za-z]+$/.test(key) && generateKeyBetween(key, null) > key;
  } catch {
    return false;
  }
}

/** What a person writes on a document, which its snapshot then freezes. */
export const headFields = {
  title: field.text(200),
  intro: field.text(4000),
  notes: field.text(4000),
  supplyFrom: optional(field.date()),
  /** Empty for work done on one day. */
  supplyTo: optional(field.date()),
  /** Days until an invoice is due or a quote expires. Empty means the customer's or the company's. */
  termDays: optional(field.int(0, 365)),
  discountPercent: optional(percentField),
};

export const lineFields = {
  kind: initially('item', field.oneOf('item', 'heading', 'text', 'optional')),
  sortKey: field.format(z.string().max(200).refine(isSortKey)),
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
