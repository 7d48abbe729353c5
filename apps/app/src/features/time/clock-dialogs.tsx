import { stoppedAt } from '@trades/domain/time/clock';
import { workedMinutes } from '@trades/domain/time/shift';
import type { TimeEntry } from '@trades/domain/time/time-entry';
import { Button, Dialog, Facts, Text } from '@trades/ui';
import { useFormat, useTexts } from '../../platform/language';
import { RunningBreak } from './break-chips';
import { RunningFace } from './clock-face';
import { texts } from './texts';
import { useClock } from './use-clock';
import { useNow } from './use-now';
import { useRest } from './use-rest';
import { useProjectTitles } from './words';

interface ClockDialogProps {
  entry: TimeEntry;
  /** Holds back the buttons that change the entry. */
  disabled: boolean;
  onClose(): void;
}

export function AlreadyRunningDialog(props: ClockDialogProps & { onSwitch(): unknown }) {
  const { entry, disabled, onSwitch, onClose } = props;
  const t = useTexts(texts);
  const titleOf = useProjectTitles([entry]);
  const actions = (
    <>
      <Button label={t('keepRunning')} onPress={onClose} />
      <Button label={t('switchHere')} icon="arrowRight" variant="primary" disabled={disabled} onPress={onSwitch} />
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

/** For a clock that is stopped during a break, or with no minute worked. */
export function ClockOutDialog({ entry, disabled, onClose }: ClockDialogProps) {
  const t = useTexts(texts);
  const format = useFormat();
  const { clockOut, endBreak, discard } = useClock();
  const { resting, thenRest } = useRest();
  const minutes = useNow((now) => workedMinutes(stoppedAt(entry, now)));
  const { breakStartedAt } = entry;
  const timeHasPassed = minutes + entry.breakMinutes > 0;
  const answer = (action: typeof clockOut) => ({
    disabled: disabled || resting,
    onPress: thenRest(() => action(entry)),
  });
  const stopLabel = breakStartedAt ? t('clockOutAt', { time: format.time(breakStartedAt) }) : t('clockOut');
  const actions = (
    <>
      {breakStartedAt && <Button label={t('workedOn')} {...answer(endBreak)} />}
      {minutes > 0 ? (
        <Button label={stopLabel} icon="stop" variant="primary" {...answer(clockOut)} />
      ) : (
        <>
          <Button label={t('discardStart')} variant="danger" {...answer(discard)} />
          <Button label={t('keepRunning')} variant="primary" onPress={onClose} />
        </>
      )}
    </>
  );
  return (
    <Dialog title={t(minutes > 0 ? 'clockOut' : 'nothingWorked')} onClose={onClose} actions={actions}>
      {breakStartedAt && <Text>{t('stillOnBreak', { time: format.time(breakStartedAt) })}</Text>}
      {!breakStartedAt && minutes <= 0 && (
        <Text>{t(timeHasPassed ? 'breakTakesAll' : 'justStarted', { time: format.time(entry.startedAt) })}</Text>
      )}
      {minutes > 0 && <Facts figures facts={[{ label: t('worked'), value: format.duration(minutes), strong: true }]} />}
      {!breakStartedAt && timeHasPassed && <RunningBreak entry={entry} />}
    </Dialog>
  );
}
