import { HEADLINES, type Occasion } from '@trades/domain/notifications/message';
import { notification } from '@trades/domain/notifications/notification';
import type { Database } from '@trades/sync/server';
import * as z from 'zod';
import type { Services } from '../../platform/feature';
import { handleJob, type JobHandler, type Jobs } from '../../platform/jobs';
import { readExpoReceipt, sendByExpo } from './expo-push';
import { findSubscriptions, forgetAddress, ofSession } from './subscriptions';
import type { WebPush } from './web-push';

const push = z.object({
  occasion: z.enum(Object.keys(HEADLINES) as Occasion[]),
  path: z.string(),
  notificationId: z.uuid().optional(),
});

const PUSH_JOB = {
  name: 'push',
  data: push.extend({ sessionId: z.uuid() }),
  retries: 6,
  retryDelaySeconds: 30,
  timeoutSeconds: 90,
};

// Expo advises asking for a receipt after a quarter of an hour.
const RECEIPT_AFTER_SECONDS = 15 * 60;

const RECEIPT_JOB = {
  name: 'expo-receipt',
  data: z.object({ id: z.string(), address: z.string() }),
  retries: 3,
  retryDelaySeconds: RECEIPT_AFTER_SECONDS,
  timeoutSeconds: 90,
};

/** A job for each device, so that a retry for one repeats nothing on another. */
export async function queuePush(jobs: Jobs, db: Database, to: { sessionId: string }[], what: z.infer<typeof push>) {
  for (const { sessionId } of to) await jobs.enqueue(db, PUSH_JOB, { ...what, sessionId });
}

export function deliveryJobs({ db, jobs, sync, settings: { expoPush } }: Services, webPush: WebPush): JobHandler[] {
  return [
    handleJob(PUSH_JOB, async ({ sessionId, occasion, path, notificationId }) => {
      const [subscription] = await findSubscriptions(db, ofSession(sessionId));
      if (!subscription) return;
      const { companyId, address, target, language } = subscription;
      const told = notificationId && (await sync.read(companyId).find(notification, notificationId));
      if (notificationId && (!told || told.read)) return;

      const message = { title: HEADLINES[occasion][language], path };
      if (target.service === 'web') {
        if ((await webPush.send(target, message)) === 'gone') await forgetAddress(db, address);
      } else if (expoPush) {
        const ticket = await sendByExpo(expoPush, target.token, message);
        if (ticket === 'gone') return forgetAddress(db, address);
        const due = new Date(Date.now() + RECEIPT_AFTER_SECONDS * 1000);
        await jobs.enqueue(db, RECEIPT_JOB, { id: ticket.id, address }, due);
      }
    }),

    handleJob(RECEIPT_JOB, async ({ id, address }) => {
      if (expoPush && (await readExpoReceipt(expoPush, id)) === 'gone') await forgetAddress(db, address);
    }),
  ];
}
