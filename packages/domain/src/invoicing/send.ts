import { command, field } from '@trades/kernel';
import { delivery } from '../deliveries/delivery';
import { requestDelivery } from '../deliveries/request';
import { asIssued, document } from './document';

/** Mails an issued document, for the first time or again. */
export const sendDocument = command({
  name: 'document.send',
  roles: ['admin'],
  input: delivery.schema.pick({ id: true, recipient: true }).extend({ documentId: field.id().schema }),
  async run(context, mailing) {
    asIssued(await context.tx.get(document, mailing.documentId));
    await requestDelivery(context, mailing);
  },
});
