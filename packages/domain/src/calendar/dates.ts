import { Temporal } from 'temporal-polyfill';

export const addDays = (date: string, days: number): string => Temporal.PlainDate.from(date).add({ days }).toString();

export const daysBetween = (from: string, to: string): number => Temporal.PlainDate.from(from).until(to).days;

/** A week is addressed by its Monday, since week numbers repeat and some years have 53. */
export const mondayOf = (date: string): string => addDays(date, 1 - Temporal.PlainDate.from(date).dayOfWeek);

/** The ISO 8601 week, which belongs to the year of its Thursday. */
export function weekOf(date: string): { year: number; week: number } {
  const thursday = Temporal.PlainDate.from(addDays(mondayOf(date), 3));
  return { year: thursday.year, week: Math.ceil(thursday.dayOfYear / 7) };
}

export const DAY_MS = 24 * 60 * 60_000;

/** Both ends included. Without Temporal, which is too slow on a phone for years of days. */
export function datesBetween(from: string, to: string): string[] {
  const length = Math.max(0, (Date.parse(to) - Date.parse(from)) / DAY_MS + 1);
  return Array.from({ length }, (_, index) => new Date(Date.parse(from) + index * DAY_MS).toISOString().slice(0, 10));
}

/** From 0 for Monday to 6 for Sunday. */
export const weekdayOf = (date: string): number => (new Date(date).getUTCDay() + 6) % 7;

export const yearOf = (date: string): number => Number(date.slice(0, 4));

/** A month is `YYYY-MM`. */
export const monthOf = (date: string): string => date.slice(0, 7);

export const addMonths = (month: string, months: number): string =>
  Temporal.PlainYearMonth.from(month).add({ months }).toString();
