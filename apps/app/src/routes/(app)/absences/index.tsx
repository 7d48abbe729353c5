export { AbsencesScreen as default } from '../../../features/start/deferred';
