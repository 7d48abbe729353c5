export { SyncScreen as default } from '../../features/start/deferred';
