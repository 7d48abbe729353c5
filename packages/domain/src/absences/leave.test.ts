import { expect, test } from 'vitest';
import { absence, checkNoOverlap } from './absence';
import { workingDaysIn } from './day-plan';
import { leaveAccount, leftAfter } from './leave';

const away = (from, to, more = {}) => ({
  ...absence.initial,
  id: from + to + more.type,
  type: 'vacation',
  status: 'approved',
  from,
  to,
  ...more,
});
const entitled = (year, days, carriedDays = null) => ({ id: `${year}`, year, days, carriedDays });
const records = (more) => ({
  schedules: [],
  absences: [],
  holidays: [],
  entitlements: [entitled(2027, '30')],
  ...more,
});
const WEEK = away('2027-01-04', '2027-01-08');
const EPIPHANY = { date: '2027-01-06', dayOff: 'whole' };

test.each([
  ['whole', 4],
  ['half', 4.5],
  ['none', 5],
])('a week with a holiday whose day off is %s costs %s days', (dayOff, days) => {
  expect(workingDaysIn(records({ holidays: [{ ...EPIPHANY, dayOff }] }), { ...WEEK, to: '2027-01-10' })).toBe(days);
});

test('half days count half, also when one day is both first and last', () => {
  const halves = { halfFirstDay: true, halfLastDay: true };
  expect(workingDaysIn(records(), { ...WEEK, ...halves })).toBe(4);
  expect(workingDaysIn(records(), away('2027-01-04', '2027-01-04', halves))).toBe(0.5);
});

test('working days follow the schedule that held on each day', () => {
  const schedules = [
    { id: 'b', validFrom: '2027-01-11', minutes: [480, 0, 480, 0, 0, 0, 0] },
    { id: 'a', validFrom: '2026-01-01', minutes: [400, 400, 400, 400, 400, 400, 0] },
  ];
  expect(workingDaysIn(records({ schedules }), away('2027-01-04', '2027-01-17'))).toBe(6 + 2);
});

test('only approved, certified sickness gives leave days back', () => {
  const left = (sick) =>
    leaveAccount(records({ absences: [WEEK, away('2027-01-07', '2027-01-12', { type: 'sick', ...sick })] }), 2027).left;
  expect([left({}), left({ certified: true, status: 'requested' }), left({ certified: true })]).toEqual([25, 25, 27]);
});

test('carry-over never expires by itself, and leave over New Year is split between the years', () => {
  const given = records({
    entitlements: [entitled(2025, '22.4'), entitled(2027, '30')],
    absences: [away('2026-12-30', '2027-01-04')],
  });
  expect(leaveAccount(given, 2027)).toEqual({
    year: 2027,
    entitled: 30,
    carried: 42.8,
    taken: 2,
    requested: 0,
    left: 70.8,
  });
  expect(leaveAccount(given, 2024).left).toBeUndefined();
});

test('a stated carry-over replaces the computed one in its own year only', () => {
  const given = records({ entitlements: [entitled(2025, '30'), entitled(2027, '30', '0')] });
  expect([2027, 2028].map((year) => leaveAccount(given, year).carried)).toEqual([0, 30]);
});

test('requests are kept apart, rejections cost nothing, and no day counts twice', () => {
  const wanted = away('2027-01-07', '2027-01-12', { status: 'requested' });
  const given = records({
    absences: [wanted, WEEK, { ...WEEK, id: 'twin' }, away('2027-02-01', '2027-02-05', { status: 'rejected' })],
  });
  expect(leaveAccount(given, 2027)).toMatchObject({ taken: 5, requested: 2, left: 25 });
  expect([leftAfter(given, wanted), leftAfter(given, away('2027-03-01', '2027-03-01'))]).toEqual([23, 22]);
});

test('an overlap is refused, but not sickness on leave or the two halves of a day', () => {
  const held = [{ ...WEEK, halfLastDay: true }];
  for (const wanted of [
    away('2027-01-05', '2027-01-05'),
    away('2027-01-01', '2027-01-20'),
    away('2027-01-08', '2027-01-11'),
  ]) {
    expect(() => checkNoOverlap(wanted, held)).toThrow('absences.overlap');
  }
  for (const wanted of [
    WEEK,
    away('2027-01-05', '2027-01-06', { type: 'sick' }),
    away('2027-01-08', '2027-01-11', { halfFirstDay: true }),
  ]) {
    expect(() => checkNoOverlap(wanted, held)).not.toThrow();
  }
});
