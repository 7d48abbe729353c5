import { WORDS } from '@trades/domain/invoicing/words';
import { present } from '@trades/domain/locale/present';
import { Inline, ListRow, SyncMark, useTheme } from '@trades/ui';
import { joined, useFormat, useLanguage, useTexts } from '../../../platform/language';
import { useIsUnsent } from '../../../platform/session/device-context';
import { DeliveryStatus } from '../../deliveries/delivery-status';
import { documentPath } from '../paths';
import { DocumentStatus } from '../statuses';
import { texts } from '../texts';
import type { Summary } from './use-summaries';

/** The state, and the mail's unless it simply went out. */
export function SummaryStatus({ summary: { id, state, delivery } }: { summary: Summary }) {
  const t = useTexts(texts);
  const { isOffice } = useTheme();
  const isUnsent = useIsUnsent(id);
  return (
    <Inline gap={1} wrap={!isOffice} justify={isOffice ? 'start' : 'end'}>
      <DocumentStatus state={state} />
      {delivery && delivery.state !== 'accepted' && state !== 'waiting' && <DeliveryStatus state={delivery.state} />}
      {isUnsent && <SyncMark state="waiting" label={t('unsent')} />}
    </Inline>
  );
}

/** `hideCustomer` is for the customer's own page, or their project's. */
export function DocumentRow({ summary, hideCustomer }: { summary: Summary; hideCustomer?: boolean }) {
  const kind = WORDS[useLanguage().language].kinds[summary.kind];
  const { id, number, title, customerName, gross, balance, state } = summary;
  return (
    <ListRow
      href={documentPath(id)}
      title={hideCustomer ? present(kind, number).join(' ') : customerName}
      subtitle={hideCustomer ? title : joined(number, title)}
      value={useFormat().money(state === 'overdue' && balance ? balance : gross)}
      trailing={<SummaryStatus summary={summary} />}
    />
  );
}
