import { addMonths, monthOf } from '@trades/domain/calendar/dates';
import { calendarMonth } from '@trades/domain/timesheets/api';
import { useFormat, useTexts } from '../../platform/language';
import { useUrlState } from '../../platform/navigation/url-state';
import { useToday } from '../../platform/session/use-today';
import { PeriodPicker } from '../shell/period-picker';
import { texts } from './texts';

/** The month that `?month=` names, or else the present one. */
export function useMonth() {
  const present = monthOf(useToday());
  const [given, show] = useUrlState('month', present);
  return { month: calendarMonth.safeParse(given).data ?? present, present, show };
}

export function MonthPicker() {
  const t = useTexts(texts);
  const { month, present, show } = useMonth();
  return (
    <PeriodPicker
      title={useFormat().month(month)}
      labels={{ previous: t('previousMonth'), next: t('nextMonth'), present: t('thisMonth') }}
      onStep={(direction) => show(addMonths(month, direction))}
      onPresent={month !== present && (() => show(present))}
    />
  );
}
