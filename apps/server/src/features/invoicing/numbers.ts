import { yearOf } from '@trades/domain/calendar/dates';
import { dateIn } from '@trades/domain/calendar/zone';
import { type Company, company } from '@trades/domain/company/company';
import { readNextNumbers, saveNextNumber } from '@trades/domain/invoicing/api';
import { type DocumentKind, WRITABLE_KINDS } from '@trades/domain/invoicing/fields';
import { documentNumber } from '@trades/domain/invoicing/number';
import { isAdmin, refuse } from '@trades/kernel';
import { type Caller, type Database, query, type SyncServer } from '@trades/sync/server';
import { and, eq, sql } from 'drizzle-orm';
import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { counters } from '../../platform/counters';
import type { Services } from '../../platform/feature';
import type { Http } from '../../platform/http/routes';

export const unconfirmedNumbers = pgTable('unconfirmed_numbers', {
  companyId: uuid('company_id').notNull(),
  kind: text('kind').notNull(),
});

export async function unconfirmedKinds(db: Database, companyId: string): Promise<string[]> {
  const rows = await db.select().from(unconfirmedNumbers).where(eq(unconfirmedNumbers.companyId, companyId));
  return rows.map(({ kind }) => kind);
}

/** A restored server does not know which numbers went out after its backup. Only an admin's word can stop the office. */
export async function stopIssuing(sync: SyncServer, witness: Caller): Promise<void> {
  if (!isAdmin(witness) || !witness.active) return;
  const rows = WRITABLE_KINDS.map((kind) => ({ companyId: witness.companyId, kind }));
  await sync.write(witness.companyId, ({ db }) => db.insert(unconfirmedNumbers).values(rows).onConflictDoNothing());
}

async function nextNumbers(db: Database, firm: Company, year: number) {
  const drawn = await db
    .select()
    .from(counters)
    .where(and(eq(counters.companyId, firm.id), eq(counters.year, year)));
  const unconfirmed = await unconfirmedKinds(db, firm.id);
  const numbers = WRITABLE_KINDS.map((kind) => {
    const next = (drawn.find(({ name }) => name === kind)?.value ?? 0) + 1;
    return {
      kind,
      year,
      next,
      number: documentNumber(firm, kind, year, next),
      unconfirmed: unconfirmed.includes(kind),
    };
  });
  return { numbers };
}

async function highestIssued(db: Database, companyId: string, kind: DocumentKind, year: number): Promise<number> {
  const [highest] = await query<{ serial: number | null }>(
    db,
    sql`select max(serial) as serial from documents
        where company_id = ${companyId} and kind = ${kind} and extract(year from issue_date) = ${year}`,
  );
  return highest?.serial ?? 0;
}

export function numberRoutes({ serve }: Http, { sync, db }: Services): void {
  serve(readNextNumbers, async ({ caller: { companyId } }) => {
    const firm = await sync.read(companyId).get(company, companyId);
    return nextNumbers(db, firm, yearOf(dateIn(new Date().toISOString(), firm.timeZone)));
  });

  serve(saveNextNumber, ({ body: { kind, year, next }, caller: { companyId } }) =>
    sync.write(companyId, async ({ tx, db }) => {
      // Not the counter, so that a slip of the finger can be taken back until a document carries it.
      const issued = await highestIssued(db, companyId, kind, year);
      if (next <= issued) refuse('number.belowIssued', { fields: ['next'], nextMin: issued + 1 });
      await db
        .insert(counters)
        .values({ companyId, name: kind, year, value: next - 1 })
        .onConflictDoUpdate({ target: [counters.companyId, counters.name, counters.year], set: { value: next - 1 } });
      await db
        .delete(unconfirmedNumbers)
        .where(and(eq(unconfirmedNumbers.companyId, companyId), eq(unconfirmedNumbers.kind, kind)));
      return nextNumbers(db, await tx.get(company, companyId), year);
    }),
  );
}
