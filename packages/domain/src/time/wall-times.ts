import { addDays } from '../calendar/dates';
import { dateIn, instantAt, timeIn } from '../calendar/zone';
import type { Shift } from './shift';

type Instants = Pick<Shift, 'startedAt' | 'endedAt'>;

/** A shift as people write it down: its day, and two times of the clock on the wall. */
export interface WallTimes {
  date: string;
  start: string;
  end: string | null;
}

export const toWallTimes = ({ startedAt, endedAt }: Instants, zone: string): WallTimes => ({
  date: dateIn(startedAt, zone),
  start: timeIn(startedAt, zone),
  end: endedAt && timeIn(endedAt, zone),
});

/**
 * An end before the start lies on the next day. A time that still reads as it did `before` keeps its
 * instant, since the wall shows no seconds, and shows one hour twice when the clocks go back.
 */
export function fromWallTimes({ date, start, end }: WallTimes, zone: string, before?: Instants): Instants {
  const was = before && toWallTimes(before, zone);
  if (before && was?.date === date && was.start === start && was.end === end) {
    return { startedAt: before.startedAt, endedAt: before.endedAt };
  }
  const instant = (day: string, time: string, kept?: string | null) =>
    kept && dateIn(kept, zone) === day && timeIn(kept, zone) === time ? kept : instantAt(day, time, zone);
  return {
    startedAt: instant(date, start, before?.startedAt),
    endedAt: end && instant(end < start ? addDays(date, 1) : date, end, before?.endedAt),
  };
}
