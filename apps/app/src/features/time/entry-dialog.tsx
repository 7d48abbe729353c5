import { timeEntry } from '@trades/domain/time/time-entry';
import { Button, Dialog, Inline, Notice } from '@trades/ui';
import { useRow } from '../../platform/database/hooks';
import { joined, useTexts } from '../../platform/language';
import { useActor } from '../../platform/session/device-context';
import { useUserNames } from '../team/names';
import { EntryForm } from './entry-form';
import { EntryHistory } from './entry-history';
import { ShiftFacts } from './shift-facts';
import { texts } from './texts';
import { useRemoval } from './use-removal';
import { WarningsOfEntry } from './warnings/warning-notices';

/** One stored entry: a form until it is approved, and read-only from then on. */
export function EntryDialog({ id, onClose }: { id: string; onClose(): void }) {
  const t = useTexts(texts);
  const names = useUserNames();
  const { remove } = useRemoval();
  const { userId } = useActor();
  const entry = useRow(timeEntry, id);
  if (!entry) return null;

  const owner = entry.userId !== userId && names.get(entry.userId);
  if (entry.status === 'approved') {
    return (
      <Dialog title={joined(t('approvedEntry'), owner)} onClose={onClose}>
        <Notice tone="done" icon="lock" text={t('locked')} />
        <WarningsOfEntry entry={entry} />
        <ShiftFacts shift={entry} />
        <EntryHistory entry={entry} />
      </Dialog>
    );
  }
  return (
    <EntryForm key={id} title={joined(t('editEntry'), owner)} entry={entry} onClose={onClose}>
      <EntryHistory entry={entry} />
      <Inline>
        <Button label={t('delete')} icon="delete" onPress={() => remove(id).then((done) => done && onClose())} />
      </Inline>
    </EntryForm>
  );
}
