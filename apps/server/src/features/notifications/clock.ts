import { clockReminderAt, PATHS } from '@trades/domain/notifications/message';
import { timeEntry } from '@trades/domain/time/time-entry';
import * as z from 'zod';
import type { Services } from '../../platform/feature';
import { handleJob } from '../../platform/jobs';
import { type Cause, changesOf } from './changes';
import { queuePush } from './deliver';
import { findSubscriptions, ofUser } from './subscriptions';

// A device that was long offline may hand in a clock-out just after its clock-in.
const GRACE_MS = 5 * 60_000;

const REMINDER_JOB = {
  name: 'clock-reminder',
  data: timeEntry.schema.pick({ id: true, startedAt: true }).extend({ companyId: z.uuid() }),
  retries: 3,
  retryDelaySeconds: 30,
  timeoutSeconds: 60,
};

export async function watchClocks(cause: Cause): Promise<void> {
  const { db, jobs, actor } = cause;
  for (const { before, after } of await changesOf(cause, timeEntry)) {
    if (after?.status !== 'running' || after.startedAt === before?.startedAt) continue;
    const { id, startedAt } = after;
    const dueMs = Math.max(clockReminderAt(startedAt).getTime(), Date.now() + GRACE_MS);
    await jobs.enqueue(db, REMINDER_JOB, { companyId: actor.companyId, id, startedAt }, new Date(dueMs));
  }
}

export const clockReminderJob = ({ db, sync, jobs }: Services) =>
  handleJob(REMINDER_JOB, async ({ companyId, id, startedAt }) => {
    const entry = await sync.read(companyId).find(timeEntry, id);
    if (entry?.status !== 'running' || entry.startedAt !== startedAt) return;
    const devices = await findSubscriptions(db, ofUser(companyId, entry.userId));
    // The phone app reminds by itself, which needs no signal.
    const browsers = devices.filter(({ target }) => target.service === 'web');
    await queuePush(jobs, db, browsers, { occasion: 'clock', path: PATHS.clock });
  });
