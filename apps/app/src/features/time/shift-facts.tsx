import { workedMinutes } from '@trades/domain/time/shift';
import type { ShiftDetails } from '@trades/domain/time/time-entry';
import { Facts } from '@trades/ui';
import { useFormat, useTexts } from '../../platform/language';
import { texts } from './texts';
import { useProjectTitles, useShiftWords } from './words';

/** Hours that cannot be edited. */
export function ShiftFacts({ shift }: { shift: ShiftDetails }) {
  const t = useTexts(texts);
  const format = useFormat();
  const words = useShiftWords();
  const titleOf = useProjectTitles([shift]);
  return (
    <Facts
      facts={[
        { label: t('times'), value: words.dayAndShift(shift) },
        { label: t('worked'), value: shift.endedAt && format.duration(workedMinutes(shift)) },
        { label: t('project'), value: titleOf(shift) },
        { label: t('note'), value: shift.note },
      ]}
    />
  );
}
