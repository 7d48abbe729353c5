import { randomUUID } from 'node:crypto';
import { endBreak, startBreak } from '@trades/domain/time/breaks';
import { clockIn, clockOut } from '@trades/domain/time/clock';
import { timeCorrection } from '@trades/domain/time/correction';
import { approveTime } from '@trades/domain/time/decide';
import { deleteTime, restoreTime, timeDeletion } from '@trades/domain/time/deletion';
import { enterTime } from '@trades/domain/time/enter';
import { timeEntry } from '@trades/domain/time/time-entry';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../../../tests/support/server';
import { addWorker, setUpFirm } from '../../../../../tests/support/server-builders';

const server = await startTestServer();
afterAll(server.close);

async function clockedShift() {
  const admin = await setUpFirm(server);
  const worker = await addWorker(server, admin);
  const times = { startedAt: '2023-03-02T06:00:00.000Z', endedAt: '2023-03-02T14:00:00.000Z', breakMinutes: 30 };
  const shift = { id: randomUUID(), projectId: null, note: '', ...times };
  await worker.run(clockOut, shift);
  return { admin, worker, shift };
}

async function approvedShift() {
  const firm = await clockedShift();
  await firm.admin.run(approveTime, firm.shift);
  return firm;
}

test('a worker’s edit of approved hours reaches the office once, as a correction, and changes nothing', async () => {
  const { admin, worker, shift } = await approvedShift();
  const edit = {
    id: randomUUID(),
    kind: 'patch',
    entity: timeEntry.name,
    rowId: shift.id,
    values: { breakMinutes: 15 },
    seenSeq: 0,
  };
  await worker.push([edit]);
  expect((await worker.push([edit])).results).toMatchObject([{ refusal: { reason: 'time.alreadyApproved' } }]);
  expect(await admin.rows(timeCorrection)).toMatchObject([
    { ...shift, id: edit.id, entryId: shift.id, breakMinutes: 15 },
  ]);
  expect(await admin.rows(timeEntry)).toMatchObject([{ ...shift, status: 'approved' }]);
});

test('a late clock-out from a second phone becomes a correction too', async () => {
  const { admin, worker, shift } = await approvedShift();
  const endedAt = '2023-03-02T15:00:00.000Z';
  await expect(worker.run(clockOut, { ...shift, endedAt })).rejects.toThrow('time.alreadyApproved');
  expect(await admin.rows(timeCorrection)).toMatchObject([{ entryId: shift.id, endedAt, status: 'open' }]);
});

test('neither a colleague’s nor an admin’s refused edit makes a correction', async () => {
  const { admin, shift } = await approvedShift();
  for (const who of [admin, await addWorker(server, admin)]) {
    await expect(who.patch(timeEntry, shift.id, { breakMinutes: 0 })).rejects.toThrow('rejected');
    await expect(who.run(clockOut, shift)).rejects.toThrow('rejected');
  }
  expect(await admin.rows(timeCorrection)).toEqual([]);
});

test('a colleague can neither delete, see, restore, pause nor enter someone’s hours', async () => {
  const { admin, worker, shift } = await clockedShift();
  const colleague = await addWorker(server, admin);
  const input = { ...shift, kind: 'work', userId: worker.userId, breakStartedAt: shift.endedAt };
  const denied = (command) => expect(colleague.run(command, input)).rejects.toThrow(/access.denied|record.missing/);
  for (const command of [deleteTime, startBreak, endBreak, enterTime]) await denied(command);
  await worker.run(deleteTime, shift);
  for (const command of [restoreTime, clockOut]) await denied(command);
  expect(await colleague.rows(timeDeletion)).toEqual([]);
  expect(await worker.rows(timeDeletion)).toHaveLength(1);
});

test('approved hours cannot be deleted', async () => {
  const { admin, shift } = await approvedShift();
  await expect(admin.run(deleteTime, shift)).rejects.toThrow('time.alreadyApproved');
});

test('hours of over two years ago keep who changed what, through deleting and restoring', async () => {
  const { admin, worker, shift } = await clockedShift();
  await admin.patch(timeEntry, shift.id, { kind: 'travel' });
  await expect(admin.run(approveTime, shift)).rejects.toThrow('time.changedMeanwhile');
  const [before] = await admin.rows(timeEntry);
  await worker.run(deleteTime, shift);
  expect(await admin.rows(timeEntry)).toEqual([]);
  expect(await admin.rows(timeDeletion)).toMatchObject([
    { ...shift, kind: 'travel', removedBy: worker.userId, revisions: [{ kind: 'work', changedBy: admin.userId }] },
  ]);
  await admin.run(restoreTime, shift);
  expect(await admin.rows(timeEntry)).toEqual([{ ...before, seq: expect.anything() }]);
  expect(await admin.rows(timeDeletion)).toEqual([]);
});

test('a clock-out brings back a running entry that the office deleted, and a late break is not lost silently', async () => {
  const { admin, worker, shift: earlier } = await clockedShift();
  const shift = { ...earlier, id: randomUUID() };
  await worker.run(clockIn, shift);
  await admin.run(deleteTime, shift);
  await worker.run(clockOut, shift);
  await worker.run(startBreak, { id: shift.id, breakStartedAt: shift.endedAt });
  await expect(worker.run(endBreak, { id: shift.id, breakMinutes: 45 })).rejects.toThrow('time.alreadyEnded');
  expect(await admin.rows(timeDeletion)).toEqual([]);
  expect(await admin.rows(timeEntry)).toContainEqual(expect.objectContaining({ ...shift, breakStartedAt: null }));
});
