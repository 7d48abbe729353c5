import { useQuery } from '@tanstack/react-query';
import { isStuck, type OutboxItem } from '@trades/sync/device';
import { Button, ConfirmDialog, Facts, Inline, makeStyles, Notice, Stack, space, Text } from '@trades/ui';
import { useState } from 'react';
import { View } from 'react-native';
import { useAction } from '../../platform/forms';
import { useExplain, useFormat, useLanguage, useTexts } from '../../platform/language';
import { useDevice, useOpenDevice } from '../../platform/session/device-context';
import { type Description, describe } from './describe';
import { texts } from './texts';
import { topicOf } from './topics';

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
  const styles = useStyles();
  const format = useFormat();
  const explain = useExplain();
  const description = useDescription(item);
  if (!description) return null;
  const { title, record, typed } = description;
  const refused = item.state === 'rejected';
  const stuck = isStuck(item);
  return (
    <Stack role="group" aria-label={title} gap={3} style={styles.row}>
      <View style={styles.head}>
        <View style={styles.what}>
          <Text strong>{title}</Text>
          {record ? <Text selectable>{record}</Text> : null}
        </View>
        <Text variant="small" color="secondary">
          {t('savedAt', { when: format.dateTime(item.operation.at) })}
        </Text>
      </View>
      {refused && <Notice tone="problem" text={explain(item.refusal)} />}
      {stuck && <Notice tone="waiting" text={t('stuck')} />}
      {(refused || stuck) && typed.length > 0 && <Facts facts={typed} />}
      {refused && <Remedies id={item.id} {...description} />}
    </Stack>
  );
}

function Remedies({ id, href, fixHref }: Description & { id: string }) {
  const t = useTexts(texts);
  const act = useAction();
  const device = useDevice();
  const { button } = useStyles();
  const [asking, setAsking] = useState(false);
  return (
    <Inline wrap>
      {fixHref ? <Button label={t('fix')} variant="primary" href={fixHref} style={button} /> : null}
      {href && !fixHref ? <Button label={t('open')} variant="primary" href={href} style={button} /> : null}
      <Button
        label={t('tryAgain')}
        onPress={() => act(() => device.retry(id), { done: t('queuedAgain') })}
        style={button}
      />
      <Button label={t('discard')} onPress={() => setAsking(true)} style={button} />
      {asking && (
        <ConfirmDialog
          title={t('discardTitle')}
          text={t('discardText')}
          confirmLabel={t('discard')}
          danger
          onConfirm={() => act(() => device.discard(id))}
          onClose={() => setAsking(false)}
        />
      )}
    </Inline>
  );
}

const useStyles = makeStyles(({ color, isOffice }) => ({
  row: { paddingVertical: space(3), borderBottomWidth: 1, borderColor: color.line },
  head: isOffice ? { flexDirection: 'row', alignItems: 'baseline', gap: space(4) } : {},
  what: isOffice ? { flex: 1 } : {},
  button: { flexGrow: isOffice ? 0 : 1 },
}));
