import { workedMinutes } from '@trades/domain/time/shift';
import type { TimeEntry } from '@trades/domain/time/time-entry';
import { Button } from '@trades/ui';
import { useEffect, useState } from 'react';
import { useTexts } from '../../platform/language';
import { useDevice } from '../../platform/session/device-context';
import { AlreadyRunningDialog, NothingWorkedDialog } from './clock-dialogs';
import { texts } from './texts';
import { useClock } from './use-clock';
import { useNextProject } from './use-next-project';

// The second half of a double tap would land on the button's opposite, or on a dialog that has opened over it.
const REST_MS = 600;

/** Clocks in or out in one tap. With `projectId`, it clocks in on that project, and out only of that project. */
export function ClockButton({ projectId }: { projectId?: string }) {
  const t = useTexts(texts);
  const device = useDevice();
  const { ready, running, clockIn, clockOut } = useClock();
  const next = useNextProject(projectId);
  const [resting, setResting] = useState(false);
  const [question, setQuestion] = useState<{ entryId: string; Dialog: typeof NothingWorkedDialog }>();
  const stops = running !== undefined && (!projectId || running.projectId === projectId);

  useEffect(() => {
    if (!resting) return;
    const timer = setTimeout(() => setResting(false), REST_MS);
    return () => clearTimeout(timer);
  }, [resting]);

  async function stop(entry: TimeEntry) {
    const worked = workedMinutes({ ...entry, endedAt: device.now() }) > 0;
    setQuestion(worked ? undefined : { entryId: entry.id, Dialog: NothingWorkedDialog });
    if (worked) await clockOut(entry);
  }

  async function press() {
    if (stops) await stop(running);
    else if (running) setQuestion({ entryId: running.id, Dialog: AlreadyRunningDialog });
    else if (await clockIn(next.id)) next.forgetChoice();
    setResting(true);
  }

  return (
    <>
      <Button
        label={t(stops ? 'clockOut' : 'clockIn')}
        icon={stops ? 'stop' : 'play'}
        variant="primary"
        disabled={resting || !ready || !next.ready}
        onPress={press}
      />
      {running && question?.entryId === running.id && (
        <question.Dialog
          entry={running}
          disabled={resting}
          onClockOut={() => stop(running).then(() => setResting(true))}
          onClose={() => setQuestion(undefined)}
        />
      )}
    </>
  );
}
