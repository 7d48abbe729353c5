import { createDecipheriv, createECDH, hkdfSync, randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import https from 'node:https';
import { buffer } from 'node:stream/consumers';
import tls from 'node:tls';
import { importJWK, jwtVerify } from 'jose';
import { generate } from 'selfsigned';
import { vi } from 'vitest';

/** RFC 8291, written apart from the library that encrypts. */
function decrypt(body, { curve, auth }) {
  const [salt, senderKey, record] = [body.subarray(0, 16), body.subarray(21, 86), body.subarray(86)];
  const derive = (...given) => Buffer.from(hkdfSync('sha256', ...given));
  const info = Buffer.concat([Buffer.from('WebPush: info\0'), curve.getPublicKey(), senderKey]);
  const secret = derive(curve.computeSecret(senderKey), auth, info, 32);
  const key = derive(secret, salt, 'Content-Encoding: aes128gcm\0', 16);
  const nonce = derive(secret, salt, 'Content-Encoding: nonce\0', 12);
  const cipher = createDecipheriv('aes-128-gcm', key, nonce).setAuthTag(record.subarray(-16));
  const padded = Buffer.concat([cipher.update(record.subarray(0, -16)), cipher.final()]);
  return JSON.parse(padded.subarray(0, padded.lastIndexOf(2)));
}

/** RFC 8292: the token must be signed by the key that the browser subscribed with. */
async function verifyVapid(authorization, vapidKey, audience) {
  const [, token] = authorization.match(new RegExp(`^vapid t=(\\S+), k=${vapidKey}$`));
  const [x, y] = [1, 33].map((start) => Buffer.from(vapidKey, 'base64url').toString('base64url', start, start + 32));
  const key = await importJWK({ kty: 'EC', crv: 'P-256', x, y }, 'ES256');
  await jwtVerify(token, key, { audience, requiredClaims: ['exp', 'sub'] });
}

/** A browser maker's push service and its browsers in one, on loopback. This process trusts it until it is closed. */
export async function startWebPushService() {
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'Push service' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      {
        name: 'subjectAltName',
        altNames: [
          { type: 7, ip: '127.0.0.1' },
          { type: 2, value: 'push.example' },
        ],
      },
    ],
  });
  const { createSecureContext } = tls;
  const trust = vi.spyOn(tls, 'createSecureContext');
  trust.mockImplementation((options) => createSecureContext({ ...options, ca: cert }));

  const browsers = new Map();
  const server = https.createServer({ cert, key }, async (request, response) => {
    const browser = browsers.get(request.url);
    const { headers } = request;
    try {
      await verifyVapid(headers.authorization, browser.vapidKey, `https://${headers.host}`);
      const message = decrypt(await buffer(request), browser);
      browser.requests.push(headers);
      if (browser.status === 201) browser.received.push(message);
      response.writeHead(browser.status).end();
    } catch {
      response.writeHead(403).end();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `https://127.0.0.1:${server.address().port}`;

  return {
    /** Set the browser's `status` to have the service answer with it. */
    addBrowser(vapidKey) {
      const [path, curve, auth] = [`/${randomUUID()}`, createECDH('prime256v1'), randomBytes(16)];
      const keys = { p256dh: curve.generateKeys('base64url'), auth: auth.toString('base64url') };
      const target = { service: 'web', endpoint: url + path, keys };
      browsers.set(path, { target, vapidKey, curve, auth, status: 201, requests: [], received: [] });
      return browsers.get(path);
    },
    close() {
      trust.mockRestore();
      server.close();
    },
  };
}
