import { addDays, mondayOf, weekOf } from '@trades/domain/calendar/dates';
import { weekSpan } from '@trades/domain/calendar/zone';
import { field } from '@trades/kernel';
import { joined, useFormat, useTexts } from '../../platform/language';
import { useUrlState } from '../../platform/navigation/url-state';
import { useCompany } from '../../platform/session/device-context';
import { useToday } from '../../platform/session/use-today';
import { PeriodPicker } from '../shell/period-picker';
import { texts } from './texts';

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

export function WeekPicker({ week: { monday, present, show }, minutes }: { week: Week; minutes: number }) {
  const t = useTexts(texts);
  const format = useFormat();
  return (
    <PeriodPicker
      title={joined(t('week', weekOf(monday)), minutes > 0 && format.duration(minutes))}
      subtitle={format.dateRange(monday, addDays(monday, 6))}
      labels={{ previous: t('previousWeek'), next: t('nextWeek'), present: t('thisWeek') }}
      onStep={(direction) => show(addDays(monday, 7 * direction))}
      onPresent={monday !== present && (() => show(present))}
    />
  );
}
