import { command, refuse } from '@trades/kernel';
import { company } from '../company/company';
import { delivery } from './delivery';
import { asIssued, document } from './document';

/** Mails an issued document, for the first time or again. */
export const sendDocument = command({
  name: 'document.send',
  roles: ['admin'],
  input: delivery.schema.pick({ id: true, documentId: true, recipient: true }),
  async run({ tx, actor, at }, mailing) {
    asIssued(await tx.get(document, mailing.documentId));
    if (!(await tx.get(company, actor.companyId)).mailReady) refuse('mail.notSetUp');

    const { documentId, recipient } = mailing;
    for (const earlier of await tx.list(delivery, { documentId, recipient })) {
      if (earlier.state === 'queued' || earlier.inFlight) refuse('delivery.underWay');
      // Left to its retries, it would reach the customer as well.
      if (earlier.state === 'retrying') await tx.update(delivery, earlier.id, { state: 'failed' });
    }
    await tx.insert(delivery, { ...mailing, requestedAt: at });
  },
});
