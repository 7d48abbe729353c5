import { entity, field, isAdmin, optional, type Row } from '@trades/kernel';

export const task = entity('tasks', {
  fields: {
    projectId: field.ref('projects', 'cascade'),
    title: field.name(240),
    assigneeId: optional(field.ref('users', 'clear')),
    dueDate: optional(field.date()),
    done: field.bool(),
  },
  workerSees: { granted: 'projectId' },
  grants: { scope: 'projectId', to: 'assigneeId' },
  indexed: ['done'],
  edit: {
    fields: ['title', 'assigneeId', 'dueDate', 'done'],
    createWith: ['projectId'],
    deletable: true,
    // Assigning grants the project, so it stays with the office.
    allow: (actor, row, { kind, fields }) =>
      isAdmin(actor) ||
      (kind === 'create' && row.assigneeId === null) ||
      (kind === 'patch' && fields.every((name) => name === 'done')),
  },
});

export type Task = Row<typeof task>;

export const isOverdue = ({ done, dueDate }: Task, today: string): boolean =>
  !done && dueDate !== null && dueDate < today;

const urgencyOf = ({ dueDate, id }: Task) => `${dueDate ?? 'never'} ${id}`;

/** The earliest due date first, and otherwise as they were added. */
export const byUrgency = (tasks: readonly Task[]): Task[] =>
  [...tasks].sort((a, b) => (urgencyOf(a) < urgencyOf(b) ? -1 : 1));
