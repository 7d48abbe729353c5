import { join } from 'node:path';
import type { Database } from '@trades/sync/server';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Log } from '../log';
import { explainAs } from '../operator-error';
import type { Settings } from '../settings';
import { startEmbedded } from './embedded';
import { migrate } from './migrate';
import { keepListening, Signals } from './signals';
import { keepUp, UPKEEP_INTERVAL_MS } from './upkeep';

const CONNECT_TIMEOUT_MS = 5000;
const POOL_WAIT_MAX_MS = 60_000;

export interface Postgres {
  db: Database;
  pool: pg.Pool;
  signals: Signals;
  close(): Promise<void>;
}

/** Opens and migrates the database. For the embedded one, the caller holds the data folder's lock. */
export async function openPostgres({ databaseUrl, dataDir }: Settings, log: Log): Promise<Postgres> {
  const signals = new Signals();
  const { pool, close } = databaseUrl
    ? await openServer(databaseUrl, signals, log)
    : await openEmbedded(join(dataDir, 'postgres'), signals, log);
  const db = drizzleOver(pool);
  try {
    await migrate(db).catch(explainAs('Cannot bring the database up to date'));
  } catch (error) {
    await close();
    throw error;
  }
  return { db, pool, signals, close };
}

async function openServer(connectionString: string, signals: Signals, log: Log) {
  const config = { connectionString, keepAlive: true, connectionTimeoutMillis: CONNECT_TIMEOUT_MS };
  const listener = await keepListening(signals, config).catch(explainAs('Cannot reach the database of DATABASE_URL'));
  const pool = createPool(config, log);
  return { pool, close: () => pool.end().then(listener.close) };
}

async function openEmbedded(folder: string, signals: Signals, log: Log) {
  const embedded = await startEmbedded(folder);
  // Every client of this pool is the same session, so one subscription serves them all.
  const pool = createPool(embedded.config, log).on('connect', (client) => signals.receiveFrom(client));
  await signals.subscribe(pool);
  let round: Promise<void> | undefined;
  const upkeep = setInterval(() => {
    round ??= keepUp(pool)
      .catch((err) => log.error({ err }, 'The database’s upkeep failed'))
      .finally(() => {
        round = undefined;
      });
  }, UPKEEP_INTERVAL_MS);
  async function close(): Promise<void> {
    clearInterval(upkeep);
    await round;
    await pool.end();
    await embedded.close();
  }
  return { pool, close };
}

function createPool(config: pg.PoolConfig, log: Log): pg.Pool {
  // An error event that nobody hears ends the process. The pool only repeats those of its idle clients.
  return new pg.Pool({ ...config, connectionTimeoutMillis: POOL_WAIT_MAX_MS })
    .on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'A database connection was lost')))
    .on('error', () => {});
}

function drizzleOver(pool: pg.Pool): Database {
  const db: Database = drizzle(pool);
  // Drizzle's own never gives the client back when `begin` fails, so each outage would shrink the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    const session: Database = drizzle(client);
    return session.transaction(work, config).finally(() => client.release());
  };
  return db;
}
