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
    const position = device.getState().lastPosition;
    if (position <= newestPosition) return;
    newestPosition = position;
    // Otherwise ten photos without a signal would be ten failed attempts, and flag the first.
    if (device.getState().connection !== 'offline') nudge();
  });

  return {
    nudge,
    stop(): void {
      stop();
      unsubscribe();
    },
  };
}
