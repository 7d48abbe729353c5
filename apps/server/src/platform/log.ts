import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { type DestinationStream, type Logger, pino } from 'pino';

export type Log = Logger;

/** Give each entry a message of its own: without one, pino copies the error's. */
export const createLog = (level: string, destination: DestinationStream = process.stderr): Log =>
  pino({ level, serializers: { err: withoutValues } }, destination);

// Drizzle's text lists the bound values, and PostgreSQL's quotes the one that it refused.
function withoutValues(error: unknown): object | undefined {
  if (!(error instanceof Error)) return undefined;
  const { name, message, stack = '', code } = error as NodeJS.ErrnoException;
  const frames = stack.slice(stack.indexOf(message) + message.length).trim();
  const common = { code, stack: frames, cause: withoutValues(error.cause) };
  if (error instanceof DrizzleQueryError) return { query: error.query, ...common };
  if (error instanceof pg.DatabaseError) return { routine: error.routine, constraint: error.constraint, ...common };
  return { name, message, ...common };
}
