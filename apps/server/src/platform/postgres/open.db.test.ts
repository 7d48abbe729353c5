import { sql } from 'drizzle-orm';
import { afterAll, expect, test, vi } from 'vitest';
import { onRealPostgres, openTestDatabase } from '../../../../../tests/support/postgres';
import { eventually } from '../../../../../tests/support/server';
import { createLog } from '../log';

const { db, pool, signals, close } = await openTestDatabase();
afterAll(close);
await pool.query('create table marks (n integer primary key)');

test('transactions and plain queries that run together, some failing, do not mix', async () => {
  const insert = (into, n) => into.execute(sql`insert into marks values (${n})`);
  const works = Array.from({ length: 60 }, (_, n) => {
    if (n % 3 === 0) return insert(db, n);
    if (n % 3 === 1) return insert(db, 'not a number');
    return db.transaction(async (tx) => {
      await insert(tx, n);
      await insert(tx, n);
    });
  });
  await Promise.allSettled(works);
  const { rows } = await pool.query('select n from marks order by n');
  expect(rows.map(({ n }) => n)).toEqual(Array.from({ length: 20 }, (_, n) => n * 3));
});

test('a value of several megabytes comes back whole', async () => {
  const text = 'größer '.repeat(1_000_000);
  expect((await pool.query('select $1::text as text', [text])).rows[0].text === text).toBe(true);
});

test('a signal goes out only if its transaction commits', async () => {
  const [undone, done] = [vi.fn(), vi.fn()];
  signals.on('undone', undone);
  signals.on('done', done);
  await expect(db.transaction((tx) => signals.send(tx, 'undone').then(() => tx.rollback()))).rejects.toThrow();
  await db.transaction((tx) => signals.send(tx, 'done'));
  await eventually(() => expect(done).toHaveBeenCalledOnce());
  expect(undone).not.toHaveBeenCalled();
});

test('a failed query is logged without its values', async () => {
  const lines = [];
  const err = await db.execute(sql`select ${'Frau Yilmaz\n    at home'}::uuid`).catch((error) => error);
  createLog('error', { write: (line) => lines.push(line) }).error({ err }, 'It failed');
  expect(JSON.parse(lines[0]).err).toMatchObject({ query: 'select $1::uuid', cause: { code: '22P02' } });
  expect(lines[0]).not.toMatch(/Yilmaz|at home/);
});

if (onRealPostgres()) {
  test('after every connection was cut, transactions and signals work again', async () => {
    const heard = vi.fn();
    signals.on('back', heard);
    await Promise.all(Array.from({ length: 10 }, () => pool.query('select pg_sleep(0.01)')));
    const cutting = db.transaction((tx) =>
      tx.execute(sql`select pg_terminate_backend(pid) from (select pid from pg_stat_activity
                     where datname = current_database() order by pid = pg_backend_pid()) sessions`),
    );
    await expect(cutting).rejects.toThrow();
    await eventually(() => expect(heard).toHaveBeenCalledOnce());
    await db.transaction((tx) => signals.send(tx, 'back'));
    await eventually(() => expect(heard).toHaveBeenCalledTimes(2));
    expect(pool.idleCount).toBe(pool.totalCount);
  });
}
