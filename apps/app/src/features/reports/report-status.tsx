import type { Report } from '@trades/domain/reports/report';
import { Inline, Status } from '@trades/ui';
import { useTexts } from '../../platform/language';
import { UnsentMark } from '../shell/unsent-mark';
import { texts } from './texts';

const LOOKS = {
  draft: { tone: 'neutral' },
  pending_ai: { tone: 'waiting', icon: 'microphone' },
  ai_failed: { tone: 'problem' },
  final: { tone: 'action', icon: 'check' },
  signed: { tone: 'done', icon: 'signature' },
  archived: { tone: 'neutral', icon: 'archive' },
} as const;

export function ReportStatus({ row }: { row: Report }) {
  const t = useTexts(texts);
  const progress = row.signatureId ? 'signed' : row.status;
  const state = row.archived ? 'archived' : progress;
  return (
    <Inline>
      <Status label={t(state)} {...LOOKS[state]} />
      <UnsentMark rowId={row.id} />
    </Inline>
  );
}
