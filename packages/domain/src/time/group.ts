import { mondayOf } from '../calendar/dates';
import { dateIn, weekSpan } from '../calendar/zone';
import { type Shift, totalMinutes } from './shift';

/** Shifts by day, week or person, each group with its sum, in the order in which the groups first appear. */
export function groupShifts<Each extends Shift>(shifts: readonly Each[], keyOf: (shift: Each) => string) {
  const groups = new Map<string, Each[]>();
  for (const shift of shifts) {
    const key = keyOf(shift);
    const group = groups.get(key) ?? [];
    group.push(shift);
    groups.set(key, group);
  }
  return [...groups].map(([id, entries]) => ({ id, entries, minutes: totalMinutes(entries) }));
}

/** Keyed by Monday. Zones are slow to work with, so the week is worked out anew only when a shift lies outside the last. */
export function groupByWeek<Each extends Shift>(shifts: readonly Each[], zone: string) {
  let week = { monday: '', gte: '', lt: '' };
  return groupShifts(shifts, ({ startedAt }) => {
    if (startedAt < week.gte || startedAt >= week.lt) {
      const monday = mondayOf(dateIn(startedAt, zone));
      week = { monday, ...weekSpan(monday, zone) };
    }
    return week.monday;
  });
}
