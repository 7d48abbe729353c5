import { type Context, type NewRow, refuse } from '@trades/kernel';
import { company } from '../company/company';
import { AWAITING_FILES, delivery, sameMailAs } from './delivery';

export async function requestDelivery(
  { tx, actor, at }: Context,
  mailing: Omit<NewRow<typeof delivery>, 'requestedAt'>,
) {
  if (!(await tx.get(company, actor.companyId)).mailReady) refuse('mail.notSetUp');
  for (const { id, state, cause, inFlight } of await tx.list(delivery, sameMailAs(mailing))) {
    if (inFlight || (state === 'queued' && cause !== AWAITING_FILES.cause)) refuse('delivery.underWay');
    // Left to wait, it would reach the customer as well.
    if (state === 'retrying') await tx.update(delivery, id, { state: 'failed' });
    if (state === 'queued') await tx.delete(delivery, id);
  }
  await tx.insert(delivery, { ...mailing, requestedAt: at });
}
