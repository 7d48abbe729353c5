import { groupByDay } from './group';
import { minutesBetween } from './shift';
import type { TimeEntry } from './time-entry';

// Work that goes on after midnight with no more than this in between is the same night's, not a day without rest.
const SAME_SHIFT_GAP_MINUTES_MAX = 2 * 60;

type EndedEntry = TimeEntry & { endedAt: string };

/** One person's work and travel of one day. */
export interface WorkingDay {
  date: string;
  entries: EndedEntry[];
  endedAt: string;
  /** Time that two entries share counts once. */
  minutes: number;
  /** The break of each entry, and each gap between two entries. */
  pausesMinutes: number[];
  /** Since the end of the working day before, if that is among the entries. */
  restMinutes?: number;
}

function extend(day: WorkingDay, entry: EndedEntry): void {
  const gapMinutes = Math.max(0, minutesBetween(day.endedAt, entry.startedAt));
  day.entries.push(entry);
  day.minutes += Math.max(0, minutesBetween(day.endedAt, entry.endedAt) - gapMinutes - entry.breakMinutes);
  day.pausesMinutes.push(gapMinutes, entry.breakMinutes);
  if (entry.endedAt > day.endedAt) day.endedAt = entry.endedAt;
}

/** Leaves out rejected entries and those without an end. */
export function workingDays(entries: readonly TimeEntry[], zone: string): WorkingDay[] {
  const inOrder = entries
    .filter((entry): entry is EndedEntry => entry.endedAt !== null && entry.status !== 'rejected')
    .sort((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt));
  const days: WorkingDay[] = [];
  const latestByUser = new Map<string, WorkingDay>();

  function dayOf({ userId, startedAt }: EndedEntry, date: string): WorkingDay {
    const latest = latestByUser.get(userId);
    const restMinutes = latest && minutesBetween(latest.endedAt, startedAt);
    if (latest && (latest.date === date || Number(restMinutes) <= SAME_SHIFT_GAP_MINUTES_MAX)) return latest;
    const day = { date, entries: [], endedAt: startedAt, minutes: 0, pausesMinutes: [], restMinutes };
    days.push(day);
    latestByUser.set(userId, day);
    return day;
  }

  for (const { id: date, entries: started } of groupByDay(inOrder, zone)) {
    for (const entry of started) extend(dayOf(entry, date), entry);
  }
  return days;
}
