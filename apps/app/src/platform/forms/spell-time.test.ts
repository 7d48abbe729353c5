import { expect, test } from 'vitest';
import { readTime, stepTime } from './spell-time';

test.each([
  ['7', '07:00'],
  ['16', '16:00'],
  ['130', '01:30'],
  ['730', '07:30'],
  ['1630', '16:30'],
  ['7:30', '07:30'],
  ['7.30', '07:30'],
  ['4:30 PM', '16:30'],
  ['12 am', '00:00'],
  ['7,5', undefined],
  ['760', undefined],
  ['25', undefined],
])('"%s" is read as %s', (text, time) => {
  expect(readTime(text)).toBe(time);
});

test('a step goes to the nearest quarter, and round midnight', () => {
  expect([stepTime('07:07', 1), stepTime('07:07', -1), stepTime('23:45', 1), stepTime('00:00', -1)]).toEqual([
    '07:15',
    '07:00',
    '00:00',
    '23:45',
  ]);
});
