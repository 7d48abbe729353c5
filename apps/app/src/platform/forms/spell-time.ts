import * as z from 'zod';

const STEP_MINUTES = 15;
const DAY_MINUTES = 24 * 60;

/** The rule of a time field: `HH:MM`. */
export const timeOfDay = z.iso.time({ precision: -1 });

export const isTime = (text: string | null): text is string => timeOfDay.safeParse(text).success;

const toTime = (minutes: number) =>
  [Math.floor(minutes / 60), minutes % 60].map((part) => `${part}`.padStart(2, '0')).join(':');

/** Takes `7`, `730`, `7:30`, `7.30` and `7:30 pm`. `7,5` could mean two things, and is not read. */
export function readTime(text: string): string | undefined {
  const [, hours, minutes = '0', half] =
    /^(\d\d?)(?:[:., ]?([0-5]\d))?\s*(?:([ap])\.?(?:m\.?)?)?$/.exec(text.trim().toLowerCase()) ?? [];
  if (!hours || Number(hours) > (half ? 12 : 23)) return undefined;
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  return toTime(hour * 60 + Number(minutes));
}

/** The next or the previous quarter of an hour. */
export function stepTime(time: string, direction: 1 | -1): string {
  const steps = (Number(time.slice(0, 2)) * 60 + Number(time.slice(3))) / STEP_MINUTES;
  const next = direction > 0 ? Math.floor(steps) + 1 : Math.ceil(steps) - 1;
  return toTime((next * STEP_MINUTES + DAY_MINUTES) % DAY_MINUTES);
}
