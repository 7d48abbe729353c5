import { refuse } from '@trades/kernel';
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

const PICKED_MAX = 100;

/** A browser hands over to the phone's own camera app, which needs no permission. */
export async function takePhoto(): Promise<ImagePickerAsset[] | 'denied'> {
  if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
  return (await launchCameraAsync({ exif: true })).assets ?? [];
}

export async function pickPhotos(): Promise<ImagePickerAsset[]> {
  return (
    (await launchImageLibraryAsync({ exif: true, allowsMultipleSelection: true, selectionLimit: PICKED_MAX })).assets ??
    []
  );
}

/** What the camera or the library gave after Android had killed the app behind it. It is given once. */
export async function pendingPhotos(): Promise<ImagePickerAsset[]> {
  const result = await getPendingResultAsync();
  return result && 'code' in result ? refuse('media.notRecovered') : (result?.assets ?? []);
}
