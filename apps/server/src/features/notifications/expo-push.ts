import { ANDROID_CHANNEL, type PushMessage } from '@trades/domain/notifications/message';
import type { Expo, ExpoPushErrorReceipt } from 'expo-server-sdk';
import type { Settings } from '../../platform/settings';
import { ANSWER_TIMEOUT_MS, LIFETIME_SECONDS, topicOf } from './envelope';

type Account = NonNullable<Settings['expoPush']>;

async function withExpo<Result>({ url, accessToken }: Account, ask: (expo: Expo) => Promise<Result>): Promise<Result> {
  // Loaded here, so that a server without Expo push starts without them.
  const [{ Expo }, { Client }] = await Promise.all([import('expo-server-sdk'), import('undici')]);
  // The SDK has no option for its address or a timeout, and a `Client` gives it both.
  const httpAgent = new Client(url, { headersTimeout: ANSWER_TIMEOUT_MS, bodyTimeout: ANSWER_TIMEOUT_MS });
  return ask(new Expo({ accessToken, httpAgent })).finally(() => httpAgent.destroy());
}

function goneOrThrow(failure?: ExpoPushErrorReceipt): 'gone' {
  const cause = failure?.details?.error;
  if (cause === 'DeviceNotRegistered') return 'gone';
  // Without Expo's own message, which quotes the token.
  throw new Error(`Expo did not deliver a notification: ${cause}`);
}

/** Gives the id under which Expo will later say how it went. */
export async function sendByExpo(account: Account, to: string, message: PushMessage): Promise<{ id: string } | 'gone'> {
  const { title, path } = message;
  const tag = topicOf(message);
  const [ticket] = await withExpo(account, (expo) =>
    expo.sendPushNotificationsAsync([
      {
        to,
        title,
        data: { path },
        sound: 'default',
        priority: 'high',
        channelId: ANDROID_CHANNEL,
        ttl: LIFETIME_SECONDS,
        tag,
        collapseId: tag,
      },
    ]),
  );
  return ticket?.status === 'ok' ? ticket : goneOrThrow(ticket);
}

export async function readExpoReceipt(account: Account, id: string): Promise<'sent' | 'gone'> {
  const receipt = (await withExpo(account, (expo) => expo.getPushNotificationReceiptsAsync([id])))[id];
  if (!receipt) throw new Error('Expo has no receipt yet');
  return receipt.status === 'ok' ? 'sent' : goneOrThrow(receipt);
}
