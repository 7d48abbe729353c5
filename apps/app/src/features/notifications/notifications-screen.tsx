import { markNotificationsRead } from '@trades/domain/notifications/notification';
import { Button, EmptyState, List, Screen, useTheme } from '@trades/ui';
import { Redirect } from 'expo-router';
import { useEffect } from 'react';
import { useAction } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { useUrlState } from '../../platform/navigation/url-state';
import { useDevice } from '../../platform/session/device-context';
import { useToday } from '../../platform/session/use-today';
import { EmptyList } from '../shell/empty-list';
import { destinationOf } from './destination';
import { ItemRow } from './item-row';
import { texts } from './texts';
import { type Item, useInbox } from './use-inbox';

/** A chat is read in the chat, and a running clock stays news until it is stopped. */
const canBeMarked = (item: Item) => 'subjects' in item && !item.read;

export function NotificationsScreen() {
  const t = useTexts(texts);
  const { isOffice } = useTheme();
  const device = useDevice();
  const act = useAction();
  const today = useToday();
  const items = useInbox();
  const [openId] = useUrlState('open', '');
  const pushed = items?.find((item) => 'subjects' in item && item.id === openId);
  const unread = items?.filter(canBeMarked) ?? [];
  const markRead = (some: Item[]) => act(() => device.run(markNotificationsRead, { ids: some.map(({ id }) => id) }));
  if (pushed) return <Follow item={pushed} />;
  return (
    <Screen
      title={t('notifications')}
      back={isOffice ? undefined : '/more'}
      layout="form"
      mainAction={
        unread.length > 0 && <Button label={t('markAllRead')} icon="approve" onPress={() => markRead(unread)} />
      }
    >
      {items && (
        <List
          rows={items}
          renderRow={(item) => (
            <ItemRow item={item} today={today} onOpen={() => canBeMarked(item) && markRead([item])} />
          )}
          empty={
            <EmptyList>
              <EmptyState icon="notification" title={t('nothingNew')} text={t('nothingNewHint')} />
            </EmptyList>
          }
        />
      )}
    </Screen>
  );
}

function Follow({ item }: { item: Item }) {
  const device = useDevice();
  useEffect(() => void device.run(markNotificationsRead, { ids: [item.id] }), [device, item.id]);
  return <Redirect href={destinationOf(item)} />;
}
