import type { Entity, Row } from '@trades/kernel';

export type Condition<Value> =
  Value | { in: readonly Value[] } | { not: Value } | { gte?: Value; gt?: Value; lte?: Value; lt?: Value };

export interface Query<E extends Entity = Entity> {
  where?: { [Key in keyof Row<E>]?: Condition<Row<E>[Key]> };
  orderBy?: { [Key in keyof Row<E>]?: 'asc' | 'desc' };
  limit?: number;
}

/** `seq` is the commit in which the server last changed the row, or 0 while the server does not have it. */
export type StoredRow<E extends Entity = Entity> = Row<E> & { seq: number };

export type StoreChange = { entity: Entity } & (
  | { kind: 'put'; fields: readonly string[]; rows: readonly unknown[][] }
  | { kind: 'remove'; field: string; values: readonly string[] }
  | { kind: 'clear' }
);

export interface DeviceStore {
  select<E extends Entity>(entity: E, query: Query<E>): Promise<StoredRow<E>[]>;
  /**
   * Applies all changes in order or none, and resolves once they would survive a power cut.
   * A `put` replaces whole rows: it ignores unknown fields, and gives absent ones their initial value.
   */
  write(changes: StoreChange[]): Promise<void>;
}

export function put<E extends Entity>(entity: E, rows: readonly Row<E>[]): StoreChange {
  const fields = ['id', 'seq', ...Object.keys(entity.fields)];
  const values = (row: Row) => fields.map((key) => (key === 'seq' ? (row.seq ?? 0) : row[key]));
  return { kind: 'put', entity, fields, rows: rows.map(values) };
}

export function remove(entity: Entity, values: readonly string[], field = 'id'): StoreChange {
  return { kind: 'remove', entity, field, values };
}
