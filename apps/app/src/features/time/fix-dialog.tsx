import { timeCorrection } from '@trades/domain/time/correction';
import { timeEntry } from '@trades/domain/time/time-entry';
import { toWallTimes } from '@trades/domain/time/wall-times';
import { router } from 'expo-router';
import { useRow } from '../../platform/database/hooks';
import type { Fix } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { useCompany } from '../../platform/session/device-context';
import { EntryDialog } from './entry-dialog';
import { EntryForm } from './entry-form';
import { texts } from './texts';

const refusedValues = timeEntry.schema.partial().catch({});

/** Hours that the server refused, back in their form. */
export function FixDialog({ fix }: { fix: Fix }) {
  const t = useTexts(texts);
  const { timeZone } = useCompany();
  const { id, startedAt, endedAt = null, ...details } = refusedValues.parse(fix.values);
  const entry = useRow(timeEntry, 'rowId' in fix.operation ? fix.operation.rowId : id);
  const request = useRow(timeCorrection, fix.operation.id);

  async function close() {
    router.setParams({ fix: undefined });
    // The office has the edit as a correction request, so nothing is left to fix.
    if (request) await fix.settle();
  }

  if (entry === undefined) return null;
  if (entry?.status === 'approved') return <EntryDialog id={entry.id} onClose={close} />;
  const values = { ...details, ...(startedAt && toWallTimes({ startedAt, endedAt }, timeZone)) };
  return (
    <EntryForm
      title={t(entry ? 'editEntry' : 'addEntry')}
      entry={entry ?? undefined}
      fix={{ ...fix, values }}
      onClose={close}
    />
  );
}
