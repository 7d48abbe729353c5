export { TabFrame as default } from '../../../features/shell/tab-frame';
