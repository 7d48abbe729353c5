export { QuotesScreen as default } from '../../features/start/deferred';
