import { ATTACHMENT, PHOTO, RECORDING, SIGNATURE } from '@trades/domain/media/kinds';
import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  OggOutputFormat,
  Output,
  WavOutputFormat,
  WebMOutputFormat,
} from 'mediabunny';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { pdfOf } from '../../../../../tests/support/media';
import { picture, sidewaysWithGps } from '../../../../../tests/support/pictures';
import { inspect } from './inspect';

const OPUS_HEAD = Buffer.from('4f707573486561640101380180bb0000000000', 'hex');

async function silence(format, codec) {
  const output = new Output({ format, target: new BufferTarget() });
  const source = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(source);
  await output.start();
  const frame = codec === 'opus' ? Uint8Array.of(0xf8, 0xff, 0xfe) : new Uint8Array(1920);
  const decoderConfig = { codec, sampleRate: 48_000, numberOfChannels: 1, description: OPUS_HEAD };
  for (let index = 0; index < 3000; index++) {
    await source.add(new EncodedPacket(frame, 'key', index * 0.02, 0.02), { decoderConfig });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer);
}

test.each([
  ['audio/webm', new WebMOutputFormat({ appendOnly: true }), 'opus'],
  ['audio/ogg', new OggOutputFormat(), 'opus'],
  ['audio/wav', new WavOutputFormat(), 'pcm-s16'],
])(
  'a recording in %s is accepted even if it was interrupted, but not without any sound',
  async (type, format, codec) => {
    const bytes = await silence(format, codec);
    expect((await inspect(RECORDING, bytes)).type).toBe(type);
    expect((await inspect(RECORDING, bytes.subarray(0, bytes.length * 0.8))).type).toBe(type);
    await expect(inspect(RECORDING, bytes.subarray(0, 40))).rejects.toThrow('media.truncated');
    await expect(inspect(PHOTO, bytes)).rejects.toThrow('media.wrongType');
  },
);

test.each(['jpeg', 'png', 'webp'])(
  'a %s loses its position and is turned upright, and half of one is refused',
  async (format) => {
    const given = await sidewaysWithGps(picture()).toFormat(format).toBuffer();
    const { bytes, thumbnail } = await inspect(ATTACHMENT, given);
    const [full, small] = await Promise.all([bytes, thumbnail].map((each) => sharp(each).metadata()));
    expect([full.format, full.width, full.height, full.exif]).toEqual([format, 600, 800, undefined]);
    expect([small.format, small.width, small.height, small.exif]).toEqual(['jpeg', 360, 480, undefined]);
    await expect(inspect(ATTACHMENT, given.subarray(0, given.length / 2))).rejects.toThrow('media.truncated');
  },
);

test('a signature without metadata keeps its bytes', async () => {
  const png = await picture(60, 20).png().toBuffer();
  expect((await inspect(SIGNATURE, png)).bytes).toBe(png);
});

test('a PDF needs its end, and a page or a drawing with scripts is no attachment', async () => {
  expect((await inspect(ATTACHMENT, pdfOf(5000))).type).toBe('application/pdf');
  await expect(inspect(ATTACHMENT, pdfOf(5000).subarray(0, 4000))).rejects.toThrow('media.truncated');
  for (const text of ['<html><script></script></html>', '<svg xmlns="http://www.w3.org/2000/svg"/>']) {
    await expect(inspect(ATTACHMENT, Buffer.from(text))).rejects.toThrow('media.wrongType');
  }
});
