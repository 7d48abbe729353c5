import { makeResetLink } from '@trades/domain/team/api';
import { changeMember } from '@trades/domain/team/change-member';
import type { User } from '@trades/domain/team/user';
import { Avatar, ListRow, Menu, SyncMark } from '@trades/ui';
import { useAction } from '../../platform/forms';
import { joined, useTexts } from '../../platform/language';
import { useActor, useIsUnsent, useOpenDevice } from '../../platform/session/device-context';
import type { SecretLink } from './link-dialog';
import { texts } from './texts';

interface MemberRowProps {
  member: User;
  onRename(): void;
  onLink(link: SecretLink): void;
}

export function MemberRow({ member: { id, name, email, role, active }, onRename, onLink }: MemberRowProps) {
  const t = useTexts(texts);
  const act = useAction();
  const { device, client } = useOpenDevice();
  const unsent = useIsUnsent(id);
  // Nobody could undo locking themselves out, so that is left to a colleague.
  const isSelf = useActor().userId === id;
  const isActiveColleague = active && !isSelf;
  const otherRole = role === 'admin' ? 'worker' : 'admin';

  const setRole = (next: User['role']) => () => device.run(changeMember, { id, role: next });
  const setActive = (next: boolean) => () => device.run(changeMember, { id, active: next });
  const toggleActive = () =>
    act(setActive(!active), {
      done: t(active ? 'wasDeactivated' : 'wasReactivated', { name }),
      undo: setActive(active),
    });
  const makeLink = async () =>
    onLink({ ...(await client.call(makeResetLink, { userId: id })), kind: 'password', name });

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={isSelf ? t('you', { name }) : name}
      subtitle={joined(t(`role.${role}`), email)}
      trailing={unsent && <SyncMark state="waiting" label={t('unsent')} />}
      after={
        <Menu
          label={t('actionsFor', { name })}
          items={[
            { label: t('rename'), icon: 'edit', onPress: onRename },
            isActiveColleague && {
              label: t(`make.${otherRole}`),
              icon: 'team',
              onPress: () => act(setRole(otherRole), { done: t(`made.${otherRole}`, { name }), undo: setRole(role) }),
            },
            isActiveColleague && { label: t('passwordLink'), icon: 'lock', onPress: () => act(makeLink) },
            isActiveColleague && { label: t('deactivate'), icon: 'rejected', danger: true, onPress: toggleActive },
            !active && { label: t('reactivate'), icon: 'undo', onPress: toggleActive },
          ]}
        />
      }
    />
  );
}
