import { changePassword } from '@trades/domain/accounts/api';
import { user } from '@trades/domain/team/user';
import { Icon, ListRow, Text, useToast } from '@trades/ui';
import { useRow } from '../../platform/database/hooks';
import { FormDialog, FormPassword, useForm } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { useUrlState } from '../../platform/navigation/url-state';
import { useActor, useClient } from '../../platform/session/device-context';
import { NameDialog } from '../team/name-dialog';
import { NewPasswordField } from './account-fields';
import { texts } from './texts';

/** The rows of More with which people change their own name and password. */
export function OwnAccountRows() {
  const t = useTexts(texts);
  const self = useRow(user, useActor().userId);
  const [editing, setEditing] = useUrlState('edit', '', ['', 'name', 'password']);
  const close = () => setEditing('');
  return (
    <>
      <ListRow leading={<Icon name="edit" />} title={t('changeName')} onPress={() => setEditing('name')} />
      <ListRow leading={<Icon name="lock" />} title={t('changePassword')} onPress={() => setEditing('password')} />
      {editing === 'name' && self && <NameDialog member={self} onClose={close} />}
      {editing === 'password' && <PasswordDialog onClose={close} />}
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
