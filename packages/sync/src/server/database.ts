import type { SQL } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** A connection pool, the embedded database, or a transaction on either. */
export type Database = PgDatabase<PgQueryResultHKT>;

export async function query<Shape>(db: Database, statement: SQL): Promise<Shape[]> {
  const result = (await db.execute(statement)) as { rows: Shape[] };
  return result.rows;
}

export function inSnapshot<Value>(db: Database, read: (snapshot: Database) => Promise<Value>): Promise<Value> {
  return db.transaction(read, { isolationLevel: 'repeatable read', accessMode: 'read only' });
}

// SQLSTATE classes for the connection, rollbacks, resources, locks, the operator and the system,
// a read-only standby, and Node's codes for system calls (ENOSPC, ECONNRESET).
const PASSING_CODE = /^((08|40|53|55|57|58)...|25006|E(?!RR_)[A-Z_]+)$/;

/** Whether the machine failed rather than the work, so that the same work may succeed later. */
export function isPassingFault(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code } = error as { code?: unknown };
  // node-postgres gives no code to a lost connection, or to a wait for one that ran out.
  const lostConnection = /^(Connection terminated|Client has encountered a connection error|timeout exceeded)/.test(
    error.message,
  );
  return PASSING_CODE.test(String(code)) || lostConnection || isPassingFault(error.cause);
}
