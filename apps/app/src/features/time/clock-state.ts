import type { TimeEntry } from '@trades/domain/time/time-entry';

/** How a running entry is shown wherever it appears: at work, on the road or on a break, and since when. */
export function clockState({ kind, startedAt, breakStartedAt }: TimeEntry) {
  if (breakStartedAt) return { name: 'onBreak', tone: 'waiting', icon: 'break', since: breakStartedAt } as const;
  if (kind === 'travel') return { name: 'travelling', tone: 'done', icon: 'travel', since: startedAt } as const;
  return { name: 'running', tone: 'done', icon: 'clock', since: startedAt } as const;
}
