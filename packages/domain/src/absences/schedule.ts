import { entity, field, isAdmin, type Row } from '@trades/kernel';
import * as z from 'zod';

export const dailyMinutes = field.int(0, 24 * 60).schema;

/** A person's working week, from `validFrom` until a later schedule's, so that a change leaves the past alone. */
export const workSchedule = entity('work_schedules', {
  fields: {
    userId: field.ref('users', 'archive'),
    validFrom: field.date(),
    /** Monday to Sunday. */
    minutes: field.json(z.array(dailyMinutes).length(7)),
  },
  workerSees: { own: 'userId' },
  edit: { fields: ['validFrom', 'minutes'], createWith: ['userId'], deletable: true, allow: isAdmin },
});

export type WorkSchedule = Row<typeof workSchedule>;
