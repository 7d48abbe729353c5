import { preferenceKeys, preferences } from './preferences';

export const draftKey = (owner: string, name: string): string => `draft/${owner}/${name}`;

export function forgetDrafts(owner: string): void {
  for (const key of preferenceKeys()) if (key.startsWith(draftKey(owner, ''))) preferences.removeItem(key);
}
