import { command, field, refuse } from '@trades/kernel';
import { delivery } from '../deliveries/delivery';
import { requestDelivery } from '../deliveries/request';
import { document } from '../invoicing/document';
import { acceptance } from './acceptance';

export const sendConfirmation = command({
  name: 'acceptance.send',
  roles: ['admin'],
  input: delivery.schema.pick({ id: true, recipient: true }).extend({ signatureId: field.id().schema }),
  async run(context, mailing) {
    const { quoteId } = await context.tx.get(acceptance, mailing.signatureId);
    if ((await context.tx.get(document, quoteId)).status !== 'accepted') refuse('quote.notAccepted');
    await requestDelivery(context, mailing);
  },
});
