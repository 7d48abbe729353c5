import { Refusal, type RefusalDetails } from '@trades/kernel';
import { REQUEST_REFUSALS, refusal } from '@trades/sync/protocol';
import { isPassingFault } from '@trades/sync/server';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';

export const refusalBody = refusal.extend({ message: z.string().describe('For developers. Apps word the `reason`') });

/** Any other refusal is a 422. Only a 401 makes an app refresh its token, so a wrong password is none. */
const STATUSES: Record<string, number> = {
  ...REQUEST_REFUSALS,
  'input.invalid': 400,
  'request.malformed': 400,
  'account.signedOut': 401,
  'account.wrongPassword': 403,
  'account.wrongCode': 403,
  'access.denied': 403,
  'link.invalid': 403,
  'record.missing': 404,
  'request.unknownPath': 404,
  'account.emailTaken': 409,
  'request.tooLarge': 413,
  'media.tooLarge': 413,
  'request.tooMany': 429,
  'server.fault': 500,
  'server.unavailable': 503,
};

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  function answer(reason: string, details: RefusalDetails = {}, message = reason) {
    if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
    return reply.status(STATUSES[reason] ?? 422).send({ reason, details, message });
  }

  if (error instanceof Refusal) return answer(error.reason, error.details);
  if (error.validation) {
    const fields = error.validation.map(({ instancePath }) => instancePath.slice(1).replaceAll('/', '.'));
    return answer('input.invalid', { fields: [...new Set(fields)].filter(Boolean) }, error.message);
  }
  const { statusCode = 500 } = error;
  if (statusCode < 500) return answer(statusCode === 413 ? 'request.tooLarge' : 'request.malformed', {}, error.message);

  // A phone that loses its signal in the middle of an answer is no fault of the server's.
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') request.log.error({ err: error, req: request }, 'A request failed');
  return answer(isPassingFault(error) ? 'server.unavailable' : 'server.fault');
}
