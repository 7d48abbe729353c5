import { clockIn, clockOut } from '@trades/domain/time/clock';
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

  return {
    ready: open !== undefined,
    running,
    /** Entries whose end only the person knows. They never block the clock. */
    unended: open?.filter((entry) => entry !== running) ?? [],
    clockIn: (projectId: string | null) =>
      act(() => device.run(clockIn, { id: device.newId(), projectId, startedAt: device.now() })),
    clockOut(entry: TimeEntry) {
      const ended = { ...entry, endedAt: device.now() };
      const done = t('clockedOut', { worked: format.duration(workedMinutes(ended)), shift: words.shift(ended) });
      return act(() => device.run(clockOut, ended), { done });
    },
    change: ({ id }: TimeEntry, changes: Patch<typeof timeEntry>) => act(() => device.patch(timeEntry, id, changes)),
    discard: ({ id }: TimeEntry) => act(() => device.delete(timeEntry, id), { done: t('startDiscarded') }),
  };
}
