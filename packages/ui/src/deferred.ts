export { FullScreen, InkCanvas, Zoomable } from './pictures/with-gestures';
