import Big from 'big.js';
import { present } from '../../locale/present';
import type { Snapshot } from '../snapshot';
import { taxKey } from '../tax';
import { taxNote } from '../tax-words';
import { hasPrice } from '../totals';
import { accountOf, addressOf, footerOf, placeOf } from './parties';
import { type Column, rowsOf } from './rows';
import { sumsOf } from './sums';
import { type Voice, voiceOf } from './voice';

export type Printable = ReturnType<typeof printableOf>;

/** A document as finished strings, in reading order. The PDF and the app's paper only place them. */
export function printableOf(snapshot: Snapshot) {
  const { kind, number, language, seller, project } = snapshot;
  const voice = voiceOf(snapshot);
  const { words } = voice;
  return {
    language,
    paper: seller.paper,
    /** Empty once the document is issued. */
    watermark: number ? '' : words.draft,
    sellerName: seller.name,
    senderLine: [seller.name, ...placeOf(seller)].join(' · '),
    address: addressOf(snapshot),
    info: infoOf(snapshot, voice),
    heading: present(words.kinds[kind], number).join(' '),
    title: snapshot.title,
    references: present(
      project && project.title !== snapshot.title && `${words.project}: ${project.title}`,
      project?.siteAddress && `${words.site}: ${project.siteAddress.replace(/\s*\n\s*/g, ', ')}`,
    ),
    intro: snapshot.intro,
    columns: columnsOf(snapshot, voice),
    rows: rowsOf(snapshot, voice),
    sums: sumsOf(snapshot, voice),
    taxNotes: present(...new Set(snapshot.lines.filter(hasPrice).map((line) => taxNote(seller, line, language)))),
    terms: termsOf(snapshot, voice),
    notes: snapshot.notes,
    smallPrint: present(
      kind !== 'quote' && seller.country === 'DE' && snapshot.buyer.kind === 'consumer' && words.keepTwoYears,
    ),
    footer: footerOf(snapshot, voice),
    legalFooter: seller.legalFooter,
  };
}

function infoOf(snapshot: Snapshot, { words, formats }: Voice): { label: string; value: string }[] {
  const { buyer, supplyFrom } = snapshot;
  const isQuote = snapshot.kind === 'quote';
  const supplyTo = snapshot.supplyTo ?? supplyFrom;
  const entry = (label: string, value: string | null | undefined) => value && { label, value };
  return present(
    entry(isQuote ? words.quoteNumber : words.invoiceNumber, snapshot.number ?? words.draft),
    entry(words.date, formats.date(snapshot.issueDate)),
    entry(
      supplyFrom === supplyTo ? words.supplyDate : words.supplyPeriod,
      supplyFrom && supplyTo && formats.dateRange(supplyFrom, supplyTo),
    ),
    entry(isQuote ? words.validUntil : words.dueDate, formats.date(snapshot.dueDate)),
    entry(words.quoteNumber, snapshot.quoteNumber),
    entry(words.customerNumber, snapshot.customerNumber?.toString()),
    entry(words.buyerReference, buyer.buyerReference),
    entry(words.buyerVatId, buyer.vatId),
  );
}

function columnsOf({ lines, seller }: Snapshot, { words }: Voice) {
  const isMixed = new Set(lines.filter(hasPrice).map(taxKey)).size > 1;
  const keys = present<Column>('position', 'description', 'quantity', 'unit', 'price', isMixed && 'tax', 'total');
  return keys.map((key) => ({
    key,
    label: key === 'total' ? `${words.columns.total} ${seller.currency}` : words.columns[key],
    align: ['position', 'description', 'unit'].includes(key) ? ('left' as const) : ('right' as const),
  }));
}

export function termsOf(
  { kind, number, seller, totals, dueDate, termDays }: Snapshot,
  { words, formats }: Voice,
): string[] {
  if (kind === 'quote') return [words.quoteTerms(formats.date(dueDate))];
  const due = Big(totals.due);
  const amount = formats.money(due.abs().toFixed());
  if (due.lte(0)) return [due.eq(0) ? words.nothingDue : words.credit(amount)];
  return present(
    termDays === 0 ? words.payNow(amount) : words.payBy(amount, formats.date(dueDate)),
    present(...accountOf(seller), number && `${words.reference}: ${number}`).join(' · '),
  );
}
