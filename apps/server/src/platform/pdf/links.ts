import { refuse } from '@trades/kernel';
import * as z from 'zod';
import type { Services } from '../feature';
import { downloadRoute, LINK_LIFETIME_MS } from '../files/links';
import type { Http } from '../http/routes';
import type { Paper } from './paper';

interface LinkedPaper<Subject> {
  /** The links lie under `/files/<folder>/`. */
  folder: string;
  summary: string;
  /** What a link names, such as a record's id. */
  subject: z.ZodType<Subject>;
  paperOf(companyId: string, subject: Subject, now: string): Promise<{ fileName: string; paper: Paper }>;
}

/** Serves a paper that is rendered for each look and never stored. Whoever makes a link checks access first. */
export function paperLinks<Subject>(
  { app }: Http,
  { files, secrets, print }: Services,
  { folder, summary, subject, paperOf }: LinkedPaper<Subject>,
) {
  const link = { purpose: folder, lifetimeMs: LINK_LIFETIME_MS, claims: z.object({ companyId: z.string(), subject }) };

  async function render({ companyId, subject }: { companyId: string; subject: Subject }) {
    const now = new Date().toISOString();
    const { fileName, paper } = await paperOf(companyId, subject, now);
    return { fileName, pdf: await print(paper, (hash) => files.get(companyId, hash), now) };
  }

  app.get(`/files/${folder}/:name`, downloadRoute(summary), async ({ query }, reply) => {
    const { pdf } = await render((await secrets.verify(link, query.token)) ?? refuse('link.invalid'));
    return reply.type('application/pdf').header('cache-control', 'no-store').send(pdf);
  });

  return async function linkTo(companyId: string, subject: Subject) {
    // Rendered now too, so that a refusal reaches the app and not an empty tab.
    const { fileName } = await render({ companyId, subject });
    const { token, expiresAt } = await secrets.sign(link, { companyId, subject });
    return { path: `/files/${folder}/${encodeURIComponent(fileName)}.pdf?token=${token}`, expiresAt };
  };
}
