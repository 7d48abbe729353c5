import { createHash, randomUUID } from 'node:crypto';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { inject } from 'vitest';
import { createLog } from '../../apps/server/src/platform/log';
import { packagePath } from '../../apps/server/src/platform/paths';
import { openPostgres } from '../../apps/server/src/platform/postgres/open';
import { readSettings } from '../../apps/server/src/platform/settings';

export const onRealPostgres = () => inject('postgresUrl') !== undefined;

export const openDatabase = (env) => openPostgres(readSettings(env), createLog('error'));

/** The settings for an empty data folder and database: a real one in the `postgres` project, else the embedded one. */
export async function createTestStorage() {
  const env = { DATA_DIR: mkdtempSync(join(tmpdir(), 'trades-data-')) };
  if (onRealPostgres()) env.DATABASE_URL = await createDatabase(inject('postgresUrl'));
  else cpSync(await embeddedTemplate(), env.DATA_DIR, { recursive: true });
  return { env, remove: () => rmSync(env.DATA_DIR, { recursive: true, force: true }) };
}

/** An empty, migrated database of the current project's kind, as `{db, pool, signals, close}`. */
export async function openTestDatabase() {
  const storage = await createTestStorage();
  const postgres = await openDatabase(storage.env);
  return { ...postgres, close: () => postgres.close().finally(storage.remove) };
}

async function createDatabase(clusterUrl) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(`${clusterUrl}/postgres`);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return `${clusterUrl}/${name}`;
}

// Making a cluster takes seconds, so one is kept for each state of the migrations and the dependencies.
async function embeddedTemplate() {
  const migrations = readdirSync(packagePath('migrations')).map((name) => `migrations/${name}`);
  const hash = createHash('sha256');
  for (const path of ['package.json', ...migrations]) hash.update(path).update(readFileSync(packagePath(path)));
  const template = packagePath(`../../.cache/test-database-${hash.digest('hex').slice(0, 12)}`);
  if (existsSync(template)) return template;

  const aside = `${template}-${randomUUID()}`;
  mkdirSync(aside, { recursive: true });
  await (await openDatabase({ DATA_DIR: aside })).close();
  // Another test file may have been quicker.
  await rename(aside, template).catch(() => rmSync(aside, { recursive: true }));
  return template;
}
