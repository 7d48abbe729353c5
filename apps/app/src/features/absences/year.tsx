import { leaveEntitlement } from '@trades/domain/absences/entitlement';
import { yearOf } from '@trades/domain/calendar/dates';
import { useTexts } from '../../platform/language';
import { useUrlState } from '../../platform/navigation/url-state';
import { useToday } from '../../platform/session/use-today';
import { PeriodPicker } from '../shell/period-picker';
import { texts } from './texts';

/** The year that `?year=` names, or else the present one. */
export function useYear() {
  const present = yearOf(useToday());
  const [given, show] = useUrlState('year', `${present}`);
  const year = leaveEntitlement.schema.shape.year.safeParse(Number(given)).data ?? present;
  return { year, present, show: (next: number) => show(`${next}`) };
}

export function YearPicker() {
  const t = useTexts(texts);
  const { year, present, show } = useYear();
  return (
    <PeriodPicker
      title={`${year}`}
      labels={{ previous: t('previousYear'), next: t('nextYear'), present: t('thisYear') }}
      onStep={(direction) => show(year + direction)}
      onPresent={year !== present && (() => show(present))}
    />
  );
}
