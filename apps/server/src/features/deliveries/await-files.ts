import { AWAITING_FILES, type Delivery, delivery } from '@trades/domain/deliveries/delivery';
import type { RecordFile } from '@trades/domain/media/api';
import type { Reader } from '@trades/kernel';
import type { Commit, ServerContext } from '@trades/sync/server';
import type { Jobs } from '../../platform/jobs';
import { findStored } from '../media/stored';
import { DELIVER, queueDelivery } from './queue';

/** The files that a mailing's PDF shows, or nothing for another feature's mailing. */
export type FilesOf = (read: Reader, mailing: Delivery) => Promise<RecordFile[] | undefined>;

// Both callers hold the company's lock, so no file can slip in between the look and the wait.
async function hasItsFiles({ tx, db }: Commit, companyId: string, id: string, filesOf: FilesOf): Promise<boolean> {
  const wanted = await filesOf(tx, await tx.get(delivery, id));
  return wanted !== undefined && (await findStored(db, companyId, wanted)).every(Boolean);
}

export async function queueWithFiles(context: ServerContext, jobs: Jobs, id: string, filesOf: FilesOf): Promise<void> {
  const waits = !context.replay && !(await hasItsFiles(context, context.actor.companyId, id, filesOf));
  await (waits ? context.tx.update(delivery, id, AWAITING_FILES) : queueDelivery(context, jobs, id));
}

export async function releaseMail(commit: Commit, companyId: string, jobs: Jobs, filesOf: FilesOf): Promise<void> {
  for (const { id } of await commit.tx.list(delivery, AWAITING_FILES)) {
    if (!(await hasItsFiles(commit, companyId, id, filesOf))) continue;
    await commit.tx.update(delivery, id, { cause: null });
    await jobs.enqueue(commit.db, DELIVER, { companyId, id });
  }
}
