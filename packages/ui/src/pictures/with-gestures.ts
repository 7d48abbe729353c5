export { FullScreen } from '../overlays/full-screen';
export { InkCanvas } from './ink-canvas';
export { Zoomable } from './zoomable';
