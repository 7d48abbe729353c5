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
