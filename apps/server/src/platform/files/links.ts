import { linkFile } from '@trades/domain/files/api';
import { type Entity, type Row, refuse } from '@trades/kernel';
import parseRange from 'range-parser';
import * as z from 'zod';
import type { Services } from '../feature';
import type { Http } from '../http/routes';
import type { Secrets } from '../secrets';

interface FileLabel {
  type: string;
  name: string;
}

export interface FileOwner {
  entity: Entity;
  field: string;
  label(row: Row): FileLabel;
}

/** Declares that a field holds a file's hash. Whoever may see the field may then get a link to the file. */
export function fileOwner<E extends Entity>(
  entity: E,
  field: keyof E['fields'] & string,
  label: (row: Row<E>) => FileLabel,
): FileOwner {
  return { entity, field, label };
}

export const LINK_LIFETIME_MS = 10 * 60_000;

/** The options of a route `…/:name?token=…`. */
export const downloadRoute = (summary: string) => ({
  schema: {
    summary,
    params: z.object({ name: z.string().describe('What a browser saves the file as') }),
    querystring: z.object({ token: z.string() }),
  },
  // The app's content policy would keep browsers from showing a PDF in their own viewer.
  helmet: { contentSecurityPolicy: false },
});

const FILE_LINK = {
  purpose: 'file',
  lifetimeMs: LINK_LIFETIME_MS,
  claims: z.object({ companyId: z.string(), hash: z.string(), type: z.string() }),
};

export async function signLink(secrets: Secrets, companyId: string, hash: string, { type, name }: FileLabel) {
  const { token, expiresAt } = await secrets.sign(FILE_LINK, { companyId, hash, type });
  return { path: `/files/${encodeURIComponent(name)}?token=${token}`, expiresAt };
}

export function fileRoutes({ app, serve }: Http, { sync, secrets, files }: Services, owners: FileOwner[]): void {
  serve(linkFile, async ({ body, caller }) => {
    const owner = owners.find(({ entity, field }) => entity.name === body.entity && field === body.field);
    const row = owner && (await sync.findFor(caller, owner.entity, body.id));
    const hash = row?.[body.field];
    if (!owner || !row || typeof hash !== 'string') refuse('record.missing', { entity: body.entity });
    return signLink(secrets, caller.companyId, hash, owner.label(row));
  });

  const route = { ...downloadRoute('Download a file, or a range of it, by a signed link'), compress: false } as const;
  app.get('/files/:name', route, async ({ query, headers }, reply) => {
    const { companyId, hash, type } = (await secrets.verify(FILE_LINK, query.token)) ?? refuse('link.invalid');
    const size = await files.sizeOf(companyId, hash);
    const ranges = parseRange(size, headers.range ?? '', { combine: true });
    if (ranges === -1) return reply.status(416).header('content-range', `bytes */${size}`).send();
    const range = ranges !== -2 && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
    if (range) reply.status(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
    return reply
      .type(type)
      .header('cache-control', `private, max-age=${FILE_LINK.lifetimeMs / 1000}`)
      .header('accept-ranges', 'bytes')
      .header('content-length', range ? range.end - range.start + 1 : size)
      .send(files.stream(companyId, hash, range));
  });
}
