import { invite } from '@trades/domain/team/api';
import { ROLES } from '@trades/kernel';
import { FormChips, FormDialog, FormText, useForm } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { useOpenDevice } from '../../platform/session/device-context';
import type { SecretLink } from './link-dialog';
import { texts } from './texts';

export function InviteDialog({ onInvited, onClose }: { onInvited(link: SecretLink): void; onClose(): void }) {
  const t = useTexts(texts);
  const { client, syncNow } = useOpenDevice();
  const form = useForm({
    schema: invite.body,
    values: { name: '', email: '', role: 'worker' },
    draft: 'invitation/new',
    async onSubmit(values) {
      const made = await client.call(invite, values);
      syncNow();
      onClose();
      onInvited({ ...made, kind: 'invitation', name: values.name || values.email });
    },
  });
  return (
    <FormDialog form={form} title={t('inviteSomeone')} submitLabel={t('createInvitation')} onClose={onClose}>
      <FormText form={form} name="name" label={t('name')} autoComplete="off" autoFocus />
      <FormText
        form={form}
        name="email"
        label={t('email')}
        hint={t('emailHint')}
        inputMode="email"
        autoComplete="off"
      />
      <FormChips
        form={form}
        name="role"
        label={t('role')}
        hint={t(`roleHint.${form.watch('role') ?? 'worker'}`)}
        options={ROLES.map((value) => ({ value, label: t(`role.${value}`) }))}
      />
    </FormDialog>
  );
}
