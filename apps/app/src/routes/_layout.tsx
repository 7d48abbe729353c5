export { Root as default } from '../features/start/root';
