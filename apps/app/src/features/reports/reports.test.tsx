import { execFileSync } from 'node:child_process';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { photo } from '@trades/domain/media/photo';
import { task } from '@trades/domain/projects/task';
import { report, reportRecording } from '@trades/domain/reports/report';
import { signature } from '@trades/domain/signatures/signature';
import { Linking, NativeModules } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { siteFor } from '../../../../../tests/support/media';
import { allSent, newFirm, openApp, setOnline } from '../../../../../tests/support/phone';
import { microphone } from '../../../../../tests/support/phone-audio';
import { fill, pressTopmost } from '../../../../../tests/support/phone-gestures';
import { listenTo, rowsWithFiles, writeReport } from '../../../../../tests/support/reports';
import { develop } from '../../platform/camera/develop';

// In a process of its own, since sharp cannot load under Jest.
const [JPEG, PNG] = ['jpeg', 'png'].map((format) => {
  const image = `require('sharp')({ create: { width: 40, height: 30, channels: 3, background: 'navy' } }).${format}()`;
  return execFileSync(process.execPath, ['-e', `${image}.pipe(process.stdout)`]).toString('base64');
});

jest.mock('../../platform/camera/pick', () => ({ takePhoto: async () => [{}] }));
jest.mock('../../platform/camera/develop', () => ({ develop: jest.fn() }));
NativeModules.RNSVGSvgViewModule.toDataURL = (_view, _options, done) => done(PNG);
// The recorder's library chatters.
jest.spyOn(console, 'debug').mockImplementation(() => {});

async function newSite(granted = true) {
  microphone.granted = granted;
  const { admin, worker, url } = await newFirm();
  const onServer = (entity, field) => rowsWithFiles(url, admin, entity, field, nodeFetch);
  return { admin, worker, onServer, ...(await siteFor(admin, worker)) };
}

async function speak(seconds) {
  await screen.findByText('Stop recording');
  await act(async () => microphone.hear(seconds));
}

test('offline, a call and the five minutes each end a recording and keep it, and the report is uploaded later', async () => {
  const { admin, worker, onServer } = await newSite();
  await openApp(worker);
  await setOnline(false);
  await pressTopmost('Voice report');
  await pressTopmost('Start recording');
  await speak(3);
  expect(screen.getByLabelText('Sound level')).toHaveAccessibilityValue({ now: 84 });
  microphone.ring();
  await screen.findByText('0:00 / 0:03');

  await pressTopmost('Record');
  await speak(302);
  await screen.findByText('0:00 / 5:00');

  develop.mockResolvedValue({ full: { base64: JPEG, type: 'image/jpeg', width: 40, height: 30 } });
  for (const count of [1, 2]) {
    await pressTopmost('Take photo');
    await waitFor(() => expect(screen.getAllByLabelText('Not uploaded yet').length).toBe(count));
  }
  await pressTopmost('Submit');
  await screen.findByText('To write up');

  await setOnline(true);
  await allSent();
  expect(await admin.rows(report)).toMatchObject([{ status: 'pending_ai' }]);
  expect((await onServer(photo, 'file')).map(({ bytes }) => bytes.toString('base64'))).toEqual([JPEG, JPEG]);
  const [short, long] = await onServer(reportRecording, 'audio');
  expect(listenTo(short.bytes)).toEqual({ seconds: 3, peak: expect.closeTo(0.5) });
  expect(long.bytes.length).toBe(44 + 300 * 32_000);
});

test('a recording reaches the server although its author loses the project while speaking', async () => {
  const { admin, worker, projectId, taskId, onServer } = await newSite();
  const head = { projectId, authorId: worker.userId, date: '2025-02-28', recordedAt: '2025-02-28T15:00:00.000Z' };
  const reportId = await worker.create(report, head);
  await openApp(worker, `/reports/${reportId}`);
  await pressTopmost('Record');
  await speak(2);
  await admin.patch(task, taskId, { assigneeId: admin.userId });
  await setOnline(true);
  await screen.findByText('Recording saved');

  await waitFor(async () => expect((await onServer(reportRecording, 'audio'))[0].bytes).toBeTruthy());
  const [{ bytes, ...row }] = await onServer(reportRecording, 'audio');
  expect([row.reportId, listenTo(bytes).seconds]).toEqual([reportId, 2]);

  const orphan = { reportId: taskId, projectId, authorId: admin.userId, audio: row.audio, durationMs: 1 };
  await expect(admin.create(reportRecording, orphan)).rejects.toMatchObject({ reason: 'record.missing' });
});

test('the customer signs a final report offline and in their own language, and image and name show on it', async () => {
  const { worker, projectId, onServer } = await newSite();
  await openApp(worker, `/reports/${(await writeReport(worker, projectId)).id}`);
  await setOnline(false);
  await pressTopmost('Have it signed');
  await screen.findByRole('button', { name: 'Schließen' });
  for (const text of ['Ausgeführte Arbeiten', /^Ich bestätige/]) expect(screen.getByText(text)).toBeOnTheScreen();
  await fill({ 'Ihr Name': 'Anna Seidl' });
  await pressTopmost('Weiter zur Unterschrift');
  fireEvent(await screen.findByTestId('fitted'), 'layout', { nativeEvent: { layout: { width: 360, height: 500 } } });
  await pressTopmost('Unterschreiben');
  await screen.findByText('Bitte unterschreiben Sie zuerst im weißen Feld.');

  await act(async () =>
    fireGestureHandler(
      getByGestureTestId('ink'),
      [20, 90, 160, 230].map((x) => ({ x, y: x / 2 })),
    ),
  );
  await pressTopmost('Unterschreiben');
  await screen.findByLabelText('Signature of Anna Seidl');
  expect(screen.getByText('Anna Seidl')).toBeOnTheScreen();

  await setOnline(true);
  await allSent();
  const [{ signerName, bytes }] = await onServer(signature, 'image');
  expect([signerName, bytes.toString('base64')]).toEqual(['Anna Seidl', PNG]);
});

test('a denied microphone gives an explanation and a link to the settings, and no recording', async () => {
  const { worker } = await newSite(false);
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openApp(worker);
  await pressTopmost('Voice report');
  await screen.findByText('The microphone is not allowed');
  await pressTopmost('Open settings');
  expect(openSettings).toHaveBeenCalled();
  expect(screen.queryByText('Start recording')).toBeNull();
  expect(microphone.status.isRecording).toBe(false);
});
