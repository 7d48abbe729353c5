import { randomUUID } from 'node:crypto';
import { clockOut } from '@trades/domain/time/clock';
import { timeCorrection } from '@trades/domain/time/correction';
import { approveTime } from '@trades/domain/time/decide';
import { timeEntry } from '@trades/domain/time/time-entry';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../../../tests/support/server';
import { addWorker, setUpFirm } from '../../../../../tests/support/server-builders';

const server = await startTestServer();
afterAll(server.close);

async function approvedShift() {
  const admin = await setUpFirm(server);
  const worker = await addWorker(server, admin);
  const times = { startedAt: '2026-03-02T06:00:00.000Z', endedAt: '2026-03-02T14:00:00.000Z', breakMinutes: 30 };
  const shift = { id: randomUUID(), projectId: null, note: '', ...times };
  await worker.run(clockOut, shift);
  await admin.run(approveTime, shift);
  return { admin, worker, shift };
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
  const endedAt = '2026-03-02T15:00:00.000Z';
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
