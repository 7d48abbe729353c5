import type { Device } from './device';
import { keepTrying } from './keep-trying';

/**
 * Syncs now, after each local write, on each `nudge` (the server's word, the network's return),
 * and with capped backoff after a failure.
 */
export function keepInSync(device: Pick<Device, 'sync' | 'subscribe' | 'getState'>) {
  const { nudge, stop } = keepTrying(async () => (await device.sync()) === 'online');
  let newestPosition = 0;

  const unsubscribe = device.subscribe(() => {
    const { lastPosition, connection } = device.getState();
    // Ten photos without a signal must not be ten failed attempts, which would flag the first.
    if (lastPosition <= newestPosition || connection === 'offline') return;
    newestPosition = lastPosition;
    nudge();
  });

  return {
    nudge,
    stop(): void {
      stop();
      unsubscribe();
    },
  };
}
