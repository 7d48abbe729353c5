import { type DayPlan, dayPlans, daysAway } from '../absences/day-plan';
import { addDays, addMonths } from '../calendar/dates';
import type { TimeDeletion } from '../time/deletion';
import { groupByDay } from '../time/group';
import type { TimeEntry } from '../time/time-entry';
import { lateRecords } from '../time/warnings';
import { RECORDED_WITHIN_DAYS } from '../time/working-time-law';
import {
  adjustedMinutes,
  balanceOn,
  countedMinutes,
  creditedMinutes,
  entriesBetween,
  openingFor,
  type Present,
  type TimeRecords,
} from './balance';

export interface SheetDay extends DayPlan {
  entries: TimeEntry[];
  workedMinutes: number;
  creditedMinutes: number;
  /** `null` for a day that is not over, or that the overtime account does not cover. */
  differenceMinutes: number | null;
}

export type WorkMonth = ReturnType<typeof workMonth>;
export type Timesheet = ReturnType<typeof timesheetOf>;

export const daysOfMonth = (month: string) => ({ from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) });

export const isRecordedLate = (entry: TimeEntry, zone: string): boolean =>
  lateRecords([entry], RECORDED_WITHIN_DAYS, zone).length > 0;

/** `null` if none is known. */
const sumOf = (minutes: (number | null)[]) =>
  minutes.reduce((sum, each) => (each === null ? sum : (sum ?? 0) + each), null);

/** One person's month. Of their entries it needs only that month's. */
export function workMonth(records: TimeRecords, month: string, { today, timeZone }: Present) {
  const { from, to } = daysOfMonth(month);
  const entries = entriesBetween(records.entries, from, to, timeZone);
  entries.sort((a, b) => a.startedAt.localeCompare(b.startedAt));
  const byDay = groupByDay(entries, timeZone);
  const absences = records.absences.filter(({ status }) => status === 'approved');
  const opening = openingFor(records, to);

  const days = dayPlans({ ...records, absences }, from, to).map((plan): SheetDay => {
    const { date, targetMinutes } = plan;
    const ofDay = byDay.find(({ id }) => id === date)?.entries ?? [];
    const workedMinutes = countedMinutes(ofDay);
    const credited = creditedMinutes(plan, () => workedMinutes);
    const counts = opening && date >= opening.date && date < today && targetMinutes !== null;
    const differenceMinutes = counts ? workedMinutes + credited - targetMinutes : null;
    return { ...plan, entries: ofDay, workedMinutes, creditedMinutes: credited, differenceMinutes };
  });

  return {
    days,
    vacationDays: daysAway(days, ({ type }) => type === 'vacation'),
    sickDays: daysAway(days, ({ type }) => type === 'sick'),
    minutes: {
      worked: countedMinutes(entries),
      travel: countedMinutes(entries.filter(({ kind }) => kind === 'travel')),
      credited: sumOf(days.map((day) => day.creditedMinutes)),
      target: sumOf(days.map((day) => day.targetMinutes)),
      difference: sumOf(days.map((day) => day.differenceMinutes)),
    },
  };
}

/** The month with its overtime account, in which `carried + difference + adjusted = balance`. */
export function timesheetOf(
  records: TimeRecords & { deletions: readonly TimeDeletion[] },
  month: string,
  present: Present,
) {
  const { from, to } = daysOfMonth(month);
  const worked = workMonth(records, month, present);
  const opening = openingFor(records, to);
  const opensNow = opening && opening.date >= from;
  const account = {
    carried: opensNow ? opening.minutes : balanceOn(records, addDays(from, -1), present),
    adjusted: opening ? adjustedMinutes(records, opensNow ? opening.date : from, to) : null,
    balance: balanceOn(records, to, present),
  };
  const deletions = entriesBetween(records.deletions, from, to, present.timeZone);
  return { ...worked, deletions, isOver: to < present.today, minutes: { ...worked.minutes, ...account } };
}

/** Someone who has left still has a sheet for each month in which they worked or were away. */
export const belongsInMonth = ({ active }: { active: boolean }, { days }: WorkMonth): boolean =>
  active || days.some(({ entries, away }) => entries.length + away.length > 0);
