import { addDays } from '@trades/domain/calendar/dates';
import { deleteTime } from '@trades/domain/time/deletion';
import { enterTime, freeShifts } from '@trades/domain/time/enter';
import { totalMinutes } from '@trades/domain/time/shift';
import { timeEntry } from '@trades/domain/time/time-entry';
import { fromWallTimes } from '@trades/domain/time/wall-times';
import { field, refuse } from '@trades/kernel';
import { Checkbox, Columns, Facts, Notice, Stack, useToast } from '@trades/ui';
import * as z from 'zod';
import { FormDialog, FormMultiChips, FormTime, timeOfDay, useAction, useForm } from '../../../platform/forms';
import { useFormat, useTexts } from '../../../platform/language';
import { useCompany, useDevice } from '../../../platform/session/device-context';
import { useMemberOptions } from '../../team/names';
import { BreakField, JobFields, typedJob } from '../shift-fields';
import { texts as timeTexts } from '../texts';
import { useEntriesNear } from '../use-entries-near';
import { texts } from './texts';

const typedPlan = timeEntry.schema.pick({ breakMinutes: true }).extend({
  userIds: z.array(field.id().schema).min(1, 'time.nobodyChosen'),
  dates: z.array(field.date().schema).min(1, 'time.noDayChosen'),
  start: timeOfDay,
  end: timeOfDay,
});
const typedHours = typedPlan.extend(typedJob.shape);
const EMPTY = { ...typedJob.parse(timeEntry.initial), userIds: [], dates: [], start: null, end: null, breakMinutes: 0 };

/** The same hours for several people on several days of one week. */
export function CrewHoursDialog({ monday, onClose }: { monday: string; onClose(): void }) {
  const t = useTexts(texts);
  const word = useTexts(timeTexts);
  const format = useFormat();
  const device = useDevice();
  const toast = useToast();
  const act = useAction();
  const people = useMemberOptions();
  const { timeZone } = useCompany();
  const booked = useEntriesNear(monday, [-1, 7]) ?? [];
  const days = Array.from({ length: 7 }, (_, day) => addDays(monday, day));

  function shiftsOf({ userIds, dates, start, end, breakMinutes }: z.infer<typeof typedPlan>) {
    const shifts = dates.map((date) => ({ ...fromWallTimes({ date, start, end }, timeZone), breakMinutes }));
    return freeShifts(userIds, shifts, booked, device.now());
  }

  const form = useForm({
    schema: typedHours,
    values: EMPTY,
    draft: `time/crew/${monday}`,
    async onSubmit({ kind, projectId, note, ...plan }) {
      const entries = shiftsOf(plan).map((shift) => ({ ...shift, id: device.newId(), kind, projectId, note }));
      if (entries.length === 0) refuse('time.allTaken');
      await device.runAll(enterTime, entries);
      toast({
        text: t('added', { count: entries.length }),
        onUndo: () => act(() => device.runAll(deleteTime, entries)),
      });
      onClose();
    },
  });

  const userIds = form.watch('userIds') ?? [];
  const plan = typedPlan.safeParse(
    Object.fromEntries(typedPlan.keyof().options.map((name) => [name, form.watch(name)])),
  ).data;
  const shifts = plan ? shiftsOf(plan) : [];
  const skipped = plan ? plan.userIds.length * plan.dates.length - shifts.length : 0;
  const minutes = totalMinutes(shifts);
  const sum = minutes > 0 ? format.duration(minutes) : '–';

  return (
    <FormDialog form={form} title={word('addEntry')} onClose={onClose} wide>
      <Stack gap={1}>
        <FormMultiChips form={form} name="userIds" label={t('people')} options={people} />
        <Checkbox
          label={t('everyone')}
          value={userIds.length > 0 && (userIds.length === people.length || 'mixed')}
          onChange={(all) => form.set('userIds', all ? people.map(({ value }) => value) : [])}
        />
      </Stack>
      <FormMultiChips
        form={form}
        name="dates"
        label={t('days')}
        options={days.map((value) => ({ value, label: format.day(value) }))}
      />
      <Columns>
        <FormTime form={form} name="start" label={word('start')} />
        <FormTime
          form={form}
          name="end"
          label={word('end')}
          hint={plan && plan.end < plan.start ? word('nextDay') : undefined}
        />
      </Columns>
      <BreakField form={form} />
      <Facts figures facts={[{ label: t('entries', { count: shifts.length }), value: sum, strong: true }]} />
      {skipped > 0 && <Notice text={t('skipped', { count: skipped })} />}
      <JobFields form={form} />
    </FormDialog>
  );
}
