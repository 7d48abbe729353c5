import { addDays } from '../calendar/dates';
import { startOfDay } from '../calendar/zone';
import { groupByDay } from './group';
import { sharedMinutes } from './shift';
import type { TimeEntry } from './time-entry';
import { type WorkingDay, workingDays } from './working-days';
import { type Limit, WORKING_TIME_LAWS, type WorkingTimeLaw } from './working-time-law';

/** Only ever a remark: true hours are never refused, and no break is deducted for them. */
export type Warning = { entryId: string } & (
  | ({ kind: 'shortBreak' | 'longDay' | 'shortRest'; minutes: number } & Limit)
  | ({ kind: 'recordedLate' } & Limit)
  | { kind: 'overlap'; minutes: number }
);

function overlaps({ entries }: WorkingDay): Warning[] {
  return entries.flatMap((entry) => {
    const minutes = Math.max(...entries.map((other) => (other === entry ? 0 : sharedMinutes(entry, other))));
    return minutes > 0 ? { kind: 'overlap', entryId: entry.id, minutes } : [];
  });
}

/** Too little rest is noted on a day's first entry, and what the day adds up to on its last. */
function breaches({ entries, minutes, pausesMinutes, restMinutes }: WorkingDay, law: WorkingTimeLaw): Warning[] {
  const [first, last] = [entries[0], entries.at(-1)];
  if (!first || !last) return [];
  const { dayMax, restMin } = law;
  const due = law.breaks.findLast(({ overMinutes }) => minutes > overMinutes);
  const taken = pausesMinutes.reduce((sum, pause) => sum + (pause >= law.breakPartMinutesMin ? pause : 0), 0);
  const found: Warning[] = [];
  if (dayMax && minutes > dayMax.limit) found.push({ kind: 'longDay', entryId: last.id, minutes, ...dayMax });
  if (due && taken < due.limit) found.push({ kind: 'shortBreak', entryId: last.id, minutes: taken, ...due });
  if (restMinutes !== undefined && restMinutes < restMin.limit) {
    found.push({ kind: 'shortRest', entryId: first.id, minutes: restMinutes, ...restMin });
  }
  return found;
}

export function lateRecords(entries: readonly TimeEntry[], within: Limit, zone: string): Warning[] {
  return groupByDay(entries, zone).flatMap((day) => {
    const tooLateAt = startOfDay(addDays(day.id, within.limit + 1), zone);
    return day.entries
      .filter(({ status, recordedAt }) => status !== 'rejected' && recordedAt !== null && recordedAt >= tooLateAt)
      .map(({ id }) => ({ kind: 'recordedLate', entryId: id, ...within }));
  });
}

/** The warnings by entry. Give whole days, and the day before too, since rest is counted from there. */
export function warningsOf(entries: readonly TimeEntry[], place: { country: string; timeZone: string }) {
  const law = WORKING_TIME_LAWS[place.country];
  const days = workingDays(entries, place.timeZone);
  const all = [
    ...days.flatMap(overlaps),
    ...days.flatMap((day) => (law ? breaches(day, law) : [])),
    ...(law?.recordedWithinDays ? lateRecords(entries, law.recordedWithinDays, place.timeZone) : []),
  ];
  const byEntry = new Map<string, Warning[]>();
  for (const warning of all) byEntry.set(warning.entryId, [...(byEntry.get(warning.entryId) ?? []), warning]);
  return byEntry;
}

export type Warnings = ReturnType<typeof warningsOf>;
