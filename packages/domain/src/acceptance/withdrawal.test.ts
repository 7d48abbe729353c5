import { expect, test } from 'vitest';
import { withdrawalEnd } from './withdrawal';

const HOLIDAYS = [
  { date: '2027-03-26', source: 'DE' },
  { date: '2027-03-29', source: 'DE' },
  { date: '2027-02-08', source: '' },
];

test.each([
  ['14 days later', '2027-01-07', '2027-01-21'],
  ['after a weekend', '2027-01-09', '2027-01-25'],
  ['after Easter', '2027-03-12', '2027-03-30'],
  ['on a day off that only the firm has', '2027-01-25', '2027-02-08'],
])('the withdrawal period ends %s', (_name, signedOn, end) => {
  expect(withdrawalEnd(signedOn, HOLIDAYS)).toBe(end);
});
