import { isForgotten } from '@trades/domain/time/shift';
import type { TimeEntry } from '@trades/domain/time/time-entry';
import { Inline, Status, SyncMark } from '@trades/ui';
import { useTexts } from '../../platform/language';
import { useDevice, useIsUnsent } from '../../platform/session/device-context';
import { clockState } from './clock-state';
import { texts } from './texts';

const LOOKS = {
  submitted: { tone: 'waiting', icon: 'waiting' },
  approved: { tone: 'done', icon: 'done' },
  billed: { tone: 'done', icon: 'invoice' },
  rejected: { tone: 'problem', icon: 'rejected' },
  needs_review: { tone: 'waiting', icon: 'warning' },
} as const;

function lookOf(entry: TimeEntry, now: string) {
  const status = isForgotten(entry, now) ? 'needs_review' : entry.status;
  if (status === 'running') return clockState(entry);
  const name = entry.billedOnLineId ? 'billed' : status;
  return { name, ...LOOKS[name] } as const;
}

export function EntryStatus({ entry }: { entry: TimeEntry }) {
  const t = useTexts(texts);
  const { name, tone, icon } = lookOf(entry, useDevice().now());
  const unsent = useIsUnsent(entry.id);
  return (
    <Inline gap={1}>
      <Status label={t(name)} tone={tone} icon={icon} />
      {unsent && <SyncMark state="waiting" label={t('unsent')} />}
    </Inline>
  );
}
