import { expect, test } from 'vitest';
import { groupByWeek } from './group';

const hourFrom = (startedAt) => ({
  startedAt,
  endedAt: new Date(Date.parse(startedAt) + 3_600_000).toISOString(),
  breakMinutes: 0,
});

test('a week ends at the company’s midnight, also when the clocks go back on its Sunday', () => {
  const starts = ['2027-10-24T22:00:00.000Z', '2027-10-31T23:00:00.000Z', '2027-10-31T22:59:00.000Z'];
  expect(groupByWeek(starts.map(hourFrom), 'Europe/Berlin')).toMatchObject([
    { id: '2027-10-25', minutes: 120 },
    { id: '2027-11-01', minutes: 60 },
  ]);
});
