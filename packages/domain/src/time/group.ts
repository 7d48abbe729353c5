import { addDays, mondayOf } from '../calendar/dates';
import { dateIn, startOfDay, weekSpan } from '../calendar/zone';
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

/** Zones are slow to work with, so the period is worked out anew only when a shift lies outside the last. */
function groupByPeriod<Each extends Shift>(
  shifts: readonly Each[],
  periodOf: (instant: string) => { id: string; gte: string; lt: string },
) {
  let period = { id: '', gte: '', lt: '' };
  return groupShifts(shifts, ({ startedAt }) => {
    if (startedAt < period.gte || startedAt >= period.lt) period = periodOf(startedAt);
    return period.id;
  });
}

/** Keyed by the date of the start. */
export const groupByDay = <Each extends Shift>(shifts: readonly Each[], zone: string) =>
  groupByPeriod(shifts, (instant) => {
    const id = dateIn(instant, zone);
    return { id, gte: startOfDay(id, zone), lt: startOfDay(addDays(id, 1), zone) };
  });

/** Keyed by Monday. */
export const groupByWeek = <Each extends Shift>(shifts: readonly Each[], zone: string) =>
  groupByPeriod(shifts, (instant) => {
    const id = mondayOf(dateIn(instant, zone));
    return { id, ...weekSpan(id, zone) };
  });
