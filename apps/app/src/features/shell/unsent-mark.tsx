import { Inline, SyncMark, Text } from '@trades/ui';
import type { ReactNode } from 'react';
import { useTexts } from '../../platform/language';
import { useIsUnsent } from '../../platform/session/device-context';
import { texts } from './texts';

/** Shows while the row holds a change that the server does not have yet. */
export function UnsentMark({ rowId }: { rowId: string }) {
  const t = useTexts(texts);
  return useIsUnsent(rowId) && <SyncMark state="waiting" label={t('notSentYet')} />;
}

/** A table's cell that names the row. */
export function WithUnsentMark({ rowId, text, children }: { rowId: string; text: string; children?: ReactNode }) {
  return (
    <Inline grow>
      <Text numberOfLines={1} style={{ flexShrink: 1 }}>
        {text}
      </Text>
      <UnsentMark rowId={rowId} />
      {children}
    </Inline>
  );
}
