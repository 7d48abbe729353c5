import Big from 'big.js';
import { yearOf } from '../calendar/dates';
import { inForce } from '../calendar/in-force';
import type { Absence } from './absence';
import { dayPlans, daysAway, type WorkCalendar } from './day-plan';
import type { LeaveEntitlement } from './entitlement';

export interface LeaveRecords extends WorkCalendar {
  entitlements: readonly LeaveEntitlement[];
}

/** In working days. Without an entitlement, only what is taken and requested is known. */
export interface LeaveAccount {
  year: number;
  /** Approved, whether past or still to come. */
  taken: number;
  requested: number;
  entitled?: number;
  carried?: number;
  /** Before what is only requested. */
  left?: number;
}

/** What is left is carried over in full: it lapses only if the employer warned in time, which the office must say. */
export function leaveAccount(records: LeaveRecords, year: number): LeaveAccount {
  const plans = dayPlans(records, `${year}-01-01`, `${year}-12-31`);
  const days = (status: Absence['status']) =>
    daysAway(plans, (each) => each.type === 'vacation' && each.status === status);
  const used = { year, taken: days('approved'), requested: days('requested') };

  const entitlement = inForce(records.entitlements, (each) => each.year, year);
  if (!entitlement) return used;
  const stated = entitlement.year === year ? entitlement.carriedDays : null;
  const carried = Number(stated ?? leaveAccount(records, year - 1).left ?? 0);
  const left = Big(entitlement.days).plus(carried).minus(used.taken).toNumber();
  return { ...used, entitled: Number(entitlement.days), carried, left };
}

/** What would be left at the end of an absence's year, once it and every other request were approved. */
export function leftAfter(records: LeaveRecords, wanted: Absence): number | undefined {
  const others = records.absences.filter(({ id }) => id !== wanted.id);
  const absences = [...others, { ...wanted, status: 'approved' as const }];
  const { left, requested } = leaveAccount({ ...records, absences }, yearOf(wanted.to));
  return left === undefined ? undefined : Big(left).minus(requested).toNumber();
}
