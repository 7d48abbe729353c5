export { CustomersScreen as default } from '../../../features/start/deferred';
