import { appSchema, Database, Model, Q, tableSchema } from '@nozbe/watermelondb';
import encodeQuery from '@nozbe/watermelondb/adapters/sqlite/encodeQuery';
import { columnName, type Entity, type Row } from '@trades/kernel';
import { DEVICE_ENTITIES, type DeviceStore, type Query, type StoredRow } from '@trades/sync/device';
import { sqliteAdapter } from './adapter';
import { columnsOf, toRow } from './columns';
import type { SqliteDriver } from './driver';
import { migrate, tableSpec } from './migrate';
import { toClauses, toStatement } from './statements';

export interface Store extends DeviceStore {
  /** Reads only `fields` and the id, for a long list of rows that each hold much more. */
  pick<E extends Entity, Field extends keyof Row<E> & string>(
    entity: E,
    fields: readonly Field[],
    where?: Query<E>['where'],
  ): Promise<Pick<Row<E>, Field | 'id'>[]>;
  /** The ids of the rows whose `total` differs, in cents, from the sum of the parts that refer to them `by` a field. */
  unbalanced<E extends Entity, P extends Entity>(
    rows: { entity: E; total: keyof Row<E> & string; where: Query<E>['where'] },
    parts: { entity: P; amount: keyof Row<P> & string; by: keyof Row<P> & string },
  ): Promise<string[]>;
  count<E extends Entity>(entity: E, where?: Query<E>['where']): Promise<number>;
  /**
   * `listener` is told the names of the entities that each write changed. The write waits for it, so
   * that what follows a save never acts on a screen that does not show the save yet.
   */
  observe(listener: (entityNames: Set<string>) => unknown): () => void;
  /** Lets the reads and writes that are under way finish first. */
  close(): Promise<void>;
}

/**
 * The device's database. Rows are read and written as plain records: WatermelonDB keeps every
 * model that it has made in memory for good, which a phone cannot afford on a first sync.
 */
export async function openStore(driver: SqliteDriver, ownEntities: readonly Entity[]): Promise<Store> {
  const entities = [...ownEntities, ...DEVICE_ENTITIES];
  await driver.execAsync('pragma journal_mode = wal; pragma synchronous = full');
  await migrate(driver, entities);

  const schema = appSchema({ version: 1, tables: entities.map((entity) => tableSchema(tableSpec(entity))) });
  const { adapter, close } = sqliteAdapter(driver, schema);
  const database = new Database({
    adapter,
    modelClasses: entities.map(({ name }) => Object.assign(class extends Model {}, { table: name })),
  });
  const find = <E extends Entity>(entity: E, query: Query<E>) =>
    database.get(entity.name).query(toClauses(query as Query));
  const listeners = new Set<(entityNames: Set<string>) => unknown>();

  return {
    close,

    async select<E extends Entity>(entity: E, query: Query<E>) {
      const columns = columnsOf(entity);
      const raws = await find(entity, query).unsafeFetchRaw();
      return raws.map((raw) => toRow(columns, raw) as StoredRow<E>);
    },

    async pick(entity, fields, where) {
      const columns = columnsOf(entity).filter(({ key }) => fields.some((field) => field === key));
      const [wholeRows] = encodeQuery(find(entity, { where }).serialize());
      const sql = `select "id", ${columns.map(({ name }) => `"${name}"`)} from (${wholeRows})`;
      const raws = await database.get(entity.name).query(Q.unsafeSqlQuery(sql)).unsafeFetchRaw();
      return raws.map((raw) => toRow(columns, raw) as StoredRow<typeof entity>);
    },

    async unbalanced({ entity, total, where }, parts) {
      // Exact, since a decimal field has at most twelve digits before its point.
      const cents = (name: string) => `cast(round("${columnName(name)}" * 100) as integer)`;
      const [rows] = encodeQuery(find(entity, { where }).serialize());
      const sql = `select "id" from (${rows}) as whole where ${cents(total)} <> (
        select coalesce(sum(${cents(parts.amount)}), 0) from "${parts.entity.name}"
        where "${columnName(parts.by)}" = whole."id")`;
      return (await database.get(entity.name).query(Q.unsafeSqlQuery(sql)).unsafeFetchRaw()).map(({ id }) => id);
    },

    count: (entity, where) => find(entity, { where }).fetchCount(),

    async write(changes) {
      const changed = new Set<string>();
      const sqls = changes.flatMap((change) => {
        const statement = toStatement(change);
        if (statement) changed.add(change.entity.name);
        return statement ? [statement] : [];
      });
      await database.adapter.unsafeExecute({ sqls });
      await Promise.allSettled([...listeners].map(async (listener) => listener(changed)));
    },

    observe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
