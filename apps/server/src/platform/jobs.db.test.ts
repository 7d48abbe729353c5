import { afterAll, expect, test, vi } from 'vitest';
import * as z from 'zod';
import { openTestDatabase } from '../../../../tests/support/postgres';
import { eventually } from '../../../../tests/support/server';
import { createJobs, handleJob } from './jobs';
import { createLog } from './log';

// The poll never comes, so a job that runs here was started by its signal.
vi.mock('node:timers/promises', async (original) => {
  const timers = await original();
  return { ...timers, setTimeout: (_ms, ...rest) => timers.setTimeout(2 ** 30, ...rest) };
});
afterAll(() => vi.doUnmock('node:timers/promises'));

const postgres = await openTestDatabase();
const { db } = postgres;
const jobs = createJobs(postgres, createLog('silent'));
const kind = {
  name: 'note',
  data: z.object({ text: z.string() }),
  retries: 2,
  retryDelaySeconds: 600,
  timeoutSeconds: 60,
};
const runs = [];
await jobs.start([
  handleJob(kind, async ({ text }, attempt) => {
    runs.push({ text, ...attempt });
    if (text === 'fails') throw new Error('No luck');
  }),
]);
afterAll(() => jobs.close().then(postgres.close));

test('a job starts when its transaction commits, and never if that is rolled back', async () => {
  const undone = db.transaction((tx) => jobs.enqueue(tx, kind, { text: 'undone' }).then(() => tx.rollback()));
  await expect(undone).rejects.toThrow();
  await db.transaction(async (tx) => {
    await jobs.enqueue(tx, kind, { text: `it's $1` });
    await jobs.enqueue(tx, kind, { text: 'second' });
  });
  await eventually(() => expect(runs.map(({ text }) => text).sort()).toEqual([`it's $1`, 'second']));
});

test('a job that throws is tried again later, and knows its last try', async () => {
  await jobs.enqueue(db, kind, { text: 'fails' });
  await eventually(async () => {
    await postgres.pool.query(`update pgboss.job set start_after = created_on where state = 'retry'`);
    await postgres.signals.send(db, 'job/note');
    expect((await postgres.pool.query(`select from pgboss.job where state = 'failed'`)).rowCount).toBe(1);
  });
  const tries = runs.filter(({ text }) => text === 'fails').map(({ number, isLast }) => `${number} ${isLast}`);
  expect(tries).toEqual(['1 false', '2 false', '3 true']);
});
