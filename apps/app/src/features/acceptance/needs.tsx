import { acceptance } from '@trades/domain/acceptance/acceptance';
import { addDays } from '@trades/domain/calendar/dates';
import { delivery, latestDelivery, TROUBLED } from '@trades/domain/deliveries/delivery';
import { document } from '@trades/domain/invoicing/document';
import { Icon } from '@trades/ui';
import { useRead } from '../../platform/database/hooks';
import type { Store } from '../../platform/database/store';
import { useTexts } from '../../platform/language';
import { useToday } from '../../platform/session/use-today';
import { DeliveryStatus } from '../deliveries/delivery-status';
import { documentPath } from '../invoicing/paths';
import { texts } from './texts';

// The confirmation may have been handed over on paper, which nothing records.
const TROUBLE_SHOWN_DAYS = 14;

async function readPending(store: Store, since: string) {
  const troubled = await store.pick(delivery, ['signatureId'], {
    state: { in: TROUBLED },
    requestedAt: { gte: since },
  });
  const unseen = await store.pick(acceptance, ['quoteId'], { needsAttention: true });
  const ids = { in: [...unseen.map(({ id }) => id), ...troubled.flatMap(({ signatureId }) => signatureId ?? [])] };
  const rows = await store.select(acceptance, { where: { id: ids }, orderBy: { id: 'asc' } });
  const quotes = await store.pick(document, ['number'], { id: { in: rows.map(({ quoteId }) => quoteId) } });
  const mailings = await store.select(delivery, { where: { signatureId: ids } });
  return rows
    .map((row) => ({
      ...row,
      number: quotes.find(({ id }) => id === row.quoteId)?.number ?? '',
      mailing: latestDelivery(mailings.filter(({ signatureId }) => signatureId === row.id)),
    }))
    .filter(({ needsAttention, mailing }) => needsAttention || troubled.some(({ id }) => id === mailing?.id));
}

/** Today's rows for the signatures that the office has not yet noted, or whose confirmation has not gone out. */
export function useAcceptanceNeeds() {
  const t = useTexts(texts);
  const since = addDays(useToday(), -TROUBLE_SHOWN_DAYS);
  return useRead([acceptance, document, delivery], ['pendingAcceptances', since], (store) =>
    readPending(store, since),
  )?.map(({ id, quoteId, number, caveat, mailing }) => ({
    id,
    leading: <Icon name="signature" color={caveat ? 'waiting' : 'done'} />,
    title: t('wasSigned', { number }),
    subtitle: t(`outcome.${caveat ?? 'plain'}`),
    trailing: mailing && mailing.state !== 'accepted' && <DeliveryStatus state={mailing.state} />,
    href: documentPath(quoteId),
  }));
}
