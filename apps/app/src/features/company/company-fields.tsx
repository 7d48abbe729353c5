import { type Company, TRADES } from '@trades/domain/company/company';
import { countryOptions } from '@trades/domain/locale/country-name';
import { Columns } from '@trades/ui';
import { useMemo } from 'react';
import { FormChips, FormDecimal, type FormHandle, FormMultiChips, FormSelect, FormText } from '../../platform/forms';
import { useLanguage, useTexts } from '../../platform/language';
import type { FIRM_FIELDS, REGION_FIELDS } from './tabs';
import { texts } from './texts';

// The groups of fields that set-up and the company's page share.
interface Fields<Name extends keyof Company> {
  form: FormHandle<Pick<Company, Name>>;
  autoFocus?: boolean;
}

export const CODE = { autoCapitalize: 'characters', autoCorrect: false } as const;

export function FirmFields({ form, autoFocus }: Fields<keyof typeof FIRM_FIELDS>) {
  const t = useTexts(texts);
  const { language } = useLanguage();
  const countries = useMemo(() => countryOptions(language), [language]);
  return (
    <>
      <FormText
        form={form}
        name="name"
        label={t('name')}
        hint={t('nameHint')}
        autoComplete="organization"
        autoFocus={autoFocus}
      />
      <FormMultiChips
        form={form}
        name="trades"
        label={t('trades')}
        options={TRADES.map((value) => ({ value, label: t(`trades.${value}`) }))}
      />
      <FormText form={form} name="street" label={t('street')} autoComplete="address-line1" />
      <Columns shares={[1, 2]} always>
        <FormText form={form} name="postcode" label={t('postcode')} autoComplete="postal-code" />
        <FormText form={form} name="city" label={t('city')} />
      </Columns>
      <FormSelect form={form} name="country" label={t('country')} hint={t('countryHint')} options={countries} />
    </>
  );
}

export function TaxAndRateFields({
  form,
  currency,
  autoFocus,
}: Fields<'taxNumber' | 'vatId' | 'taxScheme' | 'vatPercent' | 'hourlyRate'> & { currency: string }) {
  const t = useTexts(texts);
  const chargesVat = form.watch('taxScheme') === 'standard';
  const schemes = (['standard', 'small_business'] as const).map((value) => ({ value, label: t(`taxScheme.${value}`) }));
  return (
    <>
      <Columns>
        <FormText form={form} name="taxNumber" label={t('taxNumber')} autoFocus={autoFocus} />
        <FormText form={form} name="vatId" label={t('vatId')} optional {...CODE} />
      </Columns>

      <FormChips
        form={form}
        name="taxScheme"
        label={t('taxScheme')}
        hint={chargesVat ? undefined : t('smallBusinessHint')}
        options={schemes}
      />
      <Columns>
        <FormDecimal
          form={form}
          name="hourlyRate"
          label={t('hourlyRate')}
          hint={t('hourlyRateHint')}
          places={2}
          suffix={currency}
        />
        {chargesVat && <FormDecimal form={form} name="vatPercent" label={t('vatPercent')} suffix="%" />}
      </Columns>
    </>
  );
}

export function InvoicePrefixField({ form }: Fields<'invoicePrefix'>) {
  return <FormText form={form} name="invoicePrefix" label={useTexts(texts)('invoicePrefix')} {...CODE} />;
}

export function BankFields({ form }: Fields<'iban' | 'bic' | 'bankName'>) {
  const t = useTexts(texts);
  return (
    <>
      <FormText form={form} name="iban" label={t('iban')} optional {...CODE} />
      <Columns>
        <FormText form={form} name="bic" label={t('bic')} optional {...CODE} />
        <FormText form={form} name="bankName" label={t('bankName')} />
      </Columns>
    </>
  );
}

export function RegionFields({ form }: Fields<keyof typeof REGION_FIELDS>) {
  const t = useTexts(texts);
  return (
    <Columns>
      <FormText form={form} name="currency" label={t('currency')} hint={t('currencyHint')} {...CODE} />
      <FormText form={form} name="timeZone" label={t('timeZone')} hint={t('timeZoneHint')} autoCorrect={false} />
    </Columns>
  );
}
