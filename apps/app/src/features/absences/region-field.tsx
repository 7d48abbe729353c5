import { useQuery } from '@tanstack/react-query';
import { listRegions } from '@trades/domain/absences/api';
import type { Company } from '@trades/domain/company/company';
import { useEffect } from 'react';
import { type FormHandle, FormSelect } from '../../platform/forms';
import { useLanguage, useTexts } from '../../platform/language';
import { useClient } from '../../platform/session/device-context';
import { texts } from './texts';

/** The regions come from the server, which alone has the world's holidays. */
export function HolidayRegionField({ form }: { form: FormHandle<Pick<Company, 'country' | 'region'>> }) {
  const t = useTexts(texts);
  const client = useClient();
  const { language } = useLanguage();
  const [country, region] = [form.watch('country') ?? '', form.watch('region')];
  const { data } = useQuery({
    queryKey: ['regions', country, language],
    queryFn: () => client.call(listRegions, { country, language }),
  });

  const isOfAnotherCountry = Boolean(region && data?.regions.every(({ code }) => code !== region));
  useEffect(() => {
    if (isOfAnotherCountry) form.set('region', '');
  });

  if (data?.regions.length === 0) return null;
  const regions = data?.regions ?? (region ? [{ code: region, name: region }] : []);
  return (
    <FormSelect
      form={form}
      name="region"
      label={t('region')}
      hint={data ? t('regionHint') : `${t('regionHint')} ${t('regionOffline')}`}
      options={[
        { value: '', label: t('wholeCountry') },
        ...regions.map(({ code, name }) => ({ value: code, label: name })),
      ]}
    />
  );
}
