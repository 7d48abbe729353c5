export { ApprovalsScreen as default } from '../../features/start/deferred';
