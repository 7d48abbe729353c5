import { expect, test } from 'vitest';
import { createFormats } from './format';

const german = createFormats({ language: 'de', country: 'DE', currency: 'EUR', timeZone: 'Europe/Berlin' });
const british = createFormats({ language: 'en', country: 'GB', currency: 'GBP', timeZone: 'Europe/London' });

test('numbers follow the language and the country', () => {
  expect([german.money('1234.5'), british.money('-1234.5')]).toEqual(['1.234,50\u00a0€', '-£1,234.50']);
  expect([german.quantity('1200.500'), german.price('0.4175'), german.price('7')]).toEqual([
    '1.200,5',
    '0,4175',
    '7,00',
  ]);
  expect([german.percent('9.975'), british.percent('20.0')]).toEqual(['9,975\u00a0%', '20%']);
  expect(german.editable('1200.5', 2)).toBe('1200,50');
});

test('money has the same decimal mark as the quantity beside it', () => {
  const mixed = createFormats({ language: 'en', country: 'DE', currency: 'EUR', timeZone: 'Europe/Berlin' });
  expect([mixed.money('-1234.5'), mixed.quantity('1234.5')]).toEqual([
    expect.stringMatching(/^-\D*1\.234,50/),
    '1.234,5',
  ]);
});

test('a number that no float can hold is printed exactly', () => {
  expect(british.amount('999999999999999999.99')).toBe('999,999,999,999,999,999.99');
  expect(british.price('123456789012.123457')).toBe('123,456,789,012.123457');
});

test('halves round away from zero, and zero has no sign', () => {
  expect(['1.005', '-1.005', '-0.004', '-0.5'].map(british.amount)).toEqual(['1.01', '-1.01', '0.00', '-0.50']);
});

test('a date is the same day in every zone', () => {
  const west = createFormats({ language: 'en', country: 'US', currency: 'USD', timeZone: 'Pacific/Honolulu' });
  expect([german.date('2021-01-05'), west.date('2021-01-05')]).toEqual(['05.01.2021', 'Jan 5, 2021']);
  expect(british.dateRange('2027-01-04', '2027-01-08')).toBe('4 Jan 2027 – 8 Jan 2027');
  expect(british.dateRange('2027-01-04', '2027-01-04')).toBe('4 Jan 2027');
});

test('a time is printed in the given zone, not the machine’s', () => {
  expect([german.time('2025-04-01T05:30:00Z'), british.time('2025-04-01T05:30:00Z')]).toEqual(['07:30', '06:30']);
  expect(german.dateTime('2026-12-31T23:30:00Z')).toBe('01.01.2027, 00:30');
});

test('a duration is hours and minutes', () => {
  expect([425, 0, -30].map(german.duration)).toEqual(['7:05\u00a0h', '0:00\u00a0h', '-0:30\u00a0h']);
});
