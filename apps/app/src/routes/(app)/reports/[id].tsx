export { ReportScreen as default } from '../../../features/start/deferred';
