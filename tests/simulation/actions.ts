import { customer } from '@trades/domain/customers/customer';
import { document } from '@trades/domain/invoicing/document';
import { documentLine } from '@trades/domain/invoicing/line';
import { assignment } from '@trades/domain/planning/assignment';
import { project } from '@trades/domain/projects/project';
import { task } from '@trades/domain/projects/task';
import { changeMember } from '@trades/domain/team/change-member';
import { clockIn, clockOut } from '@trades/domain/time/clock';
import { approveTime } from '@trades/domain/time/decide';
import { timeEntry } from '@trades/domain/time/time-entry';

export const MARKER_PRICE = '543.21';

// Each action does what a person could on that phone, and notes in `saved` what they were shown as saved.
const onSome = (entity, where, act) => async (turn) => {
  const row = turn.random.pick(await turn.phone.rows(entity, where));
  if (row) await act(row, turn);
};

async function punchClock({ phone, random, saved }) {
  const [running] = await phone.rows(timeEntry, { userId: phone.userId, status: 'running' });
  if (!running) {
    const start = { id: phone.newId(), projectId: random.pick(await phone.rows(project))?.id ?? null };
    await phone.run(clockIn, { ...start, startedAt: phone.now() });
    saved.shifts.set(start.id, []);
    return;
  }
  const endedAt = new Date(Date.parse(running.startedAt) + (31 + random.below(600)) * 60_000).toISOString();
  await phone.run(clockOut, { ...running, endedAt, breakMinutes: 30 });
  saved.shifts.get(running.id).push({ endedAt, projectId: running.projectId });
}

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
export const CREW_ACTIONS = [punchClock, punchClock, punchClock, tickTask, addTask];
export const OFFICE_ACTIONS = [
  ...[addCustomer, addProject, addTask, plan, draftQuote],
  ...[editProject, editProject, editProject, moveProject, reassign, reassign, reassign],
  ...[approve, approve, deleteOne, deleteOne, changeRole],
];
