import { linkConfirmationPdf } from '@trades/domain/acceptance/api';
import { sendConfirmation } from '@trades/domain/acceptance/send';
import { afterCommand } from '@trades/sync/server';
import type { Feature } from '../../platform/feature';
import { paperLinks } from '../../platform/pdf/links';
import { queueWithFiles, releaseMail } from '../deliveries/await-files';
import { acceptPart, answerPart } from './accept';
import { filesOfConfirmation, readConfirmation } from './confirmation';
import { confirmationPaper } from './paper';

export const acceptanceFeature: Feature = (services) => ({
  routes(http) {
    const linkTo = paperLinks(http, services, {
      folder: 'confirmations',
      summary: 'Download the confirmation of a signed quote by a signed link',
      subject: linkConfirmationPdf.body,
      async paperOf(companyId, { id }) {
        const confirmation = await readConfirmation(services, companyId, id);
        return { fileName: confirmation.name, paper: confirmationPaper(confirmation) };
      },
    });
    http.serve(linkConfirmationPdf, ({ body, caller }) => linkTo(caller.companyId, body));
  },
  parts: [
    acceptPart(services.jobs),
    answerPart,
    afterCommand(sendConfirmation, (context, { id }) =>
      queueWithFiles(context, services.jobs, id, filesOfConfirmation),
    ),
  ],
  onFileStored: (commit, companyId) => releaseMail(commit, companyId, services.jobs, filesOfConfirmation),
});
