import { randomUUID } from 'node:crypto';
import { chatMessage } from '@trades/domain/chat/message';

export const messageIn = (page, hasText) => page.getByRole('listitem').filter({ hasText });

/** In one push. */
export const sayMany = (person, projectId, texts) =>
  person.push(
    texts.map((text) => ({
      kind: 'create',
      entity: chatMessage.name,
      rowId: randomUUID(),
      values: { projectId, authorId: person.userId, text },
    })),
  );
