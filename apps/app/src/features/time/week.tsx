import { addDays, mondayOf, weekOf } from '@trades/domain/calendar/dates';
import { weekSpan } from '@trades/domain/calendar/zone';
import { totalMinutes } from '@trades/domain/time/shift';
import type { TimeEntry } from '@trades/domain/time/time-entry';
import { field } from '@trades/kernel';
import { joined, useFormat, useTexts } from '../../platform/language';
import { useUrlState } from '../../platform/navigation/url-state';
import { useCompany } from '../../platform/session/device-context';
import { useToday } from '../../platform/session/use-today';
import { PeriodPicker } from '../shell/period-picker';
import { texts } from './texts';
import { useShiftWords } from './words';

const calendarDate = field.date().schema;

export type Week = ReturnType<typeof useWeek>;

/** The week that `?week=` names by its Monday, or else the present one. */
export function useWeek() {
  const today = useToday();
  const present = mondayOf(today);
  const [given, show] = useUrlState('week', present);
  const monday = mondayOf(calendarDate.safeParse(given).data ?? today);
  return { monday, present, today, span: weekSpan(monday, useCompany().timeZone), show };
}

export function WeekPicker({ week: { monday, present, show }, entries }: { week: Week; entries: TimeEntry[] }) {
  const t = useTexts(texts);
  const format = useFormat();
  const minutes = totalMinutes(entries);
  const words = useShiftWords();
  return (
    <PeriodPicker
      title={joined(t('week', weekOf(monday)), minutes > 0 && format.duration(minutes))}
      subtitle={format.dateRange(monday, addDays(monday, 6))}
      remark={words.travel(entries)}
      labels={{ previous: t('previousWeek'), next: t('nextWeek'), present: t('thisWeek') }}
      onStep={(direction) => show(addDays(monday, 7 * direction))}
      onPresent={monday !== present && (() => show(present))}
    />
  );
}
