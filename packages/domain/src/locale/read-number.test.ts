import { field } from '@trades/kernel';
import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFormats } from './format';
import { readNumber } from './read-number';

test.each(
  Object.entries({
    '1,5': '1.5',
    '1.5': '1.5',
    '123,00': '123.00',
    '12.50': '12.50',
    '19.99': '19.99',
    '1.234,56': '1234.56',
    '1,234.56': '1234.56',
    '1.234.567': '1234567',
    '1\u202f234,5': '1234.5',
    'CHF 1’234.50': '1234.50',
    ' 12,50 € ': '12.50',
    '-£3': '-3',
    '€ -3': '-3',
    '−0,125': '-0.125',
    '1234.567': '1234.567',
    '45,- €': '45',
    '19 %': '19',
    ',5': '0.5',
    '7,': '7',
    '007': '7',
    '-0,00': '0.00',
  }),
)('“%s” is %s in any locale', (typed, value) => {
  for (const locale of ['de-DE', 'en-GB']) expect(readNumber(typed, locale)).toEqual({ value, ambiguous: false });
});

test('a mark before three digits is read by the locale, and flagged', () => {
  expect(readNumber('1.234', 'de-DE')).toEqual({ value: '1234', ambiguous: true });
  expect(readNumber('1,234', 'de-DE')).toEqual({ value: '1.234', ambiguous: true });
  expect(readNumber('1.234', 'en-GB')).toEqual({ value: '1.234', ambiguous: true });
});

test.each(['', '-', '€', ',', 'abc', '1e3', '1,2,3', '12.34,5', '1.234.56', '1 5', '--1', '1-2', '3 m'])(
  '“%s” is no number',
  (typed) => expect(readNumber(typed, 'de-DE')).toBeUndefined(),
);

test('whatever is shown reads back as the same number, in a spelling that a field accepts', () => {
  const { schema } = field.decimal(6);
  const places = [
    ['de', 'DE'],
    ['de', 'AT'],
    ['de', 'CH'],
    ['en', 'GB'],
    ['en', 'DE'],
  ].map(([language, country]) => createFormats({ language, country, currency: 'EUR', timeZone: 'UTC' }));
  const property = fc.property(fc.integer(), fc.nat(6), fc.constantFrom(...places), (digits, shift, formats) => {
    const value = Big(`${digits}e-${shift}`).toFixed();
    for (const shown of [formats.quantity(value), formats.editable(value)]) {
      expect(schema.parse(readNumber(shown, formats.locale).value)).toBe(value);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
