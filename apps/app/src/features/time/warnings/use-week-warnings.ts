import type { TimeEntry } from '@trades/domain/time/time-entry';
import { type Warnings, warningsOf } from '@trades/domain/time/warnings';
import { useMemo } from 'react';
import { useCompany } from '../../../platform/session/device-context';
import { useEntriesNear } from '../use-entries-near';

/** The Sunday before is read too, since Monday's rest begins there. */
export function useWeekWarnings(monday: string, entries: TimeEntry[] | undefined, userId?: string): Warnings {
  const company = useCompany();
  const sunday = useEntriesNear(monday, [-1, -1], userId);
  return useMemo(() => {
    // While the week changes, both lists may hold the same Sunday for an instant.
    const distinct = new Map([...(sunday ?? []), ...(entries ?? [])].map((entry) => [entry.id, entry]));
    return warningsOf([...distinct.values()], company);
  }, [sunday, entries, company]);
}
