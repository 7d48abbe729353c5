import { company } from '@trades/domain/company/company';
import { customer } from '@trades/domain/customers/customer';
import { document } from '@trades/domain/invoicing/document';
import { project } from '@trades/domain/projects/project';
import { task } from '@trades/domain/projects/task';
import { changeMember } from '@trades/domain/team/change-member';
import { timeEntry } from '@trades/domain/time/time-entry';
import { expect } from 'vitest';
import { HOURLY_RATE } from '../support/world';
import { openFirm, sync, test, workShift } from './firm';

/** Sends operations that the app itself would not have let through, and gives each one's refusal. */
async function pushUnchecked(world, phone, ...intents) {
  const operations = intents.map((intent) => ({ ...intent, id: phone.newId(), at: phone.now() }));
  const caller = { ...phone.getState().actor, active: true, wasAdmin: false };
  const answer = await world.server.push(caller, {
    protocol: 1,
    deviceId: phone.newId(),
    sentAt: phone.now(),
    operations,
  });
  expect(answer.tables).toEqual([]);
  return answer.results.map(({ refusal }) => refusal?.reason);
}

test('a worker cannot write what is the office’s or a colleague’s', async (firm) => {
  const { world, office, worker, customerId, projectId, taskId } = firm;
  const otherProjectId = await office.create(project, { customerId, title: 'Not theirs' });
  const otherTaskId = await office.create(task, { projectId: otherProjectId, title: 'Not theirs' });
  const officeEntry = await office.row(timeEntry, await workShift(world, office, null));
  await office.sync();
  const patch = (entity, rowId, values) => ({ kind: 'patch', entity, rowId, values, seenSeq: 0 });
  const newShift = { ...officeEntry, id: worker.newId() };

  const refusals = await pushUnchecked(
    world,
    worker,
    patch('projects', projectId, { title: 'Mine' }),
    patch('companies', world.companyId, { hourlyRate: '1.00' }),
    patch('users', worker.userId, { role: 'admin' }),
    patch('tasks', taskId, { assigneeId: office.userId }),
    patch('tasks', otherTaskId, { done: true }),
    patch('time_entries', officeEntry.id, { note: 'Mine' }),
    { kind: 'delete', entity: 'tasks', rowId: taskId },
    { kind: 'create', entity: 'tasks', rowId: worker.newId(), values: { projectId: otherProjectId, title: 'In' } },
    { kind: 'create', entity: 'documents', rowId: worker.newId(), values: { kind: 'quote', customerId } },
    { kind: 'command', name: 'time.approve', input: officeEntry },
    { kind: 'command', name: 'time.clockOut', input: officeEntry },
    { kind: 'command', name: 'time.clockOut', input: { ...newShift, projectId: otherProjectId } },
  );
  expect(refusals).toEqual(Array(12).fill('access.denied'));
});

test('another company’s admin neither sees nor reaches these rows', async ({ world, customerId, projectId }) => {
  const other = await openFirm();
  const refusals = await pushUnchecked(
    other.world,
    other.office,
    { kind: 'delete', entity: 'projects', rowId: projectId },
    { kind: 'create', entity: 'projects', rowId: other.office.newId(), values: { customerId, title: 'Theirs' } },
  );
  expect(refusals).toEqual(['record.missing', 'record.missing']);
  expect(JSON.stringify(other.office.received)).not.toContain(projectId);
  expect(await world.row(project, projectId)).toBeDefined();
});

test('a worker receives no rate and no office note', async ({ office, worker }) => {
  for (const secret of [HOURLY_RATE, 'Pays late']) {
    expect(JSON.stringify(office.received)).toContain(secret);
    expect(JSON.stringify(worker.received)).not.toContain(secret);
  }
  expect(await worker.rows(customer)).toMatchObject([{ name: 'Huber', notes: '' }]);
});

test('a newly assigned worker receives the project’s older rows, across pages', async () => {
  const { world, office, projectId } = await openFirm({ pageRowsMax: 2 });
  const newcomer = await world.join('worker');
  expect(await newcomer.rows(project)).toEqual([]);
  await office.create(task, { projectId, title: 'Lights', assigneeId: newcomer.userId });
  await sync(office, newcomer);
  expect(await newcomer.rows(task)).toMatchObject([{ title: 'Sockets' }, { title: 'Lights' }]);
  expect(await newcomer.rows(customer)).toHaveLength(1);
});

test('losing a project purges its rows, but not one’s own hours or unsent work', async (firm) => {
  const { world, office, worker, projectId, taskId } = firm;
  await workShift(world, worker, projectId);
  await worker.patch(task, taskId, { done: true });
  await office.patch(task, taskId, { assigneeId: null });
  await sync(office, worker);

  for (const entity of [project, task, customer]) expect(await worker.rows(entity)).toEqual([]);
  expect(await worker.rows(timeEntry)).toMatchObject([{ projectId, status: 'submitted' }]);
  expect(await world.row(task, taskId)).toMatchObject({ done: true });
});

test('a changed role changes what the device holds, both ways', async ({ office, worker, customerId }) => {
  await office.create(document, { kind: 'quote', customerId });
  await office.run(changeMember, { id: worker.userId, role: 'admin' });
  await sync(office, worker);
  expect(worker.getState().actor.role).toBe('admin');
  expect(await worker.rows(document)).toHaveLength(1);

  await office.run(changeMember, { id: worker.userId, role: 'worker' });
  await sync(office, worker);
  expect(await worker.rows(document)).toEqual([]);
  expect(await worker.rows(company)).toMatchObject([{ hourlyRate: null }]);
});

test('a deactivated worker hands in their hours, changes nothing else and receives nothing', async (firm) => {
  const { world, office, worker, projectId, taskId } = firm;
  const entryId = await workShift(world, worker, projectId);
  await worker.patch(task, taskId, { done: true });
  await office.run(changeMember, { id: worker.userId, active: false });
  await office.sync();
  worker.received.length = 0;

  expect(await worker.sync()).toBe('deactivated');
  expect(await world.row(timeEntry, entryId)).toMatchObject({ status: 'submitted' });
  expect(worker.refusals()).toEqual(['account.deactivated']);
  expect(worker.received.map(({ text }) => JSON.parse(text).tables)).toEqual([[]]);
});

test('two admins who step down at once leave one in charge', async ({ world, office }) => {
  const colleague = await world.join('admin');
  await office.sync();
  for (const phone of [office, colleague]) await phone.run(changeMember, { id: phone.userId, role: 'worker' });
  await sync(office, colleague);
  expect(colleague.refusals()).toEqual(['team.lastAdmin']);
});
