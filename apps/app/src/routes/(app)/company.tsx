export { CompanyScreen as default } from '../../features/start/deferred';
