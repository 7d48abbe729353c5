import { yearOf } from '@trades/domain/calendar/dates';
import { dateIn } from '@trades/domain/calendar/zone';
import { document } from '@trades/domain/invoicing/document';
import { readDraft, snapshotOf } from '@trades/domain/invoicing/draft';
import { issueDocument } from '@trades/domain/invoicing/issue';
import { documentNumber } from '@trades/domain/invoicing/number';
import { refuse } from '@trades/kernel';
import { afterCommand, type Commit, type ServerPart } from '@trades/sync/server';
import { drawNumber } from '../../platform/counters';
import type { Services } from '../../platform/feature';
import { queueDelivery } from '../deliveries/queue';
import { unconfirmedKinds } from './numbers';
import { documentPaper } from './paper';

/** Numbers, freezes and renders a document that `issueDocument` has locked. A refusal gives the number back. */
async function finishIssuing(
  { tx, db, now }: Commit,
  { files, print }: Pick<Services, 'files' | 'print'>,
  companyId: string,
  id: string,
): Promise<void> {
  const draft = await readDraft(tx, companyId, id);
  const { kind } = draft.document;
  if ((await unconfirmedKinds(db, companyId)).includes(kind)) refuse('number.unconfirmed');
  const issueDate = dateIn(now, draft.company.timeZone);
  const serial = await drawNumber(db, companyId, kind, yearOf(issueDate));
  const number = documentNumber(draft.company, kind, yearOf(issueDate), serial);
  // Another kind may have had this prefix earlier in the year.
  if ((await tx.list(document, { number })).length > 0) refuse('number.taken', { number });

  const snapshot = snapshotOf(draft, issueDate, number);
  const pdfHash = await files.put(
    companyId,
    await print(documentPaper(snapshot), (hash) => files.get(companyId, hash), now),
  );
  const { dueDate, totals } = snapshot;
  await tx.update(document, id, {
    status: 'issued',
    number,
    serial,
    issueDate,
    dueDate,
    gross: totals.gross,
    snapshot,
    pdfHash,
  });
}

export const issuePart = ({ files, jobs, print }: Services): ServerPart =>
  afterCommand(issueDocument, async (context, { id, deliveryId }) => {
    if ((await context.tx.get(document, id)).status === 'issuing') {
      // The customer may hold it under a number that the restored server does not know.
      if (context.replay) refuse('document.issuedBeforeRestore');
      await finishIssuing(context, { files, print }, context.actor.companyId, id);
    }
    if (deliveryId) await queueDelivery(context, jobs, deliveryId);
  });
