import {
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
