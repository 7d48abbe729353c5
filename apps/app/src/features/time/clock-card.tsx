import { Columns, Select, Stack } from '@trades/ui';
import { useTexts } from '../../platform/language';
import { RunningBreak } from './break-chips';
import { IdleFace, RunningFace } from './clock-face';
import { Reminders } from './reminders';
import { texts } from './texts';
import { useClock } from './use-clock';
import { useNextProject } from './use-next-project';
import { useProjectChoices } from './use-project-choices';

/** The clock with its project and break. Its `ClockButton` stands on the same screen, with the same `projectId`. */
export function ClockCard({ projectId }: { projectId?: string }) {
  const t = useTexts(texts);
  const { ready, running, unended, change } = useClock();
  const next = useNextProject(projectId);
  const shownId = running ? running.projectId : next.id;
  const choices = useProjectChoices(shownId);
  if (!ready) return null;
  return (
    <Stack>
      <Reminders unended={unended} />
      <Columns>
        {running ? <RunningFace entry={running} /> : <IdleFace />}
        {(running || !projectId) && (
          <Stack>
            <Select
              label={t('project')}
              options={choices}
              value={shownId}
              onChange={(id) => (running ? change(running, { projectId: id }) : next.choose(id))}
            />
            {running && <RunningBreak entry={running} />}
          </Stack>
        )}
      </Columns>
    </Stack>
  );
}
