export { InvoicesScreen as default } from '../../features/start/deferred';
