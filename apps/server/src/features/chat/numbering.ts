import { chatChannel, findReadMark, readMark } from '@trades/domain/chat/channel';
import { chatMessage } from '@trades/domain/chat/message';
import { type Commit, query, type ServerContext } from '@trades/sync/server';
import { sql } from 'drizzle-orm';

/** Gives a new message its place. A commit holds the company's lock, so no two get the same. */
export async function numberMessage({ tx }: Commit, id: string): Promise<void> {
  const { projectId, authorId } = await tx.get(chatMessage, id);
  const channel = await tx.find(chatChannel, projectId);
  const number = (channel?.lastNumber ?? 0) + 1;
  await tx.update(chatMessage, id, { number });
  if (channel) await tx.update(chatChannel, projectId, { lastNumber: number });
  else await tx.insert(chatChannel, { id: projectId, lastNumber: number });

  // Writing is not reading: what others said while the author was offline stays unread.
  const mark = await findReadMark(tx, projectId, authorId);
  if (mark) await tx.update(readMark, mark.id, { ownAfter: mark.ownAfter + 1 });
  else await tx.insert(readMark, { id, projectId, userId: authorId, ownAfter: 1 });
}

/** A device cannot know what its user has written on another since. */
export async function countOwnAfterMark({ tx, db, actor }: ServerContext, { messageId }: { messageId: string }) {
  const { projectId } = await tx.get(chatMessage, messageId);
  const mark = await findReadMark(tx, projectId, actor.userId);
  if (!mark) return;
  const [own] = await query<{ count: number }>(
    db,
    sql`select count(*)::int from chat_messages where company_id = ${actor.companyId} and project_id = ${projectId}
          and number > ${mark.number} and author_id = ${actor.userId}`,
  );
  if (own && own.count !== mark.ownAfter) await tx.update(readMark, mark.id, { ownAfter: own.count });
}
