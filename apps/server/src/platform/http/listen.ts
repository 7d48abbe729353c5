import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { explainAs, OperatorError } from '../operator-error';
import type { Settings } from '../settings';

const CLOSE_GRACE_MS = 5000;

function explainListening({ host, port }: Settings) {
  return (error: NodeJS.ErrnoException): never => {
    if (error.code !== 'EADDRINUSE') return explainAs(`Cannot listen on HOST ${host} and PORT ${port}`)(error);
    throw new OperatorError(`Port ${port} is already in use. Stop the program that has it, or set another PORT.`);
  };
}

/** Lets a busy port fail at once, rather than after the seconds that a first start takes. */
export async function checkPort(settings: Settings): Promise<void> {
  const probe = createServer((socket) => socket.destroy()).listen(settings.port, settings.host);
  await once(probe, 'listening').catch(explainListening(settings));
  await once(probe.close(), 'close');
}

export async function listen(app: FastifyInstance, settings: Settings) {
  await app.listen({ host: settings.host, port: settings.port }).catch(explainListening(settings));
  return {
    port: (app.server.address() as AddressInfo).port,
    /** Lets requests finish, but does not wait for a phone that has lost its signal. */
    async close(): Promise<void> {
      const deadline = setTimeout(() => {
        app.server.closeAllConnections();
        for (const socket of app.websocketServer.clients) socket.terminate();
      }, CLOSE_GRACE_MS);
      await app.close();
      clearTimeout(deadline);
    },
  };
}
