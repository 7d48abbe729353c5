import { refuse } from '@trades/kernel';
import { sql } from 'drizzle-orm';
import { PROTOCOL_VERSION } from '../protocol';
import { type Database, query } from './database';

export async function currentHead(db: Database, companyId: string): Promise<{ seq: number; head: string }> {
  const [newest] = await query<{ seq: string; nonce: string }>(
    db,
    sql`select c.seq::text, nonce from sync_commits c where company_id = ${companyId} order by c.seq desc limit 1`,
  );
  if (!newest) refuse('access.denied');
  return { seq: Number(newest.seq), head: `${newest.seq}.${newest.nonce}` };
}

/** Refuses a device that speaks another protocol, or that knows of a commit which this database has lost. */
export async function checkDevice(db: Database, companyId: string, request: { protocol: number; head?: string }) {
  if (request.protocol !== PROTOCOL_VERSION) refuse('sync.upgradeNeeded');
  if (!request.head) return;
  const [seq, nonce] = request.head.split('.');
  const known = await query(
    db,
    sql`select 1 from sync_commits where company_id = ${companyId} and seq = ${seq} and nonce::text = ${nonce}`,
  );
  if (known.length === 0) refuse('sync.historyLost');
}
