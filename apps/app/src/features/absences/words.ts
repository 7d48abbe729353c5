import type { Absence } from '@trades/domain/absences/absence';
import { absenceName } from '@trades/domain/absences/words';
import { useFormat, useLanguage, useTexts } from '../../platform/language';
import { texts } from './texts';

export function useAbsenceWords() {
  const t = useTexts(texts);
  const format = useFormat();
  const { language } = useLanguage();
  const figure = (count: number | undefined) => (count === undefined ? '' : format.quantity(`${count}`));
  return {
    figure,
    name: (row: Absence) => absenceName(row, language),
    range: ({ from, to }: Absence) => format.dateRange(from, to),
    days: (count: number | undefined) => (count === undefined ? '' : t('days', { count, days: figure(count) })),
    workingDays: (count: number) => t('workingDays', { count, days: figure(count) }),
  };
}
