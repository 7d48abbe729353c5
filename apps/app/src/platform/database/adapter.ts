import type { AppSchema, DatabaseAdapter } from '@nozbe/watermelondb';
import encodeQuery from '@nozbe/watermelondb/adapters/sqlite/encodeQuery';
import type { ResultCallback } from '@nozbe/watermelondb/utils/fp/Result';
import pLimit from 'p-limit';
import { inTransaction, type SqliteDriver, type Statement } from './driver';

/**
 * The part of WatermelonDB's adapter that the store uses, on any SQLite. The stock adapters need
 * native code of their own, or, in a browser, report a write before it is stored.
 */
export function sqliteAdapter(driver: SqliteDriver, schema: AppSchema) {
  // There is one connection, so a read must not slip into an open transaction.
  const oneAtATime = pLimit(1);
  function answer<Value>(callback: ResultCallback<Value>, work: () => Promise<Value>): void {
    oneAtATime(work).then(
      (value) => callback({ value }),
      (error) => callback({ error }),
    );
  }

  const adapter: Pick<DatabaseAdapter, 'schema' | 'unsafeQueryRaw' | 'count' | 'unsafeExecute'> = {
    schema,
    unsafeQueryRaw: (query, callback) => answer(callback, () => driver.getAllAsync(encodeQuery(query)[0])),
    count: (query, callback) =>
      answer(callback, async () => {
        const [counted] = await driver.getAllAsync<{ count: number }>(encodeQuery(query, true)[0]);
        return counted?.count ?? 0;
      }),
    unsafeExecute: (work, callback) =>
      answer(callback, () =>
        inTransaction(driver, async () => {
          for (const [sql, parameters] of (work as { sqls: Statement[] }).sqls) await driver.runAsync(sql, parameters);
        }),
      ),
  };
  return { adapter: adapter as DatabaseAdapter, close: () => oneAtATime(() => driver.closeAsync()) };
}
