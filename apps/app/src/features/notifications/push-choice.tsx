import { Button, Checkbox, Notice, Stack } from '@trades/ui';
import { Linking, Platform } from 'react-native';
import { useAction } from '../../platform/forms';
import { useExplain, useTexts } from '../../platform/language';
import { canNotify } from '../../platform/push/push';
import { texts } from './texts';
import { usePush } from './use-push';

export function PushChoice() {
  const t = useTexts(texts);
  const act = useAction();
  const explain = useExplain();
  const { state = 'off', subscription, awaitsSignal, setOn } = usePush();
  const inBrowser = Platform.OS === 'web';
  return (
    <Stack gap={2}>
      <Checkbox
        label={t('notifyHere')}
        hint={t(canNotify() ? 'notifyHereHint' : 'unsupported')}
        disabled={!canNotify()}
        value={state !== 'off'}
        onChange={(on) => act(() => setOn(on))}
      />
      {state === 'denied' && (
        <Notice
          reveal
          tone="waiting"
          title={t('denied')}
          text={t(inBrowser ? 'deniedInBrowser' : 'deniedOnPhone')}
          action={
            inBrowser ? (
              <Button label={t('tryAgain')} onPress={() => act(() => setOn(true))} />
            ) : (
              <Button label={t('openSettings')} onPress={() => act(() => Linking.openSettings())} />
            )
          }
        />
      )}
      {awaitsSignal && <Notice icon="offline" text={t('awaitsSignal')} />}
      {subscription.data === 'unavailable' && <Notice text={t('reminderOnly')} />}
      {subscription.error && !awaitsSignal && (
        <Notice
          tone="problem"
          title={t('notSubscribed')}
          text={explain(subscription.error)}
          action={<Button label={t('tryAgain')} onPress={() => subscription.refetch()} />}
        />
      )}
    </Stack>
  );
}
