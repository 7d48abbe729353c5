import { delivery, latestDelivery } from '@trades/domain/deliveries/delivery';
import { assignNumber, issueAndSend, reviewDocument } from '@trades/domain/invoicing/api';
import { document } from '@trades/domain/invoicing/document';
import { contentHashOf, contentOf, readDraft } from '@trades/domain/invoicing/draft';
import { gapsIn } from '@trades/domain/invoicing/gaps';
import { issueDocument } from '@trades/domain/invoicing/issue';
import { computeTotals } from '@trades/domain/invoicing/totals';
import { refuse } from '@trades/kernel';
import { PROTOCOL_VERSION } from '@trades/sync/protocol';
import { v7 } from 'uuid';
import type * as z from 'zod';
import type { Services } from '../../platform/feature';
import type { Http, SignedIn } from '../../platform/http/routes';

/** For clients without an outbox. */
export function issueRoutes({ serve }: Http, { sync }: Services): void {
  serve(reviewDocument, async ({ body, caller: { companyId } }) => {
    const draft = await readDraft(sync.read(companyId), companyId, body.id);
    const { contentHash, snapshot } = draft.document;
    if (contentHash && snapshot) return { contentHash, totals: snapshot.totals, gaps: [] };
    return { contentHash: contentHashOf(draft), totals: computeTotals(contentOf(draft)), gaps: gapsIn(draft, body) };
  });

  // As a push, so that it meets the same rules as a device's, and leaves the same receipt.
  async function issue(caller: SignedIn, input: z.output<typeof issueDocument.input>) {
    const at = new Date().toISOString();
    const operations = [{ id: v7(), at, kind: 'command', name: issueDocument.name, input }];
    const pushed = await sync.push(caller, {
      protocol: PROTOCOL_VERSION,
      deviceId: caller.sessionId,
      sentAt: at,
      operations,
    });
    const [result] = pushed.results;
    if (result?.status === 'rejected') refuse(result.refusal.reason, result.refusal.details);
    if (result?.status !== 'applied') refuse('server.unavailable');

    const read = sync.read(caller.companyId);
    const [issued, deliveries] = await Promise.all([
      read.get(document, input.id),
      read.list(delivery, { documentId: input.id }),
    ]);
    return { ...issued, delivery: latestDelivery(deliveries) ?? null };
  }

  serve(assignNumber, ({ body, caller }) => issue(caller, { ...body, deliveryId: null }));
  serve(issueAndSend, ({ body, caller }) => issue(caller, { ...body, deliveryId: v7() }));
}
