import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { writeDurably } from '../disk';

/** Files are named by the SHA-256 of their bytes, so one never changes and storing it twice is harmless. */
export interface FileStore {
  /** Returns the hash once the file would survive a power cut. */
  put(companyId: string, bytes: Buffer): Promise<string>;
  get(companyId: string, hash: string): Promise<Buffer>;
}

export function diskStore(dataDir: string): FileStore {
  const pathOf = (companyId: string, hash: string) => join(dataDir, 'company', companyId, hash.slice(0, 2), hash);
  return {
    async put(companyId, bytes) {
      const hash = createHash('sha256').update(bytes).digest('hex');
      await writeDurably(pathOf(companyId, hash), bytes);
      return hash;
    },
    async get(companyId, hash) {
      if (!/^[0-9a-f]{64}$/.test(hash)) throw new Error('A file’s name must be its hash');
      return readFile(pathOf(companyId, hash));
    },
  };
}
