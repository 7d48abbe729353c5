import { existsSync } from 'node:fs';
import { photo } from '@trades/domain/media/photo';
import { report, reportItem, reportRecording } from '@trades/domain/reports/report';
import { afterAll, expect, test } from 'vitest';
import { allSent, DESK, openApp, signIn } from '../support/browser';
import { press, see } from '../support/gestures';
import { hashOf, siteFor } from '../support/media';
import { PHONE_WITH_MICROPHONE, recordedFor } from '../support/microphone';
import { picture } from '../support/pictures';
import { listenTo, rowsWithFiles } from '../support/reports';
import { eventually, startTestServer } from '../support/server';
import { addWorker, setUpFirm } from '../support/server-builders';

const SAMPLES = ['gas-meter.jpg', 'electrician-on-ladder.jpg'].map((name) => `../shared/samples/photos/${name}`);
const hasSamples = SAMPLES.every(existsSync);
const drawn = async (name) => ({ name, mimeType: 'image/jpeg', buffer: await picture().jpeg().toBuffer() });

const server = await startTestServer();
afterAll(server.close);

async function onSite() {
  const admin = await setUpFirm(server);
  const worker = await addWorker(server, admin);
  const { projectId } = await siteFor(admin, worker);
  const phone = await openApp(server, worker, PHONE_WITH_MICROPHONE);
  await phone.goOffline();

  // Chromium writes a new cookie to disk only after half a minute.
  async function killAndRestart() {
    await phone.kill();
    await phone.launch();
    await signIn(server, phone, worker);
  }
  return {
    admin,
    phone,
    killAndRestart,
    projectId,
    recordings: () => rowsWithFiles(server.address, admin, reportRecording, 'audio'),
  };
}

test(`3: a voice report with two ${hasSamples ? 'real' : 'drawn (no samples here)'} photos is saved offline as pending, and then uploaded`, async () => {
  const { admin, phone, projectId, recordings } = await onSite();
  const { page } = phone;
  await press(page, 'Voice report');
  await press(page, 'Start recording');
  await recordedFor(page, 2);
  await press(page, 'Stop recording');

  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose photos')]);
  await chooser.setFiles(hasSamples ? SAMPLES : await Promise.all(['a.jpg', 'b.jpg'].map(drawn)));
  const waitingPhotos = page.getByRole('img', { name: 'Not uploaded yet', exact: true });
  await waitingPhotos.nth(1).waitFor();
  await press(page, 'Submit');
  await see(page, 'To write up');
  await page.getByRole('img', { name: 'Recording not uploaded yet' }).waitFor();
  expect(await admin.rows(report)).toEqual([]);

  await phone.goOnline();
  await allSent(page);
  expect(await page.getByRole('img', { name: /not uploaded yet/i }).count()).toBe(0);
  const [saved] = await admin.rows(report);
  expect(saved).toMatchObject({ projectId, status: 'pending_ai' });
  const uploaded = { reportId: saved.id, bytes: expect.any(Buffer) };
  expect(await rowsWithFiles(server.address, admin, photo, 'file')).toMatchObject([uploaded, uploaded]);
  const sound = listenTo((await recordings())[0].bytes);
  expect(sound.seconds).toBeGreaterThanOrEqual(2);
  expect(sound.peak).toBeGreaterThan(0.01);

  const { page: desk } = await openApp(server, admin, DESK);
  await desk.getByRole('link', { name: /1 report to write up/ }).click();
  await press(desk, 'Play');
  await desk.getByText(/^0:0[1-9] \/ /).waitFor();
  await desk.getByRole('textbox', { name: 'Work done' }).fill('Changed the gas meter.');
  await press(desk, 'Add item');
  await desk.getByRole('textbox', { name: 'Description' }).fill('Gas meter');
  await desk.getByRole('textbox', { name: 'Qty' }).fill('1');
  await press(desk, 'Finish report');
  await eventually(async () =>
    expect(await admin.rows(report)).toMatchObject([{ status: 'final', text: 'Changed the gas meter.' }]),
  );
  expect(await admin.rows(reportItem)).toMatchObject([{ description: 'Gas meter', quantity: '1' }]);
});

test('a browser that is killed during a recording, and again during its upload, keeps what was recorded', async () => {
  const { phone, killAndRestart, recordings } = await onSite();
  await press(phone.page, 'Voice report');
  await press(phone.page, 'Start recording');
  await recordedFor(phone.page, 4);
  await killAndRestart();

  await phone.context.route('**/media/upload', () => {});
  await Promise.all([phone.page.waitForRequest('**/media/upload'), phone.page.goto('/')]);
  await killAndRestart();
  expect(await recordings()).toMatchObject([{ bytes: null }]);

  await phone.page.goto('/');
  await eventually(async () => expect(await recordings()).toMatchObject([{ bytes: expect.any(Buffer) }]));
  await allSent(phone.page);
  const [{ bytes, audio }, ...doubles] = await recordings();
  expect(doubles).toEqual([]);
  expect(hashOf(bytes)).toBe(audio);
  expect(listenTo(bytes).seconds).toBeGreaterThan(2);
});
