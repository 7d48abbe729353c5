import { type Connection, dueUploads, needsAttention, type OutboxItem, type Upload } from '@trades/sync/device';
import {
  Button,
  Downloading,
  EmptyState,
  type IconName,
  Notice,
  Screen,
  Section,
  Stack,
  Text,
  type Tone,
  useTheme,
} from '@trades/ui';
import { useState } from 'react';
import { useFormat, useTexts } from '../../platform/language';
import { useDevice, useSyncState } from '../../platform/session/device-context';
import { OperationRow } from './operation-row';
import { texts } from './texts';
import { UploadRow } from './upload-row';

const PAGE_LENGTH = 30;

const LOOKS = {
  connecting: { tone: 'neutral', icon: 'retry' },
  online: { tone: 'done', icon: 'sent' },
  offline: { tone: 'neutral', icon: 'offline' },
  trouble: { tone: 'waiting', icon: 'warning' },
  upgradeNeeded: { tone: 'waiting', icon: 'download' },
  storageFailed: { tone: 'problem', icon: 'alert' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

// A session that has ended is about to be replaced by the sign-in page, which says why.
const shown = (connection?: Connection) =>
  !connection || connection === 'signedOut' || connection === 'deactivated' ? 'connecting' : connection;

export function SyncScreen() {
  const t = useTexts(texts);
  const format = useFormat();
  const device = useDevice();
  const { isOffice } = useTheme();
  const syncState = useSyncState();
  const { connection, outbox, download, syncedAt } = syncState;
  const unsent = [...outbox, ...dueUploads(syncState)];
  const state = shown(connection);
  return (
    <Screen
      title={t('syncList')}
      layout="form"
      back={isOffice ? undefined : '/more'}
      mainAction={<Button label={t('syncNow')} icon="retry" onPress={device.sync} />}
    >
      <Stack gap={2}>
        <Notice {...LOOKS[state]} title={t(state)} text={t(`${state}Text`)} />
        <Text variant="small" color="secondary">
          {syncedAt ? t('lastSync', { when: format.dateTime(syncedAt) }) : t('neverSynced')}
        </Text>
      </Stack>
      {download && <Downloading {...download} />}
      <Operations title={t('attention')} items={unsent.filter((item) => needsAttention(item, connection))} />
      <Operations title={t('waiting')} items={unsent.filter((item) => !needsAttention(item, connection))} />
      {unsent.length === 0 && !download && <EmptyState icon="sent" title={t('nothing')} text={t('nothingText')} />}
    </Screen>
  );
}

function Operations({ title, items }: { title: string; items: (OutboxItem | Upload)[] }) {
  const t = useTexts(texts);
  const [length, setLength] = useState(PAGE_LENGTH);
  if (items.length === 0) return null;
  return (
    <Section title={title} flush>
      {items
        .slice(0, length)
        .map((item) =>
          'operation' in item ? <OperationRow key={item.id} item={item} /> : <UploadRow key={item.id} upload={item} />,
        )}
      {items.length > length && (
        <Button
          label={t('showMore', { rest: items.length - length })}
          variant="quiet"
          onPress={() => setLength(length + PAGE_LENGTH)}
        />
      )}
    </Section>
  );
}
