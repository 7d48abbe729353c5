import { user } from '@trades/domain/team/user';
import { isAdmin } from '@trades/kernel';
import { Avatar, Icon, makeStyles, Stack, space, Text, Touchable } from '@trades/ui';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRow } from '../../platform/database/hooks';
import { useTexts } from '../../platform/language';
import { useActor, useCompany } from '../../platform/session/device-context';
import { UnreadMessages } from '../chat/unread';
import { UnreadNotifications } from '../notifications/unread-notifications';
import { EVERYDAY, isWithin, MORE, NOTIFICATIONS, OFFICE_GROUPS } from './places';
import { SyncChip } from './sync-chip';
import { texts } from './texts';
import { usePlace } from './use-place';

export function Sidebar({ clock }: { clock?: ReactNode }) {
  const t = useTexts(texts);
  const styles = useStyles();
  const actor = useActor();
  const path = usePlace();
  const { bottom } = useSafeAreaInsets();
  const userName = useRow(user, actor.userId)?.name ?? '';
  const groups = [[...EVERYDAY, NOTIFICATIONS], ...(isAdmin(actor) ? OFFICE_GROUPS : [])];

  function link(href: string, label: string, picture: (current: boolean) => ReactNode) {
    const current = isWithin(path, href);
    return (
      <Touchable
        key={href}
        href={href}
        aria-current={current && 'page'}
        style={[styles.link, current && styles.current]}
        activeStyle={current ? styles.current : undefined}
      >
        {picture(current)}
        <Text color={current ? 'action' : 'text'} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {href === '/projects' && <UnreadMessages />}
        {href === NOTIFICATIONS.href && <UnreadNotifications />}
      </Touchable>
    );
  }

  return (
    <View role="navigation" aria-label={t('navigation')} style={[styles.sidebar, { paddingBottom: bottom }]}>
      <View style={styles.firm}>
        <Text strong numberOfLines={2}>
          {useCompany().name}
        </Text>
      </View>
      <ScrollView contentContainerStyle={styles.groups}>
        {groups.map((group) => (
          <Stack key={group[0]?.name} gap={0.5}>
            {group.map(({ name, icon, href }) =>
              link(href, t(name), (current) => <Icon name={icon} color={current ? 'action' : 'secondary'} />),
            )}
          </Stack>
        ))}
      </ScrollView>
      {clock}
      <View style={styles.sync}>
        <SyncChip />
      </View>
      <View style={styles.user}>
        {link(MORE.href, userName || t('more'), () => (
          <Avatar name={userName} />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ color, size }) => ({
  sidebar: { width: space(56), borderRightWidth: 1, borderColor: color.line, backgroundColor: color.ground },
  firm: { justifyContent: 'center', minHeight: size.bar, paddingHorizontal: space(4) },
  groups: { gap: space(4), padding: space(2) },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(2),
    minHeight: size.control,
    paddingHorizontal: space(2),
    borderRadius: size.radius,
  },
  current: { backgroundColor: color.actionTint },
  label: { flex: 1, fontWeight: '500' },
  sync: { alignItems: 'flex-start', paddingVertical: space(1), paddingHorizontal: space(4) },
  user: { padding: space(2), borderTopWidth: 1, borderColor: color.line },
}));
