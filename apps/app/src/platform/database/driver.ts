export type SqlValue = string | number | null;
export type Statement = [sql: string, parameters: SqlValue[]];

/** One SQLite connection. expo-sqlite's database has this shape. */
export interface SqliteDriver {
  execAsync(sql: string): Promise<unknown>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Shape>(sql: string): Promise<Shape[]>;
  closeAsync(): Promise<void>;
}

export async function inTransaction(driver: SqliteDriver, work: () => Promise<void>): Promise<void> {
  await driver.execAsync('begin immediate');
  try {
    await work();
    await driver.execAsync('commit');
  } catch (error) {
    // SQLite rolls back by itself when the disk is full, and the first error is the one to report.
    await driver.execAsync('rollback').catch(() => {});
    throw error;
  }
}
