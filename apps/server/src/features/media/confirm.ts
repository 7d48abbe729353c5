import { confirmFile, type RecordFile, UPLOAD_PATH } from '@trades/domain/media/api';
import { declarationOf } from '@trades/domain/media/declaration';
import { type Reader, Refusal, refuse } from '@trades/kernel';
import pLimit from 'p-limit';
import type { Services } from '../../platform/feature';
import { sha256 } from '../../platform/files/store';
import type { Http } from '../../platform/http/routes';
import { inspect } from './inspect';
import { findStored, mediaFiles } from './stored';
import { type Unfinished, uploadName } from './unfinished';

// Each holds its whole file in memory.
const CHECKS_AT_ONCE_MAX = 2;

/** Whoever has the bytes that a record names may hand them in, even if they can no longer see the record. */
export async function isWanted(read: Reader, file: RecordFile): Promise<boolean> {
  const row = await read.find(declarationOf(file).entity, file.rowId);
  return row?.[file.field] === file.hash;
}

export function confirmRoute(
  { serve }: Http,
  { db, sync, files, announceFile }: Services,
  unfinished: Unfinished,
): void {
  const inTurn = pLimit(CHECKS_AT_ONCE_MAX);

  async function store(companyId: string, file: RecordFile, uploaded: Buffer): Promise<void> {
    const { entity, kind } = declarationOf(file);
    if (sha256(uploaded) !== file.hash) refuse('media.damaged');
    const { type, bytes, thumbnail } = await inspect(kind, uploaded);
    const storedHash = await files.put(companyId, bytes);
    const thumbnailHash = thumbnail && (await files.put(companyId, thumbnail));
    const stored = { ...file, companyId, type, storedHash, thumbnailHash };
    await sync.write(companyId, async (commit) => {
      const { tx, db } = commit;
      await db.insert(mediaFiles).values(stored).onConflictDoNothing();
      // The record reaches every device that may see it once more, which tells them that its file is here.
      if (await isWanted(tx, file)) await tx.update(entity, file.rowId, {});
      await announceFile(commit, companyId);
    });
  }

  serve(confirmFile, async ({ body: file, caller }) => {
    const { companyId } = caller;
    if (!(await isWanted(sync.read(companyId), file))) return { state: 'unwanted' as const };
    const isStored = async () => (await findStored(db, companyId, [file]))[0] !== undefined;
    // Looked for first, since another request removes it only after storing it.
    const name = uploadName(caller, file);
    const upload = await unfinished.find(name);
    if (await isStored()) return { state: 'stored' as const };
    if (!upload || upload.offset !== upload.size) {
      return { state: 'wanted' as const, resumePath: upload && `${UPLOAD_PATH}/${name}` };
    }

    await inTurn(async () => {
      const uploaded = await unfinished.read(name);
      // While it waited, it may have been stored, dropped or begun anew.
      if (!uploaded || uploaded.length !== upload.size) return;
      await store(companyId, file, uploaded).catch(async (error) => {
        if (error instanceof Refusal) await unfinished.remove(name);
        throw error;
      });
      await unfinished.remove(name);
    });
    return { state: (await isStored()) ? ('stored' as const) : ('wanted' as const) };
  });
}
