import { createECDH } from 'node:crypto';
import { request } from 'node:https';
import { isIP } from 'node:net';
import { connect } from 'node:tls';
import { urlToHttpOptions } from 'node:url';
import type { WebTarget } from '@trades/domain/notifications/api';
import type { PushMessage } from '@trades/domain/notifications/message';
import { refuse } from '@trades/kernel';
import { generateRequestDetails } from 'web-push';
import { checkedAddresses, type Destination, dial, type Network } from '../../platform/dial';
import type { Services } from '../../platform/feature';
import { publicUrlOf } from '../../platform/settings';
import { ANSWER_TIMEOUT_MS, LIFETIME_SECONDS, topicOf } from './envelope';

export type WebPush = ReturnType<typeof createWebPush>;

export function createWebPush({ secrets, settings }: Pick<Services, 'secrets' | 'settings'>, network: Network) {
  // Derived from the secret, so that the keys last exactly as long as the sessions that subscribed with them.
  const privateKey = secrets.digest('vapid', 'private key');
  const curve = createECDH('prime256v1');
  curve.setPrivateKey(privateKey, 'base64url');
  const publicKey = curve.getPublicKey('base64url');

  /** Whom a push service can turn to. It takes no `http:` address. */
  function contact(): string {
    const { protocol, origin, hostname } = new URL(publicUrlOf(settings));
    return protocol === 'https:' ? origin : `mailto:postmaster@${hostname}`;
  }

  function destinationOf(endpoint: string): Destination {
    const { hostname, port = 443 } = urlToHttpOptions(new URL(endpoint));
    return { host: `${hostname}`, port: Number(port), allowPrivate: settings.allowPrivatePush, exposesPassword: false };
  }

  return {
    publicKey,

    async check({ endpoint }: WebTarget): Promise<void> {
      const found = await checkedAddresses(network, destinationOf(endpoint));
      if (found === 'hostPrivate') refuse('notifications.servicePrivate');
      if (found === 'hostUnknown') refuse('notifications.serviceUnknown');
    },

    /** Throws if another try may help. */
    async send(target: WebTarget, message: PushMessage): Promise<'sent' | 'gone'> {
      // Not `sendNotification`: it would resolve the name again, and read an answer of any size.
      const { endpoint, method, headers, body } = generateRequestDetails(target, JSON.stringify(message), {
        vapidDetails: { subject: contact(), publicKey, privateKey },
        TTL: LIFETIME_SECONDS,
        topic: topicOf(message),
        urgency: 'high',
      });
      const destination = destinationOf(endpoint);
      const socket = await dial(network, destination);
      if (socket === 'hostPrivate') return 'gone';
      if (typeof socket === 'string') throw new Error(`No connection to ${destination.host}: ${socket}`);

      const { host } = destination;
      const createConnection = () => connect({ socket, host, servername: isIP(host) ? undefined : host });
      const signal = AbortSignal.timeout(ANSWER_TIMEOUT_MS);
      const status = await new Promise<number>((resolve, reject) => {
        request(endpoint, { method, headers, signal, createConnection, defaultPort: 443 })
          .on('response', (response) => resolve(response.destroy().statusCode ?? 0))
          .on('error', reject)
          .on('close', () => reject(new Error(`${host} gave no answer`)))
          .end(body);
      }).finally(() => socket.destroy());

      if (status === 404 || status === 410) return 'gone';
      if (status < 200 || status > 299) throw new Error(`${host} answered ${status}`);
      return 'sent';
    },
  };
}
