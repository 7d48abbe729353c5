import { task } from '@trades/domain/projects/task';
import { timeEntry } from '@trades/domain/time/time-entry';
import pg from 'pg';
import { test as base, expect, onTestFinished, vi } from 'vitest';
import { openFirm, sync, test, workShift } from './firm';

/** A worker's phone that has yet to pull six new tasks, and then a change to one that it holds. */
async function pagesBehind() {
  const firm = await openFirm({ pageRowsMax: 2 });
  const { office, projectId, taskId } = firm;
  for (const title of 'abcdef') await office.create(task, { projectId, title });
  await sync(office);
  await office.patch(task, taskId, { title: 'Switches' });
  await sync(office);
  return firm;
}

base('a page that cannot be stored is fetched again, although the next was already under way', async () => {
  const { worker } = await pagesBehind();
  worker.network = vi.fn((deliver) => deliver());
  vi.spyOn(worker.store, 'write').mockRejectedValueOnce(new Error('The disk is full'));
  expect(await worker.sync()).toBe('storageFailed');
  expect(worker.network).toHaveBeenCalledTimes(2);

  expect(await worker.sync()).toBe('online');
  expect(await worker.rows(task)).toHaveLength(7);
});

base('work done during a long pull is pushed before its end, and no older page covers it', async () => {
  const { worker, taskId } = await pagesBehind();
  const verbs = [];
  worker.network = async (deliver, { verb }) => {
    if (verbs.push(verb) === 3) await worker.patch(task, taskId, { done: true });
    return deliver();
  };
  await sync(worker);

  expect(verbs).toEqual(['pull', 'pull', 'pull', 'push', 'pull']);
  expect(await worker.row(task, taskId)).toMatchObject({ title: 'Switches', done: true });
});

test('a push of many shifts needs no more queries than a push of one', async ({ world, worker, projectId }) => {
  const queries = vi.spyOn(pg.Client.prototype, 'query');
  onTestFinished(() => queries.mockRestore());
  async function queriesFor(shiftCount) {
    for (let shift = 0; shift < shiftCount; shift++) await workShift(world, worker, projectId);
    queries.mockClear();
    await sync(worker);
    return queries.mock.calls.length;
  }

  const forOne = await queriesFor(1);
  expect(forOne).toBeGreaterThan(0);
  expect(await queriesFor(20)).toBe(forOne);
  expect(await world.rows(timeEntry, { status: 'submitted' })).toHaveLength(21);
});
