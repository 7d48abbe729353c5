import type { Device } from '@trades/sync/device';
import { liveRows } from '@trades/sync/protocol';
import type { Client } from './client';

const REOPEN_MS = 5000;

/**
 * Listens for the server's "pull now" and for chat. The socket is opened after a good sync, when the token is
 * fresh. Losing it asks for another sync, so where sockets are blocked the device polls instead.
 */
export function listenForChanges(client: Client, device: Device, syncNow: () => void): () => void {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function hear(message: string): Promise<void> {
    const rows = liveRows.safeParse(JSON.parse(message)).data;
    if (rows) await device.receive(rows);
    else syncNow();
  }

  const unsubscribe = device.subscribe(() => {
    if (socket || device.getState().connection !== 'online') return;
    const opened = new WebSocket(`${client.server.replace(/^http/, 'ws')}/sync/live`);
    socket = opened;
    opened.onopen = () => opened.send(JSON.stringify({ token: client.accessToken() }));
    opened.onmessage = ({ data }) => hear(data).catch(syncNow);
    opened.onclose = () => {
      socket = undefined;
      clearTimeout(timer);
      timer = setTimeout(syncNow, REOPEN_MS * (0.5 + Math.random()));
    };
  });

  return () => {
    unsubscribe();
    clearTimeout(timer);
    if (socket) socket.onclose = null;
    socket?.close();
  };
}
