import { type User, user } from '@trades/domain/team/user';
import { useRow } from '../../platform/database/hooks';
import { FormDialog, FormText, useFix, useForm } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { useUrlState } from '../../platform/navigation/url-state';
import { useDevice } from '../../platform/session/device-context';
import { texts } from './texts';

const schema = user.schema.pick({ name: true });

/** The dialog is opened by `?rename=<id>`, so that the sync list can link to it. */
export function useRenaming() {
  const [id, rename] = useUrlState<string>('rename', '');
  const member = useRow(user, id);
  return { rename, dialog: member && <NameDialog key={id} member={member} onClose={() => rename('')} /> };
}

function NameDialog({ member: { id, name }, onClose }: { member: User; onClose(): void }) {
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
