import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { type Database, query } from '@trades/sync/server';
import { sql } from 'drizzle-orm';
import { OperatorError } from '../operator-error';
import { packagePath } from '../paths';

/** Applies the missing files in one transaction. Servers that start together take turns. */
export async function migrate(database: Database, folder = packagePath('migrations')): Promise<void> {
  const names = (await readdir(folder)).filter((name) => name.endsWith('.sql')).sort();
  await database.transaction(async (db) => {
    await db.execute(sql`select pg_advisory_xact_lock(hashtext('trades.migrations'))`);
    await db.execute(
      sql`create table if not exists migrations (name text primary key, applied_at timestamptz not null default now())`,
    );
    const applied = (await query<{ name: string }>(db, sql`select name from migrations`)).map(({ name }) => name);
    const unknown = applied.find((name) => !names.includes(name));
    if (unknown) throw new OperatorError(`The data is from a newer release (it has ${unknown}). Upgrade Trades.`);

    for (const name of names.filter((each) => !applied.includes(each))) {
      await db.execute(sql.raw(await readFile(join(folder, name), 'utf8')));
      await db.execute(sql`insert into migrations (name) values (${name})`);
    }
  });
}
