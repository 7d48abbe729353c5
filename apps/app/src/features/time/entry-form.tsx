import { dateIn } from '@trades/domain/calendar/zone';
import { isForgotten, workedMinutes } from '@trades/domain/time/shift';
import { type TimeEntry, timeEntry } from '@trades/domain/time/time-entry';
import { fromWallTimes, toWallTimes } from '@trades/domain/time/wall-times';
import { field, refuse } from '@trades/kernel';
import { Columns, Facts, Notice, useTheme, useToast } from '@trades/ui';
import type { ReactNode } from 'react';
import { type Fix, FormDate, FormDialog, FormTime, timeOfDay, useForm } from '../../platform/forms';
import { useFormat, useTexts } from '../../platform/language';
import { useActor, useCompany, useDevice } from '../../platform/session/device-context';
import { BreakField, JobFields, typedJob } from './shift-fields';
import { texts } from './texts';
import { WarningsOfEntry } from './warnings/warning-notices';

const typedShift = timeEntry.schema
  .pick({ breakMinutes: true })
  .extend({ date: field.date().schema, start: timeOfDay, end: timeOfDay.nullable() });
const typedEntry = typedShift.extend(typedJob.shape);

interface EntryFormProps {
  title: string;
  /** Absent for hours that are added by hand. */
  entry?: TimeEntry;
  /** What added hours start from. */
  suggested?: { date: string; projectId: string | null };
  fix?: Fix;
  onClose(): void;
  children?: ReactNode;
}

export function EntryForm({ title, entry, suggested, fix, onClose, children }: EntryFormProps) {
  const t = useTexts(texts);
  const format = useFormat();
  const device = useDevice();
  const toast = useToast();
  const { isOffice } = useTheme();
  const { userId } = useActor();
  const { timeZone } = useCompany();
  const { kind, projectId, breakMinutes, note, status } = entry ?? timeEntry.initial;
  const times = entry ? toWallTimes(entry, timeZone) : { date: null, start: null, end: null };
  const runs = entry?.status === 'running' && !isForgotten(entry, device.now());

  const form = useForm({
    schema: typedEntry,
    values: { ...times, kind, projectId, breakMinutes, note, ...suggested },
    draft: `time/${entry?.id ?? 'new'}`,
    fix,
    async onSubmit({ date, start, end, ...details }, changed) {
      if (end === null && !runs) refuse('time.endMissing', { fields: ['end'] });
      if (status === 'rejected' && Object.keys(changed).length === 0) refuse('time.unchanged');
      const instants = fromWallTimes({ date, start, end }, timeZone, entry);
      const { date: _date, start: _start, end: _end, ...changedDetails } = changed;
      if (entry) await device.patch(timeEntry, entry.id, { ...instants, ...changedDetails });
      else await device.create(timeEntry, { ...instants, ...details, userId });
      toast({ text: t('saved') });
      onClose();
    },
  });

  const typed = typedShift.safeParse({
    date: form.watch('date'),
    start: form.watch('start'),
    end: form.watch('end'),
    breakMinutes: form.watch('breakMinutes'),
  }).data;
  const shift = typed && { ...typed, ...fromWallTimes(typed, timeZone, entry) };
  const minutes = shift ? workedMinutes(shift) : 0;
  const overnight = shift?.endedAt && dateIn(shift.endedAt, timeZone) !== shift.date;
  const endHint = runs ? t('stillRunning') : undefined;
  const asksForEnd = entry?.endedAt === null && !runs;

  return (
    <FormDialog
      form={form}
      title={title}
      submitLabel={status === 'rejected' ? t('resubmit') : undefined}
      onClose={onClose}
    >
      {entry?.status === 'rejected' && <Notice tone="problem" title={t('rejected')} text={entry.rejectionReason} />}
      {asksForEnd && (
        <Notice
          tone="waiting"
          text={
            entry.breakStartedAt ? t('whenEndedOnBreak', { time: format.time(entry.breakStartedAt) }) : t('whenEnded')
          }
        />
      )}
      {entry && <WarningsOfEntry entry={entry} />}
      <FormDate form={form} name="date" label={t('date')} />
      <Columns>
        <FormTime form={form} name="start" label={t('start')} autoFocus={isOffice && !asksForEnd} />
        <FormTime
          form={form}
          name="end"
          label={t('end')}
          hint={overnight ? t('nextDay') : endHint}
          autoFocus={asksForEnd}
        />
      </Columns>
      <BreakField form={form} />
      <Facts
        figures
        facts={[{ label: t('worked'), value: minutes > 0 ? format.duration(minutes) : '–', strong: true }]}
      />
      <JobFields form={form} />
      {children}
    </FormDialog>
  );
}
