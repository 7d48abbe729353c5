import { useEffect, useState } from 'react';
import type { ActiveTab } from './active-tab';

// After a reload, the previous page can hold its lock for a moment longer.
const GRACE_MS = 700;

/**
 * Two locks, because the database's files stay open for as long as their page lives. A tab that
 * loses `active-tab` reloads, and only that frees `database` for the tab that took over.
 */
function claim(options: LockOptions, onActive: () => void): void {
  const holdDatabase = () => navigator.locks.request('database', () => new Promise<never>(onActive));
  navigator.locks.request('active-tab', options, holdDatabase).catch(() => {
    if (!options.signal?.aborted) location.reload();
  });
}

export function useActiveTab(): ActiveTab {
  const [status, setStatus] = useState<ActiveTab['status']>(isSecureContext ? 'asking' : 'insecure');
  const [waiting] = useState(() => new AbortController());

  useEffect(() => {
    if (!isSecureContext) return;
    claim({ signal: waiting.signal }, () => setStatus('active'));
    setTimeout(() => setStatus((current) => (current === 'asking' ? 'elsewhere' : current)), GRACE_MS);
  }, [waiting]);

  return {
    status,
    takeOver() {
      if (waiting.signal.aborted) return;
      waiting.abort();
      claim({ steal: true }, () => setStatus('active'));
    },
  };
}
