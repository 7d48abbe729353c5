import { randomUUID } from 'node:crypto';
import { type Account, account, type Session } from '@trades/domain/accounts/session';
import { DAY_MS } from '@trades/domain/calendar/dates';
import { refuse } from '@trades/kernel';
import type { Database } from '@trades/sync/server';
import { and, eq, lt, lte } from 'drizzle-orm';
import * as z from 'zod';
import type { Services } from '../../platform/feature';
import type { SignedIn } from '../../platform/http/routes';
import { accountColumns, sameUser } from './accounts';
import { credentials, sessions, users } from './tables';

const ACCESS_TOKEN = { purpose: 'access', lifetimeMs: 15 * 60_000, claims: z.object({ sid: z.uuid() }) };

export const REFRESH_TOKEN = {
  purpose: 'refresh',
  lifetimeMs: 180 * DAY_MS,
  claims: z.object({ sid: z.uuid(), generation: z.int() }),
};

const sessionEnd = () => new Date(Date.now() + REFRESH_TOKEN.lifetimeMs);

/** A sign-in names the password hash that it saw, so that it cannot outlive a reset that overtook it. */
export async function startSession(services: Services, who: Account, checkedHash?: string): Promise<Required<Session>> {
  const { companyId, userId } = who;
  const id = randomUUID();
  await services.db.delete(sessions).where(lt(sessions.expiresAt, new Date()));
  await services.db.transaction(async (db) => {
    const [current] = await db.select().from(credentials).where(eq(credentials.email, who.email)).for('share');
    if (checkedHash && checkedHash !== current?.passwordHash) refuse('account.wrongPassword');
    await db.insert(sessions).values({ id, companyId, userId, generation: 0, expiresAt: sessionEnd() });
  });
  return issueTokens(services, who, id, 0);
}

/** A token dies when its successor is used, not when that is issued: the answer may never reach the phone. */
export async function renewSession(services: Services, refreshToken: string): Promise<Required<Session>> {
  const { db, secrets } = services;
  const { sid, generation } = (await secrets.verify(REFRESH_TOKEN, refreshToken)) ?? refuse('account.signedOut');
  const renewed = await db
    .update(sessions)
    .set({ generation, expiresAt: sessionEnd() })
    .where(and(eq(sessions.id, sid), lte(sessions.generation, generation)))
    .returning();
  if (renewed.length === 0) refuse('account.signedOut');
  return issueTokens(services, await signedIn(db, sid), sid, generation + 1);
}

export async function endSession({ db, secrets }: Services, refreshToken: string): Promise<void> {
  const claims = await secrets.verify(REFRESH_TOKEN, refreshToken);
  if (claims) await db.delete(sessions).where(eq(sessions.id, claims.sid));
}

export async function authenticate({ db, secrets }: Services, accessToken: string): Promise<SignedIn> {
  const { sid } = (await secrets.verify(ACCESS_TOKEN, accessToken)) ?? refuse('account.signedOut');
  return signedIn(db, sid);
}

async function signedIn(db: Database, sessionId: string): Promise<SignedIn> {
  const [found] = await db
    .select({ ...accountColumns, sessionId: sessions.id })
    .from(sessions)
    .innerJoin(users, sameUser(sessions))
    .innerJoin(credentials, sameUser(credentials))
    .where(eq(sessions.id, sessionId));
  return found ?? refuse('account.signedOut');
}

async function issueTokens({ secrets }: Services, who: Account, sid: string, generation: number) {
  return {
    accessToken: (await secrets.sign(ACCESS_TOKEN, { sid })).token,
    refreshToken: (await secrets.sign(REFRESH_TOKEN, { sid, generation })).token,
    account: account.parse(who),
  };
}
