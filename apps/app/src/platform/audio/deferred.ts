export { RecorderDialog, toWav } from './studio';
