import { expect, test } from 'vitest';
import { readDuration } from './spell-duration';

test('hours are read with minutes or as a decimal, and with a sign', () => {
  expect(['8', '7:30', '7,5', '7.75 h', '-0:15', '+120', '-0'].map(readDuration)).toEqual([
    480, 450, 450, 465, -15, 7200, 0,
  ]);
});

test.each(['', '7:5', '7:60', '1.234', 'eight'])('"%s" is no duration', (text) => {
  expect(readDuration(text)).toBeUndefined();
});
