import { changePassword } from '@trades/domain/accounts/api';
import { Icon, ListRow, Text, useToast } from '@trades/ui';
import { useState } from 'react';
import { FormDialog, FormPassword, useForm } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { useActor, useClient } from '../../platform/session/device-context';
import { useRenaming } from '../team/name-dialog';
import { NewPasswordField } from './account-fields';
import { texts } from './texts';

/** The rows of More with which people change their own name and password. */
export function OwnAccountRows() {
  const t = useTexts(texts);
  const { userId } = useActor();
  const renaming = useRenaming();
  const [changing, setChanging] = useState(false);
  return (
    <>
      <ListRow leading={<Icon name="edit" />} title={t('changeName')} onPress={() => renaming.rename(userId)} />
      <ListRow leading={<Icon name="lock" />} title={t('changePassword')} onPress={() => setChanging(true)} />
      {renaming.dialog}
      {changing && <PasswordDialog onClose={() => setChanging(false)} />}
    </>
  );
}

function PasswordDialog({ onClose }: { onClose(): void }) {
  const t = useTexts(texts);
  const toast = useToast();
  const client = useClient();
  const form = useForm({
    schema: changePassword.body,
    values: { currentPassword: '', password: '' },
    draft: false,
    async onSubmit(values) {
      await client.call(changePassword, values);
      onClose();
      toast({ text: t('passwordChanged') });
    },
  });
  return (
    <FormDialog form={form} title={t('changePassword')} onClose={onClose}>
      <FormPassword
        form={form}
        name="currentPassword"
        label={t('currentPassword')}
        autoComplete="current-password"
        autoFocus
      />
      <NewPasswordField form={form} label={t('newPassword')} />
      <Text color="secondary">{t('otherDevices')}</Text>
    </FormDialog>
  );
}
