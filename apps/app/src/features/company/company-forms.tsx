import { Columns, Section } from '@trades/ui';
import type * as z from 'zod';
import { Form, FormChips, type FormHandle, FormInteger, FormText } from '../../platform/forms';
import { LANGUAGE_OPTIONS, useTexts } from '../../platform/language';
import { useCompany } from '../../platform/session/device-context';
import { HolidayRegionField } from '../absences/region-field';
import { BankFields, CODE, FirmFields, InvoicePrefixField, RegionFields, TaxAndRateFields } from './company-fields';
import { LogoSection } from './logo-section';
import type { TAB_SCHEMAS } from './tabs';
import { texts } from './texts';

type TabProps<Name extends keyof typeof TAB_SCHEMAS> = { form: FormHandle<z.infer<(typeof TAB_SCHEMAS)[Name]>> };

export function DetailsForm({ form }: TabProps<'details'>) {
  const t = useTexts(texts);
  const legalForms = (['unregistered', 'registered'] as const).map((value) => ({
    value,
    label: t(`legalForm.${value}`),
  }));
  return (
    <Form form={form} gap={8}>
      <Section title={t('nameAndAddress')}>
        <FirmFields form={form} />
        <HolidayRegionField form={form} />
      </Section>
      <Section title={t('contact')}>
        <FormText form={form} name="email" label={t('email')} inputMode="email" optional />
        <Columns>
          <FormText form={form} name="phone" label={t('phone')} inputMode="tel" />
          <FormText form={form} name="website" label={t('website')} inputMode="url" />
        </Columns>
      </Section>
      <Section title={t('register')}>
        <FormChips form={form} name="legalForm" label={t('legalForm')} hint={t('legalFormHint')} options={legalForms} />
        {form.watch('legalForm') === 'registered' && (
          <>
            <Columns>
              <FormText form={form} name="registeredSeat" label={t('registeredSeat')} />
              <FormText form={form} name="registerCourt" label={t('registerCourt')} />
              <FormText form={form} name="registerNumber" label={t('registerNumber')} />
            </Columns>
            <FormText form={form} name="directors" label={t('directors')} />
          </>
        )}
      </Section>
      <LogoSection />
    </Form>
  );
}

export function BillingForm({ form }: TabProps<'billing'>) {
  const t = useTexts(texts);
  return (
    <Form form={form} gap={8}>
      <Section title={t('tax')}>
        <TaxAndRateFields form={form} currency={useCompany().currency} />
      </Section>
      <Section title={t('bank')} hint={t('bankHint')}>
        <BankFields form={form} />
      </Section>
    </Form>
  );
}

export function DocumentsForm({ form }: TabProps<'documents'>) {
  const t = useTexts(texts);
  const papers = (['A4', 'Letter'] as const).map((value) => ({ value, label: t(`paper.${value}`) }));
  return (
    <Form form={form} gap={8}>
      <Section title={t('terms')}>
        <Columns>
          <FormInteger form={form} name="paymentDays" label={t('paymentDays')} suffix={t('days')} />
          <FormInteger form={form} name="quoteValidDays" label={t('quoteValidDays')} suffix={t('days')} />
        </Columns>
      </Section>
      <Section title={t('layout')} hint={t('layoutHint')}>
        <Columns>
          <FormChips form={form} name="language" label={t('language')} options={LANGUAGE_OPTIONS} />
          <FormChips form={form} name="paper" label={t('paper')} options={papers} />
        </Columns>
        <RegionFields form={form} />
        <FormText form={form} name="legalFooter" label={t('legalFooter')} hint={t('legalFooterHint')} multiline />
      </Section>
      <Section title={t('prefixes')}>
        <Columns>
          <FormText form={form} name="quotePrefix" label={t('quotePrefix')} {...CODE} />
          <InvoicePrefixField form={form} />
        </Columns>
      </Section>
    </Form>
  );
}
