import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Services } from '../../platform/feature';
import { signInCodes } from './tables';

export const CODE_LIFETIME_MINUTES = 10;
const ATTEMPTS_MAX = 5;

const hashOf = ({ secrets }: Services, email: string, code: string) => secrets.digest('code', `${email} ${code}`);

/** Replaces the address's earlier code. */
export async function createCode(services: Services, email: string, companyId: string): Promise<string> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const expiresAt = new Date(Date.now() + CODE_LIFETIME_MINUTES * 60_000);
  const row = { email, companyId, codeHash: hashOf(services, email, code), attempts: 0, expiresAt };
  await services.db.insert(signInCodes).values(row).onConflictDoUpdate({ target: signInCodes.email, set: row });
  return code;
}

/** Uses a right code up, and returns the id of the company that it was sent for. */
export async function redeemCode(services: Services, email: string, code: string): Promise<string | undefined> {
  const ofAddress = eq(signInCodes.email, email);
  // Counted before it is checked, so that guesses sent together are counted too.
  const counted = await services.db
    .update(signInCodes)
    .set({ attempts: sql`${signInCodes.attempts} + 1` })
    .where(and(ofAddress, lt(signInCodes.attempts, ATTEMPTS_MAX), gt(signInCodes.expiresAt, new Date())))
    .returning();
  if (counted.length === 0) return undefined;
  const [used] = await services.db
    .delete(signInCodes)
    .where(and(ofAddress, eq(signInCodes.codeHash, hashOf(services, email, code))))
    .returning();
  return used?.companyId;
}
