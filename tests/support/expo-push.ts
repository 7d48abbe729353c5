import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import * as z from 'zod';

// The fields of https://docs.expo.dev/push-notifications/sending-notifications/#message-request-format that are used.
const expoMessage = z.strictObject({
  to: z.string(),
  title: z.string(),
  data: z.looseObject({}),
  sound: z.string(),
  ttl: z.int(),
  priority: z.enum(['default', 'normal', 'high']),
  channelId: z.string(),
  collapseId: z.string(),
  tag: z.string(),
});

/** Expo's push API on loopback. A phone's `ticketError` or `receiptError` is what Expo then says of it. */
export async function startExpoService(accessToken) {
  const phones = new Map();
  const tickets = new Map();
  const outcome = (error, ok) =>
    error ? { status: 'error', message: error, details: { error } } : { status: 'ok', ...ok };
  const routes = {
    '/--/api/v2/push/send': (messages) =>
      messages.map((message) => {
        const [id, phone] = [randomUUID(), phones.get(message.to)];
        if (!phone.ticketError) phone.received.push(expoMessage.parse(message));
        tickets.set(id, phone);
        return outcome(phone.ticketError, { id });
      }),
    '/--/api/v2/push/getReceipts': ({ ids }) =>
      Object.fromEntries(ids.map((id) => [id, outcome(tickets.get(id).receiptError)])),
  };
  const server = http.createServer(async (request, response) => {
    const isKnown = request.headers.authorization === `Bearer ${accessToken}`;
    const answer = isKnown
      ? { data: routes[request.url](await json(request)) }
      : { errors: [{ code: 'UNAUTHORIZED', message: 'Unauthorized' }] };
    response.writeHead(isKnown ? 200 : 401, { 'content-type': 'application/json' }).end(JSON.stringify(answer));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    addPhone() {
      const token = `ExponentPushToken[${randomUUID()}]`;
      phones.set(token, { target: { service: 'expo', token }, received: [] });
      return phones.get(token);
    },
    close: () => server.close(),
  };
}
