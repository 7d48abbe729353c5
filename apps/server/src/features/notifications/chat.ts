import { chatChannel, findReadMark, unreadCount } from '@trades/domain/chat/channel';
import { chatMessage } from '@trades/domain/chat/message';
import { PATHS } from '@trades/domain/notifications/message';
import { user } from '@trades/domain/team/user';
import { isAdmin } from '@trades/kernel';
import { holdersOf } from '@trades/sync/server';
import { type Cause, changesOf } from './changes';
import { queuePush } from './deliver';
import { isFresh } from './record';
import { findSubscriptions, ofCompany } from './subscriptions';

/** Pushes a person's first unread message in a channel, and the first after a pause. */
export async function announceMessages(cause: Cause): Promise<void> {
  const { tx, db, now, jobs, actor } = cause;
  for (const { before, after } of await changesOf(cause, chatChannel)) {
    if (!after || after.lastNumber === before?.lastNumber) continue;
    const devices = await findSubscriptions(db, ofCompany(actor.companyId));
    if (devices.length === 0) return;

    const projectId = after.id;
    const crew = await holdersOf(db, actor.companyId, projectId);
    const [previous] = before ? await tx.list(chatMessage, { projectId, number: before.lastNumber }) : [];
    const isOngoing = before && previous && isFresh(previous.writtenAt, now);
    for (const device of devices) {
      const { userId } = device;
      if (userId === actor.userId || !(crew.includes(userId) || isAdmin(await tx.get(user, userId)))) continue;
      if (isOngoing && unreadCount(before, await findReadMark(tx, projectId, userId)) > 0) continue;
      await queuePush(jobs, db, [device], { occasion: 'message', path: PATHS.chat(projectId) });
    }
  }
}
