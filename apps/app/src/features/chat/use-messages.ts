import { type ChatMessage, chatMessage } from '@trades/domain/chat/message';
import type { OutboxItem } from '@trades/sync/device';
import { useMemo } from 'react';
import { usePages } from '../../platform/database/hooks';
import type { Store } from '../../platform/database/store';
import { useSyncState } from '../../platform/session/device-context';

const PAGE_MESSAGES = 100;

/** `unsent` is its place in the outbox, while it is pending or has failed. */
export type Shown = ChatMessage & { unsent?: OutboxItem };

async function readPage(store: Store, projectId: string, before?: number) {
  // Read with the newest page, so that a message never blinks out between being pending and delivered.
  const pending = before ? [] : await store.select(chatMessage, { where: { projectId, number: null } });
  const delivered = await store.select(chatMessage, {
    where: { projectId, number: before ? { lt: before } : { gt: 0 } },
    orderBy: { number: 'desc' },
    limit: PAGE_MESSAGES,
  });
  return { pending, delivered, next: delivered[PAGE_MESSAGES - 1]?.number ?? undefined };
}

/** The newest of a chat in the server's order, and after them one's own unsent messages in the order of writing. */
export function useMessages(projectId: string) {
  const { outbox } = useSyncState();
  const { pages, readMore } = usePages(chatMessage, [projectId], (store, before?: number) =>
    readPage(store, projectId, before),
  );
  const messages = useMemo((): Shown[] | undefined => {
    if (!pages) return undefined;
    const queued = outbox.flatMap((unsent) =>
      unsent.effects
        .filter(({ entity, values }) => entity === chatMessage.name && values.projectId === projectId)
        .map(({ values }) => ({ ...(values as ChatMessage), unsent })),
    );
    const justSent = pages.flatMap(({ pending }) => pending).filter(({ id }) => !queued.some((each) => each.id === id));
    const delivered = pages.flatMap((page) => page.delivered).reverse();
    const deliveredIds = new Set(delivered.map(({ id }) => id));
    return [...delivered, ...[...justSent, ...queued].filter(({ id }) => !deliveredIds.has(id))];
  }, [pages, outbox, projectId]);
  return { messages, readOlder: readMore };
}
