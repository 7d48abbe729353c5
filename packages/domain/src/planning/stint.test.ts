import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../calendar/dates';
import { planStint, stintsOf } from './stint';

// 4 January 2027 is a Monday.
const january = (day) => addDays('2026-12-31', day);
const on = (day, more) => ({ id: `${day}`, projectId: 'bath', userId: 'jonas', date: january(day), note: '', ...more });
const wish = (from, to, more) => ({
  userId: 'jonas',
  from: january(from),
  to: to && january(to),
  weekends: false,
  note: '',
  ...more,
});
const days = (rows) => rows.map(({ date }) => Number(date.slice(8)));

test('a range skips the weekend unless it is asked for, or named as the first or last day', () => {
  expect(days(planStint([], wish(7, 12)).added)).toEqual([7, 8, 11, 12]);
  expect(days(planStint([], wish(7, 12, { weekends: true })).added)).toEqual([7, 8, 9, 10, 11, 12]);
  expect(days(planStint([], wish(7, 9)).added)).toEqual([7, 8, 9]);
  expect(days(planStint([], wish(10, null)).added)).toEqual([10]);
});

test('a range that runs backwards, or over more than 92 days, is refused', () => {
  expect(() => planStint([], wish(7, 6))).toThrow('planning.endsBeforeStart');
  expect(planStint([], wish(1, 92, { weekends: true })).added).toHaveLength(92);
  expect(() => planStint([], wish(1, 93))).toThrow('planning.tooLong');
});

test('a day that is planned already is not doubled, and keeps its note', () => {
  const { added, reworded } = planStint([on(5, { note: 'Key at no. 7' }), on(6, { userId: 'lena' })], wish(4, 6));
  expect(days(added)).toEqual([4, 6]);
  expect(reworded).toEqual([]);
});

test('moving a stint keeps the days that stay, and leaves the person’s other stints alone', () => {
  const planned = [on(4), on(5), on(6), on(20)];
  const { added, reworded, removed } = planStint(planned, wish(6, 7, { note: 'Ladder' }), stintsOf(planned)[0]);
  expect([days(added), days(reworded), days(removed)]).toEqual([[7], [6], [4, 5]]);
});

test('a stint runs over a free weekend, and ends at a free workday or another note', () => {
  const stints = stintsOf([on(11), on(7), on(8), on(13), on(14, { note: 'Ladder' }), on(8, { userId: 'lena' })]);
  expect(stints.map(({ assignments }) => days(assignments))).toEqual([[7, 8, 11], [8], [13], [14]]);
});

test('saving any stint as it is shown changes nothing', () => {
  const someDays = fc.uniqueArray(fc.integer({ min: 1, max: 20 }), { maxLength: 20, size: 'max' });
  fc.assert(
    fc.property(someDays, (numbers) => {
      const planned = numbers.map((day) => on(day));
      const stints = stintsOf(planned);
      expect(stints.flatMap(({ assignments }) => assignments)).toHaveLength(planned.length);
      for (const stint of stints) {
        expect(planStint(planned, stint, stint)).toEqual({ added: [], reworded: [], removed: [] });
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
