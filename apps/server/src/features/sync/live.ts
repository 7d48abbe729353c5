import { setTimeout as sleep } from 'node:timers/promises';
import type { WebSocket } from '@fastify/websocket';
import { Refusal } from '@trades/kernel';
import * as z from 'zod';
import type { Services } from '../../platform/feature';
import type { Authenticate } from '../../platform/http/routes';

const HELLO_TIMEOUT_MS = 10_000;
const HEARTBEAT_MS = 25_000;
const CALLS_APART_MS = 100;
const CLOSE_CODES = { signedOut: 4401, deactivated: 4403, fault: 1011 };

const changesOf = (companyId: string) => `changes/${companyId}`;
const liveRowsOf = (companyId: string) => `live/${companyId}`;

/** Tells a company's sockets, on every server, of a commit. */
export async function announce({ db, signals }: Pick<Services, 'db' | 'signals'>, companyId: string, live: boolean) {
  if (live) await signals.send(db, liveRowsOf(companyId));
  await signals.send(db, changesOf(companyId));
}

const hello = z.object({ token: z.string() });

function tokenIn(message: string): string {
  try {
    return hello.parse(JSON.parse(message)).token;
  } catch {
    return '';
  }
}

/** The token is the first message, because an address ends up in logs and a browser can set no header. */
export function keepInformed(socket: WebSocket, authenticate: Authenticate, { signals, sync }: Services): void {
  const fail = (error: unknown) => socket.close(CLOSE_CODES[error instanceof Refusal ? 'signedOut' : 'fault']);
  const deadline = setTimeout(() => socket.close(CLOSE_CODES.signedOut), HELLO_TIMEOUT_MS);
  socket.once('close', () => clearTimeout(deadline));

  async function subscribe(token: string): Promise<void> {
    clearTimeout(deadline);
    const { companyId } = await authenticate(token);
    const readLiveRows = await sync.followLive(companyId);
    if (socket.readyState !== socket.OPEN) return;

    async function callToPull(): Promise<void> {
      const { active } = await authenticate(token);
      // A deactivated user's last pull is how their phone finds out.
      socket.send('{"type":"pull"}');
      if (!active) socket.close(CLOSE_CODES.deactivated);
    }
    async function sendLiveRows(): Promise<void> {
      const rows = await readLiveRows(await authenticate(token));
      if (rows) socket.send(JSON.stringify(rows));
    }
    const onLiveRows = coalesced(() => sendLiveRows().catch(fail));
    socket.once('close', signals.on(liveRowsOf(companyId), onLiveRows));
    const onChange = coalesced(() => callToPull().catch(fail));
    socket.once('close', signals.on(changesOf(companyId), onChange));
    keepAlive(socket, () => authenticate(token).catch(fail));
    await onChange();
  }
  socket.once('message', (message) => subscribe(tokenIn(String(message))).catch(fail));
}

/** The first call runs at once. Any number of calls soon after it make one more run. */
function coalesced(run: () => Promise<void>): () => Promise<void> {
  let running = false;
  let wanted = false;
  return async () => {
    wanted = true;
    if (running) return;
    running = true;
    while (wanted) {
      wanted = false;
      await run();
      await sleep(CALLS_APART_MS);
    }
    running = false;
  };
}

/** Keeps proxies from closing a quiet socket, and drops one whose phone has gone. */
function keepAlive(socket: WebSocket, onBeat: () => void): void {
  let answered = true;
  const heartbeat = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
    onBeat();
  }, HEARTBEAT_MS);
  socket.on('pong', () => {
    answered = true;
  });
  socket.once('close', () => clearInterval(heartbeat));
}
