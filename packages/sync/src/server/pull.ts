import { type Actor, type Entity, type Model, refuse } from '@trades/kernel';
import { type SQL, sql } from 'drizzle-orm';
import type { PullRequest, PullResponse } from '../protocol';
import { beside, cursorsFor, endOfCommit, type Position } from './cursor';
import { type Database, inSnapshot, query } from './database';
import { checkDevice, currentHead } from './head';
import type { Caller } from './parts';
import { entitiesFor, readTable, visibleRows } from './visible';

const PAGE_ROWS_MAX = 5000;

/** Lost grants are paged in the same order as rows, as the one source that has no entity. */
interface Source {
  rows: SQL;
  entity?: Entity;
}

export function createPull(model: Model, database: Database, pageRowsMax = PAGE_ROWS_MAX) {
  const cursors = cursorsFor(model);

  return (caller: Caller, request: PullRequest): Promise<PullResponse> =>
    inSnapshot(database, async (db) => {
      if (!caller.active) refuse('account.deactivated');
      await checkDevice(db, caller.companyId, request);
      const { seq, head } = await currentHead(db, caller.companyId);
      const { role } = caller;
      const cursor = cursors.write(role, endOfCommit(seq));
      const noNews: PullResponse = { head, cursor, more: false, role, revoked: [], tables: [] };
      if (request.since === cursor) return noNews;

      const sources = sourcesFor(model, caller);
      const since = cursors.read(role, request.since);
      const start = since ?? endOfCommit(0);
      const page = await outlinePage(db, sources, start, pageRowsMax);
      const more = page.count === pageRowsMax;
      const end = more ? page.last : endOfCommit(seq);

      const response: PullResponse = { ...noNews, cursor: cursors.write(role, end), more };
      if (!since) response.restart = { total: more ? await countRows(db, sources) : page.count };
      for (const [index, { entity, rows }] of sources.entries()) {
        if (!page.sources?.includes(index)) continue;
        const inPage = sql`${beside('after', start, index)} and ${beside('upTo', end, index)}`;
        if (entity) {
          response.tables.push(await readTable(db, entity, caller, inPage));
        } else {
          const lost = await query<{ id: string }>(db, sql`select r.id from ${rows} where ${inPage}`);
          response.revoked = lost.map(({ id }) => id);
        }
      }
      return response;
    });
}

function sourcesFor(model: Model, actor: Actor): Source[] {
  const sources = entitiesFor(model, actor).map((entity) => ({ entity, rows: visibleRows(entity, actor) }));
  if (actor.role === 'admin') return sources;
  const rows = sql`(select seq as visible_seq, scope_id as id from sync_access
                    where company_id = ${actor.companyId} and user_id = ${actor.userId} and not active) r`;
  return [...sources, { rows }];
}

interface Outline {
  count: number;
  sources: number[] | null;
  last: Position;
}

/** Finds the page's end from the indexes alone, so that only rows that are sent get read. */
async function outlinePage(db: Database, sources: Source[], start: Position, limit: number): Promise<Outline> {
  const keys = sources.map(
    ({ rows }, index) =>
      sql`(select r.visible_seq as seq, ${index}::int as source, r.id from ${rows}
           where ${beside('after', start, index)} order by 1, 3 limit ${limit})`,
  );
  const [outline] = await query<Outline>(
    db,
    sql`with page as (select * from (${sql.join(keys, sql` union all `)}) keys order by 1, 2, 3 limit ${limit})
        select count(*)::int as count, json_agg(distinct source) as sources,
               (select to_json(p) from (select * from page order by 1 desc, 2 desc, 3 desc limit 1) p) as last
        from page`,
  );
  return outline as Outline;
}

async function countRows(db: Database, sources: Source[]): Promise<number> {
  const counts = sources.map(({ rows }) => sql`(select count(*) from ${rows})`);
  const [counted] = await query<{ total: number }>(db, sql`select (${sql.join(counts, sql` + `)})::int as total`);
  return counted?.total ?? 0;
}
