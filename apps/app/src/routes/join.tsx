export { JoinScreen as default } from '../features/accounts/join-screen';
