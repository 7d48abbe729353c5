import type { Entity, Row } from '@trades/kernel';
import { absence } from '../absences/absence';
import { dateIn } from '../calendar/zone';
import { assignment } from '../planning/assignment';
import { task } from '../projects/task';
import { timeCorrection } from '../time/correction';
import { timeEntry } from '../time/time-entry';
import type { Notification, Subject } from './notification';

/** What a row, as it stands, has to tell someone. */
export type News = Pick<Notification, 'userId' | 'kind' | 'projectId'> & Subject;

interface Source<E extends Entity = Entity> {
  entity: E;
  newsOf(row: Row<E>, timeZone: string): News | undefined;
}

const source = <E extends Entity>(entity: E, newsOf: Source<E>['newsOf']) => ({ entity, newsOf }) as unknown as Source;

function decision(
  { id, userId, status }: { id: string; userId: string; status: string },
  date: string,
  kinds: Record<string, News['kind']>,
): News | undefined {
  const kind = kinds[status];
  return kind && { userId, kind, projectId: null, id, date };
}

export const SOURCES = [
  source(assignment, ({ id, userId, projectId, date }) => ({ userId, kind: 'assignment', projectId, id, date })),
  source(task, ({ id, assigneeId: userId, projectId, done }) =>
    userId && !done ? { userId, kind: 'task', projectId, id, date: null } : undefined,
  ),
  source(timeEntry, (row, timeZone) =>
    decision(row, dateIn(row.startedAt, timeZone), { approved: 'hoursApproved', rejected: 'hoursRejected' }),
  ),
  source(timeCorrection, (row, timeZone) =>
    decision({ ...row, id: row.entryId }, dateIn(row.startedAt, timeZone), {
      accepted: 'correctionAccepted',
      declined: 'correctionDeclined',
    }),
  ),
  source(absence, (row) => decision(row, row.from, { approved: 'absenceApproved', rejected: 'absenceRejected' })),
];
