import type { Endpoint } from '@trades/domain/endpoint';
import { isAdmin, refuse } from '@trades/kernel';
import type { Caller } from '@trades/sync/server';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type * as z from 'zod';
import { refusalBody } from './errors';
import { createLimit, type Limit } from './limits';

export interface SignedIn extends Caller {
  sessionId: string;
  name: string;
  email: string;
}

/** Finds an access token's user as the database has them now, or refuses with `account.signedOut`. */
export type Authenticate = (accessToken: string) => Promise<SignedIn>;

export interface Call<E extends Endpoint> {
  body: E extends { body: z.ZodType } ? z.output<E['body']> : undefined;
  caller: E['access'] extends 'public' ? undefined : SignedIn;
  request: FastifyRequest;
  reply: FastifyReply;
}

export type Http = ReturnType<typeof createRoutes>;

export function createRoutes(app: FastifyInstance, authenticate: Authenticate) {
  app.decorateRequest('caller');
  const callerOf = (request: FastifyRequest) => request.getDecorator<SignedIn>('caller');

  /** An `onRequest` hook, so that a stranger's body is never read. */
  const admit = (access: 'admin' | 'member' | 'formerMember') => async (request: FastifyRequest) => {
    const caller = await authenticate(request.headers.authorization?.replace(/^Bearer /i, '') ?? '');
    if (!caller.active && access !== 'formerMember') refuse('account.deactivated');
    if (access === 'admin' && !isAdmin(caller)) refuse('access.denied');
    request.setDecorator('caller', caller);
  };

  function serve<E extends Endpoint>(
    { method, path, summary, access, body, response }: E,
    handle: (call: Call<E>) => Promise<z.output<E['response']>>,
    { bodyBytesMax }: { bodyBytesMax?: number } = {},
  ): void {
    app.route({
      method,
      url: path,
      bodyLimit: bodyBytesMax,
      onRequest: access === 'public' ? [] : admit(access),
      schema: {
        summary,
        ...(body && { body }),
        ...(access !== 'public' && { security: BEARER }),
        response: { 200: response, default: refusalBody },
      },
      handler: (request, reply) => handle({ body: request.body, caller: callerOf(request), request, reply } as Call<E>),
    });
  }

  return {
    serve,
    limit: (limit: Limit) => createLimit(app, limit),
    /** With `admit` and `callerOf`, for routes that are more than JSON in and out. */
    app: app.withTypeProvider<ZodTypeProvider>(),
    admit,
    callerOf,
    authenticate,
  };
}

export const BEARER = [{ bearer: [] }];
