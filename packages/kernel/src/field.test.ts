import { expect, test } from 'vitest';
import { field } from './field';

const accepts = ({ schema }, value) => schema.safeParse(value).success;

test('text loses control characters and broken surrogates, and keeps lines and emoji', () => {
  expect(field.text(50).schema.parse(' MU\u0002MIMO\u0000\r\nKüche \ud83d🔌 ')).toBe('MUMIMO\nKüche 🔌');
});

test('a name of nothing but spaces is empty', () => {
  expect(accepts(field.name(10), ' \u0000 ')).toBe(false);
});

test.each(['0', '-0.5', '19.99', '25.00'])('%s is a decimal', (value) => {
  expect(accepts(field.decimal(2), value)).toBe(true);
});

test.each([19.99, '1,5', '1.234', '007', '-0.00', '1e3', '.5', ''])('%j is no decimal of two places', (value) => {
  expect(accepts(field.decimal(2), value)).toBe(false);
});

test('dates and instants have one spelling, and must exist', () => {
  expect(['2027-01-04', '2027-02-30', '0000-01-01'].map((value) => accepts(field.date(), value))).toEqual([
    true,
    false,
    false,
  ]);
  expect(accepts(field.instant(), '2027-01-04T07:00:00.000Z')).toBe(true);
  expect(accepts(field.instant(), '2027-01-04T07:00:00.000+01:00')).toBe(false);
});
