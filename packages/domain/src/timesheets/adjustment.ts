import { entity, field, isAdmin, type Row, refuse } from '@trades/kernel';

export const ADJUSTMENT_KINDS = ['opening', 'paid_out', 'correction'] as const;
const ADJUSTMENT_MINUTES_MAX = 9999 * 60;

/** An `opening` starts the balance afresh on the morning of its date. `paid_out` takes its minutes off. */
export const overtimeAdjustment = entity('overtime_adjustments', {
  fields: {
    userId: field.ref('users', 'archive'),
    kind: field.oneOf(...ADJUSTMENT_KINDS),
    date: field.date(),
    minutes: field.int(-ADJUSTMENT_MINUTES_MAX, ADJUSTMENT_MINUTES_MAX),
    note: field.text(200),
  },
  workerSees: { own: 'userId' },
  together: [['kind', 'minutes']],
  edit: { fields: ['kind', 'date', 'minutes', 'note'], createWith: ['userId'], deletable: true, allow: isAdmin },
  check({ kind, minutes }) {
    if (kind === 'paid_out' && minutes <= 0) refuse('timesheets.payoutNotPositive', { fields: ['minutes'] });
  },
});

export type OvertimeAdjustment = Row<typeof overtimeAdjustment>;

export const signedMinutes = ({ kind, minutes }: OvertimeAdjustment): number =>
  kind === 'paid_out' ? -minutes : minutes;
