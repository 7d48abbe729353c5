import { randomUUID } from 'node:crypto';
import { markRead } from '@trades/domain/chat/channel';
import { chatMessage } from '@trades/domain/chat/message';
import { field, refuse } from '@trades/kernel';
import { PROTOCOL_VERSION } from '@trades/sync/protocol';
import { afterCommand, afterCreate, type Caller, type SyncServer } from '@trades/sync/server';
import * as z from 'zod';
import type { Feature } from '../../platform/feature';
import { refusalBody } from '../../platform/http/errors';
import { BEARER } from '../../platform/http/routes';
import { countOwnAfterMark, numberMessage } from './numbering';

const posted = chatMessage.schema
  .pick({ text: true, photoIds: true })
  .partial()
  .extend({ id: field.id().schema.describe('Made by the client. Sent again, it gives the stored message') });

/** Goes the way of a device's operation, and so meets the same rules. */
async function post(sync: SyncServer, caller: Caller, projectId: string, { id, ...content }: z.output<typeof posted>) {
  const now = new Date().toISOString();
  const values = { ...content, projectId, authorId: caller.userId };
  const { results } = await sync.push(caller, {
    protocol: PROTOCOL_VERSION,
    deviceId: randomUUID(),
    sentAt: now,
    operations: [{ id: randomUUID(), at: now, kind: 'create', entity: chatMessage.name, rowId: id, values }],
  });
  const [result] = results;
  if (result?.status === 'retry_later') refuse('server.unavailable');
  if (result?.status === 'rejected' && result.refusal.reason !== 'record.exists') {
    refuse(result.refusal.reason, result.refusal.details);
  }
  const stored = await sync.read(caller.companyId).get(chatMessage, id);
  const isTheirs = stored.authorId === caller.userId && stored.projectId === projectId;
  return isTheirs ? stored : refuse('record.exists', { entity: chatMessage.name });
}

export const chatFeature: Feature = ({ sync }) => ({
  parts: [afterCreate(chatMessage, numberMessage), afterCommand(markRead, countOwnAfterMark)],
  routes({ app, admit, callerOf }) {
    app.route({
      method: 'POST',
      url: '/chat/:channelId/messages',
      onRequest: admit('member'),
      schema: {
        summary: 'Send a message to a project’s chat, once for each id',
        security: BEARER,
        params: z.object({ channelId: field.id().schema.describe('A project’s channel has the project’s id') }),
        body: posted,
        response: { 200: chatMessage.schema, default: refusalBody },
      },
      handler: (request) => post(sync, callerOf(request), request.params.channelId, request.body),
    });
  },
});
