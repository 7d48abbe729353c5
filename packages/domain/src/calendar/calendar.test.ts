import { Temporal } from 'temporal-polyfill';
import { expect, onTestFinished, test, vi } from 'vitest';
import { addDays, daysBetween, mondayOf, weekOf } from './dates';
import { dateIn, instantAt, isTimeZone, startOfDay, timeIn } from './zone';

test('the date is the one in the given zone, even across a year’s end', () => {
  expect(dateIn('2026-12-31T13:30:00Z', 'Australia/Sydney')).toBe('2027-01-01');
  expect(dateIn('2026-12-31T13:30:00Z', 'Europe/Berlin')).toBe('2026-12-31');
});

test('a time is shown and read in the given zone, not the machine’s', () => {
  expect(timeIn('2025-04-01T05:30:00Z', 'Europe/Berlin')).toBe('07:30');
  expect(instantAt('2025-04-01', '07:30', 'Europe/Berlin')).toBe('2025-04-01T05:30:00.000Z');
});

test('the day on which the clocks go back has 25 hours', () => {
  const start = (date) => Date.parse(startOfDay(date, 'Europe/Berlin'));
  expect((start(addDays('2021-10-31', 1)) - start('2021-10-31')) / 60_000).toBe(1500);
});

test('zones need no formatToParts, which labels its parts wrongly on an iPhone', () => {
  const parts = vi.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockReturnValue([]);
  onTestFinished(() => parts.mockRestore());
  expect(dateIn('2025-06-30T22:00:00Z', 'Europe/Zurich')).toBe('2025-07-01');
  expect(instantAt('2025-07-01', '00:00', 'Europe/Zurich')).toBe('2025-06-30T22:00:00.000Z');
});

test.each(['Europe/Berlin', 'America/Santiago', 'America/St_Johns', 'Australia/Lord_Howe', 'Pacific/Auckland'])(
  'around each change of the clocks in %s, times agree with Temporal’s',
  (zone) => {
    let change = Temporal.Instant.from('2025-01-01T00:00Z').toZonedDateTimeISO(zone);
    for (let count = 0; count < 2; count++) {
      change = change.getTimeZoneTransition('next');
      for (let minutes = -1560; minutes <= 1560; minutes += 30) {
        const moment = change.add({ minutes });
        const instant = moment.toInstant().toString();
        expect(`${dateIn(instant, zone)}T${timeIn(instant, zone)}:00`).toBe(moment.toPlainDateTime().toString());

        const wall = change.toPlainDateTime().add({ minutes });
        const [date, time] = wall.toString({ smallestUnit: 'minute' }).split('T');
        expect(Date.parse(instantAt(date, time, zone))).toBe(wall.toZonedDateTime(zone).epochMilliseconds);
        expect(Date.parse(startOfDay(date, zone))).toBe(wall.toPlainDate().toZonedDateTime(zone).epochMilliseconds);
      }
    }
  },
);

test.each([
  ['2020-12-28', 2020, 53],
  ['2021-01-03', 2020, 53],
  ['2021-01-04', 2021, 1],
  ['2027-01-01', 2026, 53],
])('%s lies in %i, week %i', (date, year, week) => {
  expect(weekOf(date)).toEqual({ year, week });
});

test('a Sunday belongs to the week that began six days earlier', () => {
  expect(mondayOf('2027-01-03')).toBe('2026-12-28');
  expect(daysBetween('2026-12-28', '2027-01-03')).toBe(6);
});

test('an unknown zone is told from a known one', () => {
  expect([isTimeZone('Europe/Vienna'), isTimeZone('Europe/Nowhere')]).toEqual([true, false]);
});
