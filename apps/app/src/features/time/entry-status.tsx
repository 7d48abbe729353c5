import { isForgotten } from '@trades/domain/time/shift';
import type { TimeEntry } from '@trades/domain/time/time-entry';
import { Inline, Status, SyncMark } from '@trades/ui';
import { useTexts } from '../../platform/language';
import { useDevice, useIsUnsent } from '../../platform/session/device-context';
import { texts } from './texts';

const LOOKS = {
  running: { tone: 'done', icon: 'clock' },
  submitted: { tone: 'waiting' },
  approved: { tone: 'done' },
  billed: { tone: 'done', icon: 'invoice' },
  rejected: { tone: 'problem', icon: 'rejected' },
  needs_review: { tone: 'waiting', icon: 'warning' },
} as const;

function stateOf(entry: TimeEntry, now: string): keyof typeof LOOKS {
  if (entry.billedOnLineId) return 'billed';
  return isForgotten(entry, now) ? 'needs_review' : entry.status;
}

export function EntryStatus({ entry }: { entry: TimeEntry }) {
  const t = useTexts(texts);
  const state = stateOf(entry, useDevice().now());
  const unsent = useIsUnsent(entry.id);
  return (
    <Inline gap={1}>
      <Status label={t(state)} {...LOOKS[state]} />
      {unsent && <SyncMark state="waiting" label={t('unsent')} />}
    </Inline>
  );
}
