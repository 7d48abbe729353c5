import { clockIn } from '@trades/domain/time/clock';
import { approveTime } from '@trades/domain/time/decide';
import { timeEntry } from '@trades/domain/time/time-entry';
import { expect, vi } from 'vitest';
import { sync, test, workShift } from './firm';

const statuses = async (holder) => (await holder.rows(timeEntry)).map(({ status }) => status);

test('several commands take one read and one write, and the server judges each by itself', async (firm) => {
  const { world, office, worker, projectId } = firm;
  for (let shift = 0; shift < 3; shift++) await workShift(world, worker, projectId);
  await sync(worker, office);
  const entries = await office.rows(timeEntry);
  const calls = [vi.spyOn(office.store, 'select'), vi.spyOn(office.store, 'write')];
  await office.runAll(approveTime, entries);
  for (const call of calls) expect(call).toHaveBeenCalledOnce();
  await office.restart();
  expect(await statuses(office)).toEqual(['approved', 'approved', 'approved']);

  await worker.patch(timeEntry, entries[1].id, { breakMinutes: 0 });
  await sync(worker, office);
  expect(await statuses(world)).toEqual(['approved', 'submitted', 'approved']);
  expect(await statuses(office)).toEqual(['approved', 'submitted', 'approved']);
  expect(office.refusals()).toEqual(['time.changedMeanwhile']);
});

test('each of several commands sees those before it, and one refusal on the device stores none', async ({ worker }) => {
  const start = () => ({ id: worker.newId(), projectId: null, startedAt: worker.now() });
  await expect(worker.runAll(clockIn, [start(), start()])).rejects.toThrow('time.alreadyRunning');
  expect(await worker.rows(timeEntry)).toEqual([]);
  expect(worker.getState().outbox).toEqual([]);
});
