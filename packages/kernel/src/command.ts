import type * as z from 'zod';
import type { Entity } from './entity';
import type { Context, Role } from './transaction';

/** A rule across rows. The device runs it at once, and the server runs it again with authority. */
export interface Command<Input extends z.ZodType = z.ZodType> {
  /** Permanent once released, like `input`: a phone may hold an operation for weeks. */
  name: string;
  roles: readonly Role[];
  input: Input;
  /** A record of work done, which even a deactivated user's phone may hand in. */
  evidence?: true;
  /** Not a person's work, as a read mark is not: it never shows as waiting, and is forgotten once answered, even if refused. */
  quiet?: true;
  /** Refuses what the server must still accept, because another device could not have known. */
  checkOnDevice?(context: Context, input: z.output<Input>): Promise<void>;
  run(context: Context, input: z.output<Input>): Promise<void>;
}

export const command = <Input extends z.ZodType>(definition: Command<Input>): Command<Input> => definition;

/** Everything that sync carries. */
export interface Model {
  entities: readonly Entity[];
  commands: readonly Command[];
}
