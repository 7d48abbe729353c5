import { field, refuse } from '@trades/kernel';
import * as z from 'zod';
import type { Company } from '../company/company';
import { addressFields, LANGUAGES } from '../company/contact';
import { hashField, type IssuedDocument } from '../invoicing/document';
import { hashOf } from '../invoicing/draft';
import { LINES_MAX } from '../invoicing/fields';
import { documentLine } from '../invoicing/line';
import { placeOf } from '../invoicing/print/parties';
import { WORDS as DOCUMENT_WORDS } from '../invoicing/words';
import { createFormats } from '../locale/format';
import { present } from '../locale/present';
import { unitLabel } from '../measurements/units';
import type { Signature } from '../signatures/signature';
import { withdrawalOf, withdrawalSchema } from './withdrawal';
import { WORDS } from './words';

// A signature carries its offer, and must fit into one push.
const OFFER_LENGTH_MAX = 250_000;

const text = field.text(1000).schema;

/** A quote as a crew may see it. Its intro, notes and lines of text are absent, since they may name amounts. */
export const offerSchema = z.object({
  language: z.enum(LANGUAGES),
  country: addressFields.country.schema,
  number: text,
  issueDate: field.date().schema,
  validUntil: field.date().schema,
  contractor: text,
  customer: text,
  title: text,
  lines: z
    .array(documentLine.schema.pick({ kind: true, position: true, description: true, quantity: true, unit: true }))
    .max(LINES_MAX),
  /** Of the issued PDF and a salt that only the office has. Without the salt, prices could be tried until one fits. */
  quoteHash: hashField.schema,
  statement: text,
  /** Only a consumer has the right. */
  withdrawal: withdrawalSchema.nullable(),
});
export type Offer = z.infer<typeof offerSchema>;

/** The `shown` of a signature under a quote. */
export const signedOffer = z.object({ offer: offerSchema, wantsEarlyStart: z.boolean() });
export type SignedOffer = z.infer<typeof signedOffer>;

/** `signQuote` has checked its shape. */
export const shownWith = ({ shown }: Signature) => shown as SignedOffer;

export function offerOf({ number, snapshot, pdfHash }: IssuedDocument, firm: Company, salt: string): Offer {
  const { language, buyer, seller } = snapshot;
  const words = WORDS[language];
  const isConsumer = buyer.kind === 'consumer';
  // Parsing drops all that the schema does not name.
  const offer = offerSchema.parse({
    language,
    country: buyer.country,
    number,
    issueDate: snapshot.issueDate,
    validUntil: snapshot.dueDate,
    contractor: [seller.name, ...placeOf(seller)].join(', '),
    customer: [buyer.name, ...placeOf(buyer)].join(', '),
    title: snapshot.title || (snapshot.project?.title ?? ''),
    // An optional line is no part of the order.
    lines: snapshot.lines.filter(({ kind }) => kind === 'item' || kind === 'heading'),
    quoteHash: hashOf({ salt, pdfHash }),
    statement: present(words.statement(number), isConsumer && words.byMail).join(' '),
    withdrawal: isConsumer ? withdrawalOf(firm, language) : null,
  });
  return JSON.stringify(offer).length > OFFER_LENGTH_MAX ? refuse('acceptance.tooLong') : offer;
}

/** An offer as finished strings, in its customer's language. */
export function wordOffer(offer: Offer, firm: Pick<Company, 'currency' | 'timeZone'>) {
  const { language, country } = offer;
  const words = { ...DOCUMENT_WORDS[language], ...WORDS[language] };
  const formats = createFormats({ ...firm, language, country });
  return {
    heading: `${words.kinds.quote} ${offer.number}`,
    facts: [
      { label: words.contractor, value: offer.contractor },
      { label: words.customer, value: offer.customer },
      { label: words.date, value: formats.date(offer.issueDate) },
      { label: words.validUntil, value: formats.date(offer.validUntil) },
    ],
    rows: offer.lines.map(({ kind, position, description, quantity, unit }, index) => ({
      id: String(index),
      isHeading: kind === 'heading',
      cells: {
        position,
        description,
        quantity: kind === 'item' && quantity ? `${formats.quantity(quantity)} ${unitLabel(unit, language)}` : '',
      },
    })),
  };
}

/** What the signer chose, in the words that they read. Empty for a customer who cannot withdraw. */
export function wordEarlyStart({ offer: { withdrawal, language }, wantsEarlyStart }: SignedOffer): string {
  if (!withdrawal) return '';
  return wantsEarlyStart ? withdrawal.earlyStart : WORDS[language].noEarlyStart;
}
