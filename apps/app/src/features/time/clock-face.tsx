import { addDays } from '@trades/domain/calendar/dates';
import { startOfDay } from '@trades/domain/calendar/zone';
import { totalMinutes, workedMinutes } from '@trades/domain/time/shift';
import { type TimeEntry, timeEntry } from '@trades/domain/time/time-entry';
import { Stack, Status, Text } from '@trades/ui';
import { useRows } from '../../platform/database/hooks';
import { useFormat, useTexts } from '../../platform/language';
import { useActor, useCompany } from '../../platform/session/device-context';
import { useToday } from '../../platform/session/use-today';
import { Elapsed } from './elapsed';
import { texts } from './texts';
import { useNow } from './use-now';

export function RunningFace({ entry }: { entry: TimeEntry }) {
  const t = useTexts(texts);
  const format = useFormat();
  const minutes = useNow((now) => Math.max(0, workedMinutes({ ...entry, endedAt: now })));
  return (
    <Stack gap={1}>
      <Status tone="done" icon="clock" label={t('since', { time: format.time(entry.startedAt) })} />
      <Elapsed since={entry.startedAt} variant="display" />
      {entry.breakMinutes > 0 && <Text color="secondary">{t('afterBreak', { worked: format.duration(minutes) })}</Text>}
    </Stack>
  );
}

export function IdleFace() {
  const t = useTexts(texts);
  const format = useFormat();
  const { timeZone } = useCompany();
  const today = useToday();
  const startedAt = { gte: startOfDay(today, timeZone), lt: startOfDay(addDays(today, 1), timeZone) };
  const entries = useRows(timeEntry, { where: { userId: useActor().userId, startedAt } });
  return (
    <Stack gap={1}>
      <Status tone="neutral" icon="clock" label={t('notClockedIn')} />
      <Text variant="display" maxFontSizeMultiplier={1.5}>
        {format.duration(totalMinutes(entries ?? []))}
      </Text>
      <Text color="secondary">{t('workedToday')}</Text>
    </Stack>
  );
}
