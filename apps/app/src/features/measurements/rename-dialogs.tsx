import { measurement, measurementRow } from '@trades/domain/measurements/measurement';
import type { Sheet } from '@trades/domain/measurements/sheet';
import { FormDialog, FormText, useForm } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { useDevice } from '../../platform/session/device-context';
import { texts } from './texts';

const sheetName = measurement.schema.pick({ title: true });
const groupName = measurementRow.schema.pick({ position: true });

export interface SheetDialogProps {
  sheet: Sheet;
  onClose(): void;
}

export function RenameSheetDialog({ sheet, onClose }: SheetDialogProps) {
  const t = useTexts(texts);
  const device = useDevice();
  const { id, title } = sheet.measurement;
  const form = useForm({
    schema: sheetName,
    values: { title },
    draft: `measurement/${id}`,
    onSubmit: (values) => device.patch(measurement, id, values).then(onClose),
  });
  return (
    <FormDialog form={form} title={t('rename')} onClose={onClose}>
      <FormText form={form} name="title" label={t('title')} />
    </FormDialog>
  );
}

export function RenameGroupDialog({ sheet, position, onClose }: SheetDialogProps & { position: string }) {
  const t = useTexts(texts);
  const device = useDevice();
  const form = useForm({
    schema: groupName,
    values: { position },
    draft: `measurement/${sheet.measurement.id}/group/${position}`,
    async onSubmit(values) {
      for (const row of sheet.rows) if (row.position === position) await device.patch(measurementRow, row.id, values);
      onClose();
    },
  });
  return (
    <FormDialog form={form} title={t('rename')} onClose={onClose}>
      <FormText form={form} name="position" label={t('position')} />
    </FormDialog>
  );
}
