import { Inline, SyncMark, Text } from '@trades/ui';
import { useTexts } from '../../platform/language';
import { useIsUnsent } from '../../platform/session/device-context';
import { texts } from './texts';

/** Shows while the row holds a change that the server does not have yet. */
export function UnsentMark({ rowId }: { rowId: string }) {
  const t = useTexts(texts);
  return useIsUnsent(rowId) && <SyncMark state="waiting" label={t('notSentYet')} />;
}

/** A table's cell that names the row. */
export function WithUnsentMark({ rowId, text }: { rowId: string; text: string }) {
  return (
    <Inline grow>
      <Text numberOfLines={1} style={{ flexShrink: 1 }}>
        {text}
      </Text>
      <UnsentMark rowId={rowId} />
    </Inline>
  );
}
