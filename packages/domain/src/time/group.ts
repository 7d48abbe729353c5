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
