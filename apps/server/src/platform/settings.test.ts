import { expect, test } from 'vitest';
import { publicUrlOf, readSettings } from './settings';

test('with nothing set, or set to nothing, the server is private and cautious', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: '' })).toMatchObject({
    port: 3000,
    host: '127.0.0.1',
    databaseUrl: undefined,
    allowPrivateSmtp: false,
    signInMailViaCompany: false,
    furtherCompanies: false,
    trustedProxies: [],
  });
});

test.each([
  [{ PORT: '70000' }, 'PORT must be a number from 0 to 65535.'],
  [{ PUBLIC_URL: 'trades.example.com' }, 'PUBLIC_URL must be an address'],
  [{ PUBLIC_URL: 'https://example.com/trades' }, 'without a path'],
  [{ DATABASE_URL: 'mysql://db' }, 'DATABASE_URL must be'],
  [{ SECRET: 'short' }, 'SECRET must be at least 32'],
  [{ FURTHER_COMPANIES: 'perhaps' }, 'FURTHER_COMPANIES must be true or false.'],
  [{ TRUSTED_PROXIES: '1' }, 'TRUSTED_PROXIES must be IP addresses'],
  [{ SMTP_HOST: 'mail.example.com' }, 'SMTP_HOST and SMTP_FROM'],
  [{ SMTP_HOST: 'mail.example.com', SMTP_FROM: 'a@example.com', SMTP_USER: 'a' }, 'SMTP_USER and SMTP_PASSWORD'],
])('%o is refused by name', (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
});

test.each([
  [{ HOST: '0.0.0.0', PORT: '8080' }, 'http://localhost:8080'],
  [{ HOST: '2001:db8::1' }, 'http://[2001:db8::1]:3000'],
  [{ PUBLIC_URL: 'https://Trades.example.com/' }, 'https://trades.example.com'],
])('with %o links begin with %s', (env, url) => {
  expect(publicUrlOf(readSettings(env))).toBe(url);
});
