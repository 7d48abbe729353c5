import { expect, test } from 'vitest';
import { galleryRows } from './gallery-rows';

test('a day begins a row, at midnight in the company’s zone', () => {
  const times = ['05T10:00', '05T09:00', '04T23:00', '04T22:59'];
  const rows = galleryRows(
    times.map((time) => ({ takenAt: `2027-01-${time}:00.000Z` })),
    2,
    'Europe/Berlin',
  );
  expect(rows.map(({ date, photos }) => [date, photos.length])).toEqual([
    ['2027-01-05', 2],
    [undefined, 1],
    ['2027-01-04', 1],
  ]);
});
