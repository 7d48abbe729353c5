import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';

/** Runs the built `trades` command, until the test ends at the latest. */
export function trades(args, env) {
  const child = spawn(process.execPath, ['apps/server/dist/cli.js', ...args], { env });
  const output = { stdout: '', stderr: '' };
  for (const name of Object.keys(output))
    child[name].on('data', (chunk) => {
      output[name] += chunk;
    });
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  const stop = (signal) => {
    child.kill(signal);
    return ended;
  };
  onTestFinished(() => stop('SIGKILL'));
  return { child, output, ended, stop };
}
