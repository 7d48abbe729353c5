import { weekOf } from '@trades/domain/calendar/dates';
import { groupByWeek } from '@trades/domain/time/group';
import { timeEntry } from '@trades/domain/time/time-entry';
import { Button, Inline, makeStyles, Notice, Stack, space } from '@trades/ui';
import { useRows } from '../../../platform/database/hooks';
import { joined, useTexts } from '../../../platform/language';
import { useCompany } from '../../../platform/session/device-context';
import { texts as timeTexts } from '../texts';
import type { Week } from '../week';
import { useReview } from './review';
import { texts } from './texts';

const ENTRIES_MAX = 2000;
const WEEKS_MAX = 3;

/** Points to what waits outside the week on show, oldest first. */
export function Elsewhere({ week, onReview }: { week: Week; onReview(): void }) {
  const t = useTexts(texts);
  const word = useTexts(timeTexts);
  const styles = useStyles();
  const { count } = useReview();
  const waiting = useRows(timeEntry, {
    where: { status: 'submitted' },
    orderBy: { startedAt: 'asc' },
    limit: ENTRIES_MAX,
  });
  const weeks = groupByWeek(waiting ?? [], useCompany().timeZone).filter(({ id }) => id !== week.monday);
  if (weeks.length + count === 0) return null;

  const buttons = (
    <Inline wrap justify="end" style={styles.weeks}>
      {weeks.slice(0, WEEKS_MAX).map(({ id, entries }) => (
        <Button
          key={id}
          label={joined(word('week', weekOf(id)), t('waitingCount', { count: entries.length }))}
          onPress={() => week.show(id)}
        />
      ))}
    </Inline>
  );
  return (
    <Stack gap={2} style={styles.notices}>
      {count > 0 && (
        <Notice
          tone="waiting"
          text={t('toReview', { count })}
          action={<Button label={t('openReview')} onPress={onReview} />}
        />
      )}
      {weeks.length > 0 && <Notice text={t('otherWeeks', { count: weeks.length })} action={buttons} />}
    </Stack>
  );
}

const useStyles = makeStyles(({ size }) => ({
  notices: { paddingHorizontal: size.gutter, paddingBottom: space(3) },
  weeks: { flexShrink: 1 },
}));
