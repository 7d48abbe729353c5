import * as z from 'zod';
import { type Field, field } from './field';
import type { Actor, Context, Reader } from './transaction';

export type Fields = Record<string, Field>;
type Name<F> = keyof F & string;
type Values<F> = { [K in keyof F]: F[K] extends { schema: z.ZodType<infer Value> } ? Value : never };
type Stored<F> = Values<F> & { id: string };
type EditKind = 'create' | 'patch' | 'delete';
type Defaulted<F> = { [K in keyof F]: F[K] extends { initial: unknown } ? K : never }[keyof F];

export interface Declaration<F extends Fields, Editable extends string, Fixed extends string> {
  fields: F;
  /**
   * Which rows reach a worker: `own` names the field that holds their user id, and `granted` the
   * field that holds a project or customer they were granted.
   */
  workerSees: 'all' | 'none' | { own: NoInfer<Name<F>> } | { granted: NoInfer<Name<F>> | 'id' };
  /** An admin, too, gets only the rows that `workerSees` calls their `own`. */
  personal?: true;
  /** A row grants the record in `scope` to the user in `to`, or to everyone who was granted the row. */
  grants?: { scope: NoInfer<Name<F>>; to: NoInfer<Name<F>> | 'holders' };
  /** Fields that only make sense together, and so are sent and merged as one. */
  together?: NoInfer<Name<F>>[][];
  /** Fields that screens filter or sort large tables by. A list is one index over several. References are always indexed. */
  indexed?: (NoInfer<Name<F>> | NoInfer<Name<F>>[])[];
  /** Changed rows also travel on the WebSocket, ahead of the pull. */
  live?: true;
  /** Plain creates, patches and deletes. Without this, only commands write the entity. */
  edit?: {
    fields: Editable[];
    /** Allows creates, and names the fields that only a create may set. */
    createWith?: Fixed[];
    deletable?: true;
    /** A record of work done, which even a deactivated user's phone may hand in. */
    evidence?: true;
    allow(actor: Actor, row: Stored<F>, attempt: { kind: EditKind; fields: string[] }): boolean;
    /** Refuses, by name, while the row is locked. */
    guard?(row: Stored<F>, read: Reader, kind: EditKind): void | Promise<void>;
    /** Further changes that a create (`before` is absent) or a patch brings with it. */
    also?(row: Stored<F>, before: Stored<F> | undefined, context: Context): Partial<Values<F>>;
  };
  /** What a delete does instead while other rows hold this one as history. */
  archive?: NoInfer<Partial<Values<F>>>;
  /** Runs after every write and every merge. */
  check?(row: Stored<F>): void;
}

export interface Entity<F extends Fields = Fields, Editable extends string = string, Fixed extends string = string>
  extends Declaration<Fields, Editable, Fixed> {
  name: string;
  fields: F;
  /** Validates a whole row. Forms and commands `pick` from it. */
  schema: z.ZodObject<{ [K in keyof Stored<F>]: z.ZodType<Stored<F>[K], Stored<F>[K]> }>;
  initial: Pick<Values<F>, Defaulted<F>>;
}

export type Row<E extends Entity = Entity> = Stored<E['fields']>;
export type Changes<E extends Entity = Entity> = Partial<Values<E['fields']>>;
/** A row in which the fields that have an initial value may be left out. */
export type NewRow<E extends Entity> = Changes<E> & Omit<Values<E['fields']>, Defaulted<E['fields']>> & { id: string };
type Only<Shape, Keys> = Pick<Shape, Keys & keyof Shape>;
export type Patch<E extends Entity> = E extends Entity<Fields, infer Editable> ? Only<Changes<E>, Editable> : never;
export type Creation<E extends Entity> =
  E extends Entity<Fields, infer Editable, infer Fixed> ? Only<NewRow<E>, Editable | Fixed> : never;

export function entity<F extends Fields, Editable extends Name<F> = never, Fixed extends Name<F> = never>(
  name: string,
  declaration: Declaration<F, Editable, Fixed>,
): Entity<F, Editable, Fixed> {
  const fields = Object.entries({ id: field.id(), ...declaration.fields });
  return {
    ...declaration,
    name,
    schema: z.object(Object.fromEntries(fields.map(([key, { schema }]) => [key, schema]))),
    initial: Object.fromEntries(fields.flatMap(([key, each]) => ('initial' in each ? [[key, each.initial]] : []))),
  } as unknown as Entity<F, Editable, Fixed>;
}

/** The name of a field's column, in PostgreSQL and on the device. */
export const columnName = (fieldName: string): string =>
  fieldName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
