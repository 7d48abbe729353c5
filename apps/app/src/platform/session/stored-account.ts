import type { Account } from '@trades/domain/accounts/session';
import { preferences } from '../storage/preferences';

const KEY = 'account';

/** Who last used this device. It lets the app open with no network, and fills in the next sign-in. */
export interface StoredAccount extends Account {
  server: string;
  /** Why the session is over. Absent while it lasts. */
  ended?: 'signedOut' | 'expired' | 'deactivated';
  /** The server has not been told of the end yet. */
  owesLogout?: boolean;
}

export const readAccount = (): StoredAccount | undefined => JSON.parse(preferences.getItem(KEY) ?? 'null') ?? undefined;

export const writeAccount = (account: StoredAccount): void => preferences.setItem(KEY, JSON.stringify(account));
