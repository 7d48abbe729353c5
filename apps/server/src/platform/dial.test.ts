import { expect, test } from 'vitest';
import { dial } from './dial';

/** Resolves and connects only on paper. */
async function dialWith(addresses, destination = {}) {
  const asked = [];
  const network = {
    async resolve(host) {
      asked.push(host);
      return addresses;
    },
    async connect(address, port) {
      asked.push(`${address}:${port}`);
      throw new Error('Nothing is dialled');
    },
  };
  const whole = { host: 'mail.example', port: 587, allowPrivate: false, exposesPassword: false, ...destination };
  return { outcome: await dial(network, whole), asked };
}

const INSIDE =
  '127.0.0.1 0.0.0.0 10.1.2.3 172.16.0.9 192.168.1.1 169.254.1.1 100.64.0.1 ::1 fd00::1 fe80::1 ::ffff:10.0.0.1 64:ff9b::a00:1';

test.each(INSIDE.split(' '))('a name with %s among its addresses is refused', async (address) => {
  expect(await dialWith(['93.184.216.34', address])).toEqual({ outcome: 'hostPrivate', asked: ['mail.example'] });
});

test('the name is resolved once, and only the addresses that were checked are tried', async () => {
  const { asked } = await dialWith(['93.184.216.34', '93.184.216.35']);
  expect(asked).toEqual(['mail.example', '93.184.216.34:587', '93.184.216.35:587']);
});

test('the operator can allow private addresses', async () => {
  expect((await dialWith(['10.1.2.3'], { allowPrivate: true })).asked).toContain('10.1.2.3:587');
});

test('a password leaves the machine only encrypted', async () => {
  const exposed = { allowPrivate: true, exposesPassword: true };
  expect(await dialWith(['10.1.2.3'], exposed)).toEqual({ outcome: 'passwordNeedsTls', asked: ['mail.example'] });
  expect((await dialWith(['127.0.0.1'], exposed)).asked).toContain('127.0.0.1:587');
});

test('a name without an address is unknown', async () => {
  expect((await dialWith([])).outcome).toBe('hostUnknown');
});
