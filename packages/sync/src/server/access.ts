import type { Entity, Model } from '@trades/kernel';
import { type SQL, sql } from 'drizzle-orm';
import type { Effect, RowSource } from '../workspace';
import { columnOf, idList, tableOf } from './columns';
import { type Database, query } from './database';

type Granting = Entity & Required<Pick<Entity, 'grants'>>;

const granting = (model: Model) => model.entities.filter((entity): entity is Granting => entity.grants !== undefined);

/** The scopes whose holders may change with `effects`. `stored` must not hold those effects yet. */
export async function scopesAtStake(model: Model, stored: RowSource, effects: Effect[]): Promise<unknown[]> {
  const scopes = new Set<unknown>();
  for (const entity of granting(model)) {
    const { scope, to } = entity.grants;
    const relevant = effects.filter(
      ({ entity: name, kind, values }) =>
        name === entity.name && (kind !== 'update' || scope in values || to in values),
    );
    if (relevant.length === 0) continue;
    for (const { values } of relevant) scopes.add(values[scope]);
    const ids = relevant.map(({ id }) => id);
    for (const { row } of await stored.byIds(entity, ids)) scopes.add(row[scope]);
  }
  return [...scopes].filter(Boolean);
}

/** Brings `sync_access` in line with the rows that grant `scopes`, and then with what those scopes pass on. */
export async function refreshAccess(model: Model, db: Database, companyId: string, scopes: unknown[], seq: number) {
  if (scopes.length === 0) return;
  const wanted = granting(model).map((entity) => grantedBy(entity, companyId, scopes));
  const changed = await query<{ id: string }>(
    db,
    sql`with wanted as (select distinct * from (${sql.join(wanted, sql` union all `)}) grants),
        gained as (
          insert into sync_access as a (company_id, user_id, scope_id, active, seq)
          select ${companyId}, user_id, scope_id, true, ${seq} from wanted where user_id is not null
          on conflict (company_id, user_id, scope_id) do update set active = true, seq = ${seq} where not a.active
          returning scope_id),
        lost as (
          update sync_access a set active = false, seq = ${seq}
          where company_id = ${companyId} and scope_id = any(${idList(scopes)}) and active
            and not exists (select from wanted w where (w.user_id, w.scope_id) = (a.user_id, a.scope_id))
          returning scope_id)
        select scope_id as id from gained union select scope_id from lost`,
  );
  if (changed.length === 0) return;

  for (const entity of granting(model).filter(({ grants }) => grants.to === 'holders')) {
    const passedOn = await query<{ id: string }>(
      db,
      sql`select ${columnOf(entity.grants.scope)} as id from ${tableOf(entity)} r
          where r.company_id = ${companyId} and r.id = any(${idList(changed.map(({ id }) => id))})`,
    );
    const next = passedOn.map(({ id }) => id);
    await refreshAccess(model, db, companyId, next, seq);
  }
}

function grantedBy(entity: Granting, companyId: string, scopes: unknown[]): SQL {
  const { scope, to } = entity.grants;
  const holders = sql`join sync_access a on (a.company_id, a.scope_id) = (r.company_id, r.id) and a.active`;
  const [user, join] = to === 'holders' ? [sql`a.user_id`, holders] : [columnOf(to), sql``];
  return sql`select ${user} as user_id, ${columnOf(scope)} as scope_id from ${tableOf(entity)} r ${join}
             where r.company_id = ${companyId} and r.deleted_at is null and ${columnOf(scope)} = any(${idList(scopes)})`;
}

/** The users who have been granted a project or a customer, and still have it. */
export async function holdersOf(db: Database, companyId: string, scopeId: string): Promise<string[]> {
  const holders = await query<{ id: string }>(
    db,
    sql`select user_id as id from sync_access where company_id = ${companyId} and scope_id = ${scopeId} and active`,
  );
  return holders.map(({ id }) => id);
}
