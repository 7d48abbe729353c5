import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { cp, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { logOut } from '@trades/domain/accounts/api';
import { linkMedia } from '@trades/domain/media/api';
import { attachment } from '@trades/domain/media/attachment';
import { photo } from '@trades/domain/media/photo';
import { task } from '@trades/domain/projects/task';
import sharp from 'sharp';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { allSent, DESK, openApp, PHONE, signIn } from '../support/browser';
import { see } from '../support/gestures';
import { createAttachment, createPhoto, hashOf, pdfOf, siteFor, upload } from '../support/media';
import { picture, sidewaysWithGps } from '../support/pictures';
import { createTestStorage } from '../support/postgres';
import { eventually, startTestServer } from '../support/server';
import { addWorker, setUpFirm } from '../support/server-builders';

const SAMPLES = '../shared/samples/photos';
const hasSamples = existsSync(SAMPLES);

const server = await startTestServer();
afterAll(server.close);

async function newSite(on = server) {
  const admin = await setUpFirm(on);
  const worker = await addWorker(on, admin);
  const site = await siteFor(admin, worker);
  return { admin, worker, ...site, tab: (name) => `/projects/${site.projectId}?tab=${name}` };
}

const press = (page, name) => page.getByRole('button', { name, exact: true }).last().click();

async function choose(page, button, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles(files);
}

async function filesOnServer(admin, entity, { address } = server) {
  const rows = (await admin.rows(entity)).sort((a, b) => (a.id < b.id ? -1 : 1));
  const files = rows.map(({ id, file }) => ({
    entity: entity.name,
    rowId: id,
    field: 'file',
    hash: file,
    variant: 'full',
  }));
  const download = async (path) => path && Buffer.from(await (await fetch(address + path)).arrayBuffer());
  const contents = await Promise.all((await admin.call(linkMedia, { files })).paths.map(download));
  return rows.map((row, index) => ({ ...row, bytes: contents[index] }));
}

const filesOnDevice = (page) =>
  page.evaluate(async () => {
    const result = (request) =>
      new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
    const known = (await indexedDB.databases()).find(({ name }) => /^media\/[\da-f-]+$/.test(name));
    if (!known) return 0;
    const database = await result(indexedDB.open(known.name));
    return result(database.transaction('blobs').objectStore('blobs').count()).finally(() => database.close());
  });

async function originals() {
  const gradient =
    '<linearGradient id="g" y2="1"><stop stop-color="navy"/><stop offset="1" stop-color="gold"/></linearGradient>';
  const drawn = (width, height) =>
    sidewaysWithGps(
      sharp(
        Buffer.from(
          `<svg width="${width}" height="${height}">${gradient}<rect width="100%" height="100%" fill="url(#g)"/></svg>`,
        ),
      ),
    )
      .jpeg()
      .toBuffer();
  const names = hasSamples ? readdirSync(SAMPLES, { recursive: true }).filter((name) => name.endsWith('.jpg')) : [];
  const usual = hasSamples ? names.map((name) => readFileSync(join(SAMPLES, name))) : [await drawn(800, 600)];
  return [await drawn(4000, 3000), ...Array.from({ length: 49 }, (_, index) => usual[index % usual.length])];
}

test(`50 photos queued offline outlive a killed browser, and arrive once, upright and without tags (${hasSamples ? 'real photos' : 'drawn ones: the samples are absent'})`, {
  timeout: 400_000,
}, async () => {
  const { admin, worker, tab } = await newSite();
  const given = await originals();
  const browser = await openApp(server, worker, PHONE, tab('photos'));
  await browser.goOffline();
  await choose(
    browser.page,
    'Choose photos',
    given.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
  await see(browser.page, /^Adding/);
  await browser.page.getByText('Take photo').waitFor({ timeout: 180_000 });
  await browser.kill();

  const page = await browser.launch();
  await signIn(server, browser, worker);
  await page.goto(tab('photos'));
  await page.getByText('All sent').waitFor({ timeout: 180_000 });
  const arrived = await filesOnServer(admin, photo);
  expect(arrived).toHaveLength(50);
  expect(arrived[0]).toMatchObject({ width: 1536, height: 2048 });
  const glance = (bytes) =>
    sharp(bytes, { autoOrient: true }).resize(4, 4, { fit: 'fill' }).greyscale().raw().toBuffer();
  for (const [index, { bytes, file, width, height }] of arrived.entries()) {
    const stored = await sharp(bytes).metadata();
    // The same hash, so it was the device that removed the tags.
    expect([hashOf(bytes), stored.width, stored.height, stored.exif]).toEqual([file, width, height, undefined]);
    const [seen, meant] = await Promise.all([bytes, given[index]].map(glance));
    expect(Math.max(...[...seen].map((grey, at) => Math.abs(grey - meant[at])))).toBeLessThan(12);
  }
});

test('a photo is dated by its camera, and without such a date by its file', async () => {
  const { admin, tab } = await newSite();
  const dated = picture(64, 48).withExif({ IFD2: { DateTimeOriginal: '2024:07:15 09:30:00' } });
  const paths = [];
  for (const [name, image] of Object.entries({
    'dated.jpg': dated,
    'bare.jpg': picture(64, 48),
    'bare.png': picture(64, 48),
  })) {
    const path = join(server.settings.dataDir, name);
    await image.toFile(path);
    await utimes(path, new Date(), new Date('2025-02-03T12:00Z'));
    paths.push(path);
  }
  const { page } = await openApp(server, admin, { ...DESK, timezoneId: 'Europe/Berlin' }, tab('photos'));
  await choose(page, 'Add photos', paths);
  await eventually(async () => expect(await admin.rows(photo)).toHaveLength(3));
  expect((await filesOnServer(admin, photo)).map(({ takenAt }) => takenAt.slice(0, 16))).toEqual([
    '2024-07-15T07:30',
    '2025-02-03T12:00',
    '2025-02-03T12:00',
  ]);
});

test('a server that is restored from a backup gets the files again that it has lost', async () => {
  const [live, backup] = [await createTestStorage(), await createTestStorage()];
  let running = await startTestServer(live.env);
  onTestFinished(() => running.close().finally(live.remove).finally(backup.remove));
  const PORT = String(running.settings.port);
  const { admin, worker, tab } = await newSite(running);
  const { page, context } = await openApp(running, worker, PHONE, tab('plans'));
  const plans = [pdfOf(8000), pdfOf(9000)];
  const attach = (buffer) => choose(page, 'Attach files', { name: 'Plan.pdf', mimeType: 'application/pdf', buffer });
  async function bothArriveAt({ env }) {
    running = await startTestServer({ ...env, PORT });
    await page.reload();
    await eventually(async () =>
      expect((await filesOnServer(admin, attachment, running)).map(({ bytes }) => bytes)).toEqual(plans),
    );
    await allSent(page);
  }

  // The backup has the first one's record without its file, and nothing of the second.
  await context.route('**/media/upload', (route) => route.abort());
  await Promise.all([page.waitForRequest('**/media/upload'), attach(plans[0])]);
  await running.close();
  backup.remove();
  await cp(live.env.DATA_DIR, backup.env.DATA_DIR, { recursive: true });
  await attach(plans[1]);
  await page.getByText('Plan.pdf').nth(1).waitFor();
  await context.unrouteAll();
  await bothArriveAt(live);

  await running.close();
  await bothArriveAt(backup);
});

test('an upload that a kill interrupted goes on from where it was', async () => {
  const { admin, worker, tab } = await newSite();
  const plan = pdfOf(3_500_000);
  const browser = await openApp(server, worker, PHONE, tab('plans'));
  const offsetOf = (request) => request.headers()['upload-offset'];
  await browser.context.route(
    '**/media/upload/*',
    (route) => offsetOf(route.request()) === '2000000' || route.continue(),
  );
  const stalled = browser.page.waitForRequest((request) => offsetOf(request) === '2000000');
  await choose(browser.page, 'Attach files', { name: 'Ground floor.pdf', mimeType: 'application/pdf', buffer: plan });
  await stalled;
  expect(await browser.page.getByRole('progressbar', { name: 'Uploading' }).getAttribute('aria-valuenow')).toBe('57');
  await browser.kill();

  const page = await browser.launch();
  await signIn(server, browser, worker);
  const offsets = [];
  page.on('request', (request) => request.method() === 'PATCH' && offsets.push(offsetOf(request)));
  await page.goto(tab('plans'));
  await allSent(page);
  expect(offsets).toEqual(['2000000', '3000000']);
  expect((await filesOnServer(admin, attachment)).map(({ bytes }) => hashOf(bytes))).toEqual([hashOf(plan)]);
});

test('signing out warns of an unsent file and keeps it, and otherwise leaves no file behind', async () => {
  const { admin, worker, tab } = await newSite();
  const browser = await openApp(server, worker, PHONE, tab('plans'));
  const { page, context } = browser;
  await context.route('**/media/upload', (route) => route.abort());
  const failed = page.waitForRequest('**/media/upload');
  await choose(page, 'Attach files', { name: 'Roof.pdf', mimeType: 'application/pdf', buffer: pdfOf(9000) });
  await failed;
  await page.goto('/more');
  await press(page, 'Sign out');
  await Promise.all([page.waitForResponse(logOut.path), press(page, 'Sign out anyway')]);

  await context.unrouteAll();
  await signIn(server, browser, worker);
  await page.goto('/more');
  await allSent(page);
  expect((await filesOnServer(admin, attachment))[0].bytes).toHaveLength(9000);
  expect(await filesOnDevice(page)).toBe(1);
  await press(page, 'Sign out');
  // By name alone: opening a database that is being deleted would make it anew.
  await eventually(async () =>
    expect(JSON.stringify(await page.evaluate(() => indexedDB.databases()))).not.toContain('media/'),
  );
});

test('a file that is too large, cut off or no PDF is refused in words, and holds up nothing', async () => {
  const { admin, tab } = await newSite();
  const contents = {
    'Huge.pdf': pdfOf(50_000_001),
    'Cut.pdf': pdfOf(9000).subarray(0, 5000),
    'Page.pdf': '<html>Please sign in</html>',
    'Good.pdf': pdfOf(9000),
  };
  const pathOf = (name) => join(server.settings.dataDir, name);
  for (const [name, bytes] of Object.entries(contents)) await writeFile(pathOf(name), bytes);
  const { page } = await openApp(server, admin, DESK, tab('plans'));
  await choose(page, 'Attach files', Object.keys(contents).map(pathOf));
  await see(page, 'Huge.pdf was not added. The file is too large. The limit is 50 MB.');

  await page.getByRole('link', { name: '2 need attention' }).click();
  await eventually(async () => expect((await filesOnServer(admin, attachment)).at(-1).bytes).toHaveLength(9000));
  for (const reason of ['The file is incomplete', 'not one of these formats: PDF, JPG, PNG, WEBP']) {
    await press(page.getByRole('group').filter({ hasText: reason }), 'Discard');
    await press(page.getByRole('dialog'), 'Discard');
  }
  await allSent(page);
  expect(await admin.rows(attachment)).toMatchObject([{ name: 'Good.pdf' }]);
});

test('the office sees a photo arrive, captions it, draws on it, and takes a deletion back', async () => {
  const { admin, worker, projectId, tab } = await newSite();
  const jpeg = await picture().jpeg().toBuffer();
  const file = await createPhoto(worker, projectId, jpeg);
  await createPhoto(worker, projectId, await picture().jpeg().toBuffer());
  const { page } = await openApp(server, admin, DESK, tab('photos'));
  await page.getByText('Not received yet').nth(1).waitFor();
  await upload(server.address, worker, file, jpeg);
  await page.getByTestId('thumbnail').waitFor();

  await page
    .getByRole('button', { name: /^Photo of/ })
    .first()
    .click();
  await page.getByRole('dialog', { name: '1 of 2' }).waitFor();
  await page.keyboard.press('ArrowRight');
  await page.getByRole('dialog', { name: '2 of 2' }).waitFor();
  await press(page, 'Caption');
  await page.getByRole('textbox', { name: 'Caption' }).fill('Bare wire');
  await page.keyboard.press('Enter');
  await press(page, 'Draw');
  const canvas = page.getByRole('img', { name: 'Draw on the photo' });
  await canvas.dragTo(canvas, { targetPosition: { x: 10, y: 10 }, steps: 5 });
  await press(page, 'Done');
  await press(page, 'More actions');
  await page.getByRole('menuitem', { name: 'Delete' }).click();
  await see(page, 'Photo deleted');
  await press(page, 'Undo');
  await page.getByRole('dialog', { name: '1 of 2' }).waitFor();
  await page.keyboard.press('Escape');

  await allSent(page);
  const [{ caption, authorId, strokes, bytes }] = (await filesOnServer(admin, photo)).filter(
    ({ id }) => id === file.rowId,
  );
  expect([caption, authorId, hashOf(bytes), strokes.length]).toEqual(['Bare wire', worker.userId, file.hash, 1]);
  expect(strokes[0].points[0]).toEqual([expect.closeTo(400, -1), expect.closeTo(300, -1)]);
  expect(Math.max(...strokes[0].points.at(-1))).toBeLessThan(20);
});

test('plans and the photos that were seen work offline, and leave the phone with the project', async () => {
  const { admin, worker, projectId, taskId, tab } = await newSite();
  const [jpeg, png] = await Promise.all([picture().jpeg().toBuffer(), picture(64, 48).png().toBuffer()]);
  await upload(server.address, admin, await createPhoto(admin, projectId, jpeg), jpeg);
  await upload(server.address, admin, await createAttachment(admin, projectId, png, 'Cellar.png'), png);
  const { page, goOffline, goOnline } = await openApp(server, worker, PHONE, tab('photos'));
  await eventually(async () => expect(await filesOnDevice(page)).toBe(2));

  await goOffline();
  await page.reload();
  await page.getByTestId('thumbnail').waitFor();
  await page.getByRole('tab', { name: 'Plans' }).click();
  const [viewer] = await Promise.all([page.waitForEvent('popup'), page.getByText('Cellar.png').click()]);
  await eventually(async () => expect(await viewer.title()).toContain('64×48'));
  await viewer.close();

  await admin.patch(task, taskId, { assigneeId: null });
  await goOnline();
  await eventually(async () => expect(await filesOnDevice(page)).toBe(0));
});
