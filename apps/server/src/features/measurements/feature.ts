import { linkSheetPdf } from '@trades/domain/measurements/api';
import { measurement } from '@trades/domain/measurements/measurement';
import { readSheet } from '@trades/domain/measurements/sheet';
import { user } from '@trades/domain/team/user';
import { refuse } from '@trades/kernel';
import type { Feature } from '../../platform/feature';
import { paperLinks } from '../../platform/pdf/links';
import { sheetPaper } from './paper';

export const measurementsFeature: Feature = (services) => ({
  routes(http) {
    const linkTo = paperLinks(http, services, {
      folder: 'measurements',
      summary: 'Download a measurement sheet by a signed link',
      subject: linkSheetPdf.body,
      async paperOf(companyId, { id }) {
        const read = services.sync.read(companyId);
        const sheet = await readSheet(read, companyId, id);
        const paper = sheetPaper(sheet, (await read.get(user, sheet.measurement.authorId)).name);
        return { fileName: paper.heading, paper };
      },
    });
    http.serve(linkSheetPdf, async ({ body, caller }) => {
      const seen = await services.sync.findFor(caller, measurement, body.id);
      return seen ? linkTo(caller.companyId, body) : refuse('record.missing', { entity: measurement.name });
    });
  },
});
