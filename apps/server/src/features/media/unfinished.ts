import { readdir, readFile, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@trades/domain/calendar/dates';
import type { RecordFile } from '@trades/domain/media/api';
import type { Actor } from '@trades/kernel';
import { FileStore } from '@tus/file-store';
import { sha256 } from '../../platform/files/store';
import { keyOf } from './stored';

const PER_USER_MAX = 10;
const IDLE_MAX_MS = 7 * DAY_MS;

export type Unfinished = ReturnType<typeof unfinishedUploads>;

/** Starts the name of each of the user's uploads. */
export const prefixOf = ({ companyId, userId }: Actor): string => `${sha256(companyId + userId).slice(0, 32)}-`;

/** The same file always gets the same name, so a device need remember nothing in order to resume. */
export const uploadName = (actor: Actor, file: RecordFile): string => prefixOf(actor) + sha256(keyOf(file));

/** The uploads that have not been checked yet. Their devices still have the files, so dropping one loses nothing. */
export function unfinishedUploads(dataDir: string) {
  const directory = join(dataDir, 'uploads');
  const store = new FileStore({ directory });

  async function remove(name: string): Promise<void> {
    await store.configstore.delete(name);
    await rm(join(directory, name), { force: true });
  }

  async function newestFirst(prefix: string) {
    const names = (await readdir(directory)).filter((name) => name.startsWith(prefix) && !name.endsWith('.json'));
    const writtenAtMs = async (name: string) => (await stat(join(directory, name)).catch(() => {}))?.mtimeMs ?? 0;
    const uploads = await Promise.all(names.map(async (name) => ({ name, writtenAtMs: await writtenAtMs(name) })));
    return uploads.sort((a, b) => b.writtenAtMs - a.writtenAtMs);
  }

  return {
    store,
    remove,
    find: (name: string) => store.getUpload(name).catch(() => undefined),
    /** Nothing, if it has been removed since it was found. */
    read: (name: string) =>
      readFile(join(directory, name)).catch((error) => (error.code === 'ENOENT' ? undefined : Promise.reject(error))),

    /** Drops the user's oldest rather than refusing the next, which a lost phone's leftovers would block. */
    async makeRoom(actor: Actor): Promise<void> {
      for (const { name } of (await newestFirst(prefixOf(actor))).slice(PER_USER_MAX - 1)) await remove(name);
    },

    // The store's own expiry spares an upload that is complete but was never confirmed.
    async expire(): Promise<void> {
      for (const { name, writtenAtMs } of await newestFirst('')) {
        if (Date.now() - writtenAtMs > IDLE_MAX_MS) await remove(name);
      }
    },
  };
}
