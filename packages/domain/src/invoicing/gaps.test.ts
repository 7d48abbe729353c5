import { expect, test } from 'vitest';
import { draftOf, item, untaxed } from '../../../../tests/support/drafts';
import { gapsIn } from './gaps';

const codes = (lines, changes, byMail = false) => gapsIn(draftOf(lines, changes), { byMail }).map(({ code }) => code);
const austrian = { country: 'AT', vatId: 'ATU12345678' };
const business = { kind: 'business' };
const reversed = [item('1', '1', untaxed('AE'))];

test.each([
  ['a complete invoice', undefined, {}, []],
  [
    'half addresses',
    undefined,
    { company: { street: '' }, customer: { postcode: '', city: '' } },
    ['company.street', 'customer.postcode', 'customer.city'],
  ],
  ['no tax number', undefined, { company: { taxNumber: '' } }, ['company.taxNumber']],
  ['a VAT ID in place of a tax number', undefined, { company: { taxNumber: '', vatId: 'DE123456789' } }, []],
  ['no date of supply', undefined, { document: { supplyFrom: null } }, ['document.supplyFrom']],
  [
    'a quote with neither',
    undefined,
    { document: { kind: 'quote', supplyFrom: null }, company: { taxNumber: '' } },
    [],
  ],
  [
    'a GmbH without its register details',
    undefined,
    { company: { legalForm: 'registered' } },
    ['company.registeredSeat', 'company.registerCourt', 'company.registerNumber', 'company.directors'],
  ],
  ['a British firm without a VAT number', undefined, { company: { country: 'GB' } }, ['company.vatId']],
  [
    '10,000.00 to an Austrian business',
    [item('1', '8333.33', { taxPercent: '20' })],
    { company: austrian, customer: business },
    [],
  ],
  [
    'a cent more',
    [item('1', '8333.34', { taxPercent: '20' })],
    { company: austrian, customer: business },
    ['customer.vatId'],
  ],
  ['reverse charge to a business', reversed, { customer: business }, []],
  ['reverse charge to a private customer', reversed, {}, ['customer.kind']],
  ['VAT from a small business', undefined, { company: { taxScheme: 'small_business' } }, ['line.taxCategory']],
  ['the exemption of a firm that has outgrown it', [item('1', '1', untaxed('E'))], {}, ['line.taxCategory']],
  ['0 % without a reason', [item('1', '1', untaxed('S'))], {}, ['line.taxCategory']],
  ['only an optional line', [item('1', '1', { kind: 'optional' })], {}, ['document.lines']],
  ['a price of zero', [item('1', '0')], {}, []],
  ['a total that cannot be stored', [item('1000000000', '1000000')], {}, ['document.gross']],
])('the gaps are named for %s', (_name, lines, changes, expected) => {
  expect(codes(lines, changes)).toEqual(expected);
});

test('an empty price or quantity is named with its position', () => {
  const lines = [
    item(null, null, { kind: 'heading' }),
    item('1', null),
    item(null, null, { kind: 'text' }),
    item(null, '1'),
  ];
  const gaps = gapsIn(draftOf(lines), { byMail: false });
  expect(gaps.map(({ code, line }) => `${code} ${line.position}`)).toEqual(['line.price 1.1', 'line.quantity 1.2']);
});

test('mailing also needs a mail server and an address', () => {
  expect(codes(undefined, {}, true)).toEqual(['company.mailReady', 'customer.email']);
});
