import { company } from '@trades/domain/company/company';
import { customer } from '@trades/domain/customers/customer';
import { document } from '@trades/domain/invoicing/document';
import { documentLine } from '@trades/domain/invoicing/line';
import { v7 } from 'uuid';

export const HOUSE_OWNER = {
  name: 'Anna Huber',
  street: 'Altweg 1',
  postcode: '85356',
  city: 'Freising',
  country: 'DE',
};

export const LETTERHEAD = {
  street: 'Lindenstraße 12',
  postcode: '50674',
  city: 'Köln',
  taxNumber: '214/5678/9012',
  vatPercent: '19',
};

export const item = (quantity, price, more = {}) => ({
  description: 'Wand streichen',
  quantity,
  unit: 'MTK',
  price,
  taxCategory: 'S',
  taxPercent: '19',
  ...more,
});

export const untaxed = (taxCategory) => ({ taxCategory, taxPercent: '0' });

/** A lawful German invoice to a private customer, in memory, with `changes` to any of its rows. */
export const draftOf = (lines = [item('10', '25.00')], changes = {}) => ({
  document: { ...document.initial, id: v7(), kind: 'invoice', supplyFrom: '2027-01-04', ...changes.document },
  lines: lines.map((line) => ({ ...documentLine.initial, id: v7(), sortKey: 'a0', ...line })),
  company: {
    ...company.initial,
    ...LETTERHEAD,
    name: 'Malerbetrieb Brandt',
    trades: ['painter'],
    country: 'DE',
    language: 'de',
    currency: 'EUR',
    timeZone: 'Europe/Berlin',
    iban: 'DE89370400440532013000',
    ...changes.company,
  },
  customer: { ...customer.initial, ...HOUSE_OWNER, ...changes.customer },
});
