import { Refusal } from '@trades/kernel';
import { sql } from 'drizzle-orm';
import type { Operation, PushRequest, PushResponse, Table } from '../protocol';
import { applyBatch, type Push, type Rules, rejectOne, type Sent } from './batch';
import { idList } from './columns';
import type { OpenCommit } from './commit';
import { type Database, inSnapshot, isPassingFault } from './database';
import { checkDevice, currentHead } from './head';
import type { Caller } from './parts';
import type { Receipt } from './receipts';
import { entitiesFor, readTable } from './visible';

interface PushSetup extends Rules {
  db: Database;
  nowMs(): number;
  onFault(error: unknown): void;
  commit<Value>(companyId: string, work: (commit: OpenCommit) => Promise<Value>): Promise<Value>;
}

export async function push(setup: PushSetup, caller: Caller, request: PushRequest): Promise<PushResponse> {
  const received = { caller, request, receivedAtMs: setup.nowMs() };
  await checkDevice(setup.db, caller.companyId, request);

  const receipts: Receipt[] = [];
  try {
    for (const batch of batches(setup, request.operations)) await settle(setup, received, batch, receipts);
  } catch (error) {
    // The rest waits too, since it may build on the operation that could not be settled.
    setup.onFault(error);
  }

  return inSnapshot(setup.db, async (db) => ({
    head: (await currentHead(db, caller.companyId)).head,
    results: request.operations.map(({ id }, index) => receipts[index]?.result ?? { id, status: 'retry_later' }),
    tables: caller.active ? await touchedTables(setup, db, caller, receipts) : [],
  }));
}

/** A command with a server part gets a commit of its own: it is slow, and must not be run again for a neighbour. */
function batches({ parts = [] }: Rules, operations: Sent[]): Sent[][] {
  const all: Sent[][] = [[]];
  for (const sent of operations) {
    if (sent.kind === 'command' && parts.some((part) => part.concerns(sent as Operation))) all.push([sent], []);
    else all.at(-1)?.push(sent);
  }
  return all.filter((batch) => batch.length > 0);
}

/** Tries the batch as one commit, and halves it until the operation that fails stands alone. */
async function settle(setup: PushSetup, push: Push, batch: Sent[], receipts: Receipt[]): Promise<void> {
  const inCommit = async (work: (commit: OpenCommit) => Promise<Receipt[]>) => {
    receipts.push(...(await setup.commit(push.caller.companyId, work)));
  };
  try {
    await inCommit((commit) => applyBatch(setup, commit, push, batch));
  } catch (error) {
    if (isPassingFault(error)) throw error;
    if (batch.length > 1) {
      const half = Math.ceil(batch.length / 2);
      await settle(setup, push, batch.slice(0, half), receipts);
      return settle(setup, push, batch.slice(half), receipts);
    }
    if (!(error instanceof Refusal)) setup.onFault(error);
    const refusal = error instanceof Refusal ? error : new Refusal('sync.setAside');
    const reject = (rules: Rules) => inCommit((commit) => rejectOne(rules, commit, push, batch[0] as Sent, refusal));
    await reject(setup).catch((listenerError) => {
      if (isPassingFault(listenerError)) throw listenerError;
      return reject({ model: setup.model });
    });
  }
}

async function touchedTables({ model }: Rules, db: Database, caller: Caller, receipts: Receipt[]): Promise<Table[]> {
  const touched = receipts.flatMap((receipt) => receipt.touched);
  const tables: Table[] = [];
  for (const entity of entitiesFor(model, caller)) {
    const ids = new Set(touched.flatMap(([name, id]) => (name === entity.name ? [id] : [])));
    if (ids.size === 0) continue;
    const table = await readTable(db, entity, caller, sql`r.id = any(${idList(ids)})`);
    for (const [id] of table.rows) ids.delete(id as string);
    tables.push({ ...table, removed: [...ids] });
  }
  return tables;
}
