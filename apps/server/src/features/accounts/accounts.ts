import { hash, verify } from '@node-rs/argon2';
import type { Account } from '@trades/domain/accounts/session';
import { user } from '@trades/domain/team/user';
import { refuse } from '@trades/kernel';
import type { Commit, Database } from '@trades/sync/server';
import { and, type Column, eq } from 'drizzle-orm';
import { v7 as uuid } from 'uuid';
import { credentials, users } from './tables';

// Keyboards spell the same umlaut in different code points.
export const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFKC'));

export const accountColumns = {
  companyId: users.companyId,
  userId: users.id,
  role: users.role,
  name: users.name,
  active: users.active,
  wasAdmin: users.wasAdmin,
  email: credentials.email,
};

export const sameUser = (table: { companyId: Column; userId: Column }) =>
  and(eq(table.companyId, users.companyId), eq(table.userId, users.id));

export async function findAccount(db: Database, email: string) {
  const [found] = await db
    .select({ ...accountColumns, passwordHash: credentials.passwordHash })
    .from(credentials)
    .innerJoin(users, sameUser(credentials))
    .where(eq(credentials.email, email));
  return found;
}

export async function findByPassword(db: Database, email: string, password: string) {
  const account = await findAccount(db, email);
  if (account) return (await verify(account.passwordHash, password.normalize('NFKC'))) ? account : undefined;
  // An unknown address must take as long as a wrong password.
  await hashPassword(password);
  return undefined;
}

/** The password comes hashed, because hashing is too slow to do under the company's lock. */
export async function addAccount(
  { tx, db, now }: Commit,
  { passwordHash, ...person }: Omit<Account, 'userId'> & { passwordHash: string },
): Promise<Account> {
  const { companyId, name, email, role } = person;
  const userId = uuid();
  const added = await db
    .insert(credentials)
    .values({ email, companyId, userId, passwordHash, passwordSetAt: new Date(now) })
    .onConflictDoNothing()
    .returning();
  if (added.length === 0) refuse('account.emailTaken', { fields: ['email'] });
  await tx.insert(user, { id: userId, name, email, role });
  return { ...person, userId };
}
