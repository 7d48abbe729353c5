import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, expect, test } from 'vitest';
import { openTestDatabase } from '../../../../../tests/support/postgres';
import { eventually } from '../../../../../tests/support/server';
import { keepUp } from './upkeep';

const { pool, close } = await openTestDatabase();
afterAll(close);

const first = async (text) => (await pool.query(text)).rows[0];

test('timers keep running while a query works', async () => {
  let working = true;
  const counting = first('select count(*)::int from generate_series(1, 2000000)').finally(() => {
    working = false;
  });
  let turns = 0;
  for (; working; turns++) await sleep(0);
  expect(await counting).toEqual({ count: 2_000_000 });
  expect(turns).toBeGreaterThan(3);
});

test('upkeep vacuums and analyses a table that changed, and makes a checkpoint once the log has grown', async () => {
  const checkpoint = () => first('select redo_lsn from pg_control_checkpoint()');
  const before = await checkpoint();
  await pool.query(`create table churn as select n, repeat('x', 1000) as filler from generate_series(1, 20000) n`);
  await pool.query('delete from churn where n > 5000');
  await eventually(async () => {
    await keepUp(pool);
    const stats = `select n_dead_tup::int as dead, analyze_count > 0 as analysed from pg_stat_user_tables where relname = 'churn'`;
    expect(await first(stats)).toEqual({ dead: 0, analysed: true });
  });
  expect(await first(`select reltuples from pg_class where relname = 'churn'`)).toEqual({ reltuples: 5000 });
  expect(await checkpoint()).not.toEqual(before);
});
