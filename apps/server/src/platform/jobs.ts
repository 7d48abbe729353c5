import { setTimeout as sleep } from 'node:timers/promises';
import { type Database, query } from '@trades/sync/server';
import { sql } from 'drizzle-orm';
import PgBoss from 'pg-boss';
import type * as z from 'zod';
import type { Log } from './log';
import type { Postgres } from './postgres/open';

const POLL_MS = 2000;

export interface JobKind<Data extends object = object> {
  /** Letters, digits, hyphens and underscores. */
  name: string;
  data: z.ZodType<Data>;
  /** How often a job that throws is run again. The wait about doubles each time. */
  retries: number;
  retryDelaySeconds: number;
  /** After this long a job counts as having died with its server, which uses up a try. */
  timeoutSeconds: number;
}

export interface Attempt {
  /** From 1. */
  number: number;
  isLast: boolean;
}

export interface JobHandler {
  kind: JobKind;
  run(data: unknown, attempt: Attempt): Promise<void>;
}

export function handleJob<Data extends object>(
  kind: JobKind<Data>,
  run: (data: Data, attempt: Attempt) => Promise<void>,
): JobHandler {
  return { kind, run: async (data, attempt) => run(kind.data.parse(data), attempt) };
}

export interface Jobs {
  /** With a transaction's `db`, the job exists only if that commits, and starts as soon as it has, or at `due`. */
  enqueue<Data extends object>(db: Database, kind: JobKind<Data>, data: Data, due?: Date): Promise<void>;
}

export function createJobs({ pool, signals }: Postgres, log: Log) {
  const boss = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
    schedule: false,
    maintenanceIntervalSeconds: 60,
  });
  const onFault = (err: unknown) => log.error({ err }, 'The job queue failed');
  boss.on('error', onFault);
  const workers: Promise<void>[] = [];
  let closing = false;

  async function runNext({ kind, run }: JobHandler): Promise<boolean> {
    const [job] = await boss.fetch(kind.name, { includeMetadata: true });
    if (!job) return false;
    await run(job.data, { number: job.retryCount + 1, isLast: job.retryCount >= job.retryLimit }).then(
      () => boss.complete(kind.name, job.id),
      (err) => {
        log.warn({ err, job: kind.name }, 'A job failed');
        return boss.fail(kind.name, job.id);
      },
    );
    return true;
  }

  // Not `boss.work`: it does not await its own `complete` and `fail`, so a lost database would end the process.
  const rests = new Map<JobHandler, AbortController>();
  async function work(handler: JobHandler): Promise<void> {
    signals.on(topicOf(handler.kind), () => rests.get(handler)?.abort());
    while (!closing) {
      const rest = new AbortController();
      rests.set(handler, rest);
      if (await runNext(handler).catch(onFault)) continue;
      await sleep(POLL_MS, undefined, { signal: rest.signal }).catch(() => {});
    }
  }

  const enqueue: Jobs['enqueue'] = async (db, kind, data, due) => {
    await boss.send(kind.name, data, {
      db: within(db),
      // Due already, even if the embedded database's clock has not ticked before it is fetched.
      startAfter: due ?? new Date(Date.now() - 60_000),
      retryLimit: kind.retries,
      retryDelay: kind.retryDelaySeconds,
      retryBackoff: true,
      expireInSeconds: kind.timeoutSeconds,
      // By default pg-boss drops a job that has waited for two weeks, as on a server that was switched off.
      retentionDays: 365,
    });
    await signals.send(db, topicOf(kind));
  };

  return {
    enqueue,
    async start(handlers: JobHandler[]): Promise<void> {
      await boss.start();
      for (const { kind } of handlers) await boss.createQueue(kind.name);
      workers.push(...handlers.map(work));
    },
    /** Waits for the jobs that are running. */
    async close(): Promise<void> {
      closing = true;
      for (const rest of rests.values()) rest.abort();
      await Promise.all(workers);
      await boss.stop({ graceful: false });
    },
  };
}

const topicOf = (kind: JobKind) => `job/${kind.name}`;

function within(db: Database): PgBoss.Db {
  return {
    async executeSql(text, values) {
      const pieces = text
        .split(/\$(\d+)/)
        .map((piece, index) => (index % 2 === 0 ? sql.raw(piece) : sql.param(values[Number(piece) - 1] ?? null)));
      return { rows: await query(db, sql.join(pieces)) };
    },
  };
}
