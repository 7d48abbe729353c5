import { Button, Notice } from '@trades/ui';
import { useExplain, useTexts } from '../language';
import type { Edit, Edits } from './edits';
import { texts } from './texts';
import { useTyped } from './use-edits';

/** Keeps in sight what was being typed when a colleague deleted its line, or locked the record. */
export function Stranded({ editable, edits }: { editable: readonly { id: string }[]; edits: Edits }) {
  const t = useTexts(texts);
  const explain = useExplain();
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
