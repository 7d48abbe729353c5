import { type TimeDeletion, timeDeletion } from '@trades/domain/time/deletion';
import { Button, Dialog, ListRow, Notice, Section } from '@trades/ui';
import { useRows } from '../../platform/database/hooks';
import { joined, useFormat, useTexts } from '../../platform/language';
import { useUrlState } from '../../platform/navigation/url-state';
import { useUserNames } from '../team/names';
import { EntryHistory } from './entry-history';
import { ShiftFacts } from './shift-facts';
import { texts } from './texts';
import { useRemoval } from './use-removal';
import type { Week } from './week';
import { useShiftWords } from './words';

/** A week's deleted entries, of one person or of all. */
export function DeletedHours({ week, userId }: { week: Week; userId?: string }) {
  const t = useTexts(texts);
  const format = useFormat();
  const words = useShiftWords();
  const names = useUserNames();
  const { restore } = useRemoval();
  const [openId, open] = useUrlState('deleted', '');
  const deleted = useRows(timeDeletion, {
    where: { startedAt: week.span, ...(userId && { userId }) },
    orderBy: { startedAt: 'asc' },
  });
  if (!deleted?.length) return null;

  const shown = deleted.find(({ id }) => id === openId);
  const close = () => open('');
  const owner = (each: TimeDeletion) => !userId && names.get(each.userId);
  const deletedBy = ({ removedBy, removedAt }: TimeDeletion) =>
    t('deletedBy', { name: names.get(removedBy) ?? '', when: format.dateTime(removedAt) });
  return (
    <Section title={t('deletedHours')} hint={t('deletedHint')} flush>
      {deleted.map((each) => (
        <ListRow
          key={each.id}
          title={joined(owner(each), words.dayAndShift(each))}
          subtitle={deletedBy(each)}
          onPress={() => open(each.id)}
        />
      ))}
      {shown && (
        <Dialog
          title={joined(t('deletedHours'), owner(shown))}
          onClose={close}
          actions={<Button label={t('restore')} icon="undo" onPress={() => restore(shown.id).then(close)} />}
        >
          <Notice tone="neutral" icon="delete" text={deletedBy(shown)} />
          <ShiftFacts shift={shown} />
          <EntryHistory entry={shown} />
        </Dialog>
      )}
    </Section>
  );
}
