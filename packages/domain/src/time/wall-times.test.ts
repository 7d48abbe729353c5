import { expect, test } from 'vitest';
import { workedMinutes } from './shift';
import { fromWallTimes, toWallTimes } from './wall-times';

const ZONE = 'Europe/Berlin';

test.each([
  ['2027-01-11', 480],
  ['2027-03-27', 420],
  ['2027-10-30', 540],
])('22:00 to 06:00 from %s ends on the next day, after %i minutes', (date, minutes) => {
  const times = fromWallTimes({ date, start: '22:00', end: '06:00' }, ZONE);
  expect(workedMinutes({ ...times, breakMinutes: 0 })).toBe(minutes);
});

test('an untouched end keeps its instant in the hour that the wall shows twice', () => {
  const before = { startedAt: '2027-10-30T20:00:00.000Z', endedAt: '2027-10-31T01:30:41.000Z' };
  expect(fromWallTimes({ ...toWallTimes(before, ZONE), start: '21:00' }, ZONE, before)).toEqual({
    startedAt: '2027-10-30T19:00:00.000Z',
    endedAt: before.endedAt,
  });
});

test('half an hour from 02:45 to the second 02:15 does not grow to a day when it is saved again', () => {
  const before = { startedAt: '2027-10-31T00:45:00.000Z', endedAt: '2027-10-31T01:15:00.000Z' };
  expect(fromWallTimes(toWallTimes(before, ZONE), ZONE, before)).toEqual(before);
});

test('another date moves both times', () => {
  const before = { startedAt: '2027-01-04T06:00:00.000Z', endedAt: '2027-01-04T15:00:00.000Z' };
  expect(fromWallTimes({ ...toWallTimes(before, ZONE), date: '2027-04-05' }, ZONE, before)).toEqual({
    startedAt: '2027-04-05T05:00:00.000Z',
    endedAt: '2027-04-05T14:00:00.000Z',
  });
});
