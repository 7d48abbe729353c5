import type { OutboxItem } from '@trades/sync/device';
import { Button, ConfirmDialog, Icon, Inline, Stack, space, Text } from '@trades/ui';
import { useState } from 'react';
import { useAction } from '../../platform/forms';
import { useExplain, useTexts } from '../../platform/language';
import { useOpenDevice, useSyncState } from '../../platform/session/device-context';
import { texts } from './texts';
import type { Shown } from './use-messages';

const LOOKS = {
  pending: { name: 'unsent', color: 'waiting' },
  delivered: { name: 'check', color: 'secondary' },
  failed: { name: 'alert', color: 'problem' },
} as const;

export function DeliveryMark({ message: { number, unsent } }: { message: Shown }) {
  const state = number ? 'delivered' : unsent?.state === 'rejected' ? 'failed' : 'pending';
  return (
    <>
      <Icon {...LOOKS[state]} small />
      <Text variant="small" color={LOOKS[state].color}>
        {useTexts(texts)(state)}
      </Text>
    </>
  );
}

/** For a message that the server refused, or could not take just now. Being offline needs no action. */
export function UnsentActions({ item: { id, refusal } }: { item: OutboxItem }) {
  const t = useTexts(texts);
  const act = useAction();
  const explain = useExplain();
  const { device, syncNow } = useOpenDevice();
  const { connection } = useSyncState();
  const [asking, setAsking] = useState(false);
  if (!refusal && connection !== 'trouble') return null;
  return (
    <Stack gap={2} align="end" style={{ paddingVertical: space(1) }}>
      <Text variant="small" color={refusal ? 'problem' : 'secondary'} align="right">
        {explain(refusal ?? { reason: 'server.unavailable', details: {} })}
      </Text>
      <Inline wrap justify="end">
        {refusal && <Button label={t('discard')} variant="quiet" onPress={() => setAsking(true)} />}
        <Button label={t('retry')} icon="retry" onPress={() => act(() => device.retry(id).then(syncNow))} />
      </Inline>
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
    </Stack>
  );
}
