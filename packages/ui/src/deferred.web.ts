import { defer, fetchEarly } from './host/defer';

const part = defer(() => import('./pictures/with-gestures'));
export const FullScreen = part('FullScreen');
export const InkCanvas = part('InkCanvas');
export const Zoomable = part('Zoomable');

// `CalendarButton` would ask for it only when pressed.
fetchEarly(() => import('./inputs/calendar'));
