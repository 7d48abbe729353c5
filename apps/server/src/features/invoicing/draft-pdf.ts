import { dateIn } from '@trades/domain/calendar/zone';
import { linkDraftPdf } from '@trades/domain/invoicing/api';
import { checkDraft } from '@trades/domain/invoicing/document';
import { readDraft, snapshotOf } from '@trades/domain/invoicing/draft';
import { WORDS } from '@trades/domain/invoicing/words';
import { refuse } from '@trades/kernel';
import * as z from 'zod';
import type { Services } from '../../platform/feature';
import { downloadRoute, LINK_LIFETIME_MS } from '../../platform/files/links';
import type { Http } from '../../platform/http/routes';
import type { Printer } from './pdf/printer';

const DRAFT_LINK = {
  purpose: 'draft',
  lifetimeMs: LINK_LIFETIME_MS,
  claims: z.object({ companyId: z.string(), id: z.string() }),
};

/** A draft is rendered for each look and never stored. */
export function draftPdfRoutes({ app, serve }: Http, { sync, files, secrets }: Services, print: Printer): void {
  async function render({ companyId, id }: z.infer<typeof DRAFT_LINK.claims>) {
    const now = new Date().toISOString();
    const draft = await readDraft(sync.read(companyId), companyId, id);
    checkDraft(draft.document);
    const snapshot = snapshotOf(draft, dateIn(now, draft.company.timeZone));
    return {
      name: WORDS[snapshot.language].draft,
      pdf: await print(snapshot, (hash) => files.get(companyId, hash), now),
    };
  }

  serve(linkDraftPdf, async ({ body: { id }, caller: { companyId } }) => {
    // Rendered now too, so that a refusal reaches the app and not an empty tab.
    const { name } = await render({ companyId, id });
    const { token, expiresAt } = await secrets.sign(DRAFT_LINK, { companyId, id });
    return { path: `/files/drafts/${name}.pdf?token=${token}`, expiresAt };
  });

  app.get('/files/drafts/:name', downloadRoute('Download a draft’s PDF by a signed link'), async ({ query }, reply) => {
    const { pdf } = await render((await secrets.verify(DRAFT_LINK, query.token)) ?? refuse('link.invalid'));
    return reply.type('application/pdf').header('cache-control', 'no-store').send(pdf);
  });
}
