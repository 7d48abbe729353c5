import { Refusal } from '@trades/kernel';
import { pullRequest, pullResponse, pushRequest, pushResponse } from '@trades/sync/protocol';
import type { Caller } from '@trades/sync/server';
import type { Feature } from '../../platform/feature';
import { refusalBody } from '../../platform/http/errors';
import { BEARER } from '../../platform/http/routes';
import { stopIssuing } from '../invoicing/numbers';
import { keepInformed } from './live';

const PUSH_BYTES_MAX = 4 * 1024 * 1024;

// The rows come from the database in their wire form, so the schema only documents them.
const serializerCompiler = () => (answer: unknown) => JSON.stringify(answer);

export const syncFeature: Feature = (services) => ({
  routes({ app, admit, callerOf, authenticate }) {
    const noticeRestore = (caller: Caller) => async (error: unknown) => {
      if (error instanceof Refusal && error.reason === 'sync.historyLost') await stopIssuing(services.sync, caller);
      throw error;
    };

    app.route({
      method: 'GET',
      url: '/sync/pull',
      onRequest: admit('member'),
      serializerCompiler,
      schema: {
        summary: 'Get a page of what changed since a cursor',
        security: BEARER,
        querystring: pullRequest,
        response: { 200: pullResponse, default: refusalBody },
      },
      handler: (request) =>
        services.sync.pull(callerOf(request), request.query).catch(noticeRestore(callerOf(request))),
    });

    app.route({
      method: 'POST',
      url: '/sync/push',
      onRequest: admit('formerMember'),
      bodyLimit: PUSH_BYTES_MAX,
      serializerCompiler,
      schema: {
        summary: 'Apply a device’s operations, in order and once each',
        security: BEARER,
        body: pushRequest,
        response: { 200: pushResponse, default: refusalBody },
      },
      handler: (request) => services.sync.push(callerOf(request), request.body).catch(noticeRestore(callerOf(request))),
    });

    const summary = 'A WebSocket: send `{"token"}`, and get `{"type":"pull"}` at once and after each change';
    const description =
      'New chat messages come as `{"type":"rows","head","tables"}`, in the form of a pull. Each also arrives by pull.';
    app.get('/sync/live', { websocket: true, schema: { summary, description } }, (socket) =>
      keepInformed(socket, authenticate, services),
    );
  },
});
