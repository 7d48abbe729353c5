import { sql } from 'drizzle-orm';
import { onTestFinished, vi } from 'vitest';
import { createLog } from '../../apps/server/src/platform/log';
import { readSettings } from '../../apps/server/src/platform/settings';
import { startServer } from '../../apps/server/src/server';
import { httpClient } from './http-client';
import { createTestStorage } from './postgres';

/** Waits until `check` stops throwing, for as long as a loaded machine may need. */
export const eventually = (check) => vi.waitFor(check, { timeout: 60_000, interval: 20 });

/** The real server on a free loopback port, with an empty database. `logged` collects its log. */
export async function startTestServer(env = {}) {
  const storage = await createTestStorage();
  const logged = [];
  const log = createLog('info', {
    write(line) {
      logged.push(line);
      if (JSON.parse(line).level >= 50) console.error(line);
    },
  });
  const server = await startServer(
    readSettings({ PORT: '0', ALLOW_PRIVATE_SMTP: 'true', ...storage.env, ...env }),
    log,
  );
  const address = `http://127.0.0.1:${server.settings.port}`;
  const { db } = server;

  /** Waits until no job is running or due. Those that wait for a retry stay. */
  const jobsSettled = () =>
    eventually(async () => {
      const { rows } = await db.execute(
        sql`select name from pgboss.job where state = 'active' or (state < 'active' and start_after <= now())`,
      );
      if (rows.length > 0) throw new Error(`The job ${rows[0].name} has not finished`);
    });

  return {
    ...server,
    ...httpClient(address),
    address,
    logged,
    jobsSettled,
    /** Runs, now, the jobs that wait for a retry. */
    async retryJobs() {
      await jobsSettled();
      await db.execute(sql`update pgboss.job set start_after = now() - interval '1 minute' where state = 'retry'`);
      const { rows } = await db.execute(sql`select name from pgboss.queue`);
      for (const { name } of rows) await server.signals.send(db, `job/${name}`);
      await jobsSettled();
    },
    close: () => server.close().finally(storage.remove),
  };
}

/** Moves this process's clock ahead until the test ends. Timers and the database keep the real time. */
export function skipMinutes(minutes) {
  vi.setSystemTime(Date.now() + minutes * 60_000);
  onTestFinished(() => vi.useRealTimers());
}
