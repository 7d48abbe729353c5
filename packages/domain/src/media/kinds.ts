import { type FileKind, refuse } from '@trades/kernel';

const MEGABYTE = 1_000_000;

export const EXTENSIONS: Record<string, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
  'application/pdf': 'pdf',
  'audio/webm': 'webm',
  'audio/ogg': 'ogg',
  'audio/wav': 'wav',
};

export const PHOTO: FileKind = { name: 'photo', bytesMax: 10 * MEGABYTE, types: ['image/jpeg'] };

export const SIGNATURE: FileKind = { name: 'signature', bytesMax: 2 * MEGABYTE, types: ['image/png'] };

export const ATTACHMENT: FileKind = {
  name: 'attachment',
  bytesMax: 50 * MEGABYTE,
  types: ['application/pdf', 'image/jpeg', 'image/png', 'image/webp'],
};

export const RECORDING_MS_MAX = 5 * 60_000;

/** Five minutes of 16-bit mono WAV at 48 kHz are 29 MB. */
export const RECORDING: FileKind = {
  name: 'recording',
  bytesMax: 32 * MEGABYTE,
  types: ['audio/webm', 'audio/ogg', 'audio/wav'],
};

/** The longer side, in pixels. */
export const PHOTO_SIDE_MAX = 2048;
export const THUMBNAIL_SIDE_MAX = 480;

export function checkSize({ bytesMax }: FileKind, sizeBytes: number): void {
  if (sizeBytes === 0) refuse('media.truncated');
  if (sizeBytes > bytesMax) refuse('media.tooLarge', { megabytesMax: bytesMax / MEGABYTE });
}

export const refuseType = ({ types }: FileKind): never =>
  refuse('media.wrongType', { formats: types.map((type) => EXTENSIONS[type]?.toUpperCase()).join(', ') });

/** The type without parameters such as `;codecs=opus`, if the kind allows it. */
export const allowedType = (kind: FileKind, given = ''): string =>
  kind.types.find((type) => type === given.split(';')[0]) ?? refuseType(kind);
