import { linkMedia, type RecordFile } from '@trades/domain/media/api';
import { declarationOf } from '@trades/domain/media/declaration';
import { EXTENSIONS } from '@trades/domain/media/kinds';
import type { Actor } from '@trades/kernel';
import type { Services } from '../../platform/feature';
import { signLink } from '../../platform/files/links';
import type { Http } from '../../platform/http/routes';
import { findStored } from './stored';

export function linkRoute({ serve }: Http, { db, sync, secrets }: Services): void {
  async function seenBy(actor: Actor, files: RecordFile[]): Promise<Set<RecordFile>> {
    const seen = new Set<RecordFile>();
    for (const entity of new Set(files.map((file) => declarationOf(file).entity))) {
      const asked = files.filter((file) => file.entity === entity.name);
      const ids = asked.map(({ rowId }) => rowId);
      const rows = new Map((await sync.listFor(actor, entity, ids)).map((row) => [row.id, row]));
      for (const file of asked) if (rows.get(file.rowId)?.[file.field] === file.hash) seen.add(file);
    }
    return seen;
  }

  serve(linkMedia, async ({ body: { files }, caller }) => {
    const seen = await seenBy(caller, files);
    const found = await findStored(db, caller.companyId, files);
    const paths = files.map(async (file, index) => {
      const stored = found[index];
      if (!stored || !seen.has(file)) return null;
      const [hash, type] =
        file.variant === 'full' ? [stored.storedHash, stored.type] : [stored.thumbnailHash, 'image/jpeg'];
      const name = `${declarationOf(file).kind.name}.${EXTENSIONS[type]}`;
      return hash && (await signLink(secrets, caller.companyId, hash, { type, name })).path;
    });
    return { paths: await Promise.all(paths) };
  });
}
