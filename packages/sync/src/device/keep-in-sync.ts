import type { Device } from './device';

const IDLE_MS = 60_000;
const RETRY_FIRST_MS = 1000;
const RETRY_MAX_MS = 60_000;

/**
 * Syncs now, after each local write, on each `nudge` (the server's word, the network's return),
 * and with capped backoff after a failure.
 */
export function keepInSync(device: Pick<Device, 'sync' | 'subscribe' | 'getState'>) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let phase: 'idle' | 'syncing' | 'nudged' | 'stopped' = 'idle';
  let failures = 0;
  let newestPosition = 0;

  async function round(): Promise<void> {
    const connection = await device.sync();
    if (phase === 'stopped') return;
    failures = connection === 'online' ? 0 : failures + 1;
    // Jitter keeps a whole crew's phones from coming back at the same instant.
    const retryMs = Math.min(RETRY_MAX_MS, RETRY_FIRST_MS * 2 ** (failures - 1)) * (0.5 + Math.random() / 2);
    const pauseMs = failures === 0 ? IDLE_MS : retryMs;
    timer = setTimeout(nudge, phase === 'nudged' ? 0 : pauseMs);
    phase = 'idle';
  }

  function nudge(): void {
    if (phase === 'syncing') phase = 'nudged';
    if (phase !== 'idle') return;
    clearTimeout(timer);
    phase = 'syncing';
    void round();
  }

  const unsubscribe = device.subscribe(() => {
    const position = device.getState().outbox.at(-1)?.position ?? 0;
    if (position <= newestPosition) return;
    newestPosition = position;
    nudge();
  });
  nudge();

  return {
    nudge,
    stop(): void {
      phase = 'stopped';
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
