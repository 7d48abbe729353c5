import { recordPayment, reverseSettlement } from '@trades/domain/invoicing/settle';
import type { Settlement } from '@trades/domain/invoicing/settlement';
import { Columns, ListRow, Menu, Section, Status, Text, useToast } from '@trades/ui';
import { FormDate, FormDecimal, FormDialog, FormText, useAction, useForm } from '../../../platform/forms';
import { useFormat, useTexts } from '../../../platform/language';
import { useCompany, useDevice } from '../../../platform/session/device-context';
import { useToday } from '../../../platform/session/use-today';
import { texts } from './texts';

const schema = recordPayment.input.pick({ amount: true, date: true, note: true });

function useReverse() {
  const t = useTexts(texts);
  const act = useAction();
  const device = useDevice();
  return (reversesId: string) =>
    act(() => device.run(reverseSettlement, { id: device.newId(), reversesId }), { done: t('paymentReversed') });
}

/** A reversal shows as a mark on the payment that it undoes. */
export function Payments({ settlements }: { settlements: Settlement[] }) {
  const t = useTexts(texts);
  const format = useFormat();
  const reverse = useReverse();
  return (
    <Section title={t('payments')} flush={settlements.length > 0}>
      {settlements.length === 0 && <Text color="secondary">{t('noPayments')}</Text>}
      {settlements
        .filter(({ reversesId }) => !reversesId)
        .map(({ id, date, note, amount }) => {
          const isReversed = settlements.some(({ reversesId }) => reversesId === id);
          return (
            <ListRow
              key={id}
              title={format.date(date)}
              subtitle={note}
              value={format.money(amount)}
              trailing={isReversed && <Status tone="neutral" icon="undo" label={t('reversed')} />}
              after={
                !isReversed && (
                  <Menu
                    label={t('paymentActions')}
                    items={[{ label: t('reverse'), icon: 'undo', danger: true, onPress: () => reverse(id) }]}
                  />
                )
              }
            />
          );
        })}
    </Section>
  );
}

export function PaymentDialog({
  documentId,
  balance,
  onClose,
}: {
  documentId: string;
  balance: string;
  onClose(): void;
}) {
  const t = useTexts(texts);
  const format = useFormat();
  const toast = useToast();
  const device = useDevice();
  const reverse = useReverse();
  const { currency } = useCompany();
  const form = useForm({
    schema,
    values: { amount: balance, date: useToday(), note: '' },
    draft: `payment/${documentId}`,
    async onSubmit(values) {
      const id = device.newId();
      await device.run(recordPayment, { ...values, id, documentId, balanceSeen: balance });
      onClose();
      toast({ text: t('paymentRecorded'), onUndo: () => reverse(id) });
    },
  });
  return (
    <FormDialog form={form} title={t('recordPayment')} onClose={onClose}>
      <Columns>
        <FormDecimal
          form={form}
          name="amount"
          label={t('amount')}
          hint={t('amountHint', { balance: format.money(balance) })}
          places={2}
          suffix={currency}
          signed
          selectTextOnFocus
        />
        <FormDate form={form} name="date" label={t('paidOn')} />
      </Columns>
      <FormText form={form} name="note" label={t('note')} />
    </FormDialog>
  );
}
