import type { Actor, Entity, Reader, Row } from '@trades/kernel';
import { sql } from 'drizzle-orm';
import { type PushRequest, toObject } from '../protocol';
import { Workspace } from '../workspace';
import type { Rules } from './batch';
import { idList } from './columns';
import { type Commit, drawSeq, OpenCommit } from './commit';
import { CompanyRows } from './company-rows';
import type { Database } from './database';
import { followLive } from './live';
import type { Caller } from './parts';
import { createPull } from './pull';
import { push } from './push';
import { readTable } from './visible';

interface Options extends Rules {
  db: Database;
  nowMs(): number;
  /** Told of errors that are no refusal. Their text can hold bound values. */
  onFault(error: unknown): void;
  /** Told after each commit that changed a synced row, and whether one of them is `live`. */
  onChange?(companyId: string, live: boolean): void;
  pageRowsMax?: number;
}

export type SyncServer = ReturnType<typeof createSyncServer>;

export function createSyncServer(options: Options) {
  const { model, db, nowMs } = options;

  async function commit<Value>(companyId: string, work: (commit: OpenCommit) => Promise<Value>): Promise<Value> {
    const { value, changed } = await db.transaction(async (transaction) => {
      const seq = await drawSeq(transaction, companyId);
      const open = new OpenCommit(model, transaction, companyId, seq, new Date(nowMs()).toISOString());
      const value = await work(open);
      await open.save();
      return { value, changed: new Set(open.tx.effects.map(({ entity }) => entity)) };
    });
    const anyLive = model.entities.some(({ name, live }) => live && changed.has(name));
    if (changed.size > 0) options.onChange?.(companyId, anyLive);
    return value;
  }

  /** Those of the rows that the actor may see, as their device would hold them. */
  async function listFor<E extends Entity>(actor: Actor, entity: E, ids: string[]): Promise<Row<E>[]> {
    const { fields, rows } = await readTable(db, entity, actor, sql`r.id = any(${idList(ids)})`);
    return rows.map((row) => ({ ...entity.initial, ...toObject<Row<E>>(fields, row) }));
  }

  return {
    listFor,

    pull: createPull(model, db, options.pageRowsMax),

    followLive: (companyId: string) => followLive(model, db, companyId),

    push: (caller: Caller, request: PushRequest) => push({ ...options, commit }, caller, request),

    /** The one way for routes and jobs to change synced rows. */
    write: <Value>(companyId: string, work: (commit: Commit) => Promise<Value>) =>
      commit(companyId, (open) => open.edit({ at: open.now }, () => work(open))),

    /** Reads a company's rows with the server's own rights. Inside a write, use its `tx`. */
    read: (companyId: string): Reader => new Workspace(model, new CompanyRows(db, companyId)),

    /** A row as the actor's device would hold it, or nothing if they may not see it. */
    async findFor<E extends Entity>(actor: Actor, entity: E, id: string): Promise<Row<E> | undefined> {
      return (await listFor(actor, entity, [id]))[0];
    },
  };
}
