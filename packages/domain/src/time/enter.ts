import { command } from '@trades/kernel';
import { isForgotten, type Shift, sharedMinutes } from './shift';
import { shiftDetails, submission, type TimeEntry, timeEntry } from './time-entry';

/** The office's entry for one person and day. Many of them are stored in one step. */
export const enterTime = command({
  name: 'time.enter',
  roles: ['admin'],
  input: timeEntry.schema.pick({ id: true, userId: true }).extend(shiftDetails.shape),
  run: (context, entry) =>
    context.tx.insert(timeEntry, { ...entry, ...submission(undefined, context), enteredBy: context.actor.userId }),
});

/** Each shift for each person, except where that person already has hours at the time. */
export function freeShifts(userIds: readonly string[], shifts: readonly Shift[], booked: TimeEntry[], now: string) {
  const standing = booked.filter(
    (entry) => entry.status !== 'rejected' && entry.status !== 'needs_review' && !isForgotten(entry, now),
  );
  return userIds.flatMap((userId) => {
    const own = standing
      .filter((entry) => entry.userId === userId)
      .map((entry) => ({ ...entry, endedAt: entry.endedAt ?? now }));
    return shifts.flatMap((shift) =>
      own.some((entry) => sharedMinutes(entry, shift) > 0) ? [] : { ...shift, userId },
    );
  });
}
