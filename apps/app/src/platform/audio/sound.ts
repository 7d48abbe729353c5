/** What speech recognition takes. Mono, in 16 bits. */
export const SAMPLE_RATE = 16_000;

const SILENCE_DB = -55;

export const toPcm = (samples: Float32Array) =>
  Int16Array.from(samples, (sample) => Math.max(-1, Math.min(1, sample)) * 0x7fff);

/** From 0 to 1, as the ear hears it. */
export function loudnessOf(samples: Float32Array): number {
  const power = samples.reduce((sum, sample) => sum + sample * sample, 0) / (samples.length || 1);
  return Math.max(0, Math.min(1, 1 - (10 * Math.log10(power)) / SILENCE_DB));
}

export function minutesAndSeconds(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${`${seconds % 60}`.padStart(2, '0')}`;
}
