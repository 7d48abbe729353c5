import { document } from '@trades/domain/invoicing/document';
import { sendDocument } from '@trades/domain/invoicing/send';
import { afterCommand } from '@trades/sync/server';
import type { Feature } from '../../platform/feature';
import { fileOwner } from '../../platform/files/links';
import { queueDelivery } from '../deliveries/queue';
import { draftPdfRoutes } from './draft-pdf';
import { issuePart } from './issue';
import { issueRoutes } from './issue-routes';
import { numberRoutes } from './numbers';

export const invoicingFeature: Feature = (services) => ({
  routes(http) {
    issueRoutes(http, services);
    draftPdfRoutes(http, services);
    numberRoutes(http, services);
  },
  parts: [
    issuePart(services),
    afterCommand(sendDocument, (context, { id }) => queueDelivery(context, services.jobs, id)),
  ],
  fileOwners: [fileOwner(document, 'pdfHash', ({ number }) => ({ type: 'application/pdf', name: `${number}.pdf` }))],
});
