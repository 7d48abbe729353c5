import { isDeepStrictEqual } from 'node:util';
import { company } from '@trades/domain/company/company';
import { PATHS } from '@trades/domain/notifications/message';
import { type News, SOURCES } from '@trades/domain/notifications/news';
import { isExpired, KEPT_MAX, notification, SUBJECTS_MAX } from '@trades/domain/notifications/notification';
import { v7 } from 'uuid';
import { type Cause, changesOf } from './changes';
import { queuePush } from './deliver';
import { findSubscriptions, ofUser } from './subscriptions';

const GATHERING_MS = 15 * 60_000;

/** What follows this closely on something unread joins it, and makes no second sound. */
export const isFresh = (instant: string, now: string): boolean => Date.parse(now) - Date.parse(instant) < GATHERING_MS;

export async function recordNews(cause: Cause): Promise<void> {
  const { tx, actor } = cause;
  for (const { entity, newsOf } of SOURCES) {
    for (const change of await changesOf(cause, entity)) {
      const { timeZone } = await tx.get(company, actor.companyId);
      const [before, after] = [change.before, change.after].map((row) => row && newsOf(row, timeZone));
      if (isDeepStrictEqual(before, after)) continue;
      if (before) await retract(cause, before);
      if (after && after.userId !== actor.userId) await tell(cause, after);
    }
  }
}

async function unreadLike({ tx }: Cause, { userId, kind, projectId }: News) {
  const all = await tx.list(notification, { userId });
  return all.filter((each) => !each.read && each.kind === kind && each.projectId === projectId);
}

/** What was taken back before it was read is not worth reading. */
async function retract(cause: Cause, news: News): Promise<void> {
  for (const { id, subjects: all } of await unreadLike(cause, news)) {
    const subjects = all.filter((subject) => subject.id !== news.id);
    if (subjects.length === 0) await cause.tx.delete(notification, id);
    else if (subjects.length < all.length) await cause.tx.update(notification, id, { subjects });
  }
}

async function tell(cause: Cause, news: News): Promise<void> {
  const { tx, db, now, jobs, actor } = cause;
  const { userId, kind, projectId, ...subject } = news;
  const open = (await unreadLike(cause, news)).find(({ madeAt }) => isFresh(madeAt, now));
  if (open) {
    const others = open.subjects.filter(({ id }) => id !== subject.id);
    return tx.update(notification, open.id, { subjects: [...others.slice(0, SUBJECTS_MAX - 1), subject] });
  }

  await makeRoom(cause, userId);
  const id = v7();
  await tx.insert(notification, { id, userId, kind, projectId, subjects: [subject], madeAt: now });
  const devices = await findSubscriptions(db, ofUser(actor.companyId, userId));
  await queuePush(jobs, db, devices, { occasion: kind, path: PATHS.notification(id), notificationId: id });
}

async function makeRoom({ tx, now }: Cause, userId: string): Promise<void> {
  const newestFirst = (await tx.list(notification, { userId })).reverse();
  for (const [index, { id, madeAt }] of newestFirst.entries()) {
    if (index >= KEPT_MAX - 1 || isExpired(madeAt, now)) await tx.delete(notification, id);
  }
}
