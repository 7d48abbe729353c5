import type { Draft } from '@trades/domain/invoicing/draft';
import { Button, Notice } from '@trades/ui';
import { useExplain, useTexts } from '../../../platform/language';
import { texts } from '../texts';
import type { Edit, Edits } from './edits';
import { useTyped } from './use-edits';

/** Keeps in sight what was being typed when a colleague deleted its line, or issued the document. */
export function Stranded({ draft, edits }: { draft: Draft | null; edits: Edits }) {
  const t = useTexts(texts);
  const explain = useExplain();
  const editable = draft?.document.status === 'draft' ? [draft.document, ...draft.lines] : [];
  const isStranded = ({ rowId, failure }: Edit) => failure && !editable.some(({ id }) => id === rowId);
  const stranded = useTyped(edits).filter(isStranded);
  if (!stranded[0]) return null;
  return (
    <Notice
      tone="problem"
      title={t('stranded')}
      text={[explain(stranded[0].failure), ...stranded.map(({ value }) => value)].join('\n')}
      action={<Button label={t('dismiss')} onPress={() => edits.forget(isStranded)} />}
      reveal
    />
  );
}
