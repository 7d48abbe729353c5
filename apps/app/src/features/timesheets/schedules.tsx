import { dailyMinutes, type WorkSchedule, workSchedule } from '@trades/domain/absences/schedule';
import { hoursAndMinutes } from '@trades/domain/locale/format';
import { isAdmin } from '@trades/kernel';
import { Button, Columns, ListRow, Notice, Section, Stack, Text } from '@trades/ui';
import { useState } from 'react';
import { useRows } from '../../platform/database/hooks';
import { DeleteButton, FormDate, FormDialog, FormDuration, useForm } from '../../platform/forms';
import { joined, useFormat, useTexts } from '../../platform/language';
import { useActor, useDevice } from '../../platform/session/device-context';
import { useToday } from '../../platform/session/use-today';
import { SomeRows } from '../shell/some-rows';
import { UnsentMark } from '../shell/unsent-mark';
import { texts } from './texts';

const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
const FULL_TIME = [480, 480, 480, 480, 480, 0, 0];

const day = dailyMinutes.nullable();
const week = workSchedule.schema
  .pick({ validFrom: true })
  .extend({ mon: day, tue: day, wed: day, thu: day, fri: day, sat: day, sun: day });

const byWeekday = (minutes: number[]) =>
  Object.fromEntries(WEEKDAYS.map((name, index) => [name, minutes[index] || null])) as Record<
    (typeof WEEKDAYS)[number],
    number | null
  >;

/** A field that cannot be read holds its text. */
const weeklyMinutes = (days: unknown[]) =>
  days.reduce<number>((sum, each) => sum + (typeof each === 'number' ? each : 0), 0);

export function Schedules({ userId }: { userId: string }) {
  const t = useTexts(texts);
  const format = useFormat();
  const maySet = isAdmin(useActor());
  const [open, setOpen] = useState<{ row?: WorkSchedule }>();
  const rows = useRows(workSchedule, { where: { userId }, orderBy: { validFrom: 'desc', id: 'desc' } });
  return (
    <Section
      title={t('schedules')}
      action={maySet && <Button label={t('addSchedule')} icon="add" onPress={() => setOpen({})} />}
      flush
    >
      <SomeRows rows={rows} none={t('noSchedule')}>
        {(row) => (
          <ListRow
            title={joined(
              t('aWeek', { hours: format.duration(weeklyMinutes(row.minutes)) }),
              t('since', { date: format.date(row.validFrom) }),
            )}
            subtitle={joined(
              ...row.minutes.map((each, index) => each > 0 && `${format.weekday(index)}\u00a0${hoursAndMinutes(each)}`),
            )}
            trailing={<UnsentMark rowId={row.id} />}
            onPress={maySet ? () => setOpen({ row }) : undefined}
          />
        )}
      </SomeRows>
      {open && <ScheduleDialog userId={userId} row={open.row} latest={rows?.[0]} onClose={() => setOpen(undefined)} />}
    </Section>
  );
}

interface ScheduleDialogProps {
  userId: string;
  row?: WorkSchedule;
  /** What a new schedule starts from. */
  latest?: WorkSchedule;
  onClose(): void;
}

function ScheduleDialog({ userId, row, latest, onClose }: ScheduleDialogProps) {
  const t = useTexts(texts);
  const format = useFormat();
  const device = useDevice();
  const today = useToday();
  const form = useForm({
    schema: week,
    values: { validFrom: row?.validFrom ?? today, ...byWeekday((row ?? latest)?.minutes ?? FULL_TIME) },
    draft: `schedule/${row?.id ?? `new/${userId}`}`,
    async onSubmit({ validFrom, ...days }) {
      const values = { validFrom, minutes: WEEKDAYS.map((name) => days[name] ?? 0) };
      await (row ? device.patch(workSchedule, row.id, values) : device.create(workSchedule, { ...values, userId }));
      onClose();
    },
  });
  const fields = WEEKDAYS.map((name, index) => (
    <FormDuration key={name} form={form} name={name} label={format.weekday(index)} />
  ));
  return (
    <FormDialog
      form={form}
      title={t('schedules')}
      actions={row && <DeleteButton entity={workSchedule} row={row} onClose={onClose} />}
      onClose={onClose}
    >
      {row && row.validFrom < today && <Notice tone="waiting" icon="warning" text={t('changesPast')} />}
      <FormDate form={form} name="validFrom" label={t('validFrom')} hint={t('validFromHint')} />
      <Columns always gap={2}>
        {fields.slice(0, 4)}
      </Columns>
      <Columns always gap={2}>
        {fields.slice(4)}
        <Stack />
      </Columns>
      <Stack gap={0}>
        <Text strong>{t('aWeek', { hours: format.duration(weeklyMinutes(WEEKDAYS.map(form.watch))) })}</Text>
        <Text variant="small" color="secondary">
          {t('hoursHint')}
        </Text>
      </Stack>
    </FormDialog>
  );
}
