import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { confirmFile, linkMedia } from '@trades/domain/media/api';
import { PHOTO } from '@trades/domain/media/kinds';
import { photo } from '@trades/domain/media/photo';
import { task } from '@trades/domain/projects/task';
import { changeMember } from '@trades/domain/team/change-member';
import sharp from 'sharp';
import { afterAll, expect, test, vi } from 'vitest';
import {
  beginUpload,
  createAttachment,
  createPhoto,
  pdfOf,
  siteFor,
  tus,
  upload,
} from '../../../../../tests/support/media';
import { picture, sidewaysWithGps } from '../../../../../tests/support/pictures';
import { eventually, skipMinutes, startTestServer } from '../../../../../tests/support/server';
import { addWorker, setUpFirm } from '../../../../../tests/support/server-builders';
import { unfinishedUploads } from './unfinished';

const server = await startTestServer();
afterAll(server.close);
const { address } = server;
const admin = await setUpFirm(server);
const worker = await addWorker(server, admin);
const { projectId } = await siteFor(admin, worker);
const jpeg = await picture().jpeg().toBuffer();

const linkFor = async (who, file, variant = 'full') =>
  (await who.call(linkMedia, { files: [{ ...file, variant }] })).paths[0];
const download = async (path) => Buffer.from(await (await fetch(address + path)).arrayBuffer());

test('a file is stored under its company, and its arrival sends the record to the other devices again', async () => {
  const file = await createPhoto(worker, projectId, jpeg);
  const { cursor } = await admin.pull();
  expect(await linkFor(admin, file)).toBeNull();

  expect(await upload(address, worker, file, jpeg)).toEqual({ state: 'stored' });
  expect(await worker.call(confirmFile, file)).toEqual({ state: 'stored' });
  const { tables } = await admin.pull({ since: cursor });
  expect(tables.map(({ entity, rows }) => [entity, rows.map(([id]) => id)])).toEqual([['photos', [file.rowId]]]);
  expect((await download(await linkFor(admin, file))).equals(jpeg)).toBe(true);
  expect(existsSync(join(server.settings.dataDir, 'company', admin.companyId, file.hash.slice(0, 2), file.hash))).toBe(
    true,
  );
});

test('a position is neither served nor stored', async () => {
  const bytes = await sidewaysWithGps(picture()).jpeg().toBuffer();
  const file = await createPhoto(worker, projectId, bytes);
  await upload(address, worker, file, bytes);
  for (const [variant, height] of [
    ['full', 800],
    ['thumbnail', 480],
  ]) {
    const served = await sharp(await download(await linkFor(worker, file, variant))).metadata();
    expect([served.height, served.exif]).toEqual([height, undefined]);
  }
  await expect(server.files.get(admin.companyId, file.hash)).rejects.toThrow('ENOENT');
});

test('an upload resumes where it stopped, and only for the user who began it', async () => {
  const file = await createPhoto(worker, projectId, jpeg);
  await beginUpload(address, worker, file, jpeg.length, jpeg.subarray(0, 1000));
  const { state, resumePath } = await worker.call(confirmFile, file);
  expect(state).toBe('wanted');
  expect((await tus(address, admin, 'HEAD', resumePath)).status).toBe(403);
  expect((await tus(address, {}, 'HEAD', resumePath)).status).toBe(401);
  expect((await tus(address, worker, 'HEAD', resumePath)).headers.get('upload-offset')).toBe('1000');
  await tus(address, worker, 'PATCH', resumePath, { 'upload-offset': 1000 }, jpeg.subarray(1000));
  expect(await worker.call(confirmFile, file)).toEqual({ state: 'stored' });
});

test('a file that is too large, damaged, cut off or of another type is refused by name, and a good one follows', async () => {
  const file = await createPhoto(worker, projectId, jpeg);
  const tooLarge = await beginUpload(address, worker, file, PHOTO.bytesMax + 1);
  expect(tooLarge.status).toBe(413);
  expect(await tooLarge.json()).toMatchObject({ reason: 'media.tooLarge', details: { megabytesMax: 10 } });
  await expect(upload(address, worker, file, jpeg.subarray(1))).rejects.toThrow('media.damaged');
  for (const [bytes, reason] of [
    [jpeg.subarray(0, 9000), 'media.truncated'],
    [pdfOf(100), 'media.wrongType'],
  ]) {
    const bad = await createPhoto(worker, projectId, bytes);
    await expect(upload(address, worker, bad, bytes)).rejects.toThrow(reason);
    expect(await linkFor(worker, bad)).toBeNull();
  }
  expect(await worker.call(confirmFile, file)).toEqual({ state: 'wanted' });
  expect(await upload(address, worker, file, jpeg)).toEqual({ state: 'stored' });
});

test('knowing a hash opens no file, in another’s record or in one’s own', async () => {
  const plan = pdfOf(3000);
  const secret = await createAttachment(admin, (await siteFor(admin, admin)).projectId, plan);
  await upload(address, admin, secret, plan);
  expect(await linkFor(worker, secret)).toBeNull();
  expect(await linkFor(await setUpFirm(server), secret)).toBeNull();

  const borrowed = await createAttachment(worker, projectId, plan);
  expect(await worker.call(confirmFile, borrowed)).toEqual({ state: 'wanted' });
  expect(await linkFor(worker, borrowed)).toBeNull();
  await expect(linkFor(worker, { ...borrowed, field: 'name' })).rejects.toThrow('input.invalid');
});

test('the file of a deleted record is neither taken nor linked', async () => {
  const file = await createPhoto(worker, projectId, jpeg);
  await upload(address, worker, file, jpeg);
  await worker.push([{ kind: 'delete', entity: photo.name, rowId: file.rowId }]);
  expect(await worker.call(confirmFile, file)).toEqual({ state: 'unwanted' });
  expect((await beginUpload(address, worker, file, jpeg.length)).status).toBe(404);
  expect(await linkFor(worker, file)).toBeNull();
});

test('someone who lost the project and was deactivated still hands in a photo, and gets none', async () => {
  const leaver = await addWorker(server, admin);
  const site = await siteFor(admin, leaver);
  await admin.patch(task, site.taskId, { assigneeId: null });
  await admin.run(changeMember, { id: leaver.userId, active: false });
  const file = await createPhoto(leaver, site.projectId, jpeg);
  await upload(address, leaver, file, jpeg);
  expect(await linkFor(admin, file)).toMatch('/files/photo.jpg');
  await expect(linkFor(leaver, file)).rejects.toThrow('account.deactivated');
});

test('a worker changes only their own photos', async () => {
  const { rowId } = await createPhoto(admin, projectId, jpeg);
  await expect(worker.patch(photo, rowId, { caption: 'Mine' })).rejects.toThrow('access.denied');
  await expect(createPhoto({ ...worker, userId: admin.userId }, projectId, jpeg)).rejects.toThrow('access.denied');
});

test('a link serves a range', async () => {
  const file = await createAttachment(worker, projectId, pdfOf(2000));
  await upload(address, worker, file, pdfOf(2000));
  const url = address + (await linkFor(worker, file));
  const part = await fetch(url, { headers: { range: 'bytes=1-3' } });
  expect([part.status, part.headers.get('content-range'), await part.text()]).toEqual([206, 'bytes 1-3/2000', 'PDF']);
  expect((await fetch(url, { headers: { range: 'bytes=2000-' } })).status).toBe(416);
});

test('an upload that is confirmed several times at once is stored each time', async () => {
  const file = await createPhoto(worker, projectId, jpeg);
  await beginUpload(address, worker, file, jpeg.length, jpeg);
  const answers = await Promise.all(Array.from({ length: 8 }, () => worker.call(confirmFile, file)));
  expect(answers).toEqual(Array(8).fill({ state: 'stored' }));
});

test('an upload that makes room for newer ones while it waits for its check is asked for again', async () => {
  const files = [];
  for (let count = 0; count < 13; count++) files.push(await createPhoto(worker, projectId, jpeg));
  const early = files.splice(0, 3);
  for (const file of early) await beginUpload(address, worker, file, jpeg.length, jpeg);

  const held = [];
  const slowDisk = vi.spyOn(server.files, 'put').mockImplementation(async (...file) => {
    await new Promise((resolve) => held.push(resolve));
    return server.files.put(...file);
  });
  const answers = Promise.all(early.map((file) => worker.call(confirmFile, file)));
  await eventually(() => expect(held).toHaveLength(2));
  for (const file of files) await beginUpload(address, worker, file, jpeg.length);
  slowDisk.mockRestore();
  for (const release of held) release();
  expect((await answers).map(({ state }) => state).sort()).toEqual(['stored', 'stored', 'wanted']);
});

test('a user has ten unfinished uploads at most, and each for a week', async () => {
  const files = [];
  for (let count = 0; count < 12; count++) {
    files.push(await createPhoto(worker, projectId, jpeg));
    await beginUpload(address, worker, files.at(-1), jpeg.length);
  }
  const answers = await Promise.all(files.map((file) => worker.call(confirmFile, file)));
  expect(answers.filter(({ resumePath }) => resumePath)).toHaveLength(10);

  const unfinished = unfinishedUploads(server.settings.dataDir);
  const newest = answers.at(-1).resumePath.split('/').at(-1);
  await unfinished.expire();
  expect(await unfinished.find(newest)).toBeDefined();
  skipMinutes(8 * 24 * 60);
  await unfinished.expire();
  expect(await unfinished.find(newest)).toBeUndefined();
});
