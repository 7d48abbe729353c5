import { encodeMigrationSteps } from '@nozbe/watermelondb/adapters/sqlite/encodeSchema';
import type { ColumnSchema, TableSchemaSpec } from '@nozbe/watermelondb/Schema';
import { addColumns, createTable } from '@nozbe/watermelondb/Schema/migrations';
import { columnName, type Entity } from '@trades/kernel';
import { type Column, columnsOf } from './columns';
import { inTransaction, type SqliteDriver } from './driver';

function columnSchema({ name, storage, indexed }: Column): ColumnSchema {
  const type = storage === 'int' ? 'number' : storage === 'bool' ? 'boolean' : 'string';
  return { name, type, isOptional: true, isIndexed: indexed };
}

export const tableSpec = (entity: Entity): TableSchemaSpec => ({
  name: entity.name,
  columns: columnsOf(entity).map(columnSchema),
});

// WatermelonDB's schema knows only indexes on one column.
const compoundIndexes = ({ name, indexed = [] }: Entity): string[] =>
  indexed
    .filter((keys) => Array.isArray(keys))
    .map((keys) => keys.map(columnName))
    .map(
      (columns) => `create index if not exists "${name}_${columns.join('_')}" on "${name}" ("${columns.join('", "')}")`,
    );

/** Adds the tables and columns that the declarations have gained. It never drops one, so nothing stored is lost. */
export async function migrate(driver: SqliteDriver, entities: readonly Entity[]): Promise<void> {
  const stored = await driver.getAllAsync<{ table: string; column: string }>(
    `select t.name as "table", c.name as "column" from sqlite_schema t, pragma_table_info(t.name) c where t.type = 'table'`,
  );
  await inTransaction(driver, async () => {
    for (const entity of entities) {
      const present = stored.filter(({ table }) => table === entity.name).map(({ column }) => column);
      if (present.length === 0) {
        await driver.execAsync(encodeMigrationSteps([createTable(tableSpec(entity))]));
        continue;
      }
      for (const column of columnsOf(entity).filter(({ name }) => !present.includes(name))) {
        await driver.execAsync(
          encodeMigrationSteps([addColumns({ table: entity.name, columns: [columnSchema(column)] })]),
        );
        await driver.runAsync(`update "${entity.name}" set "${column.name}" = ?`, [column.initial]);
      }
    }
    for (const statement of entities.flatMap(compoundIndexes)) await driver.execAsync(statement);
  });
}
