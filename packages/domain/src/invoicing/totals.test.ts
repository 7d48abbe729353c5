import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { draftOf, item, untaxed } from '../../../../tests/support/drafts';
import { computeTotals, sum } from './totals';

const totalsOf = (lines, more = {}) => computeTotals({ lines: draftOf(lines).lines, discountPercent: null, ...more });
const times = (count, lines) => Array(count).fill(lines).join(' ');

test.each([
  ['an area and two pieces', '10×25.00 2×40.00', '19', '330.00 62.70 392.70'],
  ['a line that ends in half a cent', '2.5×19.99', '0', '49.98 0.00 49.98'],
  ['a negative half cent', '-0.5×2.01', '0', '-1.01 0.00 -1.01'],
  ['VAT that ends in half a cent', '1×42.50', '19', '42.50 8.08 50.58'],
  ['VAT just above half a cent', '1×138.66', '19', '138.66 26.35 165.01'],
  ['a rate with three decimals', '1×140.00', '9.975', '140.00 13.97 153.97'],
  ['VAT once, not on each of three lines', times(3, '1×0.99'), '19', '2.97 0.56 3.53'],
  ['VAT once, not on each of two lines', '1×55.55 1×11.11', '23', '66.66 15.33 81.99'],
  ['a credit', '-1×317.50', '19', '-317.50 -60.33 -377.83'],
  ['lines rounded before they are added', times(6, '2×6.99 2×-2.097'), '19', '58.74 11.16 69.90'],
  ['net prices that came from gross ones', '1×66.55 1×27.69 1×37.14', '19', '131.38 24.96 156.34'],
  ['half an hour', '0.5×58.00', '19', '29.00 5.51 34.51'],
  ['a negative price', '1×-150.00', '19', '-150.00 -28.50 -178.50'],
  ['a fixed discount as a line', '3×45.00 1×-60.00', '21', '75.00 15.75 90.75'],
])('net, VAT and gross are right for %s', (_name, lines, taxPercent, expected) => {
  const { net, vat, gross } = totalsOf(lines.split(' ').map((line) => item(...line.split('×'), { taxPercent })));
  expect(`${net} ${vat} ${gross}`).toBe(expected);
});

test('a discount is taken from the rounded amount, and VAT from what is left', () => {
  expect(totalsOf([item('2.25', '64.22')], { discountPercent: '100' })).toMatchObject({
    discount: '144.50',
    gross: '0.00',
  });
  expect(totalsOf([item('2.25', '64.22', { discountPercent: '100' })]).lineTotals).toEqual(['0.00']);
  const totals = totalsOf([item('1', '57.48', { taxPercent: '21' })], { discountPercent: '10' });
  expect(totals).toMatchObject({ discount: '5.75', net: '51.73', vat: '10.86', gross: '62.59' });
});

test('a price per many units is divided before it is rounded', () => {
  const lines = [item('250', '4.175', { pricePer: '100' }), item('7', '10', { pricePer: '12' })];
  expect(totalsOf(lines).lineTotals).toEqual(['10.44', '5.83']);
});

test('each category and rate is one group, however the rate is spelled', () => {
  const totals = totalsOf([
    item('1', '12000', untaxed('Z')),
    item('1', '1000'),
    item('1', '500', { taxPercent: '19.0' }),
  ]);
  expect(totals.vatBreakdown).toMatchObject([
    { base: '12000.00', tax: '0.00' },
    { base: '1500.00', tax: '285.00' },
  ]);
  expect(totals.gross).toBe('13785.00');
});

test('headings, optional lines and lines without a price count for nothing', () => {
  const lines = [
    item('1', '5', { kind: 'heading' }),
    item('1', '7', { kind: 'optional' }),
    item('1', null),
    item('1', '1'),
  ];
  expect(totalsOf(lines)).toMatchObject({ lineTotals: [null, '7.00', null, '1.00'], net: '1.00' });
});

test('allowances, charges, a prepayment and a rounding lead to the amount due', () => {
  const lines = [item('1', '100', { adjustments: [{ kind: 'allowance', amount: '10' }] })];
  const adjustments = [
    { kind: 'charge', amount: '5', ...untaxed('E') },
    { kind: 'allowance', amount: '2', taxCategory: 'S', taxPercent: '19' },
  ];
  const totals = totalsOf(lines, { adjustments, prepaid: '50', rounding: '-0.02' });
  expect(totals).toMatchObject({ lineSum: '90.00', allowances: '2.00', charges: '5.00', vat: '16.72', due: '59.70' });
});

test('the printed parts always add up, and the opposite document cancels out', () => {
  const decimal = (places, min, max) => fc.integer({ min, max }).map((digits) => Big(`${digits}e-${places}`).toFixed());
  const line = fc.tuple(
    decimal(4, -1e6, 1e7),
    decimal(3, 0, 1e6),
    fc.record({ taxPercent: fc.constantFrom('19', '7', '5.5') }),
  );
  const property = fc.property(fc.array(line), decimal(2, 0, 1e4), (given, discountPercent) => {
    const lines = given.map((each) => item(...each));
    const totals = totalsOf(lines, { discountPercent });
    expect(sum(totals.vatBreakdown.map(({ discount }) => discount)).toFixed(2)).toBe(totals.discount);
    expect(sum(totals.lineTotals).minus(totals.discount).plus(totals.vat).toFixed(2)).toBe(totals.gross);
    expect(JSON.stringify(totals)).not.toContain('"-0.00"');
    const opposite = lines.map((each) => ({ ...each, quantity: Big(each.quantity).neg().toFixed() }));
    expect(sum([totals.gross, totalsOf(opposite, { discountPercent }).gross]).toFixed(2)).toBe('0.00');
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
