import type { Actor, Entity, Model } from '@trades/kernel';
import { type SQL, sql } from 'drizzle-orm';
import type { Table } from '../protocol';
import { columnOf, fieldsFor, tableOf, wireRow } from './columns';
import { type Database, query } from './database';

export const entitiesFor = (model: Model, { role }: Actor): Entity[] =>
  model.entities.filter((entity) => role === 'admin' || entity.workerSees !== 'none');

/**
 * The rows that `actor` may see, tombstones included, as the relation `r`. `visible_seq` is the
 * commit in which a row last changed for this actor, so a new grant brings a project's history.
 */
export function visibleRows(entity: Entity, { companyId, userId, role }: Actor): SQL {
  const sees = role === 'admin' && !entity.personal ? 'all' : entity.workerSees;
  const where = (condition: SQL, seq = sql`r.seq`, join = sql``) =>
    sql`select r.*, ${seq} as visible_seq from ${tableOf(entity)} r ${join}
        where r.company_id = ${companyId} and ${condition}`;

  if (typeof sees === 'string') return sql`(${where(sees === 'all' ? sql`true` : sql`false`)}) r`;
  if ('own' in sees) return sql`(${where(sql`${columnOf(sees.own)} = ${userId}`)}) r`;
  const access = sql`join sync_access a on a.company_id = r.company_id and a.user_id = ${userId}
                       and a.scope_id = ${columnOf(sees.granted)} and a.active`;
  // Two halves rather than greatest(r.seq, a.seq), which no index could serve.
  return sql`(${where(sql`r.seq >= a.seq`, sql`r.seq`, access)}
              union all ${where(sql`r.seq < a.seq`, sql`a.seq`, access)}) r`;
}

/** Every row that leaves the server is read here. */
export async function readTable(db: Database, entity: Entity, actor: Actor, condition: SQL): Promise<Table> {
  const fields = ['id', 'seq', ...fieldsFor(entity, actor.role)];
  const [found] = await query<{ rows: unknown[][] | null; removed: string[] | null }>(
    db,
    sql`select json_agg(${wireRow(entity, fields)}) filter (where r.deleted_at is null) as rows,
               json_agg(r.id) filter (where r.deleted_at is not null) as removed
        from ${visibleRows(entity, actor)} where ${condition}`,
  );
  return { entity: entity.name, fields, rows: found?.rows ?? [], removed: found?.removed ?? [] };
}
