import { user } from '@trades/domain/team/user';
import { isAdmin } from '@trades/kernel';
import { Avatar, Icon, ListRow, Screen, Stack, useTheme } from '@trades/ui';
import { useRow } from '../../platform/database/hooks';
import { useTexts } from '../../platform/language';
import { useActor, useCompany } from '../../platform/session/device-context';
import { OwnAccountRows } from '../accounts/own-account';
import { PushChoice } from '../notifications/push-choice';
import { UnreadNotifications } from '../notifications/unread-notifications';
import { LanguageChoice } from './language-choice';
import { NOTIFICATIONS, OFFICE_GROUPS } from './places';
import { SignOutButton } from './sign-out-button';
import { texts } from './texts';

export function MoreScreen() {
  const t = useTexts(texts);
  const { isOffice } = useTheme();
  const actor = useActor();
  const company = useCompany();
  const userName = useRow(user, actor.userId)?.name ?? '';
  const places = isAdmin(actor) && !isOffice ? OFFICE_GROUPS.flat() : [];
  return (
    <Screen title={t('more')} layout="form">
      <Stack gap={0}>
        <ListRow
          leading={<Avatar name={userName} />}
          title={userName}
          subtitle={`${t(`role.${actor.role}`)} · ${company.name}`}
        />
        <ListRow
          leading={<Icon name={NOTIFICATIONS.icon} />}
          title={t('notifications')}
          trailing={<UnreadNotifications />}
          href={NOTIFICATIONS.href}
        />
        {places.map(({ name, icon, href }) => (
          <ListRow key={name} leading={<Icon name={icon} />} title={t(name)} href={href} />
        ))}
        <ListRow leading={<Icon name="retry" />} title={t('sync')} href="/sync" />
        <OwnAccountRows />
      </Stack>
      <PushChoice />
      <LanguageChoice />
      <Stack align={isOffice ? 'start' : undefined}>
        <SignOutButton />
      </Stack>
    </Screen>
  );
}
