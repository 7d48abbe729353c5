import { resolve } from 'node:path';
import { SMTP_SECURITIES, smtpSettings } from '@trades/domain/company/api';
import ipaddr from 'ipaddr.js';
import * as z from 'zod';
import type { MailServer } from './mail/smtp';
import { OperatorError } from './operator-error';
import { packagePath } from './paths';

export const SECRET_LENGTH_MIN = 32;
const SMTP_PORTS = { starttls: 587, tls: 465, none: 25 };

const port = z.coerce.number().int().min(0).max(65535);
const flag = z.stringbool().default(false).describe('true or false');
const origin = z
  .url({ protocol: /^https?$/ })
  .transform((text) => new URL(text))
  .refine((url) => url.href === `${url.origin}/`)
  .transform((url) => url.origin);
const addresses = z
  .string()
  .transform((text) => text.split(',').map((each) => each.trim()))
  .refine((list) => list.every((each) => /[.:]/.test(each) && (ipaddr.isValid(each) || ipaddr.isValidCIDR(each))));

// Each description completes the sentence "NAME must be …".
const environment = z.object({
  PORT: port.default(3000).describe('a number from 0 to 65535'),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: origin.optional().describe('an address without a path, such as https://trades.example.com'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .optional()
    .describe('an address such as postgres://user:password@host/database'),
  SECRET: z.string().min(SECRET_LENGTH_MIN).optional().describe(`at least ${SECRET_LENGTH_MIN} random characters`),
  WEB_APP_DIR: z.string().optional(),
  SMTP_HOST: smtpSettings.shape.host.optional().describe('a host name or an IP address'),
  SMTP_PORT: port.min(1).optional().describe('a number from 1 to 65535'),
  SMTP_SECURITY: z.enum(SMTP_SECURITIES).default('starttls').describe('starttls, tls or none'),
  SMTP_USER: z.string().default(''),
  SMTP_PASSWORD: z.string().default(''),
  SMTP_FROM: smtpSettings.shape.fromAddress.optional().describe('an e-mail address'),
  ALLOW_PRIVATE_SMTP: flag,
  SIGN_IN_MAIL_VIA_COMPANY: flag,
  ALLOW_PRIVATE_PUSH: flag,
  EXPO_PROJECT_ID: z.guid().optional().describe('the id of an Expo project, which is a UUID'),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  EXPO_PUSH_URL: origin.default('https://exp.host').describe('an address without a path, such as https://exp.host'),
  FURTHER_COMPANIES: flag,
  TRUSTED_PROXIES: addresses.default([]).describe('IP addresses or CIDR ranges, separated by commas'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn').describe('silent, error, warn or info'),
});
type Environment = z.infer<typeof environment>;

export type Settings = ReturnType<typeof readSettings>;

export function readSettings(variables: Record<string, string | undefined>) {
  const parsed = environment.safeParse(Object.fromEntries(Object.entries(variables).filter(([, value]) => value)));
  if (!parsed.success) {
    // The value is not repeated, since it may hold a password.
    const name = parsed.error.issues[0]?.path[0] as keyof Environment;
    throw new OperatorError(`${name} must be ${environment.shape[name].description}.`);
  }
  const env = parsed.data;
  return {
    port: env.PORT,
    host: env.HOST,
    publicUrl: env.PUBLIC_URL,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    secret: env.SECRET,
    webAppDir: resolve(env.WEB_APP_DIR ?? packagePath('../app/dist')),
    operatorSmtp: operatorSmtp(env),
    allowPrivateSmtp: env.ALLOW_PRIVATE_SMTP,
    signInMailViaCompany: env.SIGN_IN_MAIL_VIA_COMPANY,
    allowPrivatePush: env.ALLOW_PRIVATE_PUSH,
    expoPush: env.EXPO_PROJECT_ID
      ? { projectId: env.EXPO_PROJECT_ID, accessToken: env.EXPO_ACCESS_TOKEN, url: env.EXPO_PUSH_URL }
      : undefined,
    furtherCompanies: env.FURTHER_COMPANIES,
    trustedProxies: env.TRUSTED_PROXIES,
    logLevel: env.LOG_LEVEL,
  };
}

function operatorSmtp(env: Environment): MailServer | undefined {
  const { SMTP_HOST: host, SMTP_FROM: fromAddress, SMTP_SECURITY: security } = env;
  const { SMTP_USER: username, SMTP_PASSWORD: password } = env;
  if (!host && !fromAddress && !username) return undefined;
  if (!host || !fromAddress) throw new OperatorError('SMTP_HOST and SMTP_FROM must both be set to send mail.');
  if (!username !== !password) throw new OperatorError('SMTP_USER and SMTP_PASSWORD must be set together.');
  return { host, port: env.SMTP_PORT ?? SMTP_PORTS[security], security, username, password, fromAddress };
}

/** Links never take their address from a request, whose Host header anyone can set. */
export function publicUrlOf({ publicUrl, host, port }: Settings): string {
  const name = ['127.0.0.1', '::1', '0.0.0.0', '::'].includes(host) ? 'localhost' : host;
  return publicUrl ?? `http://${name.includes(':') ? `[${name}]` : name}:${port}`;
}

/** The secret is in the fragment, which browsers send to no server, proxy or referred site. */
export const secretLink = (settings: Settings, page: '/setup' | '/join' | '/reset', token: string): string =>
  `${publicUrlOf(settings)}${page}#token=${token}`;
