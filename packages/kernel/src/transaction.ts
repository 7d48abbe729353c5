import type { Changes, Entity, NewRow, Row } from './entity';

export const ROLES = ['admin', 'worker'] as const;
export type Role = (typeof ROLES)[number];

export interface Actor {
  companyId: string;
  userId: string;
  role: Role;
}

export const isAdmin = (actor: Pick<Actor, 'role'>): boolean => actor.role === 'admin';

/** Reads live rows: deleted ones are absent. */
export interface Reader {
  find<E extends Entity>(entity: E, id: string): Promise<Row<E> | undefined>;
  /** Like `find`, but refuses with `record.missing`. */
  get<E extends Entity>(entity: E, id: string): Promise<Row<E>>;
  /** The rows whose fields equal `where`, in the order of their ids. */
  list<E extends Entity>(entity: E, where: Changes<E>): Promise<Row<E>[]>;
}

export interface Transaction extends Reader {
  insert<E extends Entity>(entity: E, row: NewRow<E>): Promise<void>;
  update<E extends Entity>(entity: E, id: string, changes: Changes<E>): Promise<void>;
  /** Follows each reference's `onDelete`. */
  delete(entity: Entity, id: string): Promise<void>;
}

export interface Context {
  tx: Transaction;
  actor: Actor;
  /** When the person acted. The server corrects it for the device's clock. */
  at: string;
}
