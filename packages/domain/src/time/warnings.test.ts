import { expect, test } from 'vitest';
import { timeEntry } from './time-entry';
import { fromWallTimes } from './wall-times';
import { warningsOf } from './warnings';

const timeZone = 'Europe/Berlin';

function worked(span, breakMinutes = 0, { date = '2027-01-04', ...more } = {}) {
  const [start, end] = span.split('-');
  const times = fromWallTimes({ date, start, end }, timeZone);
  return { ...timeEntry.initial, id: span, userId: 'jonas', ...times, breakMinutes, ...more };
}

const nextDay = { date: '2027-01-05' };
const warned = (entries, country = 'DE') => [...warningsOf(entries, { country, timeZone }).values()].flat();
const kinds = (...given) => warned(...given).map(({ kind }) => kind);

test.each([
  ['DE', '07:00-13:00', 0, []],
  ['DE', '07:00-13:01', 0, ['shortBreak']],
  ['DE', '07:00-15:00', 29, ['shortBreak']],
  ['DE', '07:00-16:30', 30, []],
  ['DE', '07:00-16:31', 30, ['shortBreak']],
  ['DE', '07:00-17:00', 44, ['shortBreak']],
  ['DE', '07:00-17:45', 45, []],
  ['DE', '07:00-17:46', 45, ['longDay']],
  ['AT', '07:00-13:01', 0, ['shortBreak']],
  ['AT', '07:00-19:30', 30, []],
  ['AT', '07:00-19:31', 30, ['longDay']],
  ['GB', '07:00-15:00', 19, ['shortBreak']],
  ['GB', '07:00-20:00', 20, []],
  ['US', '07:00-22:00', 0, []],
])('in %s, %s with a break of %i minutes warns of %j', (country, span, breakMinutes, expected) => {
  expect(kinds([worked(span, breakMinutes)], country)).toEqual(expected);
});

test('a day’s entries add up, travel too, and the warning names its figures and its source', () => {
  expect(warned([worked('08:00-17:00', 30), worked('07:00-08:00', 0, { kind: 'travel' })])).toMatchObject([
    { kind: 'shortBreak', entryId: '08:00-17:00', minutes: 30, limit: 45, source: '§ 4 ArbZG' },
  ]);
});

test('a gap between entries is a break from 15 minutes on, and from 10 in Austria', () => {
  expect(kinds([worked('07:00-12:00', 15), worked('12:15-15:00')])).toEqual([]);
  const shortGap = [worked('07:00-12:00', 20), worked('12:14-15:00')];
  expect(warned(shortGap)).toMatchObject([{ kind: 'shortBreak', minutes: 20 }]);
  expect(kinds(shortGap, 'AT')).toEqual([]);
});

test('11 hours of rest are enough, and a minute less is not', () => {
  expect(kinds([worked('15:00-20:00'), worked('07:00-12:00', 0, nextDay)])).toEqual([]);
  expect(warned([worked('15:00-20:01'), worked('07:00-12:00', 0, nextDay)])).toMatchObject([
    { kind: 'shortRest', entryId: '07:00-12:00', minutes: 659 },
  ]);
});

test('the night in which the clocks go forward gives an hour less of rest', () => {
  const days = [worked('15:00-20:00', 0, { date: '2027-03-27' }), worked('07:00-12:00', 0, { date: '2027-03-28' })];
  expect(warned(days)).toMatchObject([{ kind: 'shortRest', minutes: 600 }]);
});

test('a change of job after midnight continues the night’s work', () => {
  expect(kinds([worked('22:00-01:00'), worked('01:00-06:00', 0, nextDay)])).toEqual(['shortBreak']);
  expect(kinds([worked('22:00-01:00'), worked('01:30-06:00', 0, nextDay)])).toEqual([]);
});

test('overlapping entries are both marked in any country, and their shared time counts once', () => {
  const entries = [worked('07:00-12:00'), worked('08:00-13:00')];
  const both = entries.map(({ id }) => ({ kind: 'overlap', entryId: id, minutes: 240 }));
  expect(warned(entries)).toEqual(both);
  expect(warned(entries, 'US')).toEqual(both);
});

test('neither a colleague’s hours nor rejected ones count', () => {
  const others = [worked('08:00-14:00', 0, { userId: 'emre' }), worked('09:00-19:00', 0, { status: 'rejected' })];
  expect(kinds([worked('07:00-12:00'), ...others])).toEqual([]);
});

test('hours are recorded in time until the end of the seventh day after the work', () => {
  expect(kinds([worked('07:00-12:00', 0, { recordedAt: '2027-01-11T22:59:00.000Z' })])).toEqual([]);
  expect(kinds([worked('07:00-12:00', 0, { recordedAt: '2027-01-11T23:00:00.000Z' })])).toEqual(['recordedLate']);
});
