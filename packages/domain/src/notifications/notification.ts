import { command, entity, field, optional, ROLES, type Row } from '@trades/kernel';
import * as z from 'zod';
import { DAY_MS } from '../calendar/dates';

const KEPT_DAYS = 30;
export const KEPT_MAX = 100;
export const SUBJECTS_MAX = 200;

/** A task, a planned day, a time entry or an absence. */
const subject = z.object({ id: field.id().schema, date: field.date().schema.nullable() });
export type Subject = z.infer<typeof subject>;

/** Only the server makes one. Unread messages and a clock left running have no row: a device works them out. */
export const notification = entity('notifications', {
  fields: {
    userId: field.ref('users', 'cascade'),
    kind: field.oneOf(
      'assignment',
      'task',
      'hoursApproved',
      'hoursRejected',
      'correctionAccepted',
      'correctionDeclined',
      'absenceApproved',
      'absenceRejected',
    ),
    projectId: optional(field.ref('projects', 'cascade')),
    subjects: field.json(z.array(subject).min(1).max(SUBJECTS_MAX)),
    madeAt: field.instant(),
    read: field.bool(),
  },
  workerSees: { own: 'userId' },
  personal: true,
});

export type Notification = Row<typeof notification>;

export const isExpired = (madeAt: string, now: string): boolean =>
  Date.parse(now) - Date.parse(madeAt) > KEPT_DAYS * DAY_MS;

export const markNotificationsRead = command({
  name: 'notifications.markRead',
  roles: ROLES,
  quiet: true,
  input: z.object({ ids: z.array(field.id().schema).max(KEPT_MAX) }),
  async run({ tx, actor: { userId } }, { ids }) {
    for (const { id } of await tx.list(notification, { userId, read: false })) {
      if (ids.includes(id)) await tx.update(notification, id, { read: true });
    }
  },
});
