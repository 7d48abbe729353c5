import { customer } from '@trades/domain/customers/customer';
import { project } from '@trades/domain/projects/project';
import { task } from '@trades/domain/projects/task';
import { clockIn, clockOut } from '@trades/domain/time/clock';
import { afterAll, test as base, beforeAll } from 'vitest';
import { openTestDatabase } from '../support/postgres';
import { createWorld } from '../support/world';

let database;
beforeAll(async () => {
  database = await openTestDatabase();
});
afterAll(() => database.close());

/** An office device and a worker's phone that share one project, both in step with the server. */
export async function openFirm(options) {
  const world = await createWorld(database.db, options);
  const office = await world.join('admin');
  const worker = await world.join('worker');
  const customerId = await office.create(customer, { name: 'Huber', country: 'DE', notes: 'Pays late' });
  const projectId = await office.create(project, { customerId, title: 'Kitchen' });
  const taskId = await office.create(task, { projectId, title: 'Sockets', assigneeId: worker.userId });
  await sync(office, worker);
  return { db: database.db, world, office, worker, customerId, projectId, taskId };
}

export const test = (name, body) => base(name, async () => body(await openFirm()));

export async function sync(...phones) {
  for (const phone of phones) await phone.sync();
}

export async function workShift(world, phone, projectId) {
  const start = { id: phone.newId(), projectId, startedAt: phone.now() };
  await phone.run(clockIn, start);
  world.pass(120);
  await phone.run(clockOut, { ...start, endedAt: phone.now(), breakMinutes: 30, note: '' });
  return start.id;
}
