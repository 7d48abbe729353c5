import { randomBytes } from 'node:crypto';
import { DAY_MS } from '@trades/domain/calendar/dates';
import { company } from '@trades/domain/company/company';
import { type Invitation, type InvitationOffer, invitation } from '@trades/domain/team/invitation';
import { user } from '@trades/domain/team/user';
import { type Actor, type Reader, refuse } from '@trades/kernel';
import { type Commit, type Database, query } from '@trades/sync/server';
import { and, eq, sql } from 'drizzle-orm';
import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { v7 as newId } from 'uuid';
import type { Services } from '../../platform/feature';
import { sha256 } from '../../platform/files/store';

export const INVITATION_LIFETIME_DAYS = 14;

export const invitationTokens = pgTable('invitation_tokens', {
  tokenHash: text('token_hash').primaryKey(),
  companyId: uuid('company_id').notNull(),
  invitationId: uuid('invitation_id').notNull(),
});

export type Invitee = Pick<Invitation, 'email' | 'role'> & { name?: string };

const isOpen = ({ expiresAt }: Invitation) => Date.parse(expiresAt) > Date.now();

async function addToken(db: Database, companyId: string, invitationId: string): Promise<string> {
  const token = randomBytes(24).toString('base64url');
  await db.insert(invitationTokens).values({ tokenHash: sha256(token), companyId, invitationId });
  return token;
}

async function dropTokens(db: Database, companyId: string, invitationId: string): Promise<void> {
  await db
    .delete(invitationTokens)
    .where(and(eq(invitationTokens.companyId, companyId), eq(invitationTokens.invitationId, invitationId)));
}

/** An address has one invitation per company: inviting it again ends the earlier links. */
export async function openInvitation(
  { tx, db, now }: Commit,
  { companyId, userId: inviterId }: Actor,
  { email, name, role }: Invitee,
) {
  // Accounts in other companies are not looked at, or an admin could find out who has one.
  if ((await tx.list(user, { email })).length > 0) refuse('team.alreadyMember', { fields: ['email'] });
  const expiresAt = new Date(Date.parse(now) + INVITATION_LIFETIME_DAYS * DAY_MS).toISOString();
  const [earlier] = await tx.list(invitation, { email });
  const row = { id: earlier?.id ?? newId(), email, name: name ?? '', role, inviterId, expiresAt };
  await (earlier ? tx.update(invitation, row.id, row) : tx.insert(invitation, row));
  await dropTokens(db, companyId, row.id);
  return { ...row, token: await addToken(db, companyId, row.id) };
}

export async function closeInvitation({ tx, db }: Commit, companyId: string, id: string): Promise<void> {
  await tx.delete(invitation, id);
  await dropTokens(db, companyId, id);
}

export async function invitationByToken(db: Database, read: (companyId: string) => Reader, token: string) {
  const [known] = await db
    .select()
    .from(invitationTokens)
    .where(eq(invitationTokens.tokenHash, sha256(token)));
  const found = known && (await read(known.companyId).find(invitation, known.invitationId));
  return found && isOpen(found) ? { ...found, companyId: known.companyId } : refuse('link.invalid');
}

export async function offerByToken({ db, sync }: Services, token: string): Promise<InvitationOffer> {
  const { companyId, email, name, role } = await invitationByToken(db, sync.read, token);
  return { email, name, role, companyName: (await sync.read(companyId).get(company, companyId)).name };
}

/** Someone who entered a mailed code gets a token of their own, and must still accept with it. */
export async function offerToProvenMailbox(services: Services, companyId: string, email: string) {
  const open = (await services.sync.read(companyId).list(invitation, { email })).find(isOpen);
  if (!open) return undefined;
  const token = await addToken(services.db, companyId, open.id);
  return { token, invitation: await offerByToken(services, token) };
}

export async function newestInvitationOf(db: Database, email: string) {
  const [newest] = await query<{ companyId: string }>(
    db,
    sql`select company_id as "companyId" from invitations
        where email = ${email} and deleted_at is null and expires_at > ${new Date()} order by expires_at desc limit 1`,
  );
  return newest;
}
