import { mondayOf } from '@trades/domain/calendar/dates';
import { PATHS } from '@trades/domain/notifications/message';
import type { Notification } from '@trades/domain/notifications/notification';
import type { Item } from './use-inbox';

export const datesOf = ({ subjects }: Notification): string[] => subjects.flatMap(({ date }) => date ?? []).sort();

export function destinationOf(item: Item): string {
  if (item.kind === 'clock') return PATHS.clock;
  if (item.kind === 'message') return PATHS.chat(item.id);
  const { kind, userId, projectId, subjects } = item;
  if (kind === 'task') return `/projects/${projectId}?tab=tasks`;
  if (kind === 'assignment') return `/projects/${projectId}?tab=crew`;
  if (kind === 'absenceApproved' || kind === 'absenceRejected') return `/absences/${userId}?absence=${subjects[0]?.id}`;
  const [first, second] = datesOf(item);
  return first && second ? `/time?week=${mondayOf(first)}` : `/time?entry=${subjects[0]?.id}`;
}
