import { absence, isLockedFor } from '@trades/domain/absences/absence';
import { Dialog, Facts, Notice } from '@trades/ui';
import { useRow } from '../../platform/database/hooks';
import { useFix } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { clearUrlState, useUrlState } from '../../platform/navigation/url-state';
import { useActor } from '../../platform/session/device-context';
import { AbsenceForm } from './absence-form';
import { texts } from './texts';
import { useAbsenceWords } from './words';

export const NEW = 'new';

export const useOpenAbsence = () => useUrlState('absence', '');

/** The absence that `?absence=` names. A new one is for `userId`, or asks for whom. */
export function OpenAbsence({ userId }: { userId?: string }) {
  const t = useTexts(texts);
  const words = useAbsenceWords();
  const actor = useActor();
  const fix = useFix();
  const [id] = useOpenAbsence();
  const row = useRow(absence, id);
  const onClose = () => clearUrlState('absence', 'fix');

  if (id === NEW) return <AbsenceForm userId={userId} fix={fix} onClose={onClose} />;
  if (!row) return null;
  if (!isLockedFor(actor, row))
    return <AbsenceForm key={id} row={row} userId={row.userId} fix={fix} onClose={onClose} />;
  return (
    <Dialog title={words.name(row)} onClose={onClose}>
      <Notice tone="done" icon="lock" text={t('locked')} />
      <Facts
        facts={[
          { label: t('period'), value: words.range(row) },
          { label: t('note'), value: row.note },
        ]}
      />
    </Dialog>
  );
}
