import { stoppedAt } from '@trades/domain/time/clock';
import { totalMinutes, workedMinutes } from '@trades/domain/time/shift';
import type { TimeEntry } from '@trades/domain/time/time-entry';
import { Stack, Status, Text } from '@trades/ui';
import { useFormat, useTexts } from '../../platform/language';
import { useActor } from '../../platform/session/device-context';
import { useToday } from '../../platform/session/use-today';
import { clockState } from './clock-state';
import { Elapsed } from './elapsed';
import { texts } from './texts';
import { useEntriesNear } from './use-entries-near';
import { useNow } from './use-now';

export function RunningFace({ entry }: { entry: TimeEntry }) {
  const t = useTexts(texts);
  const format = useFormat();
  const minutes = useNow((now) => Math.max(0, workedMinutes(stoppedAt(entry, now))));
  const { name, since, ...look } = clockState(entry);
  const worked = format.duration(minutes);
  return (
    <Stack gap={1}>
      <Status {...look} label={t(`${name}Since`, { time: format.time(since) })} />
      <Elapsed since={since} variant="display" />
      {name === 'onBreak' && <Text color="secondary">{t('beforeBreak', { worked })}</Text>}
      {name !== 'onBreak' && entry.breakMinutes > 0 && <Text color="secondary">{t('afterBreak', { worked })}</Text>}
    </Stack>
  );
}

export function IdleFace() {
  const t = useTexts(texts);
  const format = useFormat();
  const entries = useEntriesNear(useToday(), [0, 0], useActor().userId);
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
