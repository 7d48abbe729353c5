import { delivery, TROUBLED } from '@trades/domain/deliveries/delivery';
import { useRows } from '../../../platform/database/hooks';
import { useSyncState } from '../../../platform/session/device-context';
import { useToday } from '../../../platform/session/use-today';
import { type Summary, useSummaries } from './use-summaries';

/** The oldest first. */
export function useOverdueInvoices(): Summary[] | undefined {
  const late = useSummaries({ kind: { not: 'quote' }, dueDate: { lt: useToday() } }, { unsettledOnly: true });
  // An invoice whose payments are still to be downloaded would look overdue.
  return useSyncState().download ? [] : late?.filter(({ state }) => state === 'overdue').reverse();
}

/** The documents whose latest mail is retrying, failed or unconfirmed. One that was paid or answered did arrive. */
export function useTroubledMail(): Summary[] | undefined {
  const troubled = useRows(delivery, { where: { state: { in: TROUBLED } } });
  const summaries = useSummaries({ id: { in: troubled?.flatMap(({ documentId }) => documentId ?? []) ?? [] } });
  return (
    troubled &&
    summaries?.filter(
      (each) =>
        troubled.some(({ id }) => id === each.delivery?.id) && !['paid', 'accepted', 'declined'].includes(each.state),
    )
  );
}
