import { DAYS_OFF, type Holiday, holiday } from '@trades/domain/absences/holiday';
import { Button, ListRow, Notice, Section } from '@trades/ui';
import { useState } from 'react';
import { useRows } from '../../platform/database/hooks';
import { DeleteButton, FormChips, FormDate, FormDialog, FormText, useForm } from '../../platform/forms';
import { joined, useFormat, useTexts } from '../../platform/language';
import { useCompany, useDevice } from '../../platform/session/device-context';
import { SomeRows } from '../shell/some-rows';
import { UnsentMark } from '../shell/unsent-mark';
import { texts } from './texts';
import { useYear } from './year';

const FIRST_SHOWN = 40;
const editable = holiday.schema.pick({ date: true, name: true, dayOff: true });

export function Holidays() {
  const t = useTexts(texts);
  const format = useFormat();
  const { region } = useCompany();
  const { year } = useYear();
  const [open, setOpen] = useState<{ row?: Holiday }>();
  const rows = useRows(holiday, {
    where: { date: { gte: `${year}-01-01`, lte: `${year}-12-31` } },
    orderBy: { date: 'asc' },
  });
  return (
    <>
      {region === '' && <Notice text={t('noRegion')} action={<Button label={t('chooseRegion')} href="/company" />} />}
      <Section
        title={t('holidays')}
        action={<Button label={t('addHoliday')} icon="add" onPress={() => setOpen({})} />}
        flush
      >
        <SomeRows rows={rows} firstCount={FIRST_SHOWN} none={t('noHolidays')}>
          {(row) => (
            <ListRow
              title={row.name}
              subtitle={joined(
                row.dayOff !== 'whole' && t(`dayOff.${row.dayOff}`),
                row.edited && t(row.source ? 'edited' : 'own'),
              )}
              value={format.day(row.date)}
              trailing={<UnsentMark rowId={row.id} />}
              onPress={() => setOpen({ row })}
            />
          )}
        </SomeRows>
      </Section>
      {open && <HolidayDialog row={open.row} onClose={() => setOpen(undefined)} />}
    </>
  );
}

function HolidayDialog({ row, onClose }: { row?: Holiday; onClose(): void }) {
  const t = useTexts(texts);
  const device = useDevice();
  const form = useForm({
    schema: editable,
    values: row ?? { date: null, name: '', dayOff: 'whole' },
    draft: `holiday/${row?.id ?? 'new'}`,
    async onSubmit(values, changed) {
      await (row ? device.patch(holiday, row.id, changed) : device.create(holiday, values));
      onClose();
    },
  });
  return (
    <FormDialog
      form={form}
      title={t(row ? 'holiday' : 'addHoliday')}
      actions={row?.source === '' && <DeleteButton entity={holiday} row={row} onClose={onClose} />}
      onClose={onClose}
    >
      <FormText form={form} name="name" label={t('name')} autoFocus={!row} />
      <FormDate form={form} name="date" label={t('date')} />
      <FormChips
        form={form}
        name="dayOff"
        label={t('dayOff')}
        options={DAYS_OFF.map((value) => ({ value, label: t(`dayOff.${value}`) }))}
      />
    </FormDialog>
  );
}
