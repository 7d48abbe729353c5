import * as z from 'zod';
import { addDays } from '../calendar/dates';
import { company } from '../company/company';
import { LANGUAGES } from '../company/contact';
import { customer } from '../customers/customer';
import { DOCUMENT_KINDS, lineFields, TAX_CATEGORIES } from './fields';
import { adjustment, computeTotals, totalsSchema } from './totals';

const text = z.string();
const decimal = z.string();
const date = z.iso.date();
const tax = { taxCategory: z.enum(TAX_CATEGORIES), taxPercent: decimal };
const party = {
  name: true,
  street: true,
  postcode: true,
  city: true,
  country: true,
  email: true,
  vatId: true,
} as const;

/** All that a document says, short of what the server adds. Parsing drops the rest, such as a line's cost. */
export const contentSchema = z.object({
  kind: z.enum(DOCUMENT_KINDS),
  language: z.enum(LANGUAGES),
  seller: company.schema.pick({
    ...party,
    phone: true,
    website: true,
    currency: true,
    paper: true,
    taxScheme: true,
    taxNumber: true,
    bankName: true,
    iban: true,
    bic: true,
    legalForm: true,
    registeredSeat: true,
    registerCourt: true,
    registerNumber: true,
    directors: true,
    legalFooter: true,
  }),
  buyer: customer.schema.pick({ ...party, kind: true, contactName: true, buyerReference: true }),
  project: z.object({ title: text, siteAddress: text }).nullable(),
  title: text,
  intro: text,
  notes: text,
  supplyFrom: date.nullable(),
  supplyTo: date.nullable(),
  termDays: z.int(),
  lines: z.array(
    z.object({
      id: z.uuid(),
      kind: lineFields.kind.schema,
      position: text,
      description: text,
      quantity: decimal.nullable(),
      unit: text,
      price: decimal.nullable(),
      pricePer: decimal,
      discountPercent: decimal.nullable(),
      adjustments: z.array(adjustment).optional(),
      ...tax,
      labourPercent: decimal.nullable(),
    }),
  ),
  discountPercent: decimal.nullable(),
  adjustments: z.array(adjustment.extend(tax)).optional(),
  prepaid: decimal.optional(),
  rounding: decimal.optional(),
});
export type Content = z.infer<typeof contentSchema>;

/** What a device may not know yet when it issues. */
const stampSchema = z.object({
  /** Empty for a draft. */
  number: text.nullable(),
  issueDate: date,
  customerNumber: z.int().nullable(),
  quoteNumber: text.nullable(),
  logoHash: text.nullable(),
});

export const snapshotSchema = z.object({
  /** Issued snapshots are never rewritten, so a change that old ones would not fit needs a new format. */
  format: z.literal(1),
  ...contentSchema.shape,
  ...stampSchema.shape,
  dueDate: date,
  totals: totalsSchema,
});
export type Snapshot = z.infer<typeof snapshotSchema>;

export function freeze(content: Content, stamp: z.infer<typeof stampSchema>): Snapshot {
  const dueDate = addDays(stamp.issueDate, content.termDays);
  return { format: 1, ...content, ...stamp, dueDate, totals: computeTotals(content) };
}
