import { invitation } from '@trades/domain/team/invitation';
import { user } from '@trades/domain/team/user';
import { Button, Downloading, EmptyState, Screen, Section, useTheme } from '@trades/ui';
import { useState } from 'react';
import { useRows } from '../../platform/database/hooks';
import { useTexts } from '../../platform/language';
import { useSyncState } from '../../platform/session/device-context';
import { InvitationRow } from './invitation-row';
import { InviteDialog } from './invite-dialog';
import { LinkDialog, type SecretLink } from './link-dialog';
import { MemberRow } from './member-row';
import { useRenaming } from './name-dialog';
import { texts } from './texts';

export function TeamScreen() {
  const t = useTexts(texts);
  const { isOffice } = useTheme();
  const { download } = useSyncState();
  const members = [...(useRows(user) ?? [])].sort((a, b) => a.name.localeCompare(b.name));
  const invitations = useRows(invitation, { orderBy: { email: 'asc' } }) ?? [];
  const [inviting, setInviting] = useState(false);
  const [link, setLink] = useState<SecretLink>();
  const renaming = useRenaming();

  const rows = (active: boolean) =>
    members
      .filter((member) => member.active === active)
      .map((member) => (
        <MemberRow key={member.id} member={member} onRename={() => renaming.rename(member.id)} onLink={setLink} />
      ));
  const former = rows(false);

  return (
    <Screen
      title={t('team')}
      layout="form"
      back={isOffice ? undefined : '/more'}
      mainAction={<Button label={t('invite')} icon="add" variant="primary" onPress={() => setInviting(true)} />}
    >
      <Section title={t('members')} flush>
        {rows(true)}
      </Section>
      {download && <Downloading {...download} />}
      {!download && members.length === 1 && invitations.length === 0 && (
        <EmptyState icon="team" title={t('alone')} text={t('aloneText')} />
      )}
      {invitations.length > 0 && (
        <Section title={t('invitations')} flush>
          {invitations.map((each) => (
            <InvitationRow key={each.id} invitation={each} onLink={setLink} />
          ))}
        </Section>
      )}
      {former.length > 0 && (
        <Section title={t('deactivated')} hint={t('deactivatedHint')} flush>
          {former}
        </Section>
      )}
      {inviting && <InviteDialog onInvited={setLink} onClose={() => setInviting(false)} />}
      {link && <LinkDialog {...link} onClose={() => setLink(undefined)} />}
      {renaming.dialog}
    </Screen>
  );
}
