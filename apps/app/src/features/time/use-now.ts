import { useSyncExternalStore } from 'react';
import { useDevice } from '../../platform/session/device-context';

const TICK_MS = 1000;

// On the full second, so that two stopwatches on one screen move together.
function everyTick(listener: () => void) {
  const schedule = () => setTimeout(tick, TICK_MS - (Date.now() % TICK_MS));
  let timer = schedule();
  function tick() {
    timer = schedule();
    listener();
  }
  return () => clearTimeout(timer);
}

/** Something that follows from the present instant. The component is drawn again only when that changes. */
export function useNow<Value extends string | number | boolean>(derive: (now: string) => Value): Value {
  const { now } = useDevice();
  return useSyncExternalStore(everyTick, () => derive(now()));
}
