import { entity, field, isAdmin, type Row } from '@trades/kernel';

/** One person planned on one project for one day. */
export const assignment = entity('assignments', {
  fields: {
    projectId: field.ref('projects', 'cascade'),
    userId: field.ref('users', 'cascade'),
    date: field.date(),
    note: field.text(500),
  },
  workerSees: { granted: 'projectId' },
  grants: { scope: 'projectId', to: 'userId' },
  indexed: ['date'],
  edit: { fields: ['userId', 'date', 'note'], createWith: ['projectId'], deletable: true, allow: isAdmin },
});

export type Assignment = Row<typeof assignment>;
