import { dateIn } from '@trades/domain/calendar/zone';
import { project } from '@trades/domain/projects/project';
import type { Shift } from '@trades/domain/time/shift';
import { useRows } from '../../platform/database/hooks';
import { joined, useFormat, useTexts } from '../../platform/language';
import { useCompany } from '../../platform/session/device-context';
import { texts } from './texts';

export function useShiftWords() {
  const t = useTexts(texts);
  const format = useFormat();
  const { timeZone } = useCompany();
  const day = ({ startedAt }: Shift) => format.day(dateIn(startedAt, timeZone));
  const span = ({ startedAt, endedAt }: Shift) =>
    endedAt ? `${format.time(startedAt)}–${format.time(endedAt)}` : t('from', { time: format.time(startedAt) });
  const shift = (each: Shift) =>
    joined(span(each), each.breakMinutes > 0 && t('breakOf', { minutes: each.breakMinutes }));
  return { day, span, shift, dayAndShift: (each: Shift) => joined(day(each), shift(each)) };
}

interface OnProject {
  projectId: string | null;
}

/** Names the projects of `rows`, archived ones too. */
export function useProjectTitles(rows: readonly OnProject[]): (row: OnProject) => string {
  const t = useTexts(texts);
  const ids = [...new Set(rows.flatMap(({ projectId }) => projectId ?? []))].sort();
  const projects = useRows(project, { where: { id: { in: ids } } });
  const titles = new Map(projects?.map(({ id, title }) => [id, title]));
  // A worker keeps their hours on a project that is no longer shared with them.
  return ({ projectId }) => (projectId === null ? t('noProject') : (titles.get(projectId) ?? t('project')));
}
