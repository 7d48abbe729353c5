import { vi } from 'vitest';

// Runs before each file of a process that several files share. Installed packages stay loaded, and ours start afresh.
vi.useRealTimers();
vi.restoreAllMocks();
vi.unstubAllEnvs();
vi.resetModules();
