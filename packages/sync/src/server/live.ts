import type { Model } from '@trades/kernel';
import { sql } from 'drizzle-orm';
import type { LiveRows, Table } from '../protocol';
import { tableOf } from './columns';
import { type Database, inSnapshot } from './database';
import { currentHead } from './head';
import type { Caller } from './parts';
import { readTable } from './visible';

// The rest of a flood is left to the pull.
const LIVE_ROWS_MAX = 100;

/** Each call of the result gives the `live` rows that changed since the call before, as far as the caller may see them. */
export async function followLive(model: Model, database: Database, companyId: string) {
  let toldSeq = (await currentHead(database, companyId)).seq;

  return (caller: Caller): Promise<LiveRows | undefined> =>
    inSnapshot(database, async (db) => {
      if (!caller.active) return undefined;
      const { seq, head } = await currentHead(db, companyId);
      const tables: Table[] = [];
      for (const entity of model.entities.filter(({ live }) => live)) {
        const changed = sql`r.id in (select id from ${tableOf(entity)} where company_id = ${companyId}
                                       and seq > ${toldSeq} order by seq, id limit ${LIVE_ROWS_MAX})`;
        const table = await readTable(db, entity, caller, changed);
        if (table.rows.length + table.removed.length > 0) tables.push(table);
      }
      toldSeq = seq;
      return tables.length > 0 ? { type: 'rows', head, tables } : undefined;
    });
}
