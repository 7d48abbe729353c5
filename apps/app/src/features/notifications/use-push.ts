import { useQuery } from '@tanstack/react-query';
import { describePush, subscribePush, unsubscribePush } from '@trades/domain/notifications/api';
import { useLanguage, useTexts } from '../../platform/language';
import { pushChoice } from '../../platform/push/choice';
import { askToNotify, mayNotify, pushTarget } from '../../platform/push/push';
import { useActor, useClient, useSyncState } from '../../platform/session/device-context';
import { texts } from './texts';

/** This device's push notifications. It subscribes anew at each start, since a push service may change its address. */
export function usePush() {
  const t = useTexts(texts);
  const client = useClient();
  const { userId } = useActor();
  const { language } = useLanguage();
  const isOnline = useSyncState().connection === 'online';

  const { data: state, refetch: lookAgain } = useQuery({
    queryKey: ['push', 'state'],
    networkMode: 'always',
    async queryFn() {
      if (!pushChoice.isOn(userId)) return 'off';
      return (await mayNotify()) ? 'on' : 'denied';
    },
  });

  const subscription = useQuery({
    queryKey: ['push', 'subscription', state, language],
    enabled: state === 'on' && isOnline,
    staleTime: Number.POSITIVE_INFINITY,
    // The server keeps only the latest, so an earlier language's must not count as done.
    gcTime: 0,
    retry: 1,
    async queryFn() {
      const target = await pushTarget(await client.call(describePush));
      if (!target) return 'unavailable';
      await client.call(subscribePush, { target, language });
      return 'subscribed';
    },
  });

  return {
    state,
    lookAgain,
    subscription,
    awaitsSignal: state === 'on' && !isOnline && !subscription.data,
    async setOn(on: boolean): Promise<void> {
      if (on) {
        await askToNotify(t('notifications'));
        pushChoice.switchOn(userId);
      } else {
        if (state === 'on' && subscription.data !== 'unavailable') await client.call(unsubscribePush);
        await pushChoice.switchOff();
      }
      await lookAgain();
    },
  };
}
