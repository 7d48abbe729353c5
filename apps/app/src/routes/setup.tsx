export { SetUpScreen as default } from '../features/accounts/set-up-screen';
