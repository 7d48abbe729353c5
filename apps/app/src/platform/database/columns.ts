import { columnName, type Entity, type Field, type Storage } from '@trades/kernel';
import type { StoredRow } from '@trades/sync/device';
import type { SqlValue } from './driver';

export interface Column {
  key: string;
  name: string;
  storage: Storage;
  initial: SqlValue;
  indexed: boolean;
}

function toSql(storage: Storage, value: unknown): SqlValue {
  if (value === null || value === undefined) return null;
  if (storage === 'json') return JSON.stringify(value);
  return storage === 'bool' ? Number(value) : (value as SqlValue);
}

/** Every column but `id`. */
export function columnsOf(entity: Entity): Column[] {
  const fields: Record<string, Omit<Field, 'schema'>> = { seq: { storage: 'int', initial: 0 }, ...entity.fields };
  return Object.entries(fields).map(([key, { storage, initial, references, file }]) => ({
    key,
    name: columnName(key),
    storage,
    initial: toSql(storage, initial),
    indexed: (references ?? file) !== undefined || (entity.indexed?.includes(key) ?? false),
  }));
}

export function toRow(columns: Column[], raw: Record<string, SqlValue>): StoredRow {
  const row: Record<string, unknown> = { id: raw.id };
  for (const { key, name, storage } of columns) {
    const value = raw[name] ?? null;
    if (value !== null && storage === 'json') row[key] = JSON.parse(value as string);
    else row[key] = value !== null && storage === 'bool' ? value === 1 : value;
  }
  return row as StoredRow;
}
