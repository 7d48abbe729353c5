import { ROLES } from '@trades/kernel';
import { boolean, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

const instant = (name: string) => timestamp(name, { withTimezone: true }).notNull();

export const credentials = pgTable('credentials', {
  email: text('email').primaryKey(),
  companyId: uuid('company_id').notNull(),
  userId: uuid('user_id').notNull(),
  passwordHash: text('password_hash').notNull(),
  passwordSetAt: instant('password_set_at'),
});

export const sessions = pgTable('sessions', {
  id: uuid('id').primaryKey(),
  companyId: uuid('company_id').notNull(),
  userId: uuid('user_id').notNull(),
  /** Of the newest refresh token that was used. Earlier ones are dead. */
  generation: integer('generation').notNull(),
  expiresAt: instant('expires_at'),
});

export const signInCodes = pgTable('sign_in_codes', {
  email: text('email').primaryKey(),
  /** The company that the code was sent for, and so the only one that it opens. */
  companyId: uuid('company_id').notNull(),
  codeHash: text('code_hash').notNull(),
  attempts: integer('attempts').notNull(),
  expiresAt: instant('expires_at'),
});

/** The columns of the synced `user` that signing in reads. Writes go through `sync.write`. */
export const users = pgTable('users', {
  companyId: uuid('company_id').notNull(),
  id: uuid('id').notNull(),
  name: text('name').notNull(),
  role: text('role', { enum: ROLES }).notNull(),
  active: boolean('active').notNull(),
  wasAdmin: boolean('was_admin').notNull(),
});
