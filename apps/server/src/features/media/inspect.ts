import { allowedType, refuseType, THUMBNAIL_SIDE_MAX } from '@trades/domain/media/kinds';
import { type FileKind, refuse } from '@trades/kernel';
import { fileTypeFromBuffer } from 'file-type';
import { BufferSource, EncodedPacketSink, Input, OGG, WAVE, WEBM } from 'mediabunny';
import sharp from 'sharp';

// An A0 plan scanned at 300 dpi has 140.
const MEGAPIXELS_MAX = 150;
const PDF_TRAILER_BYTES = 1024;

interface Content {
  bytes: Buffer;
  thumbnail?: Buffer;
}

const truncated = () => refuse('media.truncated');

/** Refuses a file that is not a whole one of its kind, and gives what may be served of it. */
export async function inspect(kind: FileKind, bytes: Buffer): Promise<Content & { type: string }> {
  const sniffed = await fileTypeFromBuffer(bytes).catch(truncated);
  // Only its tracks tell whether a WebM holds sound or film.
  const type = allowedType(kind, sniffed?.mime.replace('video/webm', 'audio/webm'));
  if (type.startsWith('image/')) return { type, ...(await inspectImage(bytes)) };
  if (type.startsWith('audio/')) await checkSound(kind, bytes);
  else if (!bytes.subarray(-PDF_TRAILER_BYTES).includes('%%EOF')) truncated();
  return { type, bytes };
}

async function inspectImage(bytes: Buffer): Promise<Content> {
  const image = sharp(bytes, { autoOrient: true, limitInputPixels: false, failOn: 'truncated' });
  const { width, height, format, exif, xmp, iptc, comments } = await image.metadata().catch(truncated);
  if (width * height > MEGAPIXELS_MAX * 1e6) refuse('media.tooManyPixels', { megapixelsMax: MEGAPIXELS_MAX });
  const thumbnail = await image
    .clone()
    .resize(THUMBNAIL_SIDE_MAX, THUMBNAIL_SIDE_MAX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 70 })
    .toBuffer()
    .catch(truncated);
  // Each of these can hold a position.
  if (!(exif || xmp || iptc || comments)) return { bytes, thumbnail };
  const bare = image.toFormat(format, format === 'png' ? {} : { quality: 90 });
  return { bytes: await bare.toBuffer().catch(truncated), thumbnail };
}

/** A recording that was interrupted has no proper end, so it is enough that it begins. */
async function checkSound(kind: FileKind, bytes: Buffer): Promise<void> {
  const input = new Input({ source: new BufferSource(bytes), formats: [WEBM, OGG, WAVE] });
  const tracks = await input.getTracks().catch(truncated);
  if (tracks.some((track) => !track.isAudioTrack())) refuseType(kind);
  const sink = new EncodedPacketSink(tracks[0] ?? truncated());
  if (!(await sink.getFirstPacket().catch(truncated))) truncated();
}
