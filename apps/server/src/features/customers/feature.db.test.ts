import { randomUUID } from 'node:crypto';
import { customer } from '@trades/domain/customers/customer';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../../../tests/support/server';
import { setUpFirm } from '../../../../../tests/support/server-builders';

const server = await startTestServer();
afterAll(server.close);

const values = { name: 'Familie Yilmaz', country: 'DE' };
const creation = (given = values) => ({
  id: randomUUID(),
  kind: 'create',
  entity: 'customers',
  rowId: randomUUID(),
  values: given,
});
const numbersOf = async (admin) => (await admin.rows(customer)).map(({ number }) => number).sort();

test('each company numbers its customers from 10001, also when they arrive together', async () => {
  const [one, other] = [await setUpFirm(server), await setUpFirm(server)];
  await Promise.all([one, one, other, one].map((admin) => admin.create(customer, values)));
  expect(await numbersOf(one)).toEqual([10001, 10002, 10003]);
  expect(await numbersOf(other)).toEqual([10001]);
});

test('neither a refused customer nor a repeated push uses a number', async () => {
  const admin = await setUpFirm(server);
  const operations = [creation(), creation({ ...values, name: '' }), creation()];
  await admin.push(operations);
  await admin.push([...operations, creation()]);
  expect(await numbersOf(admin)).toEqual([10001, 10002, 10003]);
});
