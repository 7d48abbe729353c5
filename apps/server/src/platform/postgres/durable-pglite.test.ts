import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { openDurablePglite } from './durable-pglite';

const dataDir = fs.mkdtempSync(join(tmpdir(), 'trades-pglite-'));
const folder = join(dataDir, 'postgres');
fs.mkdirSync(`${folder}.new`);
fs.writeFileSync(`${folder}.new/PG_VERSION`, '18');

const stop = vi.fn();
const pglite = await openDurablePglite(folder, stop);
await pglite.exec('create table notes (text text)');
afterAll(async () => {
  await pglite.close();
  fs.rmSync(dataDir, { recursive: true });
});

async function filesFlushedBy(statement) {
  const inodes = new Set();
  const spy = vi.spyOn(fs, 'fsyncSync').mockImplementation((descriptor) => inodes.add(fs.fstatSync(descriptor).ino));
  await pglite.exec(statement);
  spy.mockRestore();
  return fs.readdirSync(folder, { recursive: true }).filter((name) => inodes.has(fs.statSync(join(folder, name)).ino));
}

test('what a killed first start left behind is replaced', () => {
  expect(fs.readdirSync(dataDir)).toEqual(['postgres']);
});

test('a commit flushes the write-ahead log before it returns', async () => {
  expect(await filesFlushedBy(`insert into notes values ('kept')`)).toEqual([expect.stringMatching(/^pg_wal.\w{24}$/)]);
});

test('a checkpoint flushes tables and folders', async () => {
  const { rows } = await pglite.query(`select pg_relation_filepath('notes') as path`);
  expect(await filesFlushedBy('checkpoint')).toEqual(expect.arrayContaining([rows[0].path, 'pg_xact']));
});

test('a flush that fails stops the database', async () => {
  const failure = new Error('EIO');
  vi.spyOn(fs, 'fsyncSync').mockImplementationOnce(() => {
    throw failure;
  });
  await pglite.exec(`insert into notes values ('unsure')`);
  expect(stop).toHaveBeenCalledExactlyOnceWith(failure);
});
