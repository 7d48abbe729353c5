import { awaitsDecision, canReopen } from '@trades/domain/time/decide';
import type { TimeEntry } from '@trades/domain/time/time-entry';
import { Button, Columns, type IconName, Stack, useTheme } from '@trades/ui';
import { useTexts } from '../../../platform/language';
import type { LinesProps } from './lines';
import { texts } from './texts';
import { useDecisions } from './use-decisions';

/** Reopen never takes the place of Approve, where the second half of a double tap would land on it. */
export function DecisionButtons({ entry, onReject }: { entry: TimeEntry } & Pick<LinesProps, 'onReject'>) {
  const t = useTexts(texts);
  const { isOffice } = useTheme();
  const { approve, reopen } = useDecisions();
  const waits = awaitsDecision(entry);
  if (!waits && !canReopen(entry)) return null;
  const look = (icon: IconName) => isOffice && { icon, iconOnly: true, skipTab: true };
  return (
    <Stack grow={isOffice}>
      <Columns always gap={isOffice ? 0 : 2}>
        {waits ? (
          <Button label={t('reject')} {...look('rejected')} onPress={() => onReject([entry])} />
        ) : (
          <Button label={t('reopen')} {...look('undo')} onPress={() => reopen([entry])} />
        )}
        {waits ? <Button label={t('approve')} {...look('check')} onPress={() => approve([entry])} /> : <Stack />}
      </Columns>
    </Stack>
  );
}
