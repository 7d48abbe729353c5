import { useEffect, useState } from 'react';

const REST_MS = 600;

/**
 * Buttons rest while one of them acts, and for a moment after. The second half of a double tap would
 * land on a button's opposite, or on a dialog that has opened over it.
 */
export function useRest() {
  const [state, setState] = useState<'ready' | 'acting' | 'resting'>('ready');
  useEffect(() => {
    if (state !== 'resting') return;
    const timer = setTimeout(() => setState('ready'), REST_MS);
    return () => clearTimeout(timer);
  }, [state]);

  const thenRest = (action: () => Promise<unknown>) => () => {
    setState('acting');
    return action().finally(() => setState('resting'));
  };
  return { resting: state !== 'ready', thenRest };
}
