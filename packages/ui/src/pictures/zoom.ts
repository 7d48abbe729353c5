const SCALE_MAX = 6;
const SCALE_STEP = 2.5;

/** `x` and `y` are how far the content's middle is from the room's. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

export const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

/** What is at `x` and `y` from the room's middle stays there. */
export function scaled(zoom: Zoom, factor: number, x: number, y: number): Zoom {
  const scale = clamp(zoom.scale * factor, 1, SCALE_MAX);
  const change = scale / zoom.scale;
  return { scale, x: x - (x - zoom.x) * change, y: y - (y - zoom.y) * change };
}

export const toggledZoom = (zoom: Zoom, x = 0, y = 0): Zoom =>
  zoom.scale > 1 ? NO_ZOOM : scaled(NO_ZOOM, SCALE_STEP, x, y);
