import { acceptance } from '@trades/domain/acceptance/acceptance';
import { AWAITING_FILES, delivery, isStalled, latestDelivery } from '@trades/domain/deliveries/delivery';
import { document } from '@trades/domain/invoicing/document';
import { report } from '@trades/domain/reports/report';
import { Icon } from '@trades/ui';
import { useRead } from '../../platform/database/hooks';
import type { Store } from '../../platform/database/store';
import { useFormat, useTexts } from '../../platform/language';
import { documentPath } from '../invoicing/paths';
import { reportPath } from '../reports/paths';
import { useNow } from '../time/use-now';
import { texts } from './texts';

async function readWaiting(store: Store) {
  const waiting = [];
  for (const mailing of await store.select(delivery, { where: AWAITING_FILES, orderBy: { requestedAt: 'asc' } })) {
    const { id, reportId, signatureId } = mailing;
    const all = await store.select(delivery, { where: reportId ? { reportId } : { signatureId } });
    if (latestDelivery(all)?.id !== id) continue;
    const [written] = await store.select(report, { where: { id: reportId ?? '', archived: false } });
    const [signed] = await store.select(acceptance, { where: { id: signatureId ?? '' } });
    const [quote] = await store.pick(document, ['number'], { id: signed?.quoteId ?? '', status: 'accepted' });
    if (written) waiting.push({ mailing, date: written.date, href: reportPath(written.id) });
    if (quote) waiting.push({ mailing, number: quote.number, href: documentPath(quote.id) });
  }
  return waiting;
}

/** Today's rows for the reports and confirmations whose mail has long been waiting for a file. */
export function useStalledMail() {
  const t = useTexts(texts);
  const format = useFormat();
  const waiting = useRead([delivery, report, acceptance, document], ['waiting mail'], readWaiting);
  const minute = useNow((now) => `${now.slice(0, 16)}Z`);
  return waiting
    ?.filter(({ mailing }) => isStalled(mailing, minute))
    .map(({ mailing, date, number, href }) => ({
      id: `stalled/${mailing.id}`,
      leading: <Icon name="mail" color="waiting" />,
      title: date
        ? t('reportStalled', { date: format.date(date) })
        : t('confirmationStalled', { number: number ?? '' }),
      subtitle: t('sendByHand'),
      href,
    }));
}
