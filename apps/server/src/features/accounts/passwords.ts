import { changePassword, resetPassword } from '@trades/domain/accounts/api';
import { user } from '@trades/domain/team/user';
import { isAdmin, refuse } from '@trades/kernel';
import type { Database } from '@trades/sync/server';
import { and, eq, lt, ne } from 'drizzle-orm';
import type { Services } from '../../platform/feature';
import type { Http } from '../../platform/http/routes';
import { findAccount, findByPassword, hashPassword } from './accounts';
import { answerWithSession } from './cookie';
import { RESET_TOKEN } from './reset-link';
import { credentials, sessions } from './tables';

export function passwordRoutes({ serve, limit }: Http, services: Services): void {
  const { db, secrets, sync } = services;
  const countChange = limit({ max: 10, windowMinutes: 15 });

  serve(resetPassword, async (call) => {
    const { email, madeAtMs, adminId } = (await secrets.verify(RESET_TOKEN, call.body.token)) ?? refuse('link.invalid');
    const account = (await findAccount(db, email)) ?? refuse('link.invalid');
    if (!account.active) refuse('account.deactivated');
    const maker = adminId && (await sync.read(account.companyId).get(user, adminId));
    if (maker && !(maker.active && isAdmin(maker))) refuse('link.invalid');
    await replacePassword(db, email, call.body.password, { linkMadeAtMs: madeAtMs });
    return answerWithSession(services, call, account);
  });

  serve(changePassword, async ({ body, caller, request }) => {
    await countChange(request, caller.email);
    const proven = await findByPassword(db, caller.email, body.currentPassword);
    if (!proven) refuse('account.wrongPassword', { fields: ['currentPassword'] });
    await replacePassword(db, caller.email, body.password, { keptSessionId: caller.sessionId });
    return {};
  });
}

async function replacePassword(
  database: Database,
  email: string,
  password: string,
  { linkMadeAtMs, keptSessionId }: { linkMadeAtMs?: number; keptSessionId?: string },
): Promise<void> {
  const passwordHash = await hashPassword(password);
  // Never earlier than the link, which a machine with a fast clock may have made.
  const passwordSetAt = new Date(Math.max(Date.now(), linkMadeAtMs ?? 0));
  const linkUnused = linkMadeAtMs ? lt(credentials.passwordSetAt, new Date(linkMadeAtMs)) : undefined;
  const notKept = keptSessionId ? ne(sessions.id, keptSessionId) : undefined;

  await database.transaction(async (db) => {
    const [changed] = await db
      .update(credentials)
      .set({ passwordHash, passwordSetAt })
      .where(and(eq(credentials.email, email), linkUnused))
      .returning();
    const { companyId, userId } = changed ?? refuse('link.invalid');
    await db.delete(sessions).where(and(eq(sessions.companyId, companyId), eq(sessions.userId, userId), notKept));
  });
}
