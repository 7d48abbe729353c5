import type { Model, Transaction } from '@trades/kernel';
import { sql } from 'drizzle-orm';
import { type Effect, type Slot, Workspace } from '../workspace';
import { refreshAccess, scopesAtStake } from './access';
import { CompanyRows } from './company-rows';
import { type Database, query } from './database';
import { type Editor, stamp } from './merge';
import { secureReferences } from './references';

/** An open write. It holds the company's lock, so it must not wait for a network or a model. */
export interface Commit {
  /** The synced rows. They reach `db` when the commit ends. */
  tx: Transaction;
  /** The same database transaction, for tables that only the server has. */
  db: Database;
  /** The server's time. */
  now: string;
}

export class OpenCommit implements Commit {
  readonly rows: CompanyRows;
  readonly tx: Workspace;

  constructor(
    private readonly model: Model,
    readonly db: Database,
    private readonly companyId: string,
    readonly seq: number,
    readonly now: string,
  ) {
    this.rows = new CompanyRows(db, companyId);
    this.tx = new Workspace(model, this.rows);
  }

  /** Runs one editor's work, and marks the fields that it changed as theirs. */
  async edit<Value>(editor: Editor, work: (effects: () => Effect[]) => Promise<Value>): Promise<Value> {
    const start = this.tx.effects.length;
    const value = await work(() => this.tx.effects.slice(start));
    // Securing a reference can revive a row, which adds an effect, so the list grows as it is walked.
    for (let index = start; index < this.tx.effects.length; index++) {
      const effect = this.tx.effects[index] as Effect;
      await secureReferences(this.model, this.tx, effect);
      if (effect.kind === 'update') stamp(this.rows.editsOf(effect.entity, effect.id), effect.values, editor, this.seq);
    }
    return value;
  }

  async save(): Promise<void> {
    const { model, db, companyId, tx } = this;
    const scopes = await scopesAtStake(model, this.rows, tx.effects);
    for (const entity of model.entities) {
      const ids = new Set(tx.effects.filter((effect) => effect.entity === entity.name).map(({ id }) => id));
      if (ids.size === 0) continue;
      const slots = (await Promise.all([...ids].map((id) => tx.slot(entity, id)))) as Slot[];
      await this.rows.save(entity, slots, this.seq, this.now);
    }
    await refreshAccess(model, db, companyId, scopes, this.seq);
  }
}

/**
 * Must be a write's first statement. The counter's row lock is held until the transaction ends,
 * so commits become visible in the order of their `seq`, and a cursor can skip none.
 */
export async function drawSeq(db: Database, companyId: string): Promise<number> {
  const [drawn] = await query<{ seq: string }>(
    db,
    sql`with counter as (
          insert into sync_counters as c values (${companyId}, 1)
          on conflict (company_id) do update set seq = c.seq + 1 returning company_id, seq)
        insert into sync_commits (company_id, seq) select * from counter returning seq::text`,
  );
  return Number(drawn?.seq);
}
