import { LANGUAGES, type Language } from '@trades/domain/company/contact';
import type { PushTarget } from '@trades/domain/notifications/api';
import type { Database } from '@trades/sync/server';
import { and, eq, getTableColumns, gt, inArray, or, type SQL } from 'drizzle-orm';
import { jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sessions } from '../accounts/tables';

/** One goes with its session, so whatever signs a device out also silences it. */
export const subscriptions = pgTable('push_subscriptions', {
  sessionId: uuid('session_id').primaryKey(),
  /** The endpoint or the token. */
  address: text('address').notNull(),
  target: jsonb('target').$type<PushTarget>().notNull(),
  language: text('language', { enum: LANGUAGES }).notNull(),
});

/** A device that changes hands keeps its address, which then stops serving the person before. */
export function subscribe(database: Database, sessionId: string, target: PushTarget, language: Language) {
  const address = target.service === 'web' ? target.endpoint : target.token;
  return database.transaction(async (db) => {
    await db
      .delete(subscriptions)
      .where(or(eq(subscriptions.sessionId, sessionId), eq(subscriptions.address, address)));
    await db.insert(subscriptions).values({ sessionId, address, target, language }).onConflictDoNothing();
  });
}

export const ofSession = (sessionId: string) => eq(sessions.id, sessionId);
export const ofCompany = (companyId: string) => eq(sessions.companyId, companyId);
export const ofUser = (companyId: string, userId: string) =>
  and(ofCompany(companyId), eq(sessions.userId, userId)) as SQL;

export const findSubscriptions = (db: Database, whose: SQL) =>
  db
    .select({ ...getTableColumns(subscriptions), companyId: sessions.companyId, userId: sessions.userId })
    .from(subscriptions)
    .innerJoin(sessions, eq(sessions.id, subscriptions.sessionId))
    .where(and(whose, gt(sessions.expiresAt, new Date())));

export async function unsubscribe(db: Database, whose: SQL): Promise<void> {
  const ids = db.select({ id: sessions.id }).from(sessions).where(whose);
  await db.delete(subscriptions).where(inArray(subscriptions.sessionId, ids));
}

export async function forgetAddress(db: Database, address: string): Promise<void> {
  await db.delete(subscriptions).where(eq(subscriptions.address, address));
}
