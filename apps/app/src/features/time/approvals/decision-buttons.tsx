import { awaitsDecision, canReopen } from '@trades/domain/time/decide';
import type { TimeEntry } from '@trades/domain/time/time-entry';
import { Button, Columns, Inline, Stack, useTheme } from '@trades/ui';
import { useTexts } from '../../../platform/language';
import type { LinesProps } from './lines';
import { texts } from './texts';
import { useDecisions } from './use-decisions';

/** Reopen never takes the place of Approve, where the second half of a double tap would land on it. */
export function DecisionButtons({ entry, onReject }: { entry: TimeEntry } & Pick<LinesProps, 'onReject'>) {
  const t = useTexts(texts);
  const { isOffice } = useTheme();
  const { approve, reopen } = useDecisions();
  const look = { iconOnly: isOffice, skipTab: isOffice };
  const waits = awaitsDecision(entry);
  if (!waits && !canReopen(entry)) return null;
  const Pair = isOffice ? Inline : Columns;
  return (
    <Pair {...(isOffice ? { gap: 0 } : { gap: 2, always: true })}>
      {waits ? (
        <Button label={t('reject')} icon="rejected" {...look} onPress={() => onReject([entry])} />
      ) : (
        <Button label={t('reopen')} icon="undo" {...look} onPress={() => reopen([entry])} />
      )}
      {waits ? <Button label={t('approve')} icon="check" {...look} onPress={() => approve([entry])} /> : <Stack />}
    </Pair>
  );
}
