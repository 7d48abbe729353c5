import { logIn, logOut, refreshSession } from '@trades/domain/accounts/api';
import { refuse } from '@trades/kernel';
import type { Services } from '../../platform/feature';
import type { Http } from '../../platform/http/routes';
import { offerToProvenMailbox } from '../team/invitations';
import { findAccount, findByPassword } from './accounts';
import { redeemCode } from './codes';
import { answerWithSession, COOKIE_NAME, COOKIE_SCOPE, moveIntoCookie } from './cookie';
import { endSession, renewSession } from './sessions';

export function signInRoutes({ serve, limit }: Http, services: Services): void {
  // Only failures count. An address may fail more often than twelve people behind it can together.
  const countForAddress = limit({ max: 400, windowMinutes: 15 });
  // Apart, so that someone who guesses at a password does not also lock out the mailbox's owner.
  const countPassword = limit({ max: 10, windowMinutes: 15 });
  const countCode = limit({ max: 20, windowMinutes: 24 * 60 });

  async function byCode(email: string, code: string) {
    const companyId = await redeemCode(services, email, code);
    if (!companyId) return undefined;
    const account = await findAccount(services.db, email);
    if (!account) return offerToProvenMailbox(services, companyId, email);
    return account.companyId === companyId ? account : undefined;
  }

  serve(logIn, async (call) => {
    const { body, request } = call;
    const countForAccount = 'code' in body ? countCode : countPassword;
    const refunds = [await countForAddress(request), await countForAccount(request, body.email)];
    const proven =
      'code' in body
        ? ((await byCode(body.email, body.code)) ?? refuse('account.wrongCode', { fields: ['code'] }))
        : await findByPassword(services.db, body.email, body.password);
    if (!proven) refuse('account.wrongPassword', { fields: ['password'] });
    for (const refund of refunds) await refund();

    if ('invitation' in proven) return proven;
    if (!proven.active) refuse('account.deactivated');
    return answerWithSession(services, call, proven, proven.passwordHash);
  });

  serve(refreshSession, async ({ body, request, reply }) => {
    if (body.refreshToken) return renewSession(services, body.refreshToken);
    return moveIntoCookie(services, reply, await renewSession(services, request.cookies[COOKIE_NAME] ?? ''));
  });

  serve(logOut, async ({ body, request, reply }) => {
    await endSession(services, body.refreshToken ?? request.cookies[COOKIE_NAME] ?? '');
    reply.clearCookie(COOKIE_NAME, COOKIE_SCOPE);
    return {};
  });
}
