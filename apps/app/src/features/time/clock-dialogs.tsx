import { workedMinutes } from '@trades/domain/time/shift';
import type { TimeEntry } from '@trades/domain/time/time-entry';
import { Button, Dialog, Facts, Text } from '@trades/ui';
import { useFormat, useTexts } from '../../platform/language';
import { RunningBreak } from './break-chips';
import { RunningFace } from './clock-face';
import { texts } from './texts';
import { useClock } from './use-clock';
import { useNow } from './use-now';
import { useProjectTitles } from './words';

interface ClockDialogProps {
  entry: TimeEntry;
  /** Holds back the buttons that end the entry. */
  disabled: boolean;
  onClockOut(): unknown;
  onClose(): void;
}

export function AlreadyRunningDialog({ entry, disabled, onClockOut, onClose }: ClockDialogProps) {
  const t = useTexts(texts);
  const titleOf = useProjectTitles([entry]);
  const actions = (
    <>
      <Button label={t('keepRunning')} onPress={onClose} />
      <Button label={t('clockOut')} icon="stop" variant="primary" disabled={disabled} onPress={onClockOut} />
    </>
  );
  return (
    <Dialog title={t('alreadyRunning')} onClose={onClose} actions={actions}>
      <Text strong>{titleOf(entry)}</Text>
      <RunningFace entry={entry} />
      <Text color="secondary">{t('alreadyRunningHint')}</Text>
    </Dialog>
  );
}

export function NothingWorkedDialog({ entry, disabled, onClockOut, onClose }: ClockDialogProps) {
  const t = useTexts(texts);
  const format = useFormat();
  const { discard } = useClock();
  const minutes = useNow((now) => workedMinutes({ ...entry, endedAt: now }));
  const timeHasPassed = minutes + entry.breakMinutes > 0;
  const actions = (
    <>
      <Button label={t('discardStart')} variant="danger" disabled={disabled} onPress={() => discard(entry)} />
      {minutes > 0 ? (
        <Button label={t('clockOut')} icon="stop" variant="primary" disabled={disabled} onPress={onClockOut} />
      ) : (
        <Button label={t('keepRunning')} variant="primary" onPress={onClose} />
      )}
    </>
  );
  return (
    <Dialog title={t(minutes > 0 ? 'clockOut' : 'nothingWorked')} onClose={onClose} actions={actions}>
      {minutes > 0 ? (
        <Facts figures facts={[{ label: t('worked'), value: format.duration(minutes), strong: true }]} />
      ) : (
        <Text>{t(timeHasPassed ? 'breakTakesAll' : 'justStarted', { time: format.time(entry.startedAt) })}</Text>
      )}
      {timeHasPassed && <RunningBreak entry={entry} />}
    </Dialog>
  );
}
