import { columnName, type Entity, type Role } from '@trades/kernel';
import { type SQL, sql } from 'drizzle-orm';

// Names come from the declarations, never from a request. The entity's table is always `r`.
const qualified = (key: string) => `r."${columnName(key)}"`;

export const tableOf = (entity: Entity): SQL => sql.raw(`"${entity.name}"`);
export const columnOf = (key: string): SQL => sql.raw(qualified(key));
export const idList = (ids: Iterable<unknown>): SQL => sql`${sql.param([...ids])}::uuid[]`;

export const fieldsFor = (entity: Entity, role: Role): string[] =>
  Object.entries(entity.fields).flatMap(([key, { adminOnly }]) => (adminOnly && role !== 'admin' ? [] : [key]));

// An offset, because PostgreSQL would look the name 'UTC' up again for each value.
const inUtc = (column: string) => `to_char(${column} at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** The row as a JSON array in wire spelling, so that no driver's date or number parsing is involved. */
export function wireRow(entity: Entity, fields: string[]): SQL {
  const values = fields.map((key) => {
    const storage = entity.fields[key]?.storage;
    if (storage === 'instant') return inUtc(qualified(key));
    return storage === 'decimal' ? `${qualified(key)}::text` : qualified(key);
  });
  return sql.raw(`json_build_array(${values.join(', ')})`);
}
