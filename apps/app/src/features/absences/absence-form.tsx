import { ABSENCE_TYPES, type Absence, absence, checkNoOverlap, isSoundRange } from '@trades/domain/absences/absence';
import { isAdmin, refuse } from '@trades/kernel';
import { Button, Columns, Notice, Stack } from '@trades/ui';
import type * as z from 'zod';
import {
  type Fix,
  FormCheckbox,
  FormChips,
  FormDate,
  FormDialog,
  FormSelect,
  FormText,
  useForm,
} from '../../platform/forms';
import { joined, useTexts } from '../../platform/language';
import { useActor, useDevice } from '../../platform/session/device-context';
import { useToday } from '../../platform/session/use-today';
import { useMemberOptions, useUserNames } from '../team/names';
import { texts } from './texts';
import { useAbsenceActions } from './use-absence-actions';
import { useCost } from './use-cost';
import { useLeaveRecords } from './use-leave';

const wish = absence.schema
  .omit({ id: true, status: true, rejectionReason: true })
  .extend({ to: absence.schema.shape.to.nullable() });
type Wish = z.infer<typeof wish>;

function rangeOf({ from, to, halfFirstDay, halfLastDay }: Wish) {
  return { from, to: to ?? from, halfFirstDay, halfLastDay: halfLastDay && to !== null && to !== from };
}

interface AbsenceFormProps {
  /** The absence to change. Without one, a new one is made. */
  row?: Absence;
  userId?: string;
  fix?: Fix;
  onClose(): void;
}

export function AbsenceForm({ row, userId, fix, onClose }: AbsenceFormProps) {
  const t = useTexts(texts);
  const device = useDevice();
  const forOffice = isAdmin(useActor());
  const today = useToday();
  const people = useMemberOptions();
  const names = useUserNames();
  const recordsOf = useLeaveRecords();
  const costOf = useCost();
  const { create, decide, withdraw } = useAbsenceActions();
  const asAbsence = (values: Wish): Absence => ({ ...absence.initial, id: '', ...row, ...values, ...rangeOf(values) });

  const form = useForm({
    schema: wish,
    values: row ?? { ...absence.initial, userId: userId ?? null, type: 'vacation', from: today, to: null },
    draft: `absence/${row?.id ?? `new/${userId ?? 'anyone'}`}`,
    fix,
    async onSubmit(values, changed) {
      const isUnchanged = Object.keys(changed).length === 0;
      if (row?.status === 'rejected' && !forOffice && isUnchanged) refuse('absences.unchanged');
      const wanted = asAbsence(values);
      checkNoOverlap(wanted, recordsOf?.(wanted.userId).absences ?? []);
      await (row ? device.patch(absence, row.id, { ...changed, ...rangeOf(values) }) : create(wanted));
      onClose();
    },
  });

  const typed = wish.safeParse(Object.fromEntries(wish.keyof().options.map((name) => [name, form.watch(name)]))).data;
  const cost = typed && isSoundRange(rangeOf(typed)) && costOf(asAbsence(typed));
  const type = form.watch('type');
  const isOneDay = [null, form.watch('from')].includes(form.watch('to'));

  function remove(stored: Absence) {
    form.discard();
    onClose();
    return withdraw(stored);
  }

  return (
    <FormDialog
      form={form}
      title={joined(t(row ? 'edit' : forOffice ? 'enter' : 'request'), forOffice && names.get(userId ?? ''))}
      submitLabel={forOffice ? undefined : t('send')}
      actions={
        row && <Button label={t(forOffice ? 'delete' : 'withdraw')} variant="danger" onPress={() => remove(row)} />
      }
      onClose={onClose}
    >
      {row?.status === 'rejected' && (
        <Notice
          tone="problem"
          title={t('rejected')}
          text={row.rejectionReason}
          action={forOffice && <Button label={t('approve')} onPress={() => decide(row, 'approved')} />}
        />
      )}
      {!userId && <FormSelect form={form} name="userId" label={t('person')} options={people} />}
      <FormChips
        form={form}
        name="type"
        label={t('type')}
        options={ABSENCE_TYPES.map((value) => ({ value, label: t(value) }))}
      />
      <Columns>
        <FormDate form={form} name="from" label={t('from')} />
        <FormDate form={form} name="to" label={t('to')} hint={t('toHint')} />
      </Columns>
      <Stack gap={0}>
        <FormCheckbox form={form} name="halfFirstDay" label={t(isOneDay ? 'halfDay' : 'halfFirstDay')} />
        {!isOneDay && <FormCheckbox form={form} name="halfLastDay" label={t('halfLastDay')} />}
        {type === 'other' && <FormCheckbox form={form} name="inLieu" label={t('inLieu')} />}
        {type === 'sick' && forOffice && (
          <FormCheckbox form={form} name="certified" label={t('certified')} hint={t('certifiedHint')} />
        )}
      </Stack>
      {cost && (
        <Notice tone={cost.isOverdrawn ? 'waiting' : 'action'} icon="calendar" text={`${cost.days}. ${cost.remark}`} />
      )}
      <FormText form={form} name="note" label={t('note')} hint={t(type === 'sick' ? 'sickHint' : 'noteHint')} />
    </FormDialog>
  );
}
