import { chatChannel, readMark, unreadCount } from '@trades/domain/chat/channel';
import { OPEN_STATUSES, project } from '@trades/domain/projects/project';
import { Badge } from '@trades/ui';
import { useRead } from '../../platform/database/hooks';
import type { Store } from '../../platform/database/store';
import { useTexts } from '../../platform/language';
import { useActor } from '../../platform/session/device-context';
import { texts } from './texts';

export const UNREAD_SOURCES = [chatChannel, readMark, project];

export async function countUnread(store: Store, userId: string) {
  const marks = new Map((await store.select(readMark, { where: { userId } })).map((mark) => [mark.projectId, mark]));
  const counts = (await store.select(chatChannel, {}))
    .map((channel) => [channel.id, unreadCount(channel, marks.get(channel.id))] as const)
    .filter(([, count]) => count > 0);
  const byProject = Object.fromEntries(counts);
  const open = await store.pick(project, ['status'], {
    id: { in: Object.keys(byProject) },
    status: { in: OPEN_STATUSES },
  });
  return { byProject, open, total: open.reduce((sum, { id }) => sum + (byProject[id] ?? 0), 0) };
}

/** Of one project, or else of all open ones, which are those that the list shows first. All callers share one read. */
export function useUnreadCount(projectId?: string): number {
  const { userId } = useActor();
  const unread = useRead(UNREAD_SOURCES, ['unread', userId], (store) => countUnread(store, userId));
  return (projectId ? unread?.byProject[projectId] : unread?.total) ?? 0;
}

export function UnreadMessages({ projectId }: { projectId?: string }) {
  const count = useUnreadCount(projectId);
  return <Badge count={count} label={useTexts(texts)('unread', { count })} />;
}
