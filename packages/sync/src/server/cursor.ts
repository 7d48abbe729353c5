import { createHash } from 'node:crypto';
import type { Model, Role } from '@trades/kernel';
import { type SQL, sql } from 'drizzle-orm';
import { describeShape } from '../lookup';

/** A place in the order `(seq, source, id)`. A source is an entity, by its index in the pull. */
export interface Position {
  seq: number;
  source: number;
  id: string;
}

const CURSOR = /^(\w+)_(\d{1,15})_(\d{1,4})_([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

export const endOfCommit = (seq: number): Position => ({
  seq,
  source: 9999,
  id: '00000000-0000-0000-0000-000000000000',
});

/** A cursor is only good for the role and the declarations that it was made under. */
export function cursorsFor(model: Model) {
  const shape = createHash('sha256').update(describeShape(model)).digest('hex').slice(0, 12);
  return {
    write: (role: Role, { seq, source, id }: Position) => `${role}${shape}_${seq}_${source}_${id}`,
    read(role: Role, cursor = ''): Position | undefined {
      const [, view, seq, source, id] = CURSOR.exec(cursor) ?? [];
      return id && view === role + shape ? { seq: Number(seq), source: Number(source), id } : undefined;
    },
  };
}

/** The rows of `source` on one side of a position, written so that an index on `(seq, id)` serves it. */
export function beside(side: 'after' | 'upTo', position: Position, source: number): SQL {
  const operator = sql.raw(side === 'after' ? '>' : '<=');
  if (source === position.source) {
    return sql`(r.visible_seq, r.id) ${operator} (${position.seq}::bigint, ${position.id}::uuid)`;
  }
  return sql`r.visible_seq ${operator} ${source < position.source ? position.seq : position.seq - 1}`;
}
