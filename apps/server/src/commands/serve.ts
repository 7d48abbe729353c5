import { setUpLink } from '../features/accounts/set-up';
import { readSettings } from '../platform/settings';
import { type Server, startServer } from '../server';

export async function serve(): Promise<void> {
  const server = await startServer(readSettings(process.env));
  const link = await setUpLink(server);
  await runUntilSignal(server, link ? [`Set up your company at ${link}`] : []);
}

/** Prints the server's address and `lines`, and closes it on SIGINT or SIGTERM. */
export async function runUntilSignal(server: Server, lines: string[]): Promise<void> {
  // Not `once`: under npm, Ctrl-C arrives from both the terminal and npm.
  const signalled = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  console.log([`Trades is running at ${server.url}`, ...lines].join('\n'));
  await signalled;
  await server.close();
}
