import { EventEmitter } from 'node:events';
import type { Database } from '@trades/sync/server';
import { sql } from 'drizzle-orm';
import pg from 'pg';

const RECONNECT_MS = 1000;

/** Wake-up calls through the database, which reach every server that uses it. */
export class Signals {
  private readonly topics = new EventEmitter().setMaxListeners(0);

  /** Inside a transaction, the signal goes out when that commits. */
  async send(db: Database, topic: string): Promise<void> {
    await db.execute(sql`select pg_notify('trades', ${topic})`);
  }

  /** Returns the function that stops listening. */
  on(topic: string, listener: () => void): () => void {
    this.topics.on(topic, listener);
    return () => this.topics.off(topic, listener);
  }

  receiveFrom(client: pg.ClientBase): void {
    client.on('notification', ({ payload = '' }) => this.topics.emit(payload));
  }

  async subscribe(session: pg.Pool | pg.Client): Promise<void> {
    await session.query('listen trades');
    // Any of them may have been sent while nobody listened.
    for (const topic of this.topics.eventNames()) this.topics.emit(topic);
  }
}

/** Listens on a connection of its own, and opens it again whenever it is lost. */
export async function keepListening(signals: Signals, config: pg.ClientConfig) {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let wanted = false;

  async function connect(): Promise<void> {
    client = new pg.Client(config);
    client.on('error', () => {});
    client.once('end', () => {
      if (wanted) retry = setTimeout(() => connect().catch(() => client.end()), RECONNECT_MS);
    });
    signals.receiveFrom(client);
    await client.connect();
    await signals.subscribe(client);
  }

  await connect();
  wanted = true;
  return {
    close(): Promise<void> {
      wanted = false;
      clearTimeout(retry);
      return client.end();
    },
  };
}
