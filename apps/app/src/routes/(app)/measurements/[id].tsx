export { SheetScreen as default } from '../../../features/start/deferred';
