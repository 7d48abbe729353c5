import { project } from '@trades/domain/projects/project';
import type { Option } from '@trades/ui';
import { useMemo } from 'react';
import { useRows } from '../../platform/database/hooks';

const RANKS = { active: 0, planned: 1, done: 2, archived: 3 };

/** For a picker: those under way first, and the newest of them on top. An archived one is left out unless it is `chosenId`. */
export function useProjectOptions(chosenId?: string | null, customerId?: string): Option<string>[] {
  const projects = useRows(project, { where: { customerId }, orderBy: { id: 'desc' } });
  return useMemo(
    () =>
      (projects ?? [])
        .filter(({ id, status }) => status !== 'archived' || id === chosenId)
        .sort((a, b) => RANKS[a.status] - RANKS[b.status])
        .map(({ id, title, siteAddress }) => ({ value: id, label: title, detail: siteAddress })),
    [projects, chosenId],
  );
}
