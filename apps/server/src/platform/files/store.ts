import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { writeDurably } from '../disk';

/** Files are named by the SHA-256 of their bytes, so one never changes and storing it twice is harmless. */
export interface FileStore {
  /** Returns the hash once the file would survive a power cut. */
  put(companyId: string, bytes: Buffer): Promise<string>;
  get(companyId: string, hash: string): Promise<Buffer>;
  sizeOf(companyId: string, hash: string): Promise<number>;
  /** `end` is the last byte. */
  stream(companyId: string, hash: string, range?: { start: number; end: number }): Readable;
}

export const sha256 = (content: Buffer | string): string => createHash('sha256').update(content).digest('hex');

export function diskStore(dataDir: string): FileStore {
  function pathOf(companyId: string, hash: string): string {
    if (!/^[0-9a-f]{64}$/.test(hash)) throw new Error('A file’s name must be its hash');
    return join(dataDir, 'company', companyId, hash.slice(0, 2), hash);
  }
  return {
    async put(companyId, bytes) {
      const hash = sha256(bytes);
      await writeDurably(pathOf(companyId, hash), bytes);
      return hash;
    },
    get: async (companyId, hash) => readFile(pathOf(companyId, hash)),
    sizeOf: async (companyId, hash) => (await stat(pathOf(companyId, hash))).size,
    stream: (companyId, hash, range) => createReadStream(pathOf(companyId, hash), range),
  };
}
