import { type LeaveEntitlement, leaveEntitlement } from '@trades/domain/absences/entitlement';
import { leaveAccount } from '@trades/domain/absences/leave';
import { inForce } from '@trades/domain/calendar/in-force';
import { isAdmin } from '@trades/kernel';
import { Button, Facts, Section } from '@trades/ui';
import { useState } from 'react';
import { DeleteButton, FormDecimal, FormDialog, useForm } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { useActor, useDevice } from '../../platform/session/device-context';
import { texts } from './texts';
import { useLeaveRecords } from './use-leave';
import { useAbsenceWords } from './words';
import { useYear } from './year';

export const ACCOUNT_FIGURES = ['entitled', 'carried', 'taken', 'left', 'requested'] as const;

const daysOnly = leaveEntitlement.schema.pick({ days: true, carriedDays: true });

export function LeaveAccountSection({ userId }: { userId: string }) {
  const t = useTexts(texts);
  const words = useAbsenceWords();
  const maySet = isAdmin(useActor());
  const { year } = useYear();
  const [setting, setSetting] = useState(false);
  const records = useLeaveRecords()?.(userId);
  if (!records) return null;

  const account = leaveAccount(records, year);
  const current = inForce(records.entitlements, (each) => each.year, year);
  return (
    <Section
      title={t('account')}
      hint={current ? undefined : t('noEntitlement')}
      action={maySet && <Button label={t('setEntitlement')} onPress={() => setSetting(true)} />}
    >
      <Facts
        figures
        facts={ACCOUNT_FIGURES.filter((name) => name !== 'requested' || account.requested > 0).map((name) => ({
          label: t(name),
          value: words.days(account[name]),
          strong: name === 'left',
        }))}
      />
      {setting && <EntitlementDialog userId={userId} year={year} current={current} onClose={() => setSetting(false)} />}
    </Section>
  );
}

interface EntitlementDialogProps {
  userId: string;
  year: number;
  /** What holds in that year, which may have been set for an earlier one. */
  current?: LeaveEntitlement;
  onClose(): void;
}

function EntitlementDialog({ userId, year, current, onClose }: EntitlementDialogProps) {
  const t = useTexts(texts);
  const device = useDevice();
  const row = current?.year === year ? current : undefined;
  const form = useForm({
    schema: daysOnly,
    values: row ?? { days: current?.days ?? null, carriedDays: null },
    draft: `entitlement/${userId}/${year}`,
    async onSubmit(values, changed) {
      if (row) await device.patch(leaveEntitlement, row.id, changed);
      else await device.create(leaveEntitlement, { ...values, userId, year });
      onClose();
    },
  });
  return (
    <FormDialog
      form={form}
      title={t('entitlementFrom', { year })}
      actions={row && <DeleteButton entity={leaveEntitlement} row={row} onClose={onClose} />}
      onClose={onClose}
    >
      <FormDecimal form={form} name="days" label={t('daysAYear')} hint={t('daysAYearHint')} autoFocus />
      <FormDecimal form={form} name="carriedDays" label={t('carried')} hint={t('carriedHint')} signed />
    </FormDialog>
  );
}
