import type { Account, Session } from '@trades/domain/accounts/session';
import type { FastifyReply } from 'fastify';
import type { Services } from '../../platform/feature';
import { REFRESH_TOKEN, startSession } from './sessions';

export const COOKIE_NAME = 'trades_refresh';
export const COOKIE_SCOPE = { path: '/auth', httpOnly: true, sameSite: 'strict' } as const;

export function moveIntoCookie({ settings }: Services, reply: FastifyReply, whole: Required<Session>): Session {
  const { refreshToken, ...session } = whole;
  reply.setCookie(COOKIE_NAME, refreshToken, {
    ...COOKIE_SCOPE,
    secure: settings.publicUrl?.startsWith('https:') || 'auto',
    maxAge: REFRESH_TOKEN.lifetimeMs / 1000,
  });
  return session;
}

/** Starts a session, and answers with it in the way that the app asked for. */
export async function answerWithSession(
  services: Services,
  { body, reply }: { body: { cookie?: boolean }; reply: FastifyReply },
  account: Account,
  checkedHash?: string,
): Promise<Session> {
  const session = await startSession(services, account, checkedHash);
  return body.cookie ? moveIntoCookie(services, reply, session) : session;
}
