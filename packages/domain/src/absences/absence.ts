import { type Actor, entity, field, initially, isAdmin, type Row, refuse } from '@trades/kernel';
import { daysBetween } from '../calendar/dates';

export const ABSENCE_TYPES = ['vacation', 'sick', 'other'] as const;
const ABSENCE_DAYS_MAX = 366;

export const isSoundRange = ({ from, to }: { from: string; to: string }): boolean =>
  from <= to && daysBetween(from, to) < ABSENCE_DAYS_MAX;

/** The office has planned around an approved absence, so only the office may still change it. */
export const isLockedFor = (actor: Actor, { status }: { status: string }): boolean =>
  status === 'approved' && !isAdmin(actor);

export const absence = entity('absences', {
  fields: {
    userId: field.ref('users', 'archive'),
    type: field.oneOf(...ABSENCE_TYPES),
    from: field.date(),
    to: field.date(),
    halfFirstDay: field.bool(),
    halfLastDay: field.bool(),
    note: field.text(500),
    /** For sickness: the office has a doctor's certificate. */
    certified: field.bool(),
    /** For `other`: time off in lieu, which the overtime balance pays for. */
    inLieu: field.bool(),
    status: initially('requested', field.oneOf('requested', 'approved', 'rejected')),
    rejectionReason: field.text(500),
  },
  workerSees: { own: 'userId' },
  together: [['from', 'to', 'halfFirstDay', 'halfLastDay']],
  indexed: ['status', 'to'],
  edit: {
    fields: ['type', 'from', 'to', 'halfFirstDay', 'halfLastDay', 'note', 'certified', 'inLieu'],
    createWith: ['userId'],
    allow: (actor, row, { fields }) => isAdmin(actor) || (row.userId === actor.userId && !fields.includes('certified')),
    also(_row, before, { actor }) {
      if (isAdmin(actor)) return before ? {} : { status: 'approved' as const };
      if (before && isLockedFor(actor, before)) refuse('absences.alreadyApproved');
      // A certificate covers the days that the office saw.
      return { status: 'requested' as const, rejectionReason: '', certified: false };
    },
  },
  check(row) {
    if (row.to < row.from) refuse('absences.endsBeforeStart', { fields: ['to'] });
    if (!isSoundRange(row)) refuse('absences.tooLong', { fields: ['to'] });
  },
});

export type Absence = Row<typeof absence>;

/** How much of a date an absence covers: 0, a half or 1. */
export function shareOn({ from, to, halfFirstDay, halfLastDay }: Absence, date: string): number {
  if (date < from || date > to) return 0;
  return (halfFirstDay && date === from) || (halfLastDay && date === to) ? 0.5 : 1;
}

/** For the form only: two devices cannot know of each other, and no day is ever counted twice. */
export function checkNoOverlap(wanted: Absence, others: readonly Absence[]): void {
  const overlaps = others.some((other) => {
    // One can fall sick on leave.
    const mayOverlap = (other.type === 'sick') !== (wanted.type === 'sick');
    if (other.id === wanted.id || other.status === 'rejected' || mayOverlap) return false;
    const ends = [wanted.from, wanted.to, other.from, other.to];
    const sharedEnds = ends.filter((date) => shareOn(wanted, date) > 0 && shareOn(other, date) > 0);
    return new Set(sharedEnds).size > 1 || ends.some((date) => shareOn(wanted, date) + shareOn(other, date) > 1);
  });
  if (overlaps) refuse('absences.overlap', { fields: ['from'] });
}
