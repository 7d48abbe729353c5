import { spawnSync } from 'node:child_process';

/** Runs shell commands in turn, and exits with the status of the first that fails. */
export function runSteps(...commands) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  for (const command of commands) {
    console.error(`\n$ ${command}`);
    const { status } = spawnSync(command, { shell: true, stdio: 'inherit', env });
    if (status !== 0) process.exit(status ?? 1);
  }
}
