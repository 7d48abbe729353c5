import { field } from '@trades/kernel';

const storedDate = field.date().schema;

export const isDate = (text: string | null): text is string => storedDate.safeParse(text).success;

/** Dates in figures, in the order of a locale. */
export function dateSpelling(locale: string) {
  const format = new Intl.DateTimeFormat(locale, {
    day: '2-digit',
    month: '2-digit',
    year: 'numeric',
    timeZone: 'UTC',
  });
  const write = (date: string) => (isDate(date) ? format.format(new Date(date)) : date);
  const sample = write('2033-11-22');
  const monthFirst = sample.indexOf('11') < sample.indexOf('22');

  /** Takes `7.1.2027`, `7/1/27`, `070127` and `2027-01-07`. Without a year, it is `thisYear`. */
  function read(text: string, thisYear: number): string | undefined {
    const typed = text.trim();
    const found =
      /^(\d{1,4})[-./, ]+(\d\d?)(?:[-./, ]+(\d{1,4})?)?$/.exec(typed) ?? /^(\d\d)(\d\d)(\d\d|\d{4})?$/.exec(typed);
    if (!found) return undefined;
    const [, first = '', second = '', third] = found;
    const yearFirst = third && (first.length === 4 || (third.length < 4 && sample.startsWith('2033')));
    const [year, month, day] = yearFirst
      ? [first, second, third]
      : [third ?? `${thisYear}`, monthFirst ? first : second, monthFirst ? second : first];
    const date = `${year.length === 2 ? `20${year}` : year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
    return isDate(date) ? date : undefined;
  }

  return { read, write };
}
