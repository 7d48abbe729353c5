import { PHOTO_SIDE_MAX, THUMBNAIL_SIDE_MAX } from '@trades/domain/media/kinds';
import { refuse } from '@trades/kernel';
import { fetchEarly } from '@trades/ui';
import type { ImagePickerAsset } from 'expo-image-picker';
import { type Developed, JPEG_QUALITY, within } from './picture';

const loadExifr = fetchEarly(() => import('exifr/dist/lite.esm.mjs'));
const unreadable = () => refuse('media.unreadable');

async function jpegOf(bitmap: ImageBitmap, sideMax: number) {
  const { width, height } = within(bitmap, sideMax);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d') ?? unreadable();
  // What is clear in a PNG would turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { type: blob.type, bytes: new Uint8Array(await blob.arrayBuffer()), width, height };
}

/** Copying or downloading a photo renews its file's time, so that counts only if the camera left no date. */
async function takenAtMsOf(file: File): Promise<number> {
  const tags = await loadExifr()
    .then(({ parse }) => parse(file, { gps: false }))
    .catch(() => undefined);
  return Number(tags?.DateTimeOriginal) || file.lastModified;
}

/** Not expo-image-manipulator, which in a browser resizes pixel by pixel in a script while the page stands still. */
export async function develop({ file, uri }: ImagePickerAsset): Promise<Developed> {
  URL.revokeObjectURL(uri);
  const picked = file ?? unreadable();
  const bitmap = await createImageBitmap(picked).catch(unreadable);
  try {
    const [full, thumbnail] = await Promise.all([jpegOf(bitmap, PHOTO_SIDE_MAX), jpegOf(bitmap, THUMBNAIL_SIDE_MAX)]);
    return { full, thumbnail, takenAtMs: await takenAtMsOf(picked) };
  } finally {
    bitmap.close();
  }
}
