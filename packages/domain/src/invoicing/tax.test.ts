import { expect, test } from 'vitest';
import { checkTax, taxChoices, taxKey } from './tax';

const choices = (company, date = '2027-01-04') =>
  taxChoices({ country: 'DE', taxScheme: 'standard', vatPercent: '19.0', ...company }, date).map(taxKey);

test('a company chooses among its own rate, its country’s rates of that day, and the kinds of 0 %', () => {
  expect(choices({})).toEqual(['S 19', 'S 7', 'Z 0', 'AE 0']);
  expect(choices({}, '2020-08-01')).toContain('S 16');
  expect(choices({ country: 'AT', vatPercent: '20' })).toEqual(['S 20', 'S 13', 'S 10', 'AE 0']);
  expect(choices({ country: 'US', vatPercent: '0' })[0]).toBe('O 0');
});

test('a small business has no choice', () => {
  expect(choices({ taxScheme: 'small_business' })).toEqual(['E 0']);
});

test('only the standard category has a rate above zero', () => {
  expect(() => checkTax({ taxCategory: 'AE', taxPercent: '19' })).toThrow('line.rateWithoutVat');
});
