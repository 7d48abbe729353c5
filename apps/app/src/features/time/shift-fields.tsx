import { timeEntry } from '@trades/domain/time/time-entry';
import { useState } from 'react';
import type * as z from 'zod';
import { FormChips, type FormHandle, FormInteger, FormSelect, FormText } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { BreakChips, isUsualBreak } from './break-chips';
import { texts } from './texts';
import { useProjectChoices } from './use-project-choices';

export const typedJob = timeEntry.schema.pick({ kind: true, projectId: true, note: true });

export function BreakField({ form }: { form: FormHandle<{ breakMinutes: number }> }) {
  const t = useTexts(texts);
  const minutes = form.watch('breakMinutes');
  const [isOther, setIsOther] = useState(false);
  // Once shown, the field stays while its digits pass through a usual length.
  if (!isOther && !isUsualBreak(minutes)) setIsOther(true);

  function choose(choice: number | 'other') {
    if (choice !== 'other') form.set('breakMinutes', choice);
    setIsOther(choice === 'other');
  }

  return (
    <>
      <BreakChips value={isOther ? 'other' : minutes} onChange={choose} />
      {isOther && <FormInteger form={form} name="breakMinutes" label={t('breakLength')} />}
    </>
  );
}

export function JobFields({ form }: { form: FormHandle<z.infer<typeof typedJob>> }) {
  const t = useTexts(texts);
  const choices = useProjectChoices(form.watch('projectId'));
  const kinds = (['work', 'travel'] as const).map((value) => ({ value, label: t(value) }));
  return (
    <>
      <FormChips form={form} name="kind" label={t('kind')} options={kinds} />
      <FormSelect form={form} name="projectId" label={t('project')} options={choices} />
      <FormText form={form} name="note" label={t('note')} multiline />
    </>
  );
}
