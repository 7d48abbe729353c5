import type { Warning } from '@trades/domain/time/warnings';
import { Inline, Status } from '@trades/ui';
import { useTexts } from '../../../platform/language';
import { texts } from './texts';

/** One mark for each kind of warning. `brief` names the first and counts the others, for a table's cell. */
export function WarningMarks({ warnings = [], brief }: { warnings?: Warning[]; brief?: boolean }) {
  const t = useTexts(texts);
  const labels = [...new Set(warnings.map(({ kind }) => t(kind)))];
  if (labels.length === 0) return null;
  return (
    <Inline wrap={!brief} gap={1}>
      {(brief && labels.length > 1 ? [`${labels[0]} +${labels.length - 1}`] : labels).map((label) => (
        <Status key={label} tone="waiting" icon="warning" label={label} />
      ))}
    </Inline>
  );
}
