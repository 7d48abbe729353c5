import type { Source } from '../files/files';

export const JPEG_QUALITY = 0.8;

interface Size {
  width: number;
  height: number;
}

/** Upright JPEGs that were drawn anew, and so carry none of the original's tags. */
export interface Developed {
  full: Source & Size;
  thumbnail: Source;
  /** By the camera's clock. `NaN` if unknown. */
  takenAtMs: number;
}

export function within({ width, height }: Size, sideMax: number): Size {
  const scale = Math.min(1, sideMax / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
