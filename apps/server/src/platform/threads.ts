import { Worker } from 'node:worker_threads';

/** Starts `<name>.worker`, which lies beside `moduleUrl` both in the source and in the flat bundle. */
export function startThread(name: string, moduleUrl: string, workerData: unknown): Worker {
  if (!moduleUrl.endsWith('.ts')) return new Worker(new URL(`${name}.worker.js`, moduleUrl), { workerData });
  // On Node 20 a thread inherits no loader, so it registers tsx itself.
  const file = JSON.stringify(new URL(`${name}.worker.ts`, moduleUrl));
  const script = `import('tsx/esm/api').then((tsx) => { tsx.register(); return import(${file}); })`;
  return new Worker(script, { eval: true, execArgv: [], workerData });
}
