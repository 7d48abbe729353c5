import { field, refuse } from '@trades/kernel';
import type * as z from 'zod';
import { addDays, daysBetween, mondayOf } from '../calendar/dates';
import { type Assignment, assignment } from './assignment';

const STINT_DAYS_MAX = 92;

/** What the office asks for. Without `to`, it is one day. */
export const stintWish = assignment.schema.pick({ userId: true, note: true }).extend({
  from: field.date().schema,
  to: field.date().schema.nullable(),
  weekends: field.bool().schema,
});
type StintWish = z.infer<typeof stintWish>;

/** One person's unbroken run of days on a project. A free weekend does not break it. */
export interface Stint extends StintWish {
  id: string;
  to: string;
  assignments: Assignment[];
}

const isWeekend = (date: string) => daysBetween(mondayOf(date), date) >= 5;

/** A day that was named counts even on a weekend. */
function daysOf({ from, to, weekends }: Pick<Stint, 'from' | 'to' | 'weekends'>): string[] {
  const all = Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
  return all.filter((date) => weekends || date === from || date === to || !isWeekend(date));
}

/** Whether the longer stint works weekends, or nothing if no wish would give exactly its days. */
function weekendsWith({ from, to, weekends, assignments }: Stint, date: string): boolean | undefined {
  const isEveryDay = daysBetween(from, date) === assignments.length && daysBetween(to, date) === 1;
  if (weekends || (to !== from && isWeekend(to))) return isEveryDay || undefined;
  const isNextWorkday = daysBetween(to, date) <= 3 && daysOf({ from: to, to: date, weekends }).length <= 2;
  return isNextWorkday ? false : undefined;
}

/** One project's assignments as stints, by their first day. */
export function stintsOf(assignments: readonly Assignment[]): Stint[] {
  const stints: Stint[] = [];
  for (const each of [...assignments].sort((a, b) => a.date.localeCompare(b.date))) {
    const { id, userId, note, date } = each;
    const last = stints.findLast((stint) => stint.userId === userId && stint.note === note);
    const weekends = last && weekendsWith(last, date);
    if (last && weekends !== undefined) Object.assign(last, { to: date, weekends }).assignments.push(each);
    else stints.push({ id, userId, note, from: date, to: date, weekends: false, assignments: [each] });
  }
  return stints;
}

/** What must change among a project's assignments for `wish` to replace `stint`. No day is planned twice. */
export function planStint(planned: readonly Assignment[], wish: StintWish, stint?: Stint) {
  const { userId, from, note } = wish;
  const to = wish.to ?? from;
  if (to < from) refuse('planning.endsBeforeStart', { fields: ['to'] });
  const daysMax = STINT_DAYS_MAX + (stint ? daysBetween(stint.from, stint.to) : 0);
  if (daysBetween(from, to) >= daysMax) refuse('planning.tooLong', { fields: ['to'], days: STINT_DAYS_MAX });

  const days = daysOf({ ...wish, to });
  const kept = planned.filter((each) => each.userId === userId && days.includes(each.date));
  return {
    added: days.filter((date) => !kept.some((each) => each.date === date)).map((date) => ({ userId, date, note })),
    // Planning over days that are there already must not wipe their notes.
    reworded: kept.filter((each) => each.note !== note && (note !== '' || each.note === stint?.note)),
    removed: stint?.assignments.filter(({ id }) => !kept.some((each) => each.id === id)) ?? [],
  };
}
