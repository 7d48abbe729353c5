import { type ChatMessage, chatMessage } from '@trades/domain/chat/message';
import type { Condition, OutboxItem } from '@trades/sync/device';
import { useMemo } from 'react';
import { usePages } from '../../platform/database/hooks';
import type { Store } from '../../platform/database/store';
import { useSyncState } from '../../platform/session/device-context';

const PAGE_MESSAGES = 100;
const GROWTH_MAX = 1000;

/** `unsent` is its place in the outbox, while it is pending or has failed. */
export type Shown = ChatMessage & { unsent?: OutboxItem };

function pageReader(projectId: string) {
  let oldestOnOpening: number | null | undefined;

  return async (store: Store, before?: number) => {
    const newest = (number: Condition<number | null>, limit: number) =>
      store.select(chatMessage, { where: { projectId, number }, orderBy: { number: 'desc' }, limit });
    // Read with the newest page, so that a message never blinks out between being pending and delivered.
    const pending = before ? [] : await newest(null, GROWTH_MAX);
    const delivered = await newest(before ? { lt: before } : { gt: 0 }, PAGE_MESSAGES);
    const oldest = delivered.at(-1)?.number;
    oldestOnOpening ??= oldest;
    // The newest page grows, or a new message would push out an old one that someone is reading.
    if (!before && oldest && oldestOnOpening && oldest > oldestOnOpening) {
      delivered.push(...(await newest({ gte: oldestOnOpening, lt: oldest }, GROWTH_MAX)));
    }
    const next = delivered.length < PAGE_MESSAGES ? undefined : delivered.at(-1)?.number;
    return { pending, delivered, next: next ?? undefined };
  };
}

/** The newest of a chat in the server's order, and after them one's own unsent messages in the order of writing. */
export function useMessages(projectId: string) {
  const { outbox } = useSyncState();
  const readPage = useMemo(() => pageReader(projectId), [projectId]);
  const { pages, readMore } = usePages(chatMessage, [projectId], readPage);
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
