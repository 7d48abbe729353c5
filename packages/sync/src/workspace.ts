import { type Changes, type Entity, type Model, type NewRow, type Row, refuse, type Transaction } from '@trades/kernel';
import { parseOrRefuse, validChanges } from './validate';

export interface Slot {
  row: Row;
  deleted: boolean;
}

export interface RowSource {
  /** Includes deleted rows, where the store keeps them. */
  byIds(entity: Entity, ids: string[]): Promise<Slot[]>;
  where(entity: Entity, where: Changes): Promise<Slot[]>;
}

export interface Effect {
  kind: 'insert' | 'update' | 'delete';
  entity: string;
  id: string;
  values: Changes;
  /** The row that this replaced, even if it was a deleted one. */
  before?: Row;
}

/**
 * The transaction that rules run in, on both sides. It only collects effects, so a refusal needs
 * no rollback: the workspace is dropped.
 */
export class Workspace implements Transaction {
  readonly effects: Effect[] = [];
  private readonly tables = new Map<Entity, Map<string, Slot | undefined>>();
  private readonly searches = new Set<string>();
  private expectedIds: string[] = [];

  constructor(
    private readonly model: Model,
    private readonly source: RowSource,
  ) {}

  /** Names ids that may be asked for, of whichever entity. Asking for one then reads them all. */
  expect(ids: string[]): void {
    this.expectedIds = ids;
  }

  /** Reads many rows at once, so that finding them later costs no query. */
  async preload(entity: Entity, ids: string[]): Promise<void> {
    const table = this.table(entity);
    const missing = [...new Set(ids)].filter((id) => !table.has(id));
    if (missing.length === 0) return;
    this.remember(entity, await this.source.byIds(entity, missing));
    for (const id of missing) if (!table.has(id)) table.set(id, undefined);
  }

  async slot(entity: Entity, id: string): Promise<Slot | undefined> {
    const table = this.table(entity);
    if (!table.has(id)) await this.preload(entity, this.expectedIds.includes(id) ? this.expectedIds : [id]);
    return table.get(id);
  }

  async find<E extends Entity>(entity: E, id: string): Promise<Row<E> | undefined> {
    const slot = await this.slot(entity, id);
    return slot && !slot.deleted ? (slot.row as Row<E>) : undefined;
  }

  async get<E extends Entity>(entity: E, id: string): Promise<Row<E>> {
    return (await this.find(entity, id)) ?? refuse('record.missing', { entity: entity.name });
  }

  async list<E extends Entity>(entity: E, where: Changes<E>): Promise<Row<E>[]> {
    const search = JSON.stringify([entity.name, where]);
    if (!this.searches.has(search)) this.remember(entity, await this.source.where(entity, where));
    this.searches.add(search);
    const wanted = Object.entries(where);
    const rows: Row[] = [];
    for (const slot of this.table(entity).values()) {
      if (slot && !slot.deleted && wanted.every(([key, value]) => slot.row[key] === value)) rows.push(slot.row);
    }
    return rows.sort((a, b) => (a.id < b.id ? -1 : 1)) as Row<E>[];
  }

  async insert<E extends Entity>(entity: E, given: NewRow<E>): Promise<void> {
    const row = parseOrRefuse(entity.schema, { ...entity.initial, ...given }) as Row;
    if (await this.find(entity, row.id)) refuse('record.exists', { entity: entity.name });
    entity.check?.(row);
    this.record('insert', entity, row, row);
  }

  async update<E extends Entity>(entity: E, id: string, given: Changes<E>): Promise<void> {
    const changes = validChanges(entity, given);
    const row = { ...(await this.get(entity, id)), ...changes };
    entity.check?.(row);
    this.record('update', entity, row, changes);
  }

  async delete(entity: Entity, id: string): Promise<void> {
    const row = await this.get(entity, id);
    const dependants = await this.dependants(entity, id);
    if (dependants.some(({ onDelete }) => onDelete === 'archive')) {
      return this.update(entity, id, entity.archive ?? refuse('record.hasHistory', { entity: entity.name }));
    }
    this.record('delete', entity, row, {});
    for (const { child, childId, key, onDelete } of dependants) {
      if (!(await this.find(child, childId))) continue;
      await (onDelete === 'cascade' ? this.delete(child, childId) : this.update(child, childId, { [key]: null }));
    }
  }

  private async dependants(entity: Entity, id: string) {
    const found = [];
    for (const child of this.model.entities) {
      for (const [key, { references }] of Object.entries(child.fields)) {
        if (references?.entity !== entity.name) continue;
        for (const row of await this.list(child, { [key]: id })) {
          found.push({ child, childId: row.id, key, onDelete: references.onDelete });
        }
      }
    }
    return found;
  }

  private record(kind: Effect['kind'], entity: Entity, row: Row, values: Changes): void {
    const before = this.table(entity).get(row.id)?.row;
    this.table(entity).set(row.id, { row, deleted: kind === 'delete' });
    this.effects.push({ kind, entity: entity.name, id: row.id, values, before });
  }

  private remember(entity: Entity, slots: Slot[]): void {
    const table = this.table(entity);
    for (const slot of slots) if (!table.has(slot.row.id)) table.set(slot.row.id, slot);
  }

  private table(entity: Entity): Map<string, Slot | undefined> {
    const table = this.tables.get(entity) ?? new Map();
    this.tables.set(entity, table);
    return table;
  }
}
