import { type Photo, photo } from '@trades/domain/media/photo';
import { FormDialog, FormText, useForm } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { useDevice } from '../../platform/session/device-context';
import { texts } from './texts';

const schema = photo.schema.pick({ caption: true });

export function CaptionDialog({ row, onClose }: { row: Photo; onClose(): void }) {
  const t = useTexts(texts);
  const device = useDevice();
  const form = useForm({
    schema,
    values: { caption: row.caption },
    draft: `caption/${row.id}`,
    onSubmit: (values) => device.patch(photo, row.id, values).then(onClose),
  });
  return (
    <FormDialog form={form} title={t('photo')} onClose={onClose}>
      <FormText form={form} name="caption" label={t('caption')} autoFocus />
    </FormDialog>
  );
}
