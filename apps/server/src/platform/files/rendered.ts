import { refuse } from '@trades/kernel';
import * as z from 'zod';
import type { Http } from '../http/routes';
import type { Secrets } from '../secrets';
import { downloadRoute, LINK_LIFETIME_MS } from './links';

export interface Linked<Subject> {
  /** The links lie under `/files/<folder>/`. */
  folder: string;
  summary: string;
  /** What a link names, such as a record's id. */
  subject: z.ZodType<Subject>;
}

interface RenderedFile<Subject> extends Linked<Subject> {
  type: string;
  render(companyId: string, subject: Subject, now: string): Promise<{ fileName: string; bytes: Buffer }>;
}

/** Serves a file that is rendered for each look and never stored. Whoever makes a link checks access first. */
export function renderedLinks<Subject>(
  { app }: Http,
  secrets: Secrets,
  { folder, summary, subject, type, render }: RenderedFile<Subject>,
) {
  const link = { purpose: folder, lifetimeMs: LINK_LIFETIME_MS, claims: z.object({ companyId: z.string(), subject }) };

  app.get(`/files/${folder}/:name`, downloadRoute(summary), async ({ query }, reply) => {
    const claims = (await secrets.verify(link, query.token)) ?? refuse('link.invalid');
    const { bytes } = await render(claims.companyId, claims.subject, new Date().toISOString());
    return reply.type(type).header('cache-control', 'no-store').send(bytes);
  });

  return async function linkTo(companyId: string, subject: Subject) {
    // Rendered now too, so that a refusal reaches the app and not an empty tab.
    const { fileName } = await render(companyId, subject, new Date().toISOString());
    const { token, expiresAt } = await secrets.sign(link, { companyId, subject });
    return { path: `/files/${folder}/${encodeURIComponent(fileName)}?token=${token}`, expiresAt };
  };
}
