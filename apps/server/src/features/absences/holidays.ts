import { type Holiday, holiday } from '@trades/domain/absences/holiday';
import { yearOf } from '@trades/domain/calendar/dates';
import { dateIn } from '@trades/domain/calendar/zone';
import { type Company, company } from '@trades/domain/company/company';
import type { Reader } from '@trades/kernel';
import type { Commit } from '@trades/sync/server';
import Holidays from 'date-holidays';
import { v5 as uuidOf } from 'uuid';

function statutoryHolidays({ id, country, region, language }: Company, year: number): Holiday[] {
  const source = region ? `${country}-${region}` : country;
  const found = new Holidays(country, region, { types: ['public'] }).getHolidays(year, language);
  // The id comes from the date, so that an edited holiday is known again after a change of region.
  const byDate = new Map(found.map(({ date, name }) => [date.slice(0, 10), name]));
  return [...byDate].map(([date, name]) => ({
    id: uuidOf(date, id),
    date,
    name,
    dayOff: 'whole',
    source,
    edited: false,
  }));
}

/** What keeps this year's and next year's holidays those of the company's region. */
export async function holidayChanges(read: Reader, companyId: string, now: string) {
  const firm = await read.get(company, companyId);
  const stored = await read.list(holiday, {});
  const year = yearOf(dateIn(now, firm.timeZone));
  // Last year is history, and so follows only until it has had a region.
  const isLastYearSettled = stored.some(({ date, source }) => yearOf(date) === year - 1 && source.includes('-'));
  const years = isLastYearSettled ? [year, year + 1] : [year - 1, year, year + 1];

  const wanted = years.flatMap((each) => statutoryHolidays(firm, each));
  const untouched = stored.filter(({ edited, date }) => !edited && years.includes(yearOf(date)));
  return {
    added: wanted.filter(({ id }) => !stored.some((each) => each.id === id)),
    changed: wanted.filter(({ id, name, source }) =>
      untouched.some((each) => each.id === id && (each.name !== name || each.source !== source)),
    ),
    removed: untouched.filter(({ id }) => !wanted.some((each) => each.id === id)),
  };
}

export async function fillHolidays({ tx, now }: Pick<Commit, 'tx' | 'now'>, companyId: string): Promise<void> {
  const { added, changed, removed } = await holidayChanges(tx, companyId, now);
  for (const row of added) await tx.insert(holiday, row);
  for (const { id, name, source } of changed) await tx.update(holiday, id, { name, source });
  for (const { id } of removed) await tx.delete(holiday, id);
}

export function regionsOf({ country, language }: Pick<Company, 'country' | 'language'>) {
  return Object.entries(new Holidays().getStates(country, language) ?? {})
    .filter(([code]) => company.schema.shape.region.safeParse(code).success)
    .map(([code, name]) => ({ code, name }))
    .sort((a, b) => a.name.localeCompare(b.name, language));
}
