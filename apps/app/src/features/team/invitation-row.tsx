import { dateIn } from '@trades/domain/calendar/zone';
import { renewInvitation, revokeInvitation } from '@trades/domain/team/api';
import type { Invitation } from '@trades/domain/team/invitation';
import { Avatar, ConfirmDialog, ListRow, Menu, Status } from '@trades/ui';
import { useState } from 'react';
import { useAction } from '../../platform/forms';
import { joined, useFormat, useTexts } from '../../platform/language';
import { useCompany, useOpenDevice } from '../../platform/session/device-context';
import type { SecretLink } from './link-dialog';
import { texts } from './texts';

export function InvitationRow({ invitation, onLink }: { invitation: Invitation; onLink(link: SecretLink): void }) {
  const t = useTexts(texts);
  const act = useAction();
  const format = useFormat();
  const { device, client, syncNow } = useOpenDevice();
  const [revoking, setRevoking] = useState(false);
  const { id, email, role, expiresAt } = invitation;
  const name = invitation.name || email;
  const expired = expiresAt <= device.now();
  const until = t('until', { date: format.date(dateIn(expiresAt, useCompany().timeZone)) });

  async function renew() {
    onLink({ ...(await client.call(renewInvitation, { id })), kind: 'invitation', name });
    syncNow();
  }

  return (
    <>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={joined(t(`role.${role}`), name !== email && email, !expired && until)}
        trailing={expired && <Status tone="waiting" label={t('expired')} />}
        after={
          <Menu
            label={t('actionsFor', { name })}
            items={[
              { label: t('renew'), icon: 'retry', onPress: () => act(renew) },
              { label: t('revoke'), icon: 'delete', danger: true, onPress: () => setRevoking(true) },
            ]}
          />
        }
      />
      {revoking && (
        <ConfirmDialog
          title={t('revoke')}
          text={t('revokeText', { name })}
          confirmLabel={t('revoke')}
          danger
          onConfirm={() => act(() => client.call(revokeInvitation, { id }).then(syncNow))}
          onClose={() => setRevoking(false)}
        />
      )}
    </>
  );
}
