import { writeWavHeader } from '@siteed/audio-studio';
import type { Bytes } from '../files/shelf';
import { SAMPLE_RATE } from './sound';

export { RecorderDialog } from './recorder-dialog';

export const toWav = async (pcm: Bytes): Promise<Bytes> =>
  new Uint8Array(writeWavHeader({ buffer: pcm.buffer, sampleRate: SAMPLE_RATE, numChannels: 1, bitDepth: 16 }));
