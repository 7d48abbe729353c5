export { TimesheetsScreen as default } from '../../../features/start/deferred';
