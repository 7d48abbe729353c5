import type { Measurement } from '@trades/domain/measurements/measurement';
import { Inline, Status } from '@trades/ui';
import { useTexts } from '../../platform/language';
import { UnsentMark } from '../shell/unsent-mark';
import { texts } from './texts';

const LOOKS = {
  draft: { tone: 'neutral' },
  finished: { tone: 'done', icon: 'lock' },
  archived: { tone: 'neutral', icon: 'archive' },
} as const;

export function SheetStatus({ record }: { record: Measurement }) {
  const t = useTexts(texts);
  const progress = record.status === 'final' ? 'finished' : 'draft';
  const state = record.archived ? 'archived' : progress;
  return (
    <Inline>
      <UnsentMark rowId={record.id} />
      <Status label={t(state)} {...LOOKS[state]} />
    </Inline>
  );
}
