import { type Attachment, attachment } from '@trades/domain/media/attachment';
import { isAuthorOrAdmin } from '@trades/domain/team/author';
import { refuse } from '@trades/kernel';
import { ListRow, Menu } from '@trades/ui';
import { useState } from 'react';
import { useRow } from '../../platform/database/hooks';
import { useIsOnDevice, useTransfer, useUpload } from '../../platform/files/hooks';
import { chooseOffline, fileOf, offlineChoice } from '../../platform/files/kept';
import { viewFile } from '../../platform/files/view';
import { FormDialog, FormText, useAction, useForm } from '../../platform/forms';
import { useFormat, useTexts } from '../../platform/language';
import { useActor, useDevice, useOpenDevice } from '../../platform/session/device-context';
import { texts } from './texts';
import { ShortProgress, UploadMark } from './upload-mark';
import { useDelete } from './use-delete';

export function AttachmentRow({ row, keptByDefault }: { row: Attachment; keptByDefault: boolean }) {
  const t = useTexts(texts);
  const act = useAction();
  const format = useFormat();
  const deleteRow = useDelete();
  const { files, store } = useOpenDevice();
  const editable = isAuthorOrAdmin(useActor(), row);
  const kept = useRow(offlineChoice, row.id)?.kept ?? keptByDefault;
  const upload = useUpload(attachment, row, 'file');
  const downloaded = useTransfer(row.file, 'full');
  const place = useIsOnDevice(row.file) ? t('availableOffline') : format.dateTime(row.addedAt);
  const size = format.quantity(Math.max(0.1, row.sizeBytes / 1e6).toFixed(1));
  const [renaming, setRenaming] = useState(false);

  const open = () => viewFile(async () => (await files.open(fileOf(row), 'full')) ?? refuse('media.notArrived'));

  const menu = (
    <Menu
      label={t('actionsFor', { name: row.name })}
      items={[
        {
          label: t(kept ? 'stopKeeping' : 'keepOffline'),
          icon: kept ? 'offline' : 'download',
          onPress: () => act(() => chooseOffline(store, row.id, !kept)),
        },
        editable && { label: t('rename'), icon: 'edit', onPress: () => setRenaming(true) },
        editable && {
          label: t('delete'),
          icon: 'delete',
          danger: true,
          onPress: () => deleteRow(attachment, row, t('fileDeleted')),
        },
      ]}
    />
  );
  return (
    <>
      <ListRow
        title={row.name}
        subtitle={`${t('megabytes', { size })} · ${upload?.refusal ? t('rejected') : place}`}
        trailing={
          upload ? (
            <UploadMark upload={upload} />
          ) : (
            downloaded !== undefined && <ShortProgress label={t('downloading')} fraction={downloaded} />
          )
        }
        after={menu}
        onPress={() => act(open)}
      />
      {renaming && <RenameDialog row={row} onClose={() => setRenaming(false)} />}
    </>
  );
}

const schema = attachment.schema.pick({ name: true });

function RenameDialog({ row, onClose }: { row: Attachment; onClose(): void }) {
  const t = useTexts(texts);
  const device = useDevice();
  const form = useForm({
    schema,
    values: { name: row.name },
    draft: `attachment/${row.id}`,
    onSubmit: (values) => device.patch(attachment, row.id, values).then(onClose),
  });
  return (
    <FormDialog form={form} title={t('rename')} onClose={onClose}>
      <FormText form={form} name="name" label={t('name')} />
    </FormDialog>
  );
}
