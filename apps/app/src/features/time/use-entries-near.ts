import { addDays } from '@trades/domain/calendar/dates';
import { startOfDay } from '@trades/domain/calendar/zone';
import { timeEntry } from '@trades/domain/time/time-entry';
import { useMemo } from 'react';
import { useRows } from '../../platform/database/hooks';
import { useCompany } from '../../platform/session/device-context';

/** The entries that start from `first` until `last` days after `date`, of one person or of all. */
export function useEntriesNear(date: string, [first, last]: [number, number], userId?: string) {
  const { timeZone } = useCompany();
  const startedAt = useMemo(
    () => ({ gte: startOfDay(addDays(date, first), timeZone), lt: startOfDay(addDays(date, last + 1), timeZone) }),
    [date, first, last, timeZone],
  );
  return useRows(timeEntry, { where: { startedAt, ...(userId && { userId }) } });
}
