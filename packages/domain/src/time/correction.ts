import { type Context, command, entity, field, initially, type Row, refuse } from '@trades/kernel';
import * as z from 'zod';
import { checkUnbilled } from './decide';
import { checkShift } from './shift';
import { revisionsAfter, shiftDetails, shiftFields, timeEntry } from './time-entry';

/** An edit that arrived after its entry was approved, kept for the office to decide on. */
export const timeCorrection = entity('time_corrections', {
  fields: {
    entryId: field.ref('time_entries', 'cascade'),
    userId: field.ref('users', 'archive'),
    ...shiftFields,
    status: initially('open', field.oneOf('open', 'accepted', 'declined')),
  },
  workerSees: { own: 'userId' },
  check: checkShift,
});

export type TimeCorrection = Row<typeof timeCorrection>;

export async function requestCorrection({ tx }: Context, id: string, entryId: string, edit: object): Promise<void> {
  const entry = await tx.get(timeEntry, entryId);
  const wanted = shiftDetails.parse({ ...entry, ...edit });
  // A phone that still had the clock running knows no end.
  const endedAt = wanted.endedAt ?? entry.endedAt;
  await tx.insert(timeCorrection, { ...wanted, endedAt, id, entryId, userId: entry.userId });
}

export const decideCorrection = command({
  name: 'time.decideCorrection',
  roles: ['admin'],
  input: z.object({ id: field.id().schema, status: z.enum(['accepted', 'declined']) }),
  async run(context, { id, status }) {
    const { tx } = context;
    const correction = await tx.get(timeCorrection, id);
    if (correction.status !== 'open') refuse('time.correctionDecided');
    await tx.update(timeCorrection, id, { status });
    if (status === 'declined') return;

    const entry = await tx.get(timeEntry, correction.entryId);
    checkUnbilled(entry);
    const shift = shiftDetails.parse(correction);
    await tx.update(timeEntry, entry.id, { ...shift, revisions: revisionsAfter(entry, shift, context) });
  },
});
