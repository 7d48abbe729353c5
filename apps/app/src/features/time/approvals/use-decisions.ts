import { approveTime, rejectTime, reopenTime } from '@trades/domain/time/decide';
import { totalMinutes } from '@trades/domain/time/shift';
import type { TimeEntry } from '@trades/domain/time/time-entry';
import { useAction } from '../../../platform/forms';
import { useFormat, useTexts } from '../../../platform/language';
import { useDevice } from '../../../platform/session/device-context';
import { texts } from './texts';

/** Each entry is an operation of its own, so that one that changed meanwhile does not hold up the rest. */
export function useDecisions() {
  const t = useTexts(texts);
  const format = useFormat();
  const { runAll } = useDevice();
  const act = useAction();

  async function decideAsBefore(entries: TimeEntry[]) {
    const approved = entries.filter(({ status }) => status === 'approved');
    const rejected = entries.flatMap((each) =>
      each.status === 'rejected' ? { ...each, reason: each.rejectionReason } : [],
    );
    await runAll(approveTime, approved);
    await runAll(rejectTime, rejected);
  }

  return {
    approve: (entries: TimeEntry[]) =>
      act(() => runAll(approveTime, entries), {
        done: t('approved', { count: entries.length, worked: format.duration(totalMinutes(entries)) }),
        undo: () => runAll(reopenTime, entries),
      }),
    reject(entries: TimeEntry[], reason: string) {
      const rejections = entries.map((entry) => ({ ...entry, reason }));
      return act(() => runAll(rejectTime, rejections), {
        done: t('rejected', { count: entries.length }),
        undo: () => runAll(reopenTime, entries),
      });
    },
    reopen: (entries: TimeEntry[]) =>
      act(() => runAll(reopenTime, entries), {
        done: t('reopened', { count: entries.length }),
        undo: () => decideAsBefore(entries),
      }),
  };
}
