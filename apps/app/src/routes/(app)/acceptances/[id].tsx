export { RequestScreen as default } from '../../../features/start/deferred';
