const IDLE_MS = 60_000;
const RETRY_FIRST_MS = 1000;
const RETRY_MAX_MS = 60_000;

/** Runs `attempt` now, on each `nudge`, once a minute, and with capped backoff after it gave `false`. */
export function keepTrying(attempt: () => Promise<boolean>) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let phase: 'idle' | 'running' | 'nudged' | 'stopped' = 'idle';
  let failures = 0;

  async function round(): Promise<void> {
    const succeeded = await attempt();
    if (phase === 'stopped') return;
    failures = succeeded ? 0 : failures + 1;
    // Jitter keeps a whole crew's phones from coming back at the same instant.
    const retryMs = Math.min(RETRY_MAX_MS, RETRY_FIRST_MS * 2 ** (failures - 1)) * (0.5 + Math.random() / 2);
    const pauseMs = failures === 0 ? IDLE_MS : retryMs;
    timer = setTimeout(nudge, phase === 'nudged' ? 0 : pauseMs);
    phase = 'idle';
  }

  function nudge(): void {
    if (phase === 'running') phase = 'nudged';
    if (phase !== 'idle') return;
    clearTimeout(timer);
    phase = 'running';
    void round();
  }

  nudge();
  return {
    nudge,
    stop(): void {
      phase = 'stopped';
      clearTimeout(timer);
    },
  };
}
