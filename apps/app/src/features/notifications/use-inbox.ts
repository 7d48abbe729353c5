import { chatMessage } from '@trades/domain/chat/message';
import { clockReminderAt } from '@trades/domain/notifications/message';
import { isExpired, type Notification, notification } from '@trades/domain/notifications/notification';
import { timeEntry } from '@trades/domain/time/time-entry';
import { useRead, useRows } from '../../platform/database/hooks';
import type { Store } from '../../platform/database/store';
import { useActor, useDevice } from '../../platform/session/device-context';
import { countUnread, UNREAD_SOURCES } from '../chat/unread';
import { useNow } from '../time/use-now';

const CHATS_MAX = 50;

type Derived = Pick<Notification, 'id' | 'projectId' | 'madeAt' | 'read'>;
type UnreadChat = Derived & { kind: 'message'; count: number };
export type Item = Notification | UnreadChat | (Derived & { kind: 'clock'; since: string });

/** The start of the person's running clock: `null` if none runs, and absent for the instant of the first read. */
export function useRunningSince(): string | null | undefined {
  const running = useRows(timeEntry, { where: { userId: useActor().userId, status: 'running' } });
  return running && (running[0]?.startedAt ?? null);
}

async function unreadChats(store: Store, userId: string): Promise<UnreadChat[]> {
  const chats: UnreadChat[] = [];
  const { byProject, open } = await countUnread(store, userId);
  for (const { id: projectId } of open.slice(-CHATS_MAX)) {
    const count = byProject[projectId] ?? 0;
    const [last] = await store.select(chatMessage, { where: { projectId }, orderBy: { number: 'desc' }, limit: 1 });
    if (last) chats.push({ id: projectId, kind: 'message', projectId, count, madeAt: last.writtenAt, read: false });
  }
  return chats;
}

/** The person's notifications, newest first, with unread chats and a clock left running among them. */
export function useInbox(): Item[] | undefined {
  const { userId } = useActor();
  const now = useDevice().now();
  const stored = useRows(notification);
  const chats = useRead(UNREAD_SOURCES, ['unreadChats', userId], (store) => unreadChats(store, userId));
  const since = useRunningSince();
  const madeAt = since && clockReminderAt(since).toISOString();
  const isDue = useNow((instant) => Boolean(madeAt && madeAt <= instant));
  if (!stored || !chats) return undefined;

  const items: Item[] = [...stored, ...chats].filter((item) => !isExpired(item.madeAt, now));
  if (since && madeAt && isDue) items.push({ id: 'clock', kind: 'clock', projectId: null, since, madeAt, read: false });
  return items.sort((a, b) => (a.madeAt + a.id < b.madeAt + b.id ? 1 : -1));
}
