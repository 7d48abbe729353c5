import { project } from '@trades/domain/projects/project';
import { useRows } from '../../platform/database/hooks';
import { useTexts } from '../../platform/language';
import { texts } from './texts';

/** One customer's projects, the newest first, and a picker's options for them. */
export function useProjectsOf(customerId: string | null) {
  const t = useTexts(texts);
  const projects = useRows(project, { where: { customerId: customerId ?? '' }, orderBy: { id: 'desc' } }) ?? [];
  const options = projects.map(({ id, title, siteAddress }) => ({ value: id, label: title, detail: siteAddress }));
  return { projects, options: [{ value: null, label: t('noProject') }, ...options] };
}
