import { SMTP_SECURITIES } from '@trades/domain/company/api';
import type { Database } from '@trades/sync/server';
import { eq } from 'drizzle-orm';
import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Secrets } from '../secrets';
import type { MailServer } from './smtp';

export const mailServers = pgTable('mail_servers', {
  companyId: uuid('company_id').primaryKey(),
  host: text('host').notNull(),
  port: integer('port').notNull(),
  security: text('security', { enum: SMTP_SECURITIES }).notNull(),
  username: text('username').notNull(),
  sealedPassword: text('sealed_password').notNull(),
  fromAddress: text('from_address').notNull(),
});

interface Vault {
  db: Database;
  secrets: Secrets;
}

const purposeFor = (companyId: string) => `smtp/${companyId}`;

export async function findMailServer({ db, secrets }: Vault, companyId: string): Promise<MailServer | undefined> {
  const [row] = await db.select().from(mailServers).where(eq(mailServers.companyId, companyId));
  if (!row) return undefined;
  // After the server's secret was replaced, the password reads as missing and can be entered again.
  return { ...row, password: (await secrets.unseal(purposeFor(companyId), row.sealedPassword)) ?? '' };
}

export async function replaceMailServer({ db, secrets }: Vault, companyId: string, server: MailServer | undefined) {
  await db.delete(mailServers).where(eq(mailServers.companyId, companyId));
  if (!server) return;
  const { password, ...settings } = server;
  const sealedPassword = await secrets.seal(purposeFor(companyId), password);
  await db.insert(mailServers).values({ ...settings, companyId, sealedPassword });
}
