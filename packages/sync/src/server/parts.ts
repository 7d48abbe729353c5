import type { Actor, Command, Context, Entity, Refusal } from '@trades/kernel';
import type * as z from 'zod';
import type { Operation } from '../protocol';
import type { Effect } from '../workspace';
import type { Commit } from './commit';

/** Who is asking, as the database says now. */
export interface Caller extends Actor {
  active: boolean;
  /** A former admin once had every project. */
  wasAdmin: boolean;
}

export interface ServerContext extends Context, Commit {
  /** The server had applied this before it lost history, so a number or a mail is already out. */
  replay: boolean;
}

/**
 * What only the server can do for an operation. It runs in the same transaction, once the shared rule has proved to be
 * within the caller's reach, and may itself write any row. The answer still holds only what the caller may see.
 */
export interface ServerPart {
  concerns(operation: Operation): boolean;
  run(context: ServerContext, operation: Operation): Promise<void>;
}

/** Runs in the transaction that records a rejection. */
export type RejectionListener = (context: ServerContext, operation: Operation, refusal: Refusal) => Promise<void>;

/**
 * Runs once at the end of a push's commit, with the server's own rights. `effects` are those of all
 * its operations, so a duplicate adds none.
 */
export type AppliedListener = (context: Omit<ServerContext, 'at'>, effects: readonly Effect[]) => Promise<void>;

export function afterCommand<Input extends z.ZodType>(
  command: Command<Input>,
  run: (context: ServerContext, input: z.output<Input>) => Promise<void>,
): ServerPart {
  return {
    concerns: (operation) => operation.kind === 'command' && operation.name === command.name,
    run: (context, { input }: Extract<Operation, { kind: 'command' }>) => run(context, command.input.parse(input)),
  };
}

export function afterCreate(entity: Entity, run: (context: ServerContext, id: string) => Promise<void>): ServerPart {
  return {
    concerns: (operation) => operation.kind === 'create' && operation.entity === entity.name,
    run: (context, { rowId }: Extract<Operation, { kind: 'create' }>) => run(context, rowId),
  };
}
