import { type Absence, absence } from '@trades/domain/absences/absence';
import { decideAbsence, withdrawAbsence } from '@trades/domain/absences/decide';
import { isAdmin } from '@trades/kernel';
import { useAction } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { useActor, useDevice } from '../../platform/session/device-context';
import { texts } from './texts';

const byOffice = absence.schema.omit({ id: true, status: true, rejectionReason: true });
const byWorker = byOffice.omit({ certified: true });

export function useAbsenceActions() {
  const t = useTexts(texts);
  const device = useDevice();
  const act = useAction();
  const forOffice = isAdmin(useActor());
  const create = (row: Absence, id?: string) =>
    device.create(absence, (forOffice ? byOffice : byWorker).parse(row), id);

  async function restore(row: Absence) {
    await create(row, row.id);
    // What the office enters is approved at once.
    if (forOffice && row.status !== 'approved') await device.run(decideAbsence, row);
  }

  return {
    create,
    withdraw: (row: Absence) =>
      act(() => device.run(withdrawAbsence, row), { done: t('withdrawn'), undo: () => restore(row) }),
    decide: (row: Absence, status: 'approved' | 'rejected', rejectionReason = '') =>
      act(() => device.run(decideAbsence, { ...row, status, rejectionReason }), {
        done: t(`done.${status}`),
        undo: () => device.run(decideAbsence, row),
      }),
  };
}
