import { endBreak, resumedAt, startBreak } from '@trades/domain/time/breaks';
import { beginsNewEntry, clockIn, clockOut, type Job, stoppedAt } from '@trades/domain/time/clock';
import { deleteTime } from '@trades/domain/time/deletion';
import { isForgotten, workedMinutes } from '@trades/domain/time/shift';
import { type TimeEntry, timeEntry } from '@trades/domain/time/time-entry';
import type { Patch } from '@trades/kernel';
import { useRows } from '../../platform/database/hooks';
import { useAction } from '../../platform/forms';
import { useFormat, useTexts } from '../../platform/language';
import { useActor, useDevice } from '../../platform/session/device-context';
import { texts } from './texts';
import { useNow } from './use-now';
import { useShiftWords } from './words';

/** The signed-in person's clock. Each action shows its own failure, and resolves to whether it worked. */
export function useClock() {
  const t = useTexts(texts);
  const format = useFormat();
  const words = useShiftWords();
  const device = useDevice();
  const act = useAction();
  const open = useRows(timeEntry, {
    where: { userId: useActor().userId, status: { in: ['running', 'needs_review'] } },
    orderBy: { startedAt: 'desc' },
  });
  const started = open?.find(({ status }) => status === 'running');
  const forgotten = useNow((now) => started !== undefined && isForgotten(started, now));
  const running = forgotten ? undefined : started;
  const change = ({ id }: TimeEntry, changes: Patch<typeof timeEntry>) =>
    act(() => device.patch(timeEntry, id, changes));
  const saved = (ended: TimeEntry) => ({
    done: t('clockedOut', { worked: format.duration(workedMinutes(ended)), shift: words.shift(ended) }),
  });

  return {
    ready: open !== undefined,
    running,
    /** Entries whose end only the person knows. They never block the clock. */
    unended: open?.filter((entry) => entry !== running) ?? [],
    clockIn: (job: Job) => act(() => device.run(clockIn, { ...job, id: device.newId(), startedAt: device.now() })),
    clockOut(entry: TimeEntry) {
      const ended = stoppedAt(entry, device.now());
      return act(() => device.run(clockOut, ended), saved(ended));
    },
    switchJob(entry: TimeEntry, job: Job) {
      const now = device.now();
      if (!beginsNewEntry(entry, job, now)) return change(entry, job);
      const ended = stoppedAt(entry, now);
      const next = { ...job, id: device.newId(), startedAt: now };
      return act(() => device.runBoth([clockOut, ended], [clockIn, next]), saved(ended));
    },
    startBreak: ({ id }: TimeEntry) => act(() => device.run(startBreak, { id, breakStartedAt: device.now() })),
    endBreak: (entry: TimeEntry) => act(() => device.run(endBreak, resumedAt(entry, device.now()))),
    change,
    discard: ({ id }: TimeEntry) => act(() => device.run(deleteTime, { id }), { done: t('startDiscarded') }),
  };
}
