import { AWAITING_FILES, delivery } from '@trades/domain/deliveries/delivery';
import { readSources, versionsOf } from '@trades/domain/reports/content';
import { sendReport } from '@trades/domain/reports/send';
import { afterCommand, type Commit, type ServerPart } from '@trades/sync/server';
import type { Jobs } from '../../platform/jobs';
import { DELIVER, queueDelivery } from '../deliveries/queue';
import { findStored } from '../media/stored';
import { filesOf } from './pictures';

// Both callers hold the company's lock, so no file can slip in between the look and the wait.
async function hasItsFiles({ tx, db }: Commit, companyId: string, reportId: string): Promise<boolean> {
  const [version] = versionsOf(await readSources(tx, reportId));
  return (await findStored(db, companyId, filesOf(version))).every(Boolean);
}

export const sendPart = (jobs: Jobs): ServerPart =>
  afterCommand(sendReport, async (context, { id, reportId }) => {
    const waits = !context.replay && !(await hasItsFiles(context, context.actor.companyId, reportId));
    await (waits ? context.tx.update(delivery, id, AWAITING_FILES) : queueDelivery(context, jobs, id));
  });

export async function releaseMail(commit: Commit, companyId: string, jobs: Jobs): Promise<void> {
  for (const { id, reportId } of await commit.tx.list(delivery, AWAITING_FILES)) {
    if (!reportId || !(await hasItsFiles(commit, companyId, reportId))) continue;
    await commit.tx.update(delivery, id, { cause: null });
    await jobs.enqueue(commit.db, DELIVER, { companyId, id });
  }
}
