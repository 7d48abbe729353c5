import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openTestDatabase } from '../support/postgres';
import { simulate } from './simulate';

let database;
beforeAll(async () => {
  database = await openTestDatabase();
});
afterAll(() => database.close());

test.each([1, 2, 3, 1045])('seed %i loses, doubles and leaks nothing', async (seed) => {
  const { operations, shifts } = await simulate(database.db, seed);
  expect(operations).toBeGreaterThan(60);
  expect(shifts).toBeGreaterThan(10);
});

test('it notices a server that forgets its receipts', async () => {
  const forget = ({ companyId }) => database.db.execute(sql`delete from sync_receipts where company_id = ${companyId}`);
  await expect(simulate(database.db, 5, forget)).rejects.toThrow('Seed 5 fails');
});

test('it notices a server that does not tell devices of changed access', async () => {
  const hide = ({ companyId }) =>
    database.db.execute(sql`update sync_access set seq = 1 where company_id = ${companyId}`);
  await expect(simulate(database.db, 6, hide)).rejects.toThrow(/Seed 6 fails: \w+ of a worker/);
});
