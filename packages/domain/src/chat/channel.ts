import { command, entity, field, initially, type Reader, ROLES, type Row, refuse } from '@trades/kernel';
import * as z from 'zod';
import { chatMessage } from './message';

const count = initially(0, field.int(0, 2 ** 31 - 1));

/** A project's one channel has the project's id. The server writes its row with the first message. */
export const chatChannel = entity('chat_channels', {
  fields: { lastNumber: count },
  workerSees: { granted: 'id' },
});

/** How far one person has read in one channel. */
export const readMark = entity('chat_read_marks', {
  fields: {
    projectId: field.ref('projects', 'cascade'),
    userId: field.ref('users', 'cascade'),
    number: count,
    /** The person's own messages after `number`, so that counting the unread ones reads no message. */
    ownAfter: count,
  },
  workerSees: { own: 'userId' },
});

type ReadMark = Row<typeof readMark>;

export const unreadCount = ({ lastNumber }: Row<typeof chatChannel>, mark?: ReadMark): number =>
  Math.max(0, lastNumber - (mark ? mark.number + mark.ownAfter : 0));

export const findReadMark = async (read: Reader, projectId: string, userId: string): Promise<ReadMark | undefined> =>
  (await read.list(readMark, { projectId, userId }))[0];

/** A mark only moves forward, so a device that was long offline makes nothing unread again. */
export const markRead = command({
  name: 'chat.markRead',
  roles: ROLES,
  quiet: true,
  input: z.object({ messageId: field.id().schema, newMarkId: field.id().schema }),
  async run({ tx, actor: { userId } }, { messageId, newMarkId }) {
    const { projectId, number } = await tx.get(chatMessage, messageId);
    if (number === null) refuse('record.missing', { entity: chatMessage.name });
    const mark = await findReadMark(tx, projectId, userId);
    if (!mark) await tx.insert(readMark, { id: newMarkId, projectId, userId, number });
    else if (number > mark.number) await tx.update(readMark, mark.id, { number, ownAfter: 0 });
  },
});
