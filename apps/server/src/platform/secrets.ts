import { createHmac, createSecretKey, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { CompactEncrypt, compactDecrypt, jwtVerify, SignJWT } from 'jose';
import type * as z from 'zod';
import { writeDurably } from './disk';
import { explainAs, OperatorError } from './operator-error';
import { SECRET_LENGTH_MIN, type Settings } from './settings';

/** Each purpose signs with a key of its own, so that no token can pass for another kind. */
interface TokenKind<Claims> {
  purpose: string;
  lifetimeMs: number;
  claims: z.ZodType<Claims>;
}

export type Secrets = ReturnType<typeof deriveSecrets>;

const secretPath = ({ dataDir }: Settings) => join(dataDir, 'secret');

/** Nothing, if no server has started with these settings yet. */
export async function findSecrets(settings: Settings): Promise<Secrets | undefined> {
  if (settings.secret) return deriveSecrets(settings.secret);
  const path = secretPath(settings);
  if (!existsSync(path)) return undefined;
  const secret = (await readFile(path, 'utf8').catch(explainAs('Cannot read the server’s secret'))).trim();
  if (secret.length < SECRET_LENGTH_MIN) throw new OperatorError(`${path} is damaged. Restore it from a backup.`);
  return deriveSecrets(secret);
}

export async function createSecrets(settings: Settings): Promise<Secrets> {
  const secret = randomBytes(32).toString('base64url');
  await writeDurably(secretPath(settings), Buffer.from(secret)).catch(explainAs('Cannot keep the server’s secret'));
  return deriveSecrets(secret);
}

function deriveSecrets(secret: string) {
  const keyFor = (purpose: string) => createSecretKey(createHmac('sha256', secret).update(purpose).digest());

  return {
    /** A keyed hash, so that a copy of the database is not enough to try out short codes. */
    digest: (purpose: string, text: string) => createHmac('sha256', keyFor(purpose)).update(text).digest('base64url'),

    async sign<Claims extends object>(kind: TokenKind<Claims>, claims: Claims) {
      const expiry = new Date(Date.now() + kind.lifetimeMs);
      const jwt = new SignJWT({ ...(claims as object) }).setProtectedHeader({ alg: 'HS256' }).setExpirationTime(expiry);
      return { token: await jwt.sign(keyFor(kind.purpose)), expiresAt: expiry.toISOString() };
    },

    /** Nothing for a token that is forged, expired or of another kind. */
    verify: <Claims>(kind: TokenKind<Claims>, token: string): Promise<Claims | undefined> =>
      jwtVerify(token, keyFor(kind.purpose), { algorithms: ['HS256'] }).then(
        ({ payload }) => kind.claims.safeParse(payload).data,
        () => undefined,
      ),

    seal: (purpose: string, text: string): Promise<string> =>
      new CompactEncrypt(Buffer.from(text)).setProtectedHeader({ alg: 'dir', enc: 'A256GCM' }).encrypt(keyFor(purpose)),

    /** Nothing, if it was sealed under another secret. */
    unseal: (purpose: string, sealed: string): Promise<string | undefined> =>
      compactDecrypt(sealed, keyFor(purpose)).then(
        ({ plaintext }) => Buffer.from(plaintext).toString(),
        () => undefined,
      ),
  };
}
