import { expect, test } from 'vitest';
import { draftOf, item, untaxed } from '../../../../../tests/support/drafts';
import { snapshotOf } from '../draft';
import { printableOf } from './printable';

const print = (lines, changes) => printableOf(snapshotOf(draftOf(lines, changes), '2027-01-25', 'RE-2027-0001'));
const sums = (printable) => printable.sums.map(({ label, value }) => `${label} ${value}`.replace(/\s/g, ' '));

test('a discount is shown for each rate, so that the sums can be followed', () => {
  const printable = print([item('1', '12000', untaxed('Z')), item('1', '1500')], {
    document: { discountPercent: '3' },
  });
  expect(sums(printable)).toEqual([
    'Zwischensumme 13.500,00 €',
    'Rabatt 3 % (USt. 0 %) -360,00 €',
    'Rabatt 3 % (USt. 19 %) -45,00 €',
    'Summe netto 13.095,00 €',
    'USt. 0 % auf 11.640,00 € 0,00 €',
    'USt. 19 % auf 1.455,00 € 276,45 €',
    'Gesamtbetrag 13.371,45 €',
  ]);
  expect(printable.columns.map(({ key }) => key)).toContain('tax');
  expect(printable.taxNotes).toEqual([expect.stringContaining('§ 12 Abs. 3 UStG')]);
});

test.each([
  ['E', { company: { taxScheme: 'small_business' } }, 'Steuerbefreiung für Kleinunternehmer nach § 19 UStG'],
  ['AE', {}, 'Steuerschuldnerschaft des Leistungsempfängers'],
  ['AE', { customer: { language: 'en' } }, 'Steuerschuldnerschaft des Leistungsempfängers'],
  ['AE', { company: { country: 'GB', language: 'en' } }, 'Reverse charge: VAT Act 1994 Section 55A applies'],
])('category %s prints its legal words and no VAT', (category, changes, words) => {
  const printable = print([item('1', '100', untaxed(category)), item('1', '5', untaxed(category))], changes);
  expect(printable.taxNotes).toEqual([expect.stringContaining(words)]);
  expect(printable.sums).toHaveLength(1);
});

test('only a German invoice to a private customer says to keep it for two years', () => {
  expect(print().smallPrint).toEqual([expect.stringContaining('zwei Jahre')]);
  for (const changes of [
    { customer: { kind: 'business' } },
    { document: { kind: 'quote' } },
    { company: { country: 'AT' } },
  ]) {
    expect(print(undefined, changes).smallPrint).toEqual([]);
  }
});

test('a document speaks its customer’s language, and keeps their payment term', () => {
  const customer = { language: 'en', country: 'GB', postcode: 'LS1 4AP', city: 'Leeds', paymentDays: 30 };
  expect(print([item('1000', '2.5')], { customer })).toMatchObject({
    heading: 'Invoice RE-2027-0001',
    address: ['Anna Huber', 'Altweg 1', 'Leeds LS1 4AP', 'UNITED KINGDOM'],
    terms: ['Please pay €2,975.00 by 24 Feb 2027.', 'IBAN DE89 3704 0044 0532 0130 00 · Reference: RE-2027-0001'],
  });
});

test('a line’s cost is not frozen into what the customer gets', () => {
  expect(JSON.stringify(snapshotOf(draftOf([item('1', '9', { cost: '4.4321' })]), '2027-01-25'))).not.toContain(
    '4.4321',
  );
});
