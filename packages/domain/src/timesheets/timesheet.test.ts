import fc from 'fast-check';
import { expect, test } from 'vitest';
import { absence } from '../absences/absence';
import { addDays } from '../calendar/dates';
import { instantAt } from '../calendar/zone';
import { timeEntry } from '../time/time-entry';
import { balanceOn } from './balance';
import { isRecordedLate, timesheetOf } from './timesheet';

const timeZone = 'Europe/Berlin';
const MONDAY = '2027-03-01';
const FULL_TIME = { id: 'a', validFrom: MONDAY, minutes: [480, 480, 480, 480, 480, 0, 0] };

function shift(date, minutes, { start = '07:00', ...more } = {}) {
  const startedAt = instantAt(date, start, timeZone);
  const endedAt = new Date(Date.parse(startedAt) + (minutes + 30) * 60_000).toISOString();
  return { ...timeEntry.initial, startedAt, endedAt, breakMinutes: 30, ...more };
}
const away = (type, more) => ({ ...absence.initial, type, status: 'approved', from: MONDAY, to: MONDAY, ...more });
const records = (more) => ({
  schedules: [FULL_TIME],
  absences: [],
  holidays: [],
  adjustments: [],
  entries: [],
  deletions: [],
  ...more,
});
const balance = (more, today = '2027-03-02') => balanceOn(records(more), today, { today, timeZone });

test('the balance is hours less target up to yesterday, with travel and without rejected hours', () => {
  const entries = [
    shift('2027-02-26', 480),
    shift(MONDAY, 480),
    shift(MONDAY, 45, { kind: 'travel' }),
    shift(MONDAY, 200, { status: 'rejected' }),
    shift('2027-03-02', 100),
  ];
  expect(balance({ entries })).toBe(45);
  expect(balance({ entries, schedules: [] })).toBeNull();
});

test.each([
  ['nothing', {}, -480],
  ['a holiday', { holidays: [{ date: MONDAY, dayOff: 'whole' }] }, 0],
  ['vacation on a holiday', { holidays: [{ date: MONDAY, dayOff: 'whole' }], absences: [away('vacation')] }, 0],
  ['work on a holiday', { holidays: [{ date: MONDAY, dayOff: 'whole' }], entries: [shift(MONDAY, 120)] }, 120],
  ['half a day off', { absences: [away('vacation', { halfFirstDay: true })], entries: [shift(MONDAY, 270)] }, 30],
  ['going home sick', { absences: [away('sick')], entries: [shift(MONDAY, 180)] }, 0],
  ['a mere request', { absences: [away('vacation', { status: 'requested' })] }, -480],
  ['another absence', { absences: [away('other')] }, 0],
  ['time off in lieu', { absences: [away('other', { inLieu: true })] }, -480],
])('a working day with %s moves the balance as it should', (_name, given, minutes) => {
  expect(balance(given)).toBe(minutes);
});

test('a new schedule leaves earlier days alone', () => {
  const schedules = [FULL_TIME, { id: 'b', validFrom: '2027-03-03', minutes: [60, 60, 60, 60, 60, 0, 0] }];
  expect(balance({ schedules }, '2027-03-08')).toBe(-2 * 480 - 3 * 60);
});

test('an opening balance replaces all before it, and a payout comes off', () => {
  const adjustments = [
    { id: 'a', kind: 'correction', date: '2027-03-02', minutes: 999 },
    { id: 'b', kind: 'opening', date: '2027-03-05', minutes: 600 },
    { id: 'c', kind: 'paid_out', date: '2027-03-06', minutes: 240 },
  ];
  expect(balance({ adjustments, entries: [shift('2027-03-05', 500)] }, '2027-03-06')).toBe(600 + 20 - 240);
});

test('a shift belongs to the day and month in which it starts, in the company’s zone', () => {
  const entries = [
    shift(MONDAY, 60, { start: '00:15' }),
    shift('2027-03-31', 450, { start: '22:00' }),
    shift('2027-04-01', 60, { start: '00:15' }),
  ];
  const { days, minutes } = timesheetOf(records({ entries }), '2027-03', { today: '2027-05-01', timeZone });
  expect([days[0].workedMinutes, days[30].workedMinutes, minutes.worked, minutes.target]).toEqual([
    60,
    450,
    510,
    23 * 480,
  ]);
});

test('a record is late from the eighth day after the work', () => {
  const late = (date, time) =>
    isRecordedLate(shift(MONDAY, 60, { recordedAt: instantAt(date, time, timeZone) }), timeZone);
  expect([late('2027-03-08', '23:59'), late('2027-03-09', '00:00')]).toEqual([false, true]);
});

test('whatever happened, what is brought forward, the days and the adjustments add up to the balance', () => {
  const date = fc.nat(80).map((days) => addDays('2027-02-20', days));
  const some = (each) => fc.array(each, { maxLength: 5 });
  const minutes = fc.integer({ min: 1, max: 600 });
  const given = fc.record({
    schedules: some(
      fc.record({ id: fc.uuid(), validFrom: date, minutes: fc.array(minutes, { minLength: 7, maxLength: 7 }) }),
    ),
    entries: some(fc.tuple(date, minutes).map((each) => shift(...each))),
    holidays: some(fc.record({ date, dayOff: fc.constantFrom('whole', 'half') })),
    absences: some(
      fc
        .tuple(fc.constantFrom('sick', 'vacation'), date)
        .map(([type, from]) => away(type, { from, to: addDays(from, 9) })),
    ),
    adjustments: some(fc.record({ id: fc.uuid(), date, minutes, kind: fc.constantFrom('opening', 'paid_out') })),
  });
  const addsUp = fc.property(given, date, (each, today) => {
    const sums = timesheetOf(records(each), '2027-04', { today, timeZone }).minutes;
    expect(sums.carried + sums.difference + sums.adjusted).toBe(sums.balance ?? 0);
  });
  fc.assert(addsUp, { seed: 4, numRuns: 150 });
});
