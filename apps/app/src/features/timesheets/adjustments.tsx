import {
  ADJUSTMENT_KINDS,
  type OvertimeAdjustment,
  overtimeAdjustment,
  signedMinutes,
} from '@trades/domain/timesheets/adjustment';
import { isAdmin } from '@trades/kernel';
import { Button, ListRow, Section } from '@trades/ui';
import { useState } from 'react';
import { useRows } from '../../platform/database/hooks';
import { DeleteButton, FormChips, FormDate, FormDialog, FormDuration, FormText, useForm } from '../../platform/forms';
import { joined, useFormat, useTexts } from '../../platform/language';
import { useActor, useDevice } from '../../platform/session/device-context';
import { useToday } from '../../platform/session/use-today';
import { SomeRows } from '../shell/some-rows';
import { UnsentMark } from '../shell/unsent-mark';
import { texts } from './texts';

const editable = overtimeAdjustment.schema.omit({ id: true, userId: true });

export function Adjustments({ userId }: { userId: string }) {
  const t = useTexts(texts);
  const format = useFormat();
  const mayAdjust = isAdmin(useActor());
  const [open, setOpen] = useState<{ row?: OvertimeAdjustment }>();
  const rows = useRows(overtimeAdjustment, { where: { userId }, orderBy: { date: 'desc', id: 'desc' } });
  return (
    <Section
      title={t('adjustments')}
      action={mayAdjust && <Button label={t('addAdjustment')} icon="add" onPress={() => setOpen({})} />}
      flush
    >
      <SomeRows rows={rows} none={t(mayAdjust ? 'noAdjustments' : 'noneYet')}>
        {(row) => (
          <ListRow
            title={t(row.kind)}
            subtitle={joined(format.date(row.date), row.note)}
            value={format.duration(signedMinutes(row))}
            trailing={<UnsentMark rowId={row.id} />}
            onPress={mayAdjust ? () => setOpen({ row }) : undefined}
          />
        )}
      </SomeRows>
      {open && <AdjustmentDialog userId={userId} row={open.row} onClose={() => setOpen(undefined)} />}
    </Section>
  );
}

function AdjustmentDialog({ userId, row, onClose }: { userId: string; row?: OvertimeAdjustment; onClose(): void }) {
  const t = useTexts(texts);
  const device = useDevice();
  const today = useToday();
  const form = useForm({
    schema: editable,
    values: row ?? { kind: 'paid_out', date: today, minutes: null, note: '' },
    draft: `adjustment/${row?.id ?? `new/${userId}`}`,
    async onSubmit(values, changed) {
      if (row) await device.patch(overtimeAdjustment, row.id, changed);
      else await device.create(overtimeAdjustment, { ...values, userId });
      onClose();
    },
  });
  const kind = form.watch('kind') ?? 'paid_out';
  return (
    <FormDialog
      form={form}
      title={t('adjustment')}
      actions={row && <DeleteButton entity={overtimeAdjustment} row={row} onClose={onClose} />}
      onClose={onClose}
    >
      <FormChips
        form={form}
        name="kind"
        label={t('kind')}
        options={ADJUSTMENT_KINDS.map((value) => ({ value, label: t(value) }))}
      />
      <FormDate form={form} name="date" label={t('date')} />
      <FormDuration form={form} name="minutes" label={t('hours')} hint={t(`hint.${kind}`)} />
      <FormText form={form} name="note" label={t('note')} />
    </FormDialog>
  );
}
