import { expect, test } from 'vitest';
import { countryDefaults, vatRatesOn } from './country';

test('German VAT was lower for exactly the second half of 2020', () => {
  const dates = ['2020-06-30', '2020-07-01', '2020-12-31', '2021-01-01'];
  expect(dates.map((date) => vatRatesOn('DE', date).standard)).toEqual(['19', '16', '16', '19']);
});

test.each([
  ['DE', { currency: 'EUR', timeZone: 'Europe/Berlin', vatPercent: '19', invoicePrefix: 'RE' }],
  ['AT', { language: 'de', vatPercent: '20', quotePrefix: 'AN' }],
  ['GB', { currency: 'GBP', language: 'en', vatPercent: '20', invoicePrefix: 'INV' }],
  ['US', { paper: 'Letter', vatPercent: '0', quotePrefix: 'Q' }],
])('a new company in %s starts with its country’s settings', (country, expected) => {
  expect(countryDefaults(country, '2027-01-04')).toMatchObject(expected);
});
