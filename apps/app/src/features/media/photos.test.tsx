import { execFileSync } from 'node:child_process';
import { readdirSync, renameSync } from 'node:fs';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { confirmFile } from '@trades/domain/media/api';
import { photo } from '@trades/domain/media/photo';
import { changeMember } from '@trades/domain/team/change-member';
import { ImageManipulator } from 'expo-image-manipulator';
import * as picker from 'expo-image-picker';
import { Linking } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createPhoto, siteFor } from '../../../../../tests/support/media';
import { allSent, newFirm, openApp, setOnline, startApp } from '../../../../../tests/support/phone';
import { Directory, Paths, pathOf, root } from '../../../../../tests/support/phone-files';
import { pressTopmost } from '../../../../../tests/support/phone-gestures';

jest.mock('expo-image-manipulator', () => ({ ImageManipulator: {}, SaveFormat: { JPEG: 'jpeg' } }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const uri = `file://${root}/shot.jpg`;
const shot = { uri, exif: { DateTimeOriginal: '2024:05:06 07:08:09' } };

// In a process of its own, since sharp cannot load under Jest.
const create = JSON.stringify({ width: 40, height: 30, channels: 3, background: 'navy' });
execFileSync(process.execPath, ['-e', `require('sharp')({ create: ${create} }).toFile(process.argv[1])`, pathOf(uri)]);

ImageManipulator.manipulate = () => {
  const size = { width: 4000, height: 3000 };
  return {
    release() {},
    resize: (to) => Object.assign(size, to),
    renderAsync: async () => ({ ...size, release() {}, saveAsync: async () => ({ ...size, uri }) }),
  };
};

async function openPhotos(cameraGranted) {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: cameraGranted });
  picker.launchCameraAsync.mockReset().mockResolvedValue({ assets: [shot] });
  picker.launchImageLibraryAsync.mockResolvedValue({ assets: [shot, shot] });
  const firm = await newFirm();
  const { projectId } = await siteFor(firm.admin, firm.worker);
  await openApp(firm.worker, `/projects/${projectId}?tab=photos`);
  return { ...firm, projectId };
}

async function photosOnServer(admin) {
  const withState = async (row) => ({
    ...row,
    ...(await admin.call(confirmFile, { entity: photo.name, rowId: row.id, field: 'file', hash: row.file })),
  });
  return Promise.all((await admin.rows(photo)).map(withState));
}

test('a photo taken offline is handed in after an update moved the documents and its author was deactivated', async () => {
  const { admin, worker } = await openPhotos(true);
  await setOnline(false);
  await pressTopmost('Take photo');
  await screen.findByLabelText('Not uploaded yet');
  await screen.findByText('1 waiting');
  screen.unmount();

  const moved = new Directory(root, 'Updated');
  renameSync(pathOf(Paths.document), pathOf(moved));
  Paths.document = moved;
  await admin.run(changeMember, { id: worker.userId, active: false });
  await setOnline(true);
  startApp('/more');

  await waitFor(() => expect(readdirSync(`${pathOf(moved)}/media`)).toEqual([]));
  const takenAt = new Date(2024, 4, 6, 7, 8, 9).toISOString();
  expect(await photosOnServer(admin)).toMatchObject([{ state: 'stored', width: 2048, height: 1536, takenAt }]);
});

test('a photo reaches its project although Android killed the app behind the camera', async () => {
  const { admin, projectId } = await openPhotos(true);
  picker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  void pressTopmost('Take photo');
  await waitFor(() => expect(picker.launchCameraAsync).toHaveBeenCalled());
  screen.unmount();

  picker.getPendingResultAsync.mockResolvedValueOnce({ canceled: false, assets: [shot] });
  startApp();
  await screen.findByText('The app was closed, but your photo is saved.');
  await waitFor(async () => expect(await photosOnServer(admin)).toMatchObject([{ projectId, state: 'stored' }]));
});

test('a photo is opened and drawn on', async () => {
  const { admin } = await openPhotos(true);
  await pressTopmost('Take photo');
  await pressTopmost(/^Photo of/);
  await pressTopmost('Draw');
  await screen.findByRole('button', { name: 'Done' });
  fireEvent(screen.getAllByTestId('fitted').at(-1), 'layout', { nativeEvent: { layout: { width: 512, height: 800 } } });
  await screen.findByLabelText('Draw on the photo');
  await act(async () =>
    fireGestureHandler(getByGestureTestId('ink'), [
      { x: 10, y: 10 },
      { x: 600, y: 50 },
    ]),
  );
  await pressTopmost('Done');
  await screen.findByText('Drawing saved');
  await allSent();
  expect(await admin.rows(photo)).toMatchObject([
    {
      strokes: [
        {
          ink: 'red',
          points: [
            [40, 40],
            [2048, 200],
          ],
        },
      ],
    },
  ]);
});

test('a denied camera explains itself, links to the settings and offers the library', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const { admin } = await openPhotos(false);
  await pressTopmost('Take photo');
  await screen.findByText('The camera is not allowed');
  await pressTopmost('Open settings');
  expect(openSettings).toHaveBeenCalled();

  await pressTopmost('Choose photos');
  await waitFor(() => expect(screen.getAllByLabelText(/^Photo of/).length).toBe(2));
  await allSent();
  expect(await photosOnServer(admin)).toMatchObject([{ state: 'stored' }, { state: 'stored' }]);
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test('the office owes no file after it deletes and restores a photo that a phone has yet to send', async () => {
  const { admin, worker } = await newFirm();
  const { projectId } = await siteFor(admin, worker);
  const { rowId } = await createPhoto(worker, projectId, Buffer.from('still on the phone'));
  await openApp(admin, `/projects/${projectId}?tab=photos`);
  await pressTopmost(/^Photo of/);
  await screen.findByRole('button', { name: 'Close' });
  await pressTopmost('More actions');
  fireEvent.press(await screen.findByText('Delete'));
  await waitFor(async () => expect(await admin.rows(photo)).toEqual([]));
  await pressTopmost('Undo');

  await waitFor(async () => expect(await photosOnServer(admin)).toMatchObject([{ id: rowId, state: 'wanted' }]));
  await allSent();
});
