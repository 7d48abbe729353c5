import { useSecretFragment } from '../../platform/navigation/secret-fragment';
import { tokenInFragment } from './links';

export const useLinkToken = (): string | undefined => tokenInFragment(useSecretFragment());
