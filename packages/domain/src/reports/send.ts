import { command, field, refuse } from '@trades/kernel';
import { delivery } from '../deliveries/delivery';
import { requestDelivery } from '../deliveries/request';
import { hashField } from '../invoicing/document';
import { readSources, type Sources, versionsOf, workHashOf } from './content';

export const isAsSeen = (sources: Sources, contentHash: string | null): boolean =>
  sources.report.status === 'final' && workHashOf(versionsOf(sources)[0].content) === contentHash;

/** Mails a final report, once the server has its photos and signatures. */
export const sendReport = command({
  name: 'report.send',
  roles: ['admin'],
  input: delivery.schema.pick({ id: true, recipient: true }).extend({
    reportId: field.id().schema,
    /** From `workHashOf`. */
    contentHash: hashField.schema,
  }),
  async run(context, mailing) {
    if (!isAsSeen(await readSources(context.tx, mailing.reportId), mailing.contentHash))
      refuse('report.changedMeanwhile');
    await requestDelivery(context, mailing);
  },
});
