import type { Pool } from 'pg';

export const UPKEEP_INTERVAL_MS = 30_000;

/** The work of autovacuum and the checkpointer, neither of which the embedded database has. */
export async function keepUp(pool: Pool): Promise<void> {
  const { rows } = await pool.query<{ name: string }>(
    `select relid::regclass::text as name from pg_stat_user_tables
     where greatest(n_dead_tup, n_mod_since_analyze) > 50 + n_live_tup / 10`,
  );
  // A table at a time, so that requests get their turn in between.
  for (const { name } of rows) await pool.query(`vacuum (analyze) ${name}`);

  const behind = await pool.query(
    'select from pg_control_checkpoint() where pg_current_wal_insert_lsn() - redo_lsn > 16 * 1024 * 1024',
  );
  if (behind.rowCount) await pool.query('checkpoint');
}
