import { workedMinutes } from '@trades/domain/time/shift';
import { type TimeEntry, timeEntry } from '@trades/domain/time/time-entry';
import { Button, ConfirmDialog, Dialog, Facts, Inline, Notice } from '@trades/ui';
import { useState } from 'react';
import { useRow } from '../../platform/database/hooks';
import { useAction } from '../../platform/forms';
import { joined, useFormat, useTexts } from '../../platform/language';
import { useActor, useDevice } from '../../platform/session/device-context';
import { useUserNames } from '../team/names';
import { EntryForm } from './entry-form';
import { EntryHistory } from './entry-history';
import { texts } from './texts';
import { useProjectTitles, useShiftWords } from './words';

/** One stored entry: a form until it is approved, and read-only from then on. */
export function EntryDialog({ id, onClose }: { id: string; onClose(): void }) {
  const t = useTexts(texts);
  const words = useShiftWords();
  const device = useDevice();
  const act = useAction();
  const names = useUserNames();
  const { userId } = useActor();
  const entry = useRow(timeEntry, id);
  const [deleting, setDeleting] = useState(false);
  if (!entry) return null;

  const owner = entry.userId !== userId && names.get(entry.userId);
  if (entry.status === 'approved') {
    return <ApprovedEntry title={joined(t('approvedEntry'), owner)} entry={entry} onClose={onClose} />;
  }
  return (
    <EntryForm key={id} title={joined(t('editEntry'), owner)} entry={entry} onClose={onClose}>
      <EntryHistory entry={entry} />
      <Inline>
        <Button label={t('delete')} icon="delete" onPress={() => setDeleting(true)} />
      </Inline>
      {deleting && (
        <ConfirmDialog
          danger
          title={t('deleteTitle')}
          text={t('deleteText', { shift: words.dayAndShift(entry) })}
          confirmLabel={t('delete')}
          onConfirm={() => act(() => device.delete(timeEntry, id).then(onClose), { done: t('deleted') })}
          onClose={() => setDeleting(false)}
        />
      )}
    </EntryForm>
  );
}

function ApprovedEntry({ entry, ...dialog }: { entry: TimeEntry; title: string; onClose(): void }) {
  const t = useTexts(texts);
  const format = useFormat();
  const words = useShiftWords();
  const titleOf = useProjectTitles([entry]);
  return (
    <Dialog {...dialog}>
      <Notice tone="done" icon="lock" text={t('locked')} />
      <Facts
        facts={[
          { label: t('times'), value: words.dayAndShift(entry) },
          { label: t('worked'), value: format.duration(workedMinutes(entry)) },
          { label: t('project'), value: titleOf(entry) },
          { label: t('note'), value: entry.note },
        ]}
      />
      <EntryHistory entry={entry} />
    </Dialog>
  );
}
