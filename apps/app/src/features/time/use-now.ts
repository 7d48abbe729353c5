import { useSyncExternalStore } from 'react';
import { useDevice } from '../../platform/session/device-context';

const TICK_MS = 1000;

function everyTick(listener: () => void) {
  const timer = setInterval(listener, TICK_MS);
  return () => clearInterval(timer);
}

/** Something that follows from the present instant. The component is drawn again only when that changes. */
export function useNow<Value extends string | number | boolean>(derive: (now: string) => Value): Value {
  const { now } = useDevice();
  return useSyncExternalStore(everyTick, () => derive(now()));
}
