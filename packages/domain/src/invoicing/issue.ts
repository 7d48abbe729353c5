import { command, field, refuse } from '@trades/kernel';
import * as z from 'zod';
import { delivery } from '../deliveries/delivery';
import { document, hashField } from './document';
import { contentHashOf, type Draft, readDraft } from './draft';
import { gapsIn } from './gaps';
import { sendDocument } from './send';

function checkComplete(draft: Draft, byMail: boolean): void {
  const gaps = gapsIn(draft, { byMail });
  if (gaps.length === 0) return;
  if (gaps.some(({ code }) => code === 'company.mailReady')) refuse('mail.notSetUp');
  refuse('document.incomplete', {
    fields: [...new Set(gaps.map(({ code }) => code))],
    positions: [...new Set(gaps.flatMap(({ line }) => line?.position ?? []))],
  });
}

/** Locks the draft. The server then numbers, freezes and renders it, in the same transaction. */
export const issueDocument = command({
  name: 'document.issue',
  roles: ['admin'],
  input: z.object({
    id: field.id().schema,
    /** From `contentHashOf`. */
    contentHash: hashField.schema,
    /** A new id to mail the document to its customer, or none to issue it for print. */
    deliveryId: field.id().schema.nullable(),
  }),
  async run(context, { id, contentHash, deliveryId }) {
    const { tx, actor, at } = context;
    const draft = await readDraft(tx, actor.companyId, id);
    const mailing = (mailingId: string) => ({
      id: mailingId,
      documentId: id,
      recipient: draft.customer.email ?? refuse('document.incomplete', { fields: ['customer.email'], positions: [] }),
    });

    if (draft.document.status === 'draft') {
      if (contentHashOf(draft) !== contentHash) refuse('document.changedMeanwhile');
      checkComplete(draft, deliveryId !== null);
      await tx.update(document, id, { status: 'issuing', contentHash });
      if (deliveryId) await tx.insert(delivery, { ...mailing(deliveryId), requestedAt: at });
      return;
    }

    // A repeat, or a second admin with the same wish: there is still one number, and one mail at most.
    if (draft.document.contentHash !== contentHash) refuse('document.locked');
    const isMailed = (await tx.list(delivery, { documentId: id })).length > 0;
    if (deliveryId && !isMailed) await sendDocument.run(context, mailing(deliveryId));
  },
});
