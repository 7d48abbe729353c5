import { preferences } from '../storage/preferences';
import { silence } from './push';

const KEY = 'pushFor';

/** Who has switched notifications on for this device. The next person to sign in decides anew. */
export const pushChoice = {
  isOn: (userId: string): boolean => preferences.getItem(KEY) === userId,
  switchOn: (userId: string): void => preferences.setItem(KEY, userId),
  async switchOff(): Promise<void> {
    if (preferences.getItem(KEY) === null) return;
    preferences.removeItem(KEY);
    await silence();
  },
};
