import { type Changes, type Entity, refuse } from '@trades/kernel';
import type * as z from 'zod';

export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, value: unknown, name?: string) {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  const fields = new Set(parsed.error.issues.map(({ path }) => name ?? String(path[0])));
  return refuse('input.invalid', { fields: [...fields] });
}

/** The cleaned values of those of `given` that are fields of the entity. */
export function validChanges(entity: Entity, given: Changes): Changes {
  const changes: Changes = {};
  for (const [key, { schema }] of Object.entries(entity.fields)) {
    if (given[key] !== undefined) changes[key] = parseOrRefuse(schema, given[key], key);
  }
  return changes;
}
