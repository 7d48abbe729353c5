import { PHOTO_SIDE_MAX, THUMBNAIL_SIDE_MAX } from '@trades/domain/media/kinds';
import { refuse } from '@trades/kernel';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import { type Developed, JPEG_QUALITY, within } from './picture';

export async function develop({ uri, exif }: ImagePickerAsset): Promise<Developed> {
  const context = ImageManipulator.manipulate(uri);
  // Each holds a whole bitmap, and the garbage collector does not know how large that is.
  const held: { release(): void }[] = [context];
  async function render() {
    const image = await context.renderAsync().catch(() => refuse('media.unreadable'));
    held.push(image);
    return image;
  }

  try {
    const upright = await render();
    const jpegOf = async (sideMax: number) => {
      context.resize(within(upright, sideMax));
      const saved = await (await render()).saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      return { type: 'image/jpeg', uri: saved.uri, width: saved.width, height: saved.height };
    };
    const takenAtMs = Date.parse(String(exif?.DateTimeOriginal).replace(/^(\d{4}):(\d\d):(\d\d) /, '$1-$2-$3T'));
    return { full: await jpegOf(PHOTO_SIDE_MAX), thumbnail: await jpegOf(THUMBNAIL_SIDE_MAX), takenAtMs };
  } finally {
    for (const each of held) each.release();
  }
}
