import { photo } from '@trades/domain/media/photo';
import { linkReportPdf } from '@trades/domain/reports/api';
import { report } from '@trades/domain/reports/report';
import { sendReport } from '@trades/domain/reports/send';
import { isAuthorOrAdmin } from '@trades/domain/team/author';
import { refuse } from '@trades/kernel';
import { afterCommand, afterCreate } from '@trades/sync/server';
import type { Feature } from '../../platform/feature';
import { paperLinks } from '../../platform/pdf/links';
import { queueWithFiles, releaseMail } from '../deliveries/await-files';
import { reportPaper } from './paper';
import { filesOfMailing } from './pictures';
import { readPrintable } from './printable';

/** A photo that its report cannot take, above all one that arrives after the signature, stays with the project. */
const strayPhotoPart = afterCreate(photo, async ({ tx, actor }, id) => {
  const { reportId, projectId } = await tx.get(photo, id);
  if (!reportId) return;
  const whole = await tx.find(report, reportId);
  const fits = whole?.projectId === projectId && !whole.signatureId && isAuthorOrAdmin(actor, whole);
  if (!fits) await tx.update(photo, id, { reportId: null });
});

export const reportsFeature: Feature = (services) => ({
  routes(http) {
    const linkTo = paperLinks(http, services, {
      folder: 'reports',
      summary: 'Download a report by a signed link',
      subject: linkReportPdf.body,
      async paperOf(companyId, { id }) {
        const printable = await readPrintable(services, companyId, id);
        return { fileName: printable.fileName, paper: reportPaper(printable) };
      },
    });
    http.serve(linkReportPdf, async ({ body, caller }) => {
      const seen = await services.sync.findFor(caller, report, body.id);
      return seen ? linkTo(caller.companyId, body) : refuse('record.missing', { entity: report.name });
    });
  },
  parts: [
    strayPhotoPart,
    // A mail that waits for a deleted photo's file would wait in silence.
    {
      concerns: (operation) => operation.kind === 'delete' && operation.entity === photo.name,
      run: (context) => releaseMail(context, context.actor.companyId, services.jobs, filesOfMailing),
    },
    afterCommand(sendReport, (context, { id }) => queueWithFiles(context, services.jobs, id, filesOfMailing)),
  ],
  onFileStored: (commit, companyId) => releaseMail(commit, companyId, services.jobs, filesOfMailing),
});
