import type { Absence } from '@trades/domain/absences/absence';
import { dayPlans, workingDaysIn } from '@trades/domain/absences/day-plan';
import { leftAfter } from '@trades/domain/absences/leave';
import { yearOf } from '@trades/domain/calendar/dates';
import { useTexts } from '../../platform/language';
import { texts } from './texts';
import { useLeaveRecords } from './use-leave';
import { useAbsenceWords } from './words';

/** What an absence costs, in words, for whoever asks for it and whoever decides. */
export function useCost() {
  const t = useTexts(texts);
  const words = useAbsenceWords();
  const recordsOf = useLeaveRecords();

  return function costOf(wanted: Absence) {
    const records = recordsOf?.(wanted.userId);
    if (!records) return undefined;
    const year = yearOf(wanted.to);
    const left = wanted.type === 'vacation' ? leftAfter(records, wanted) : undefined;
    const isOverdrawn = left !== undefined && left < 0;
    const free = dayPlans(records, wanted.from, wanted.to).flatMap((day) => (day.isWorkday && day.holiday?.name) || []);
    const remarks = [
      free.length > 0 && t('freeAnyway', { names: free.join(', ') }),
      left !== undefined && t(isOverdrawn ? 'tooMany' : 'leftAfter', { year, days: words.days(Math.abs(left)) }),
    ];
    return {
      days: words.workingDays(workingDaysIn(records, wanted)),
      remark: remarks.filter(Boolean).join(' '),
      isOverdrawn,
    };
  };
}
