import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'refreshToken';

/** Where the refresh token is kept: on a phone, in the keychain or the keystore. */
export const refreshToken = {
  inCookie: false,
  read: async (): Promise<string | undefined> => (await getItemAsync(KEY)) ?? undefined,
  // Sync goes on in a pocket, while the phone is locked.
  write: (token?: string): Promise<void> =>
    token
      ? setItemAsync(KEY, token, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY })
      : deleteItemAsync(KEY),
};
