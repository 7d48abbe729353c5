import type { Actor } from '@trades/kernel';
import { sql } from 'drizzle-orm';
import type { Result } from '../protocol';
import { idList } from './columns';
import type { OpenCommit } from './commit';
import { type Database, query } from './database';

export interface Receipt {
  result: Result;
  /** The entity and id of each row that the operation changed. */
  touched: [string, string][];
}

export async function findReceipts(db: Database, actor: Actor, ids: string[]): Promise<Map<string, Receipt>> {
  const found = await query<{ id: string; outcome: Receipt }>(
    db,
    sql`select operation_id as id, outcome from sync_receipts
        where company_id = ${actor.companyId} and user_id = ${actor.userId} and operation_id = any(${idList(ids)})`,
  );
  return new Map(found.map(({ id, outcome }) => [id, outcome]));
}

export async function storeReceipts(commit: OpenCommit, actor: Actor, receipts: [unknown, Receipt][]): Promise<void> {
  if (receipts.length === 0) return;
  // The operation stays JSON text: it is kept as it was sent, and jsonb would refuse a NUL in it.
  const records = receipts.map(([sent, outcome]) => ({ id: outcome.result.id, sent: JSON.stringify(sent), outcome }));
  await commit.db.execute(sql`
    insert into sync_receipts (company_id, user_id, operation_id, seq, received_at, operation, outcome)
    select ${actor.companyId}, ${actor.userId}, id, ${commit.seq}, ${commit.now}, sent, outcome
    from json_to_recordset(${JSON.stringify(records)}::text::json) as receipts (id uuid, sent text, outcome jsonb)`);
}
