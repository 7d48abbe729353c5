import { setUpLink } from '../features/accounts/set-up';
import { readSettings } from '../platform/settings';
import { type Server, startServer } from '../server';

const PARENT_CHECK_MS = 250;

export async function serve(): Promise<void> {
  const server = await startServer(readSettings(process.env));
  const link = await setUpLink(server);
  await runUntilSignal(server, link ? [`Set up your company at ${link}`] : []);
}

/** Prints the server's address and `lines`, and closes it on SIGINT or SIGTERM. */
export async function runUntilSignal(server: Server, lines: string[]): Promise<void> {
  // Not `once`: under npm, Ctrl-C arrives from both the terminal and npm.
  const signalled = new Promise<void>((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
    // A signal for npm alone ends only the shell between npm and this process, which would run on with the folder locked.
    const shell = process.ppid;
    if (process.env.npm_lifecycle_event)
      setInterval(() => process.ppid !== shell && resolve(), PARENT_CHECK_MS).unref();
  });
  console.log([`Trades is running at ${server.url}`, ...lines].join('\n'));
  await signalled;
  await server.close();
}
