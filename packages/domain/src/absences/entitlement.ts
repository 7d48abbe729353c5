import { entity, field, isAdmin, optional, type Row } from '@trades/kernel';

/** A person's days of leave a year, from `year` until a later row's. */
export const leaveEntitlement = entity('leave_entitlements', {
  fields: {
    userId: field.ref('users', 'archive'),
    year: field.int(2000, 2199),
    days: field.decimal(2, { min: 0, max: 366 }),
    /** Replaces what would be carried into `year`. */
    carriedDays: optional(field.decimal(2, { min: -366, max: 999 })),
  },
  workerSees: { own: 'userId' },
  edit: { fields: ['days', 'carriedDays'], createWith: ['userId', 'year'], deletable: true, allow: isAdmin },
});

export type LeaveEntitlement = Row<typeof leaveEntitlement>;
