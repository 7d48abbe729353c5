import { absence } from '@trades/domain/absences/absence';
import { holiday } from '@trades/domain/absences/holiday';
import { workSchedule } from '@trades/domain/absences/schedule';
import { daySpan } from '@trades/domain/calendar/zone';
import { user } from '@trades/domain/team/user';
import { timeDeletion } from '@trades/domain/time/deletion';
import { timeEntry } from '@trades/domain/time/time-entry';
import { overtimeAdjustment } from '@trades/domain/timesheets/adjustment';
import { openingFor } from '@trades/domain/timesheets/balance';
import { belongsInMonth, daysOfMonth, timesheetOf, workMonth } from '@trades/domain/timesheets/timesheet';
import { useRead } from '../../platform/database/hooks';
import type { Store } from '../../platform/database/store';
import { useCompany } from '../../platform/session/device-context';
import { useToday } from '../../platform/session/use-today';
import { readLeaveRecords, rowsOf } from '../absences/use-leave';

const SOURCES = [absence, holiday, overtimeAdjustment, timeDeletion, timeEntry, user, workSchedule];

const usePresent = () => ({ today: useToday(), timeZone: useCompany().timeZone });

async function readAccounts(store: Store) {
  const [calendarOf, adjustments] = await Promise.all([readLeaveRecords(store), store.select(overtimeAdjustment, {})]);
  return (userId: string) => ({ ...calendarOf(userId), adjustments: rowsOf(adjustments, userId) });
}

/** Reads the person's hours since their overtime account was opened. */
export function useTimesheet(userId: string, month: string) {
  const present = usePresent();
  return useRead(SOURCES, ['timesheet', userId, month, present], async (store) => {
    const { from, to } = daysOfMonth(month);
    const account = (await readAccounts(store))(userId);
    const [first = from] = [openingFor(account, to)?.date, from].sort();
    const startedAt = daySpan(first, to, present.timeZone);
    const entries = await store.select(timeEntry, { where: { userId, startedAt } });
    const deletions = await store.select(timeDeletion, { where: { userId, startedAt } });
    return timesheetOf({ ...account, entries, deletions }, month, present);
  });
}

/** Everyone's month, by name. Balances would take every hour ever recorded, so they are left to the server. */
export function useWorkMonths(month: string) {
  const present = usePresent();
  return useRead(SOURCES, ['workMonths', month, present], async (store) => {
    const { from, to } = daysOfMonth(month);
    const [accountOf, people, entries] = await Promise.all([
      readAccounts(store),
      store.select(user, {}),
      store.select(timeEntry, { where: { startedAt: daySpan(from, to, present.timeZone) } }),
    ]);
    return people
      .sort((a, b) => a.name.localeCompare(b.name))
      .flatMap((person) => {
        const { id, name } = person;
        const worked = workMonth({ ...accountOf(id), entries: rowsOf(entries, id) }, month, present);
        return belongsInMonth(person, worked) ? { id, name, ...worked } : [];
      });
  });
}
