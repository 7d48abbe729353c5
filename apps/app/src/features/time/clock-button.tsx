import { workedMinutes } from '@trades/domain/time/shift';
import type { TimeEntry } from '@trades/domain/time/time-entry';
import { Button } from '@trades/ui';
import { useState } from 'react';
import { useTexts } from '../../platform/language';
import { useDevice } from '../../platform/session/device-context';
import { AlreadyRunningDialog, ClockOutDialog } from './clock-dialogs';
import { texts } from './texts';
import { useClock } from './use-clock';
import { useNextProject } from './use-next-project';
import { useRest } from './use-rest';

/** Clocks in or out in one tap. With `projectId`, it clocks in on that project, and out only of that project. */
export function ClockButton({ projectId }: { projectId?: string }) {
  const t = useTexts(texts);
  const device = useDevice();
  const { ready, running, clockIn, clockOut, switchJob } = useClock();
  const next = useNextProject(projectId);
  const { resting, thenRest } = useRest();
  const [question, setQuestion] = useState<{ entryId: string; stops: boolean }>();
  const stops = running !== undefined && (!projectId || running.projectId === projectId);
  const asks = running !== undefined && question?.entryId === running.id && question.stops === stops;
  const job = { projectId: next.id, kind: 'work' } as const;
  const endsPlainly = (entry: TimeEntry) =>
    !entry.breakStartedAt && workedMinutes({ ...entry, endedAt: device.now() }) > 0;

  async function press() {
    if (stops && endsPlainly(running)) await clockOut(running);
    else if (running) setQuestion({ entryId: running.id, stops });
    else if (await clockIn(job)) next.forgetChoice();
  }

  const dialog = { disabled: resting, onClose: () => setQuestion(undefined) };
  return (
    <>
      <Button
        label={t(stops ? 'clockOut' : 'clockIn')}
        icon={stops ? 'stop' : 'play'}
        variant="primary"
        disabled={resting || !ready || !next.ready}
        onPress={thenRest(press)}
      />
      {asks && stops && <ClockOutDialog {...dialog} entry={running} />}
      {asks && !stops && (
        <AlreadyRunningDialog {...dialog} entry={running} onSwitch={thenRest(() => switchJob(running, job))} />
      )}
    </>
  );
}
