import { report, reportRecording } from '@trades/domain/reports/report';
import { afterAll, expect, test } from 'vitest';
import { allSent, openApp } from '../support/browser';
import { press, see } from '../support/gestures';
import { siteFor } from '../support/media';
import { PHONE_WITH_MICROPHONE, recordedFor } from '../support/microphone';
import { eventually, startTestServer } from '../support/server';
import { addWorker, setUpFirm } from '../support/server-builders';

const DENIED = {
  ...PHONE_WITH_MICROPHONE,
  permissions: [],
  args: [...PHONE_WITH_MICROPHONE.args, '--deny-permission-prompts'],
};

const server = await startTestServer();
afterAll(server.close);

test('11: a denied microphone is explained and nothing is recorded, until it is allowed', async () => {
  const admin = await setUpFirm(server);
  const worker = await addWorker(server, admin);
  const { projectId } = await siteFor(admin, worker);
  const { page, context } = await openApp(server, worker, DENIED, `/projects/${projectId}?tab=reports`);

  await press(page, 'Voice report');
  await see(page, 'The microphone is not allowed');
  await see(page, /site settings.*set Microphone to Allow/);
  expect(await page.getByRole('button', { name: 'Start recording' }).count()).toBe(0);
  await press(page.getByRole('dialog'), 'Close');
  await allSent(page);
  expect(await admin.rows(report)).toEqual([]);

  await press(page, 'Write a report');
  await press(page, 'Record');
  await see(page, 'The microphone is not allowed');
  await context.grantPermissions(['microphone']);
  await press(page, 'Try again');
  await recordedFor(page, 1);
  // Leaving the screen keeps what was said.
  await page.goBack();
  await eventually(async () => expect((await admin.rows(reportRecording))[0].durationMs).toBeGreaterThanOrEqual(1000));
});
