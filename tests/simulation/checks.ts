import assert from 'node:assert/strict';
import { customer } from '@trades/domain/customers/customer';
import { model } from '@trades/domain/model';
import { assignment } from '@trades/domain/planning/assignment';
import { project } from '@trades/domain/projects/project';
import { task } from '@trades/domain/projects/task';
import { user } from '@trades/domain/team/user';
import { timeDeletion } from '@trades/domain/time/deletion';
import { timeEntry } from '@trades/domain/time/time-entry';
import { HOURLY_RATE } from '../support/world';
import { MARKER_PRICE } from './actions';

// Only someone else's earlier decision may stand in an operation's way.
const FAIR_REFUSALS = [
  'record.missing',
  'sync.overruled',
  'time.changedMeanwhile',
  'time.alreadyApproved',
  'time.alreadyEnded',
];

function nothingWaitsOrIsRefusedUnfairly({ phones }) {
  for (const { state, refusal, operation } of phones.flatMap((phone) => phone.getState().outbox)) {
    assert.equal(state, 'rejected');
    const fair = operation.name?.startsWith('time.clock') ? ['time.alreadyApproved'] : FAIR_REFUSALS;
    assert.ok(fair.includes(refusal.reason), `${JSON.stringify(operation)} was refused with ${refusal.reason}`);
  }
}

async function eachShiftExistsOnce({ world, saved, phones }) {
  const entries = [...(await world.rows(timeEntry)), ...(await world.rows(timeDeletion))];
  assert.deepEqual(entries.map(({ id }) => id).sort(), [...saved.shifts.keys()].sort());
  const inSyncLists = phones.flatMap((phone) => phone.getState().outbox.map(({ operation }) => operation));
  for (const entry of entries) {
    // One person's two phones can both stop a clock. The earlier end is then a revision, or the later is refused.
    const refused = inSyncLists.filter(({ name, input }) => name === 'time.clockOut' && input.id === entry.id);
    const kept = [entry, ...entry.revisions, ...refused.map(({ input }) => input)].flatMap(
      (each) => each.endedAt ?? [],
    );
    const ends = saved.shifts.get(entry.id);
    assert.deepEqual(kept.sort(), ends.map(({ endedAt }) => endedAt).sort());
    for (const { projectId } of ends) assert.equal(entry.projectId, projectId);
    if (entry.projectId) assert.ok(await world.row(project, entry.projectId), 'hours have lost their project');
  }
  const running = entries.filter(({ status }) => status === 'running').map(({ userId }) => userId);
  assert.equal(new Set(running).size, running.length, 'someone has two running entries');
}

async function eachAcceptedEditStands({ world, saved, phones }) {
  const refusedIds = new Set(phones.flatMap((phone) => phone.getState().outbox.map(({ id }) => id)));
  const accepted = [...saved.operations.values()].filter(({ id }) => !refusedIds.has(id));
  const deleted = new Set(accepted.filter(({ kind }) => kind === 'delete').map(({ rowId }) => rowId));
  for (const { entity, rowId, values } of accepted.filter(({ kind }) => kind === 'create')) {
    if (deleted.has(rowId) || deleted.has(values.projectId)) continue;
    const declared = model.entities.find(({ name }) => name === entity);
    assert.ok(await world.row(declared, rowId), `a row of ${entity} is lost`);
  }
  for (const row of await world.rows(project)) {
    for (const field of phones.flatMap(({ ownField }) => ownField ?? [])) {
      const last = accepted.findLast(({ rowId, values }) => rowId === row.id && values?.[field]);
      if (last) assert.equal(row[field], last.values[field]);
    }
  }
}

/** What a user may see, worked out from the rules of access alone. */
async function permittedView(world, { id: userId, role }, entity) {
  const rows = await world.rows(entity);
  if (role === 'admin') return rows;
  const granting = [...(await world.rows(task, { assigneeId: userId })), ...(await world.rows(assignment, { userId }))];
  const projects = (await world.rows(project)).filter(({ id }) => granting.some(({ projectId }) => projectId === id));
  const onOwnProject = (row) => projects.some(({ id }) => id === row.projectId);
  const isVisible = {
    companies: () => true,
    users: () => true,
    [customer.name]: (row) => projects.some(({ customerId }) => customerId === row.id),
    projects: (row) => onOwnProject({ projectId: row.id }),
    tasks: onOwnProject,
    assignments: onOwnProject,
    time_entries: (row) => row.userId === userId,
    time_deletions: (row) => row.userId === userId,
    time_corrections: (row) => row.userId === userId,
  }[entity.name];
  const hidden = Object.entries(entity.fields).flatMap(([key, each]) => (each.adminOnly ? [[key, each.initial]] : []));
  return rows.filter((row) => isVisible?.(row)).map((row) => ({ ...row, ...Object.fromEntries(hidden) }));
}

async function eachDeviceEqualsItsView({ world, phones }) {
  for (const phone of phones) {
    const person = await world.row(user, phone.userId);
    for (const entity of model.entities) {
      const held = (await phone.rows(entity)).map(({ seq: _seq, ...row }) => row);
      assert.deepEqual(held, await permittedView(world, person, entity), `${entity.name} of a ${person.role}`);
    }
  }
}

function noWorkerReceivedAPrice({ phones }) {
  for (const { role, text } of phones.flatMap(({ received }) => received)) {
    if (role === 'worker') assert.ok(!text.includes(MARKER_PRICE) && !text.includes(HOURLY_RATE), 'a price leaked');
  }
}

export const CHECKS = [
  ({ world }) => assert.deepEqual(world.faults, []),
  nothingWaitsOrIsRefusedUnfairly,
  eachShiftExistsOnce,
  eachAcceptedEditStands,
  eachDeviceEqualsItsView,
  noWorkerReceivedAPrice,
];
