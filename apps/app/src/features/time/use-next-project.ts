import { assignment } from '@trades/domain/planning/assignment';
import { project } from '@trades/domain/projects/project';
import { likelyProject } from '@trades/domain/time/clock';
import { timeEntry } from '@trades/domain/time/time-entry';
import { useRow, useRows } from '../../platform/database/hooks';
import { useUrlState } from '../../platform/navigation/url-state';
import { useActor } from '../../platform/session/device-context';
import { useToday } from '../../platform/session/use-today';

const NONE = 'none';

/** The project of the next clock-in. A choice lives in the URL, where the card and the button both find it. */
export function useNextProject(givenId?: string) {
  const { userId } = useActor();
  const [chosenId, setChosenId] = useUrlState('clockOn', '');
  const planned = useRows(assignment, { where: { userId, date: useToday() }, orderBy: { id: 'asc' } });
  const latest = useRows(timeEntry, { where: { userId }, orderBy: { startedAt: 'desc' }, limit: 1 });
  const lastUsed = useRow(project, latest?.[0]?.projectId);
  const stillOpen = lastUsed?.status === 'planned' || lastUsed?.status === 'active';
  const plannedIds = [...new Set(planned?.map(({ projectId }) => projectId))];
  const likelyId = likelyProject(plannedIds, stillOpen ? lastUsed.id : null);
  const next = useRow(project, givenId ?? (chosenId || likelyId));
  return {
    ready: [planned, latest, lastUsed, next].every((read) => read !== undefined),
    id: next?.id ?? null,
    plannedIds,
    choose: (id: string | null) => setChosenId(id ?? NONE),
    forgetChoice(): void {
      if (chosenId) setChosenId('');
    },
  };
}
