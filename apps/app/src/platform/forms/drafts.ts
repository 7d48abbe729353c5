import { use, useMemo } from 'react';
import { DeviceContext } from '../session/device-context';
import { draftKey } from '../storage/draft-keys';
import { preferences } from '../storage/preferences';

export type Typed = Record<string, unknown>;

/** A password field must have such a name, so that it is never stored. */
export type PasswordName = `${string}${'password' | 'Password'}${string}`;

/** Where one user's unsaved input to one form is kept. Without a name, nothing is. */
export function useDraft(name: string | false) {
  const owner = use(DeviceContext)?.device.getState().actor.userId ?? 'guest';
  const key = name && draftKey(owner, name);
  return useMemo(
    () => ({
      read: (): Typed => JSON.parse((key && preferences.getItem(key)) || '{}'),
      write(typed: Typed): void {
        if (!key) return;
        const kept = Object.entries(typed).filter(([field]) => !/password/i.test(field));
        if (kept.length === 0) preferences.removeItem(key);
        else preferences.setItem(key, JSON.stringify(Object.fromEntries(kept)));
      },
    }),
    [key],
  );
}
