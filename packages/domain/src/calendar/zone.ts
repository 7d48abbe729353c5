import { remembered } from '../locale/remembered';
import { addDays, DAY_MS } from './dates';

const FIGURES = { year: 'numeric', month: '2-digit', day: '2-digit', hour: '2-digit', minute: '2-digit' } as const;
const wallClock = remembered(
  (timeZone: string) => new Intl.DateTimeFormat('en-US', { ...FIGURES, hourCycle: 'h23', timeZone }),
);

/**
 * What the clocks of a zone show, read as if it were UTC. Temporal's polyfill would ask `formatToParts` for an era that
 * ICU leaves empty, and Hermes on iOS, which labels parts by counting them, would then mistake the rest.
 */
function wallMs(instantMs: number, zone: string): number {
  const [month = 1, day, year = 0, hour, minute] = wallClock(zone).format(instantMs).split(/\D+/).map(Number);
  return Date.UTC(year, month - 1, day, hour, minute);
}

const onTheWall = (instant: string, zone: string) => new Date(wallMs(Date.parse(instant), zone)).toISOString();

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

/** The calendar date, `YYYY-MM-DD`, of an instant in a zone. */
export const dateIn = (instant: string, zone: string): string => onTheWall(instant, zone).slice(0, 10);

/** The time on the wall, `HH:MM`, of an instant in a zone. */
export const timeIn = (instant: string, zone: string): string => onTheWall(instant, zone).slice(11, 16);

/** The first instant at which the clocks of a zone show `time` on `date`. A time that they skip moves ahead with them. */
export function instantAt(date: string, time: string, zone: string): string {
  const wantedMs = Date.parse(`${date}T${time}Z`);
  const withOffsetAt = (nearMs: number) => wantedMs - (wallMs(nearMs, zone) - nearMs);
  const unchangedMs = withOffsetAt(wantedMs - DAY_MS);
  const foundMs = [unchangedMs, withOffsetAt(wantedMs + DAY_MS)].find((each) => wallMs(each, zone) === wantedMs);
  return new Date(foundMs ?? unchangedMs).toISOString();
}

export const startOfDay = (date: string, zone: string): string => instantAt(date, '00:00', zone);

/** The instants of the days `from` to `to`, as a range for a query. */
export const daySpan = (from: string, to: string, zone: string) => ({
  gte: startOfDay(from, zone),
  lt: startOfDay(addDays(to, 1), zone),
});

export const weekSpan = (monday: string, zone: string) => daySpan(monday, addDays(monday, 6), zone);
