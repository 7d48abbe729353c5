import { datesBetween, weekdayOf } from '../calendar/dates';
import { inForce } from '../calendar/in-force';
import { type Absence, shareOn } from './absence';
import type { Holiday } from './holiday';
import type { WorkSchedule } from './schedule';

/** One person's schedules and absences, with the company's holidays. */
export interface WorkCalendar {
  schedules: readonly WorkSchedule[];
  absences: readonly Absence[];
  holidays: readonly Holiday[];
}

/** The shares of its holiday and its absences add up to one day at most. */
export interface DayPlan {
  date: string;
  /** `null` without a schedule. */
  targetMinutes: number | null;
  isWorkday: boolean;
  holiday?: Holiday;
  holidayShare: number;
  away: { absence: Absence; share: number }[];
}

const SHARES = { whole: 1, half: 0.5, none: 0 };

// Only certified sickness gives leave days back (§ 9 BUrlG), and a request never displaces what is approved.
function rankOf({ status, type, certified }: Absence): number {
  const ofType = { sick: certified ? 0 : 3, vacation: 1, other: 2 }[type];
  return ofType + (status === 'approved' ? 0 : 4);
}

/** Without a schedule, Monday to Friday are working days. */
export function dayPlans({ schedules, absences, holidays }: WorkCalendar, from: string, to: string): DayPlan[] {
  const byShare = holidays
    .filter(({ dayOff }) => dayOff !== 'none')
    .sort((a, b) => SHARES[a.dayOff] - SHARES[b.dayOff]);
  const holidayOn = new Map(byShare.map((each) => [each.date, each]));
  const ranked = absences
    .filter((each) => each.status !== 'rejected' && each.from <= to && each.to >= from)
    .sort((a, b) => rankOf(a) - rankOf(b));

  return datesBetween(from, to).map((date) => {
    const weekday = weekdayOf(date);
    const targetMinutes = inForce(schedules, ({ validFrom }) => validFrom, date)?.minutes[weekday] ?? null;
    const isWorkday = targetMinutes === null ? weekday < 5 : targetMinutes > 0;
    const holiday = holidayOn.get(date);
    const holidayShare = SHARES[holiday?.dayOff ?? 'none'];

    const away = [];
    let open = isWorkday ? 1 - holidayShare : 0;
    for (const absence of ranked) {
      const share = Math.min(open, shareOn(absence, date));
      if (share > 0) away.push({ absence, share });
      open -= share;
    }
    return { date, targetMinutes, isWorkday, holiday, holidayShare, away };
  });
}

export const daysAway = (plans: readonly DayPlan[], counts: (absence: Absence) => boolean): number =>
  plans.flatMap(({ away }) => away).reduce((sum, { absence, share }) => sum + (counts(absence) ? share : 0), 0);

/** The working days in an absence, whatever else falls on them. */
export const workingDaysIn = (calendar: WorkCalendar, absence: Absence): number =>
  daysAway(
    dayPlans({ ...calendar, absences: [{ ...absence, status: 'approved' }] }, absence.from, absence.to),
    () => true,
  );
