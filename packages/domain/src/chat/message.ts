import { entity, field, initially, optional, type Row, refuse } from '@trades/kernel';
import * as z from 'zod';

export const MESSAGE_LENGTH_MAX = 4000;
export const MESSAGE_PHOTOS_MAX = 30;

/** It cannot be changed or deleted once it is written. */
export const chatMessage = entity('chat_messages', {
  fields: {
    projectId: field.ref('projects', 'archive'),
    authorId: field.ref('users', 'archive'),
    text: field.text(MESSAGE_LENGTH_MAX),
    photoIds: initially([], field.json(z.array(field.id().schema).max(MESSAGE_PHOTOS_MAX))),
    /** Corrected for the device's clock. It is only shown, and orders nothing. */
    writtenAt: field.instant(),
    /** Its place in the channel, from 1, in the order of arrival. Empty until the server has it. */
    number: optional(field.int(1, 2 ** 31 - 1)),
  },
  workerSees: { granted: 'projectId' },
  indexed: [['projectId', 'number']],
  live: true,
  edit: {
    fields: [],
    createWith: ['projectId', 'authorId', 'text', 'photoIds'],
    evidence: true,
    allow: (actor, row, { kind }) => kind === 'create' && row.authorId === actor.userId,
    also: (_row, _before, { at }) => ({ writtenAt: at }),
  },
  check({ text, photoIds }) {
    if (text === '' && photoIds.length === 0) refuse('chat.empty', { fields: ['text'] });
  },
});

export type ChatMessage = Row<typeof chatMessage>;
