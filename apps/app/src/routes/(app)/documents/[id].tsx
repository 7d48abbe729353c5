export { DocumentScreen as default } from '../../../features/start/deferred';
