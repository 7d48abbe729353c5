import type { Database } from '@trades/sync/server';
import { sql } from 'drizzle-orm';
import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

export const counters = pgTable('counters', {
  companyId: uuid('company_id').notNull(),
  name: text('name').notNull(),
  year: integer('year').notNull(),
  value: integer('value').notNull(),
});

/**
 * The next number, from 1. Draw it with a commit's `db`, so that a commit that fails leaves no gap.
 * Without a year, the counter never restarts.
 */
export async function drawNumber(db: Database, companyId: string, name: string, year = 0): Promise<number> {
  const [drawn] = await db
    .insert(counters)
    .values({ companyId, name, year, value: 1 })
    .onConflictDoUpdate({
      target: [counters.companyId, counters.name, counters.year],
      set: { value: sql`${counters.value} + 1` },
    })
    .returning();
  return (drawn as { value: number }).value;
}
