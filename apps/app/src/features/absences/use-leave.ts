import { absence } from '@trades/domain/absences/absence';
import { leaveEntitlement } from '@trades/domain/absences/entitlement';
import { holiday } from '@trades/domain/absences/holiday';
import type { LeaveRecords } from '@trades/domain/absences/leave';
import { workSchedule } from '@trades/domain/absences/schedule';
import { useRead, useRows } from '../../platform/database/hooks';
import type { Store } from '../../platform/database/store';

export const rowsOf = <Row extends { userId: string }>(rows: readonly Row[], userId: string): Row[] =>
  rows.filter((row) => row.userId === userId);

/** Gives any person's records. A worker's device holds only their own. */
export async function readLeaveRecords(store: Store): Promise<(userId: string) => LeaveRecords> {
  const [absences, holidays, entitlements, schedules] = await Promise.all([
    store.select(absence, {}),
    store.select(holiday, {}),
    store.select(leaveEntitlement, {}),
    store.select(workSchedule, {}),
  ]);
  return (userId: string) => ({
    holidays,
    absences: rowsOf(absences, userId),
    entitlements: rowsOf(entitlements, userId),
    schedules: rowsOf(schedules, userId),
  });
}

export const useLeaveRecords = () =>
  useRead([absence, holiday, leaveEntitlement, workSchedule], ['leave'], readLeaveRecords);

export const useWaitingAbsences = () => useRows(absence, { where: { status: 'requested' }, orderBy: { from: 'asc' } });
