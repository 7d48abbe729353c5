import { dateIn } from '@trades/domain/calendar/zone';
import { type Company, company } from '@trades/domain/company/company';
import { readNextNumbers, saveNextNumber } from '@trades/domain/invoicing/api';
import { type DocumentKind, WRITABLE_KINDS } from '@trades/domain/invoicing/fields';
import { documentNumber, yearOf } from '@trades/domain/invoicing/number';
import { refuse } from '@trades/kernel';
import { type Database, query } from '@trades/sync/server';
import { and, eq, sql } from 'drizzle-orm';
import { counters } from '../../platform/counters';
import type { Services } from '../../platform/feature';
import type { Http } from '../../platform/http/routes';

async function nextNumbers(db: Database, firm: Company, year: number) {
  const drawn = await db
    .select()
    .from(counters)
    .where(and(eq(counters.companyId, firm.id), eq(counters.year, year)));
  const numbers = WRITABLE_KINDS.map((kind) => {
    const next = (drawn.find(({ name }) => name === kind)?.value ?? 0) + 1;
    return { kind, year, next, number: documentNumber(firm, kind, year, next) };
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
      return nextNumbers(db, await tx.get(company, companyId), year);
    }),
  );
}
