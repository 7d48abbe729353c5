import { expect, test } from 'vitest';
import { dateSpelling } from './spell-date';

test.each([
  ['de-DE', '7.1.2027', '2027-01-07'],
  ['de-DE', '7.1.', '2030-01-07'],
  ['de-DE', '7,1,27', '2027-01-07'],
  ['de-DE', '070127', '2027-01-07'],
  ['de-DE', '2027-01-07', '2027-01-07'],
  ['en-GB', '1/2/27', '2027-02-01'],
  ['en-US', '1/2/27', '2027-01-02'],
  ['de-DE', '29.2.2027', undefined],
  ['de-DE', '7.1.202', undefined],
  ['de-DE', 'morgen', undefined],
])('in %s, "%s" is read as %s', (locale, text, date) => {
  expect(dateSpelling(locale).read(text, 2030)).toBe(date);
});

test.each(['de-DE', 'de-CH', 'en-DE', 'en-GB', 'en-US', 'en-CA', 'en-ZA'])('%s reads back what it writes', (locale) => {
  const { read, write } = dateSpelling(locale);
  expect(read(write('2027-03-04'), 2030)).toBe('2027-03-04');
});
