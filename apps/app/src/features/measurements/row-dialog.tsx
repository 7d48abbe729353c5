import { type MeasurementRow, measurementRow, rowContent } from '@trades/domain/measurements/measurement';
import { SURFACES } from '@trades/domain/measurements/opening';
import { isArea, measure } from '@trades/domain/measurements/quantity';
import { addRows } from '@trades/domain/measurements/rows';
import { unitLabel, unitsFor } from '@trades/domain/measurements/units';
import { Columns } from '@trades/ui';
import { FormChips, FormDialog, FormSelect, FormText, useForm } from '../../platform/forms';
import { useLanguage, useTexts } from '../../platform/language';
import { useDevice } from '../../platform/session/device-context';
import { FormulaField } from './formula-field';
import { completeOnes, OpeningsField, openingsRule } from './openings-field';
import { Preview } from './preview';
import type { SheetDialogProps } from './rename-dialogs';
import { texts } from './texts';
import { useWording } from './use-sheet';

const schema = rowContent.extend({ openings: openingsRule });
const figures = rowContent.pick({ formula: true, unit: true, surface: true, openings: true });

interface RowDialogProps extends SheetDialogProps {
  /** The row to edit. Without one, a new one is made in `position`. */
  row?: MeasurementRow;
  position: string;
}

export function RowDialog({ sheet, row, position, onClose }: RowDialogProps) {
  const t = useTexts(texts);
  const device = useDevice();
  const { language } = useLanguage();
  const { measurement, vobRule } = sheet;
  const wording = useWording(vobRule);
  const units = unitsFor(sheet.company.trades);
  const form = useForm({
    schema,
    values: row ?? { ...measurementRow.initial, position, description: '', formula: '', unit: units[0] },
    draft: `measurement/${measurement.id}/row/${row?.id ?? 'new'}`,
    async onSubmit(values, changed) {
      if (row) await device.patch(measurementRow, row.id, changed);
      else await device.run(addRows, { id: measurement.id, rows: [{ ...values, id: device.newId() }] });
      onClose();
    },
  });

  const unit = form.watch('unit');
  const openings = form.watch('openings') ?? [];
  const typed = figures.safeParse({
    formula: form.watch('formula'),
    unit,
    surface: form.watch('surface'),
    openings: completeOnes(openings),
  }).data;
  const result = typed && `= ${wording.amount(measure(typed, vobRule).result, typed.unit)}`;
  const deducts = isArea(unit) && openings.length > 0;

  return (
    <FormDialog form={form} title={t(row ? 'editRow' : 'addRow')} onClose={onClose}>
      <Columns gap={2} shares={[5, 3]} always>
        <FormText form={form} name="position" label={t('position')} />
        <FormSelect
          form={form}
          name="unit"
          label={t('unit')}
          options={units.map((value) => ({ value, label: unitLabel(value, language) }))}
          onPick={(picked) => !isArea(picked) && form.set('openings', completeOnes(openings))}
        />
      </Columns>
      <FormText form={form} name="description" label={t('description')} />
      <FormulaField form={form} hint={result ?? t('formulaHint')} />
      {isArea(unit) && <OpeningsField form={form} language={sheet.language} />}
      {deducts && (
        <FormChips
          form={form}
          name="surface"
          label={t('surface')}
          options={SURFACES.map((value) => ({ value, label: t(`surface.${value}`) }))}
        />
      )}
      {deducts && typed && <Preview rows={[{ ...typed, description: t('quantity') }]} vobRule={vobRule} />}
    </FormDialog>
  );
}
