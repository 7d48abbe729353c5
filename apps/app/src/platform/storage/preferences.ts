import { Storage } from 'expo-sqlite/kv-store';

/** Small values that are read before any database is open: the language, the account, form drafts. */
export const preferences = {
  getItem: (key: string): string | null => Storage.getItemSync(key),
  setItem: (key: string, value: string): void => Storage.setItemSync(key, value),
  removeItem: (key: string): void => void Storage.removeItemSync(key),
};

export const preferenceKeys = (): string[] => Storage.getAllKeysSync();
