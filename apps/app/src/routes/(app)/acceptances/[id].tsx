export { RequestScreen as default } from '../../../features/acceptance/request-screen';
