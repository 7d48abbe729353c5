import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { model } from '@trades/domain/model';
import { columnName } from '@trades/kernel';
import { getTableConfig } from 'drizzle-orm/pg-core';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { openTestDatabase } from '../../../../../tests/support/postgres';
import * as accountTables from '../../features/accounts/tables';
import { unconfirmedNumbers } from '../../features/invoicing/numbers';
import { mediaFiles } from '../../features/media/stored';
import { subscriptions } from '../../features/notifications/subscriptions';
import { invitationTokens } from '../../features/team/invitations';
import { counters } from '../counters';
import { mailServers } from '../mail/company-server';
import { packagePath } from '../paths';
import { migrate } from './migrate';

const { db, pool, close } = await openTestDatabase();
afterAll(close);

const TYPES = {
  id: 'uuid',
  text: 'text',
  int: 'integer',
  decimal: 'numeric',
  date: 'date',
  instant: 'timestamp with time zone',
  bool: 'boolean',
  json: 'jsonb',
};

const describeColumn = (name, type, notNull) => `${name} ${type}${notNull ? ' not null' : ''}`;

async function columnsOf(table) {
  const { rows } = await pool.query(
    `select attname, format_type(atttypid, atttypmod) as type, attnotnull from pg_attribute
     where attrelid = $1::regclass and attnum > 0 and not attisdropped`,
    [table],
  );
  return rows.map((row) => describeColumn(row.attname, row.type, row.attnotnull)).sort();
}

test.each(model.entities)('the table $name has the columns and foreign keys that are declared', async (entity) => {
  const fields = Object.entries(entity.fields).map(([key, field]) => ({ ...field, column: columnName(key) }));
  const declared = fields.map(({ column, storage, nullable }) => describeColumn(column, TYPES[storage], !nullable));
  expect(await columnsOf(entity.name)).toEqual([...(await columnsOf('synced_row')), ...declared].sort());

  const { rows } = await pool.query(
    `select pg_get_constraintdef(oid) as text from pg_constraint where conrelid = $1::regclass and contype = 'f'`,
    [entity.name],
  );
  const keys = fields
    .filter(({ references }) => references)
    .map(
      ({ column, references }) =>
        `FOREIGN KEY (company_id, ${column}) REFERENCES ${references.entity}(company_id, id) DEFERRABLE INITIALLY DEFERRED`,
    );
  expect(rows.map(({ text }) => text).sort()).toEqual(keys.sort());
});

const serverTables = [
  ...Object.values(accountTables),
  invitationTokens,
  subscriptions,
  counters,
  unconfirmedNumbers,
  mailServers,
  mediaFiles,
].map(getTableConfig);

test.each(serverTables)('the table $name has the columns that Drizzle expects', async ({ name, columns }) => {
  const declared = columns.map((column) => describeColumn(column.name, column.getSQLType(), column.notNull));
  expect(await columnsOf(name)).toEqual(expect.arrayContaining(declared));
});

test('an upgrade is applied whole and once, and the older release then refuses the data', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'trades-migrations-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  cpSync(packagePath('migrations'), folder, { recursive: true });
  writeFileSync(join(folder, '9001_vans.sql'), 'create table vans (plate text);');
  writeFileSync(join(folder, '9002_seats.sql'), 'alter table lorries add seats integer;');
  await expect(migrate(db, folder)).rejects.toThrow('lorries');
  await expect(columnsOf('vans')).rejects.toThrow('does not exist');

  writeFileSync(join(folder, '9002_seats.sql'), 'alter table vans add seats integer;');
  await Promise.all([migrate(db, folder), migrate(db, folder), migrate(db, folder)]);
  expect(await columnsOf('vans')).toEqual(['plate text', 'seats integer']);
  await expect(migrate(db)).rejects.toThrow('from a newer release');
});
