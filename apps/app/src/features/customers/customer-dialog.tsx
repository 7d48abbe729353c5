import { CUSTOMER_KINDS, type Customer, customer } from '@trades/domain/customers/customer';
import { countryOptions } from '@trades/domain/locale/country-name';
import { Columns, Section } from '@trades/ui';
import { useMemo } from 'react';
import type * as z from 'zod';
import { type Fix, FormChips, FormDialog, FormInteger, FormSelect, FormText, useForm } from '../../platform/forms';
import { LANGUAGE_OPTIONS, useLanguage, useTexts } from '../../platform/language';
import { useCompany, useDevice } from '../../platform/session/device-context';
import { texts } from './texts';

const schema = customer.schema.omit({ id: true, number: true, archived: true });
const BUSINESS_FIELDS = ['contactName', 'vatId', 'buyerReference'] as const;

interface CustomerDialogProps {
  /** The customer to edit. Without one, a new one is made. */
  customer?: Customer;
  /** What a new customer's name starts as, such as the text that a picker was searched for. */
  name?: string;
  fix?: Fix;
  onSaved?(id: string, values: z.output<typeof schema>): void;
  onClose(): void;
}

export function CustomerDialog({ customer: stored, name = '', fix, onSaved, onClose }: CustomerDialogProps) {
  const t = useTexts(texts);
  const { language } = useLanguage();
  const device = useDevice();
  const company = useCompany();
  const countries = useMemo(() => countryOptions(language), [language]);
  const form = useForm({
    schema,
    values: stored ?? { ...customer.initial, name, country: company.country },
    draft: `customer/${stored?.id ?? 'new'}`,
    fix,
    async onSubmit(values, changed) {
      if (stored) await device.patch(customer, stored.id, changed);
      const id = stored?.id ?? (await device.create(customer, values));
      onClose();
      onSaved?.(id, values);
    },
  });
  // What such a field holds stays in sight for a private customer too, since it would still be printed.
  const showsBusiness =
    form.watch('kind') !== 'consumer' || BUSINESS_FIELDS.some((field) => stored?.[field] || form.watch(field));

  return (
    <FormDialog form={form} title={t(stored ? 'edit' : 'new')} wide onClose={onClose}>
      <Columns>
        <FormText form={form} name="name" label={t('name')} autoCapitalize="words" />
        <FormChips
          form={form}
          name="kind"
          label={t('kind')}
          options={CUSTOMER_KINDS.map((value) => ({ value, label: t(`kind.${value}`) }))}
        />
      </Columns>
      <Columns>
        <FormText form={form} name="street" label={t('street')} />
        <Columns always shares={[1, 2]}>
          <FormText form={form} name="postcode" label={t('postcode')} autoCapitalize="characters" />
          <FormText form={form} name="city" label={t('city')} />
        </Columns>
      </Columns>
      <Columns>
        <FormSelect form={form} name="country" label={t('country')} options={countries} />
        {showsBusiness && <FormText form={form} name="contactName" label={t('contactName')} autoCapitalize="words" />}
      </Columns>
      <Columns>
        <FormText form={form} name="email" label={t('email')} inputMode="email" optional />
        <FormText form={form} name="phone" label={t('phone')} inputMode="tel" />
      </Columns>
      <FormText form={form} name="notes" label={t('notes')} hint={t('notesHint')} multiline />
      <Section title={t('billing')}>
        {showsBusiness && (
          <Columns>
            <FormText form={form} name="vatId" label={t('vatId')} autoCapitalize="characters" optional />
            <FormText form={form} name="buyerReference" label={t('buyerReference')} hint={t('buyerReferenceHint')} />
          </Columns>
        )}
        <Columns>
          <FormChips
            form={form}
            name="channel"
            label={t('channel')}
            options={(['email', 'print'] as const).map((value) => ({ value, label: t(`channel.${value}`) }))}
          />
          <FormSelect
            form={form}
            name="language"
            label={t('language')}
            options={[{ value: null, label: t('companyLanguage') }, ...LANGUAGE_OPTIONS]}
          />
          <FormInteger
            form={form}
            name="paymentDays"
            label={t('paymentDays')}
            hint={t('paymentDaysHint')}
            placeholder={String(company.paymentDays)}
            suffix={t('daysUnit')}
          />
        </Columns>
      </Section>
    </FormDialog>
  );
}
