import { dateIn } from '@trades/domain/calendar/zone';
import { linkDraftPdf } from '@trades/domain/invoicing/api';
import { checkDraft } from '@trades/domain/invoicing/document';
import { readDraft, snapshotOf } from '@trades/domain/invoicing/draft';
import { WORDS } from '@trades/domain/invoicing/words';
import type { Services } from '../../platform/feature';
import type { Http } from '../../platform/http/routes';
import { paperLinks } from '../../platform/pdf/links';
import { documentPaper } from './paper';

export function draftPdfRoutes(http: Http, services: Services): void {
  const linkTo = paperLinks(http, services, {
    folder: 'drafts',
    summary: 'Download a draft’s PDF by a signed link',
    subject: linkDraftPdf.body,
    async paperOf(companyId, { id }, now) {
      const draft = await readDraft(services.sync.read(companyId), companyId, id);
      checkDraft(draft.document);
      const snapshot = snapshotOf(draft, dateIn(now, draft.company.timeZone));
      return { fileName: WORDS[snapshot.language].draft, paper: documentPaper(snapshot) };
    },
  });
  http.serve(linkDraftPdf, ({ body, caller }) => linkTo(caller.companyId, body));
}
