import { useRef, useState } from 'react';

const SLOW_AFTER_MS = 400;

/** Ignores presses while the last one still runs. A local save ends long before it counts as slow. */
export function usePressOnce(onPress: (() => unknown) | undefined) {
  const running = useRef(false);
  const [slow, setSlow] = useState(false);

  async function press() {
    if (running.current) return;
    const result = onPress?.();
    if (!(result instanceof Promise)) return;
    running.current = true;
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    try {
      await result;
    } finally {
      clearTimeout(timer);
      running.current = false;
      setSlow(false);
    }
  }

  return { press, slow };
}
