import { useQuery } from '@tanstack/react-query';
import { isStuck, type OutboxItem } from '@trades/sync/device';
import { Facts, Notice } from '@trades/ui';
import { useExplain, useFormat, useLanguage, useTexts } from '../../platform/language';
import { useDevice, useOpenDevice } from '../../platform/session/device-context';
import { type Description, describe } from './describe';
import { texts } from './texts';
import { topicOf } from './topics';
import { Remedies, UnsentRow } from './unsent-row';

function useDescription(item: OutboxItem): Description | undefined {
  const { device, store } = useOpenDevice();
  const { language } = useLanguage();
  const format = useFormat();
  return useQuery({
    queryKey: ['local', topicOf(item.operation)?.entity.name, 'operation', item.id, item.state, language],
    queryFn: () => describe({ store, outbox: device.getState().outbox, language, format }, item),
    // It also names records of other tables, whose changes this key does not hear of.
    gcTime: 0,
  }).data;
}

export function OperationRow({ item }: { item: OutboxItem }) {
  const t = useTexts(texts);
  const device = useDevice();
  const format = useFormat();
  const explain = useExplain();
  const description = useDescription(item);
  if (!description) return null;
  const { title, record, typed } = description;
  const refused = item.state === 'rejected';
  const stuck = isStuck(item);
  return (
    <UnsentRow title={title} record={record} note={t('savedAt', { when: format.dateTime(item.operation.at) })}>
      {refused && <Notice tone="problem" text={explain(item.refusal)} />}
      {stuck && <Notice tone="waiting" text={t('stuck')} />}
      {(refused || stuck) && typed.length > 0 && <Facts facts={typed} />}
      {refused && (
        <Remedies
          {...description}
          question={{ title: t('discardTitle'), text: t('discardText') }}
          onRetry={() => device.retry(item.id)}
          onDiscard={() => device.discard(item.id)}
        />
      )}
    </UnsentRow>
  );
}
