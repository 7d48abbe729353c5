export { NotificationsScreen as default } from '../../features/start/deferred';
