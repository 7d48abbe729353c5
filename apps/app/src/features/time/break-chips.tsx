import { type TimeEntry, timeEntry } from '@trades/domain/time/time-entry';
import { Chips } from '@trades/ui';
import { useState } from 'react';
import { FormDialog, FormInteger, useForm } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { useDevice } from '../../platform/session/device-context';
import { texts } from './texts';
import { useClock } from './use-clock';

const USUAL_MINUTES = [0, 15, 30, 45];
const breakOnly = timeEntry.schema.pick({ breakMinutes: true });

export const isUsualBreak = (minutes: number | null): boolean => USUAL_MINUTES.some((usual) => usual === minutes);

type Choice = number | 'other';

interface BreakChipsProps {
  value: Choice | null;
  /** Takes the place of the word on the last chip. */
  otherLabel?: string;
  onChange(choice: Choice): unknown;
}

export function BreakChips({ otherLabel, ...chips }: BreakChipsProps) {
  const t = useTexts(texts);
  const usual = USUAL_MINUTES.map((value) => ({ value, label: String(value) }));
  const other = { value: 'other', label: otherLabel ?? t('otherBreak') } as const;
  return <Chips<Choice> label={t('break')} options={[...usual, other]} {...chips} />;
}

/** The break of a running entry, saved with each tap. */
export function RunningBreak({ entry }: { entry: TimeEntry }) {
  const { change } = useClock();
  const [asking, setAsking] = useState(false);
  const usual = isUsualBreak(entry.breakMinutes);
  return (
    <>
      <BreakChips
        value={usual ? entry.breakMinutes : 'other'}
        otherLabel={usual ? undefined : `${entry.breakMinutes} …`}
        onChange={(choice) => (choice === 'other' ? setAsking(true) : change(entry, { breakMinutes: choice }))}
      />
      {asking && <BreakDialog entry={entry} onClose={() => setAsking(false)} />}
    </>
  );
}

function BreakDialog({ entry, onClose }: { entry: TimeEntry; onClose(): void }) {
  const t = useTexts(texts);
  const device = useDevice();
  const form = useForm({
    schema: breakOnly,
    values: { breakMinutes: entry.breakMinutes || null },
    draft: false,
    onSubmit: (values) => device.patch(timeEntry, entry.id, values).then(onClose),
  });
  return (
    <FormDialog form={form} title={t('break')} onClose={onClose}>
      <FormInteger form={form} name="breakMinutes" label={t('breakLength')} autoFocus />
    </FormDialog>
  );
}
