import { Refusal } from '@trades/kernel';
import type { FastifyInstance, FastifyRequest } from 'fastify';

export interface Limit {
  max: number;
  windowMinutes: number;
}

export const tooManyRequests = (waitMs: number) =>
  new Refusal('request.tooMany', { retryAfterSeconds: Math.ceil(waitMs / 1000) });

/**
 * Counts a use under `key`, or else under the caller's address, and refuses beyond the limit.
 * It gives back a function that uncounts the use, for limits on failures alone.
 */
export function createLimit(app: FastifyInstance, { max, windowMinutes }: Limit) {
  const options = { max, timeWindow: windowMinutes * 60_000, cache: 50_000 };
  const keys = new WeakMap<FastifyRequest, string>();
  const byAddress = app.createRateLimit(options);
  const byKey = app.createRateLimit({ ...options, keyGenerator: (request) => keys.get(request) as string });

  return async (request: FastifyRequest, key?: string) => {
    if (key) keys.set(request, key);
    const count = key ? byKey : byAddress;
    const state = await count(request);
    if (!state.isAllowed && state.isExceeded) throw tooManyRequests(state.ttl);
    return () => count(request, { refund: true });
  };
}
