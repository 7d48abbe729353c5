import { adminOnly, entity, field, initially, isAdmin, optional, ROLES, type Row } from '@trades/kernel';
import { emailAddress } from '../company/contact';

export const user = entity('users', {
  fields: {
    name: field.name(80),
    email: adminOnly(optional(field.format(emailAddress))),
    role: field.oneOf(...ROLES),
    active: initially(true, field.bool()),
    /** Such a worker once had every project, and may still hand in work on any of them. */
    wasAdmin: adminOnly(field.bool()),
  },
  workerSees: 'all',
  edit: { fields: ['name'], allow: (actor, row) => isAdmin(actor) || row.id === actor.userId },
});

export type User = Row<typeof user>;
