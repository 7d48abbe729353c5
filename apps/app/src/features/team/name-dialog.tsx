import { type User, user } from '@trades/domain/team/user';
import { FormDialog, FormText, useFix, useForm } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { useDevice } from '../../platform/session/device-context';
import { texts } from './texts';

const schema = user.schema.pick({ name: true });

export function NameDialog({ member: { id, name }, onClose }: { member: User; onClose(): void }) {
  const t = useTexts(texts);
  const device = useDevice();
  const fix = useFix();
  const form = useForm({
    schema,
    values: { name },
    draft: `user/${id}`,
    fix: fix?.operation.kind === 'patch' && fix.operation.rowId === id ? fix : undefined,
    async onSubmit(values) {
      await device.patch(user, id, values);
      onClose();
    },
  });
  return (
    <FormDialog form={form} title={t('rename')} onClose={onClose}>
      <FormText form={form} name="name" label={t('name')} autoFocus />
    </FormDialog>
  );
}
