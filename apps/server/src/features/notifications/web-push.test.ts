import { randomBytes } from 'node:crypto';
import { afterAll, expect, test, vi } from 'vitest';
import { startWebPushService } from '../../../../../tests/support/web-push';
import { systemNetwork } from '../../platform/dial';
import { readSettings } from '../../platform/settings';
import { createWebPush } from './web-push';

const service = await startWebPushService();
afterAll(service.close);

const message = { title: 'New task', path: '/time' };

/** Names resolve only on paper, and a connection can only lead to the stand-in. */
function sendingTo(host, addresses) {
  const network = {
    resolve: vi.fn(async () => addresses),
    connect: vi.fn(() => systemNetwork.connect('127.0.0.1', Number(port))),
  };
  const secrets = { digest: () => randomBytes(32).toString('base64url') };
  const webPush = createWebPush({ secrets, settings: readSettings({}) }, network);
  const browser = service.addBrowser(webPush.publicKey);
  const { port, pathname } = new URL(browser.target.endpoint);
  return { network, webPush, browser, target: { ...browser.target, endpoint: `https://${host}${pathname}` } };
}

test('an endpoint with a private address is refused, and dropped undialled if it only gets one later', async () => {
  const { network, webPush, target } = sendingTo('push.example', ['93.184.216.34', '10.1.2.3']);
  await expect(webPush.check(target)).rejects.toThrow('notifications.servicePrivate');
  expect(await webPush.send(target, message)).toBe('gone');
  expect(network.connect).not.toHaveBeenCalled();
});

test('an endpoint that does not resolve is refused, and worth another try if it once did', async () => {
  const { webPush, target } = sendingTo('push.example', []);
  await expect(webPush.check(target)).rejects.toThrow('notifications.serviceUnknown');
  await expect(webPush.send(target, message)).rejects.toThrow('hostUnknown');
});

test('a message goes to the address that was checked, under the endpoint’s name', async () => {
  const { network, webPush, browser, target } = sendingTo('push.example', ['93.184.216.34']);
  expect(await webPush.send(target, message)).toBe('sent');
  expect(network.resolve.mock.calls).toEqual([['push.example']]);
  expect(network.connect.mock.calls).toEqual([['93.184.216.34', 443]]);
  expect(browser.received).toEqual([message]);
  expect(browser.requests).toMatchObject([{ host: 'push.example', 'content-encoding': 'aes128gcm', ttl: '259200' }]);
});

test('a service whose certificate is for another name gets nothing', async () => {
  const { webPush, target } = sendingTo('other.example', ['93.184.216.34']);
  await expect(webPush.send(target, message)).rejects.toMatchObject({ code: 'ERR_TLS_CERT_ALTNAME_INVALID' });
});
