import { dateIn } from '@trades/domain/calendar/zone';
import { project } from '@trades/domain/projects/project';
import { type Shift, travelMinutes } from '@trades/domain/time/shift';
import type { TimeEntry } from '@trades/domain/time/time-entry';
import { useRead } from '../../platform/database/hooks';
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
  function travel(entries: TimeEntry[]) {
    const minutes = travelMinutes(entries);
    return minutes > 0 ? t('withTravel', { travel: format.duration(minutes) }) : undefined;
  }
  return { day, span, shift, travel, dayAndShift: (each: Shift) => joined(day(each), shift(each)) };
}

interface OnProject {
  projectId: string | null;
  kind?: string;
}

/** Names the projects of `rows`, archived ones too, and marks travel as such. */
export function useProjectTitles(rows: readonly OnProject[]): (row: OnProject) => string {
  const t = useTexts(texts);
  const ids = [...new Set(rows.flatMap(({ projectId }) => projectId ?? []))].sort();
  const projects = useRead([project], ['titles', ids], (store) => store.pick(project, ['title'], { id: { in: ids } }));
  const titles = new Map(projects?.map(({ id, title }) => [id, title]));
  // A worker keeps their hours on a project that is no longer shared with them.
  const titleOf = (id: string) => titles.get(id) ?? (projects ? t('project') : '…');
  return ({ projectId, kind }) =>
    joined(kind === 'travel' && t('travel'), projectId !== null && titleOf(projectId)) || t('noProject');
}
