export { TeamScreen as default } from '../../features/start/deferred';
