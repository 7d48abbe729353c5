import { rejectTime } from '@trades/domain/time/decide';
import type { TimeEntry } from '@trades/domain/time/time-entry';
import { Text } from '@trades/ui';
import { FormDialog, FormText, useForm } from '../../../platform/forms';
import { joined, useTexts } from '../../../platform/language';
import { useUserNames } from '../../team/names';
import { useShiftWords } from '../words';
import { texts } from './texts';
import { useDecisions } from './use-decisions';

const reasonOnly = rejectTime.input.pick({ reason: true });

interface RejectDialogProps {
  entries: TimeEntry[];
  onRejected(): void;
  onClose(): void;
}

export function RejectDialog({ entries, onRejected, onClose }: RejectDialogProps) {
  const t = useTexts(texts);
  const words = useShiftWords();
  const names = useUserNames();
  const { reject } = useDecisions();
  const only = entries.length === 1 ? entries[0] : undefined;
  const form = useForm({
    schema: reasonOnly,
    values: { reason: '' },
    draft: `rejection/${only?.id ?? 'several'}`,
    async onSubmit({ reason }) {
      if (!(await reject(entries, reason))) return;
      onRejected();
      onClose();
    },
  });
  return (
    <FormDialog
      form={form}
      title={t('rejectTitle', { count: entries.length })}
      submitLabel={t('reject')}
      onClose={onClose}
    >
      {only && <Text>{joined(names.get(only.userId), words.dayAndShift(only))}</Text>}
      <FormText form={form} name="reason" label={t('reason')} hint={t('reasonHint')} autoFocus />
    </FormDialog>
  );
}
