import { byRelevance, project } from '@trades/domain/projects/project';
import type { Option } from '@trades/ui';
import { useMemo } from 'react';
import { useRows } from '../../platform/database/hooks';

/** For a picker: every project that is not archived. */
export function useProjectOptions(): Option<string>[] {
  const projects = useRows(project, { where: { status: { not: 'archived' } } });
  return useMemo(
    () =>
      byRelevance(projects ?? []).map(({ id, title, siteAddress }) => ({
        value: id,
        label: title,
        detail: siteAddress,
      })),
    [projects],
  );
}
