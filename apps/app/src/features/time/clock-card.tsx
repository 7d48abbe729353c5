import { Columns, Select, Stack } from '@trades/ui';
import { useTexts } from '../../platform/language';
import { RunningBreak } from './break-chips';
import { IdleFace, RunningFace } from './clock-face';
import { ClockSteps } from './clock-steps';
import { Reminders } from './reminders';
import { texts } from './texts';
import { useClock } from './use-clock';
import { useNextProject } from './use-next-project';
import { useProjectChoices } from './use-project-choices';
import { WarningsOfToday } from './warnings/warning-notices';

/** The clock with its project and break. Its `ClockButton` stands on the same screen. */
export function ClockCard() {
  const t = useTexts(texts);
  const { ready, running, unended, switchJob } = useClock();
  const next = useNextProject();
  const shownId = running ? running.projectId : next.id;
  const choices = useProjectChoices(shownId);
  if (!ready) return null;

  function choose(projectId: string | null) {
    if (!running) next.choose(projectId);
    else if (projectId !== running.projectId) void switchJob(running, { projectId, kind: running.kind });
  }

  return (
    <Stack>
      <Reminders unended={unended} />
      <Columns>
        <Stack gap={3}>
          {running ? <RunningFace entry={running} /> : <IdleFace />}
          <ClockSteps />
        </Stack>
        <Stack>
          <Select
            label={t('project')}
            hint={running?.kind === 'work' ? t('switchHint') : undefined}
            options={choices}
            value={shownId}
            onChange={choose}
          />
          {running && !running.breakStartedAt && <RunningBreak entry={running} />}
        </Stack>
      </Columns>
      <WarningsOfToday running={running} />
    </Stack>
  );
}
