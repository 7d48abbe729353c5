import { customer } from '@trades/domain/customers/customer';
import { document } from '@trades/domain/invoicing/document';
import { documentLine } from '@trades/domain/invoicing/line';
import { assignment } from '@trades/domain/planning/assignment';
import { project } from '@trades/domain/projects/project';
import { task } from '@trades/domain/projects/task';
import { changeMember } from '@trades/domain/team/change-member';
import { endBreak, startBreak } from '@trades/domain/time/breaks';
import { clockIn, clockOut } from '@trades/domain/time/clock';
import { approveTime } from '@trades/domain/time/decide';
import { deleteTime, restoreTime, timeDeletion } from '@trades/domain/time/deletion';
import { enterTime } from '@trades/domain/time/enter';
import { timeEntry } from '@trades/domain/time/time-entry';

export const MARKER_PRICE = '543.21';

// Each action does what a person could on that phone, and notes in `saved` what they were shown as saved.
const onSome = (entity, where, act) => async (turn) => {
  const row = turn.random.pick(await turn.phone.rows(entity, where));
  if (row) await act(row, turn);
};

async function punchClock({ phone, random, saved }) {
  const [running] = await phone.rows(timeEntry, { userId: phone.userId, status: 'running' });
  const projectId = random.pick(await phone.rows(project))?.id ?? null;
  const start = { id: phone.newId(), projectId, kind: random.pick(['work', 'travel']), startedAt: phone.now() };
  if (!running) {
    await phone.run(clockIn, start);
    saved.shifts.set(start.id, []);
    return;
  }
  const endedAt = new Date(Date.parse(running.startedAt) + (31 + random.below(600)) * 60_000).toISOString();
  const end = { ...running, endedAt, breakMinutes: 30 };
  const switchesJob = random.below(3) === 0;
  await (switchesJob ? phone.runBoth([clockOut, end], [clockIn, start]) : phone.run(clockOut, end));
  if (switchesJob) saved.shifts.set(start.id, []);
  saved.shifts.get(running.id).push({ endedAt, projectId: running.projectId });
}

async function toggleBreak({ phone, random }) {
  const [running] = await phone.rows(timeEntry, { userId: phone.userId, status: 'running' });
  if (running?.breakStartedAt) await phone.run(endBreak, { id: running.id, breakMinutes: random.below(60) });
  else if (running) await phone.run(startBreak, { id: running.id, breakStartedAt: phone.now() });
}

async function enterHours({ phone, random, crew, saved }) {
  const shift = { projectId: null, startedAt: '2027-01-04T06:00:00.000Z', endedAt: '2027-01-04T12:00:00.000Z' };
  const entries = crew
    .slice(random.below(crew.length))
    .map((userId) => ({ ...timeEntry.initial, ...shift, id: phone.newId(), userId }));
  await phone.runAll(enterTime, entries);
  for (const { id } of entries) saved.shifts.set(id, [shift]);
}

const deleteHours = onSome(timeEntry, { status: 'submitted' }, (entry, { phone }) => phone.run(deleteTime, entry));

const restoreHours = onSome(timeDeletion, {}, (deleted, { phone }) => phone.run(restoreTime, deleted));

const addTask = onSome(project, {}, async ({ id }, { phone, random, crew, isOffice }) => {
  const assigneeId = isOffice ? random.pick(crew) : null;
  await phone.create(task, { projectId: id, title: random.word(), assigneeId });
});

const tickTask = onSome(task, {}, ({ id, done }, { phone }) => phone.patch(task, id, { done: !done }));

const addCustomer = ({ phone, random }) => phone.create(customer, { name: random.word(), country: 'DE' });

const addProject = onSome(customer, {}, ({ id }, { phone, random }) =>
  phone.create(project, { customerId: id, title: random.word() }),
);

// Each office device writes a field of its own, so its last word on that field must stand.
const editProject = onSome(project, {}, ({ id }, { phone, random }) =>
  phone.patch(project, id, { [phone.ownField]: random.word() }),
);

const moveProject = onSome(project, {}, async ({ id }, { phone, random }) => {
  const other = random.pick(await phone.rows(customer));
  if (other) await phone.patch(project, id, { customerId: other.id });
});

const reassign = onSome(task, {}, ({ id }, { phone, random, crew }) =>
  phone.patch(task, id, { assigneeId: random.pick([...crew, null]) }),
);

const plan = onSome(project, {}, ({ id }, { phone, random, crew }) =>
  phone.create(assignment, { projectId: id, userId: random.pick(crew), date: '2027-01-11' }),
);

const deleteOne = (turn) => {
  const entity = turn.random.pick([task, assignment, assignment, project, customer]);
  return onSome(entity, {}, ({ id }) => turn.phone.delete(entity, id))(turn);
};

const approve = onSome(timeEntry, { status: 'submitted' }, (entry, { phone }) => phone.run(approveTime, entry));

const draftQuote = onSome(customer, {}, async ({ id }, { phone }) => {
  const documentId = await phone.create(document, { kind: 'quote', customerId: id });
  const line = { sortKey: 'a0', unit: 'H87', quantity: '1', price: MARKER_PRICE, taxCategory: 'S', taxPercent: '19' };
  await phone.create(documentLine, { documentId, ...line });
});

const changeRole = ({ phone, random, crew }) =>
  phone.run(changeMember, { id: crew[0], role: random.pick(['admin', 'worker', 'worker']) });

export const OPENING = [addCustomer, addCustomer, addProject, addProject, addTask, addTask, addTask, draftQuote];
export const CREW_ACTIONS = [punchClock, punchClock, punchClock, toggleBreak, tickTask, addTask];
export const OFFICE_ACTIONS = [
  ...[addCustomer, addProject, addTask, plan, draftQuote],
  ...[editProject, editProject, editProject, moveProject, reassign, reassign, reassign],
  ...[enterHours, deleteHours, restoreHours],
  ...[approve, approve, deleteOne, deleteOne, changeRole],
];
