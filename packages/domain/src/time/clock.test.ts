import { expect, test } from 'vitest';
import { resumedAt } from './breaks';
import { beginsNewEntry, stoppedAt } from './clock';
import { freeShifts } from './enter';
import { workedMinutes } from './shift';
import { timeEntry } from './time-entry';

const at = (time) => new Date(`2027-01-04T${time}Z`).toISOString();
const running = { ...timeEntry.initial, userId: 'jonas', status: 'running', startedAt: at('07:00:40') };
const onBreak = { ...running, breakMinutes: 15, breakStartedAt: at('12:00') };

test('a break adds its minutes to the earlier ones, and takes none away if the clock was set back', () => {
  expect(resumedAt(onBreak, at('12:32'))).toMatchObject({ breakMinutes: 47, breakStartedAt: null });
  expect(resumedAt(onBreak, at('11:50')).breakMinutes).toBe(15);
});

test('clocking out during a break ends the work where the break began', () => {
  expect(stoppedAt(onBreak, at('12:40'))).toMatchObject({ endedAt: at('12:00'), breakMinutes: 15 });
  expect(workedMinutes(stoppedAt(onBreak, at('12:40')))).toBe(285);
});

test('a change of job begins a new entry, except within the first minute or during one journey', () => {
  const roof = { projectId: 'roof', kind: 'work' };
  const travelling = { ...running, kind: 'travel' };
  expect(beginsNewEntry(running, roof, at('07:01:10'))).toBe(false);
  expect(beginsNewEntry(running, roof, at('07:01:40'))).toBe(true);
  expect(beginsNewEntry(travelling, roof, at('08:00'))).toBe(true);
  expect(beginsNewEntry(travelling, { ...roof, kind: 'travel' }, at('08:00'))).toBe(false);
});

test('hours for a crew leave out whoever has hours or a running clock at that time', () => {
  const shift = { startedAt: at('08:00'), endedAt: at('12:00'), breakMinutes: 0 };
  const booked = [
    running,
    { ...shift, userId: 'emre', status: 'approved', startedAt: at('11:00') },
    { ...shift, userId: 'lena', status: 'rejected' },
    { ...shift, userId: 'paul', status: 'submitted', startedAt: at('12:00'), endedAt: at('16:00') },
  ];
  const free = freeShifts(['jonas', 'emre', 'lena', 'paul'], [shift], booked, at('17:00'));
  expect(free.map(({ userId }) => userId)).toEqual(['lena', 'paul']);
});
