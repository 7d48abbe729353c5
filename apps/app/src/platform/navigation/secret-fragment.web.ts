import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

/** Moves the fragment out of the address bar and the history, into this tab's storage, where it outlasts a reload. */
export function useSecretFragment(): string {
  const [path] = useState(location.pathname);
  const [fragment, setFragment] = useState(() => location.hash || (sessionStorage.getItem(path) ?? ''));

  useFocusEffect(
    useCallback(() => {
      function take({ hash }: { hash: string }) {
        if (!hash) return;
        sessionStorage.setItem(path, hash);
        setFragment(hash);
        // The router and the address bar each restore the other's fragment, so both must forget it.
        history.replaceState(history.state, '', path);
        router.replace(path);
      }
      // A second link to the same page does not load it again.
      const onChange = ({ newURL }: HashChangeEvent) => take(new URL(newURL));
      take(location);
      addEventListener('hashchange', onChange);
      return () => removeEventListener('hashchange', onChange);
    }, [path]),
  );

  return fragment;
}
