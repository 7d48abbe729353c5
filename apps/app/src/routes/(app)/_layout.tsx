export { FailureScreen as ErrorBoundary } from '../../features/start/failure-screen';
export { SignedIn as default } from '../../features/start/signed-in';
