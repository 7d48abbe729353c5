export { TimeScreen as default } from '../../../features/time/time-screen';
