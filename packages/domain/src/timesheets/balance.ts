import { type DayPlan, dayPlans, type WorkCalendar } from '../absences/day-plan';
import { addDays } from '../calendar/dates';
import { inForce } from '../calendar/in-force';
import { daySpan } from '../calendar/zone';
import { type Shift, totalMinutes } from '../time/shift';
import type { TimeEntry } from '../time/time-entry';
import { type OvertimeAdjustment, signedMinutes } from './adjustment';

/** One person's. */
export interface TimeRecords extends WorkCalendar {
  adjustments: readonly OvertimeAdjustment[];
  entries: readonly TimeEntry[];
}

export interface Present {
  today: string;
  timeZone: string;
}

/** Hours count while they wait for approval, and no longer once they are rejected. */
export const countedMinutes = (entries: readonly TimeEntry[]): number =>
  totalMinutes(entries.filter(({ status }) => status !== 'rejected'));

/** An entry belongs to the day on which it starts. */
export function entriesBetween<Each extends Shift>(entries: readonly Each[], from: string, to: string, zone: string) {
  const { gte, lt } = daySpan(from, to, zone);
  return entries.filter(({ startedAt }) => startedAt >= gte && startedAt < lt);
}

/** Where the balance of a date is counted from: the last opening balance, or else zero with the first schedule. */
export function openingFor({ adjustments, schedules }: Pick<TimeRecords, 'adjustments' | 'schedules'>, date: string) {
  const openings = adjustments.filter(({ kind }) => kind === 'opening');
  if (openings.length > 0) return inForce(openings, (each) => each.date, date);
  const [first] = schedules.map(({ validFrom }) => validFrom).sort();
  return first && first <= date ? { date: first, minutes: 0 } : undefined;
}

/** Holidays and approved absences credit the scheduled time. Sickness only fills the day up, so it makes no overtime. */
export function creditedMinutes({ targetMinutes, holidayShare, away }: DayPlan, workedMinutes: () => number): number {
  const target = targetMinutes ?? 0;
  let [free, sick] = [holidayShare, 0];
  for (const { absence, share } of away) {
    if (absence.status !== 'approved' || (absence.type === 'other' && absence.inLieu)) continue;
    if (absence.type === 'sick') sick += share;
    else free += share;
  }
  const filled = sick > 0 ? Math.min(sick * target, Math.max(0, (1 - free) * target - workedMinutes())) : 0;
  return Math.round(free * target + filled);
}

export const adjustedMinutes = ({ adjustments }: TimeRecords, from: string, to: string): number =>
  adjustments
    .filter(({ kind, date }) => kind !== 'opening' && date >= from && date <= to)
    .reduce((sum, each) => sum + signedMinutes(each), 0);

/** At the end of a date, or `null` before the account opens. Today's hours and target count only from tomorrow. */
export function balanceOn(records: TimeRecords, date: string, { today, timeZone }: Present): number | null {
  const opening = openingFor(records, date);
  if (!opening) return null;
  const lastDay = date < today ? date : addDays(today, -1);
  const worked = (from: string, to: string) => countedMinutes(entriesBetween(records.entries, from, to, timeZone));
  // Hours before the first schedule have no target to be measured against.
  const plans = dayPlans(records, opening.date, lastDay).filter(({ targetMinutes }) => targetMinutes !== null);

  let balance = opening.minutes + adjustedMinutes(records, opening.date, date);
  if (plans[0]) balance += worked(plans[0].date, lastDay);
  for (const plan of plans) {
    balance += creditedMinutes(plan, () => worked(plan.date, plan.date)) - (plan.targetMinutes ?? 0);
  }
  return balance;
}
