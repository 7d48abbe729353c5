import { setUp } from '@trades/domain/accounts/api';
import { uploadLogo } from '@trades/domain/company/api';
import { company } from '@trades/domain/company/company';
import { countryDefaults, hasProfile } from '@trades/domain/company/country';
import { useCalendars, useLocales } from 'expo-localization';
import { useState } from 'react';
import type * as z from 'zod';
import { useAction, useForm } from '../../platform/forms';
import { createClient } from '../../platform/server/client';
import type { PickedLogo } from '../company/logo-field';
import { BILLING_FIELDS, FIRM_FIELDS, REGION_FIELDS } from '../company/tabs';
import { useEntrance } from './use-entrance';

export const STEPS = ['account', 'firm', 'billing'] as const;

const accountSchema = setUp.body.pick({ name: true, email: true, password: true });
const firmSchema = company.schema.pick(FIRM_FIELDS);
const billingSchema = company.schema.pick({ ...BILLING_FIELDS, ...REGION_FIELDS, invoicePrefix: true });

/** One form per step. Nothing reaches the server before the last. */
export function useSetUp(server: string, token: string) {
  const act = useAction();
  const { call, wish, enter } = useEntrance(server);
  const [{ regionCode }] = useLocales();
  const [{ timeZone: ownZone }] = useCalendars();
  const [step, setStep] = useState<(typeof STEPS)[number]>('account');
  const [logo, setLogo] = useState<PickedLogo>();
  const [founder, setFounder] = useState({ name: '', email: '', password: '' });
  const [details, setDetails] = useState<z.infer<typeof firmSchema>>({
    name: '',
    trades: [],
    street: '',
    postcode: '',
    city: '',
    country: regionCode ?? 'DE',
  });
  const { country } = details;
  const defaults = countryDefaults(country, new Date().toISOString().slice(0, 10));

  const account = useForm({
    schema: accountSchema,
    values: founder,
    draft: 'set-up/account',
    onSubmit(values) {
      setFounder(values);
      setStep('firm');
    },
  });
  const firm = useForm({
    schema: firmSchema,
    values: details,
    draft: 'set-up/firm',
    onSubmit(values) {
      setDetails(values);
      setStep('billing');
    },
  });
  const billing = useForm({
    schema: billingSchema,
    values: { ...company.initial, ...defaults, ...(!hasProfile(country) && ownZone && { timeZone: ownZone }) },
    draft: 'set-up/billing',
    async onSubmit(values) {
      const session = await call(setUp, {
        token,
        ...founder,
        company: { email: founder.email, ...details, ...values },
        ...wish,
      });
      // The firm exists by now, so a logo that cannot be read must not keep its founder out.
      const client = createClient(server, session.account.userId, session.accessToken);
      if (logo) await act(() => client.call(uploadLogo, { base64: logo.base64 }));
      await enter(session);
    },
  });

  return { step, setStep, forms: { account, firm, billing }, country, logo, setLogo };
}
