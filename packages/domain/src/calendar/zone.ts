import { Temporal } from 'temporal-polyfill';
import { addDays } from './dates';

const zoned = (instant: string, zone: string) => Temporal.Instant.from(instant).toZonedDateTimeISO(zone);
const toInstant = (time: Temporal.ZonedDateTime) => new Date(time.epochMilliseconds).toISOString();

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

/** The calendar date, `YYYY-MM-DD`, of an instant in a zone. */
export const dateIn = (instant: string, zone: string): string => zoned(instant, zone).toPlainDate().toString();

/** The time on the wall, `HH:MM`, of an instant in a zone. */
export const timeIn = (instant: string, zone: string): string =>
  zoned(instant, zone).toPlainTime().toString({ smallestUnit: 'minute' });

/** The instant at which the clocks of a zone show `time` on `date`. */
export const instantAt = (date: string, time: string, zone: string): string =>
  toInstant(Temporal.PlainDate.from(date).toZonedDateTime({ timeZone: zone, plainTime: time }));

export const startOfDay = (date: string, zone: string): string =>
  toInstant(Temporal.PlainDate.from(date).toZonedDateTime(zone));

/** The instants of the days `from` to `to`, as a range for a query. */
export const daySpan = (from: string, to: string, zone: string) => ({
  gte: startOfDay(from, zone),
  lt: startOfDay(addDays(to, 1), zone),
});

export const weekSpan = (monday: string, zone: string) => daySpan(monday, addDays(monday, 6), zone);
