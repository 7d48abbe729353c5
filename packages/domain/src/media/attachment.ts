import { type Actor, entity, field, isAdmin, type Row } from '@trades/kernel';
import type { Project } from '../projects/project';
import { isAuthorOrAdmin } from '../team/author';
import { ATTACHMENT } from './kinds';

/** A plan, a data sheet or another document of a project, which its crew can read. */
export const attachment = entity('attachments', {
  fields: {
    projectId: field.ref('projects', 'archive'),
    authorId: field.ref('users', 'archive'),
    file: field.file(ATTACHMENT),
    name: field.name(255),
    sizeBytes: field.int(1, ATTACHMENT.bytesMax),
    addedAt: field.instant(),
  },
  workerSees: { granted: 'projectId' },
  edit: {
    fields: ['name'],
    createWith: ['projectId', 'authorId', 'file', 'sizeBytes', 'addedAt'],
    deletable: true,
    evidence: true,
    allow: isAuthorOrAdmin,
  },
});

export type Attachment = Row<typeof attachment>;

/** A worker has the plans of open projects before the signal goes. The office has too many projects for that. */
export const isKeptByDefault = (actor: Actor, { status }: Pick<Project, 'status'>): boolean =>
  !isAdmin(actor) && (status === 'planned' || status === 'active');
