import { type Delivery, delivery } from '@trades/domain/deliveries/delivery';
import type { ServerContext } from '@trades/sync/server';
import * as z from 'zod';
import type { Jobs } from '../../platform/jobs';

export const ATTEMPTS_MAX = 10;

export const DELIVER = {
  name: 'deliver',
  data: z.object({ companyId: z.string(), id: z.string() }),
  // More than the attempts, so that a run is left to report a last attempt that was cut off.
  retries: ATTEMPTS_MAX + 5,
  retryDelaySeconds: 60,
  timeoutSeconds: 300,
};

export type Outcome = Pick<Delivery, 'state' | 'cause' | 'answer'>;

/** A PDF with its cover mail. */
export interface Letter {
  from: { name: string; email: string | null };
  subject: string;
  text: string;
  fileName: string;
  pdf: Buffer;
}

export const UNCONFIRMED: Outcome = { state: 'unknown', cause: 'mail.unconfirmed', answer: '' };

export async function queueDelivery({ tx, db, actor, replay }: ServerContext, jobs: Jobs, id: string): Promise<void> {
  // A repeated command adds no mailing.
  if ((await tx.find(delivery, id))?.attempts !== 0) return;
  if (replay) await tx.update(delivery, id, UNCONFIRMED);
  else await jobs.enqueue(db, DELIVER, { companyId: actor.companyId, id });
}
