import Big from 'big.js';
import type { Language } from '../company/contact';
import { remembered } from './remembered';

export interface Place {
  language: Language;
  /** ISO 3166-1 alpha-2. */
  country: string;
  currency: string;
  timeZone: string;
}

export type Formats = ReturnType<typeof createFormats>;

const placesOf = (value: string) => Big(value).toFixed().split('.')[1]?.length ?? 0;

// Hermes formats only floats. So Intl lays out a power of ten of the same size, and the exact digits replace its own.
function decimalFormat(locale: string, options: Intl.NumberFormatOptions = {}) {
  const layout = remembered(
    (places: number) =>
      new Intl.NumberFormat(locale, { ...options, minimumFractionDigits: places, maximumFractionDigits: places }),
  );
  return (value: string, places: number): string => {
    const rounded = Big(value).round(places, Big.roundHalfUp);
    const digits = rounded.abs().toFixed(places).replace('.', '');
    const model = Number(`${rounded.lt(0) ? '-' : ''}1e${digits.length - places - 1}`);
    let next = 0;
    return layout(places)
      .format(model)
      .replace(/\d/g, () => digits.charAt(next++));
  };
}

/** `7:05` */
export function hoursAndMinutes(minutes: number): string {
  const size = Math.abs(minutes);
  return `${minutes < 0 ? '-' : ''}${Math.floor(size / 60)}:${String(size % 60).padStart(2, '0')}`;
}

/** Keep the result: it holds its Intl formatters, which are slow to make on a phone. */
export function createFormats({ language, country, currency, timeZone }: Place) {
  const locale = `${language}-${country}`;
  const plain = decimalFormat(locale);
  const ungrouped = decimalFormat(locale, { useGrouping: false });
  const inCurrency = decimalFormat(locale, { style: 'currency', currency });

  // English names the month, since 01/02 is read both ways.
  const dayAndMonth =
    language === 'de' ? ({ day: '2-digit', month: '2-digit' } as const) : ({ day: 'numeric', month: 'short' } as const);
  const styles = {
    date: { ...dayAndMonth, year: 'numeric', timeZone: 'UTC' },
    day: { ...dayAndMonth, weekday: 'short', timeZone: 'UTC' },
    weekday: { weekday: 'short', timeZone: 'UTC' },
    month: { month: 'long', year: 'numeric', timeZone: 'UTC' },
    time: { hour: '2-digit', minute: '2-digit', timeZone },
    dateTime: { ...dayAndMonth, year: 'numeric', hour: '2-digit', minute: '2-digit', timeZone },
  } as const;
  const calendar = remembered((style: keyof typeof styles) => new Intl.DateTimeFormat(locale, styles[style]));
  const date = (value: string) => calendar('date').format(new Date(value));

  return {
    locale,
    /** `1.234,50 €`, with the marks of any other number: for English in Germany, Intl would swap them. */
    money: (value: string) => inCurrency(value, 2).replace(/\d.*\d/, plain(Big(value).abs().toFixed(), 2)),
    /** Money without its currency, for columns: `1.234,50` */
    amount: (value: string) => plain(value, 2),
    /** A unit price, which keeps decimals beyond the cent: `0,4175` */
    price: (value: string) => plain(value, Math.max(2, placesOf(value))),
    /** `1.200,5` */
    quantity: (value: string) => plain(value, placesOf(value)),
    percent: (value: string) => `${plain(value, placesOf(value))}${language === 'de' ? '\u00a0%' : '%'}`,
    /** For an input, which `readNumber` reads back: `1200,50` */
    editable: (value: string, placesMin = 0) => ungrouped(value, Math.max(placesMin, placesOf(value))),
    /** Of a `YYYY-MM-DD` date. */
    date,
    /** Of a `YYYY-MM-DD` date, with its weekday and no year. */
    day: (value: string) => calendar('day').format(new Date(value)),
    /** From 0 for Monday, as which 2024 began. */
    weekday: (index: number) => calendar('weekday').format(Date.UTC(2024, 0, 1 + index)),
    /** Of a `YYYY-MM` month. */
    month: (value: string) => calendar('month').format(new Date(`${value}-01`)),
    dateRange: (from: string, to: string) => (from === to ? date(from) : `${date(from)} – ${date(to)}`),
    /** Of an instant. */
    time: (instant: string) => calendar('time').format(new Date(instant)),
    /** Of an instant. */
    dateTime: (instant: string) => calendar('dateTime').format(new Date(instant)),
    /** `7:05 h` */
    duration: (minutes: number) => `${hoursAndMinutes(minutes)}\u00a0h`,
  };
}
