import type { Entity, Model, Row } from '@trades/kernel';
import { entityNamed, scopeField } from '../lookup';
import { type Table, toObject } from '../protocol';
import { put, remove, type StoreChange } from './store';
import { type OutboxItem, shadow } from './tables';

export type Shadow = Row<typeof shadow>;
type PendingEffect = OutboxItem['effects'][number];

/** What the server said about rows, in the order in which it applies. */
export interface News {
  restart?: unknown;
  revoked?: string[];
  tables?: Table[];
}

export const shadowId = ({ entity, id }: { entity: string; id: string }) => `${entity}/${id}`;

/** Writes the server's rows as they came, over whatever waiting operations did to them. */
export function newsChanges(model: Model, { restart, revoked = [], tables = [] }: News): StoreChange[] {
  return model.entities.flatMap((entity) => {
    const changes: StoreChange[] = restart ? [{ kind: 'clear', entity }] : [];
    const scope = scopeField(entity);
    if (scope) changes.push(remove(entity, revoked, scope));
    const table = tables.find((each) => each.entity === entity.name);
    if (table)
      changes.push({ kind: 'put', entity, fields: table.fields, rows: table.rows }, remove(entity, table.removed));
    return changes;
  });
}

/** The shadows whose server row `news` replaces or removes. */
export function shadowsAfter(model: Model, shadows: Iterable<Shadow>, news: News): Shadow[] {
  const indexes = new Map<string, ReturnType<typeof indexTable>>();
  return [...shadows].flatMap((each) => {
    const entity = entityNamed(model, each.entity);
    const told = indexes.get(each.entity) ?? indexTable(entity, news);
    indexes.set(each.entity, told);
    const row = told(each.rowId);
    const scope = scopeField(entity);
    const lost = news.restart || (scope && news.revoked?.includes(each.row?.[scope] as string));
    return row !== undefined || lost ? [{ ...each, row: row ?? null }] : [];
  });
}

function indexTable(entity: Entity, { tables }: News) {
  const table = tables?.find((each) => each.entity === entity.name);
  const rows = new Map(table?.rows.map((row) => [row[0], row]));
  const removed = new Set(table?.removed);
  return (id: string): Row | null | undefined => {
    const row = rows.get(id);
    if (table && row) return { ...entity.initial, ...toObject<Row>(table.fields, row) };
    return removed.has(id) ? null : undefined;
  };
}

/**
 * Works out anew the local row of each `stale` shadow: the server's row with the pending effects
 * on top. A shadow with none left is `spent`. This is also how a rejected operation is undone.
 */
export function rebase(model: Model, stale: Shadow[], pending: readonly OutboxItem[]) {
  const effects = new Map<string, PendingEffect[]>(stale.map(({ id }) => [id, []]));
  for (const item of pending) for (const effect of item.effects) effects.get(shadowId(effect))?.push(effect);

  const changes = model.entities.flatMap((entity) => {
    const rows: Row[] = [];
    const gone: string[] = [];
    for (const each of stale) {
      if (each.entity !== entity.name) continue;
      const row = effects.get(each.id)?.reduce(withEffect, each.row);
      if (row) rows.push({ ...entity.initial, ...row });
      else gone.push(each.rowId);
    }
    return [put(entity, rows), remove(entity, gone)];
  });
  const kept = stale.filter(({ id }) => effects.get(id)?.length);
  const spent = stale.filter(({ id }) => !effects.get(id)?.length).map(({ id }) => id);
  return { changes: [...changes, put(shadow, kept), remove(shadow, spent)], kept, spent };
}

function withEffect(row: Row | null, { kind, id, values }: PendingEffect): Row | null {
  if (kind === 'delete') return null;
  // If the server has the row already, the answer to its creation was lost, and the server's is newer.
  if (kind === 'insert') return row ?? { ...values, id };
  return row && { ...row, ...values };
}
