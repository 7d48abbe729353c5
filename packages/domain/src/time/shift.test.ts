import { expect, test } from 'vitest';
import { dateIn, instantAt } from '../calendar/zone';
import { checkShift, totalMinutes, travelMinutes, workedMinutes } from './shift';

const shift = (startedAt, endedAt, breakMinutes = 0) => ({ startedAt, endedAt, breakMinutes });
const berlin = (date, time) => instantAt(date, time, 'Europe/Berlin');

test('a night shift is an hour shorter in spring and an hour longer in autumn', () => {
  expect(workedMinutes(shift(berlin('2027-03-27', '22:00'), berlin('2027-03-28', '06:00')))).toBe(7 * 60);
  expect(workedMinutes(shift(berlin('2027-10-30', '22:00'), berlin('2027-10-31', '06:00')))).toBe(9 * 60);
});

test.each([
  ['2020-03-29T01:49:00+01:00', '2020-03-29T03:15:00+02:00', 26, '2020-03-29'],
  ['2027-01-11T22:30:00+01:00', '2027-01-12T01:15:00+01:00', 165, '2027-01-11'],
])('%s to %s is %i minutes on %s', (start, end, minutes, date) => {
  expect(workedMinutes(shift(start, end))).toBe(minutes);
  expect(dateIn(start, 'Europe/Berlin')).toBe(date);
});

test('the minutes agree with the times that are shown', () => {
  expect(workedMinutes(shift('2027-01-04T07:00:59Z', '2027-01-04T09:00:01Z', 30))).toBe(90);
});

test('960 worked minutes are valid, and 961 or none are not', () => {
  const until = (time) => () => checkShift(shift('2027-01-04T05:00:00Z', `2027-01-04T${time}:00Z`, 30));
  expect(until('21:30')).not.toThrow();
  expect(until('21:31')).toThrow('time.tooLong');
  expect(until('05:30')).toThrow('time.tooShort');
});

test('sums leave out rejected hours, and name the travel among the rest', () => {
  const hour = (kind, status) => ({ ...shift('2027-01-04T07:00:00Z', '2027-01-04T08:00:00Z'), kind, status });
  const hours = [hour('work', 'approved'), hour('travel', 'submitted'), hour('travel', 'rejected')];
  expect([totalMinutes(hours), travelMinutes(hours)]).toEqual([120, 60]);
});
