import { describeServer } from '@trades/domain/accounts/api';
import { hasProfile } from '@trades/domain/company/country';
import { Button, Notice, Progress, Stack } from '@trades/ui';
import { Form, FormText } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { OWN_SERVER } from '../../platform/server/own-server';
import { BankFields, FirmFields, InvoicePrefixField, RegionFields, TaxAndRateFields } from '../company/company-fields';
import { LogoField } from '../company/logo-field';
import { ACCOUNT_ADDRESS, NewPasswordField } from './account-fields';
import { AfterSigningOut, DeadLink, Entrance } from './entrance';
import { texts } from './texts';
import { useAnswer } from './use-answer';
import { useLinkToken } from './use-link-token';
import { STEPS, useSetUp } from './use-set-up';

export function SetUpScreen() {
  const t = useTexts(texts);
  const token = useLinkToken();
  if (!token || !OWN_SERVER) return <DeadLink advice={t('setupLinkAdvice')} />;
  return (
    <AfterSigningOut>
      <SetUp server={OWN_SERVER} token={token} />
    </AfterSigningOut>
  );
}

function SetUp({ server, token }: { server: string; token: string }) {
  const t = useTexts(texts);
  const { data: offer } = useAnswer(server, describeServer);
  const { step, setStep, forms, country, logo, setLogo } = useSetUp(server, token);
  const { account, firm, billing } = forms;
  const place = { number: STEPS.indexOf(step) + 1, total: STEPS.length };
  const previous = STEPS[place.number - 2];
  return (
    <Entrance title={t(`setUp.${step}`)} subtitle={`${t('step', place)} · ${t(`setUp.${step}Text`)}`}>
      <Progress label={t('step', place)} done={place.number} total={place.total} />
      {step === 'account' && (
        <Form form={account}>
          {offer?.setupPending === false && (
            <Notice text={t('hasFirm')} action={<Button label={t('signIn')} href="/sign-in" />} />
          )}
          <FormText form={account} name="name" label={t('yourName')} autoComplete="name" autoFocus />
          <FormText form={account} name="email" label={t('email')} {...ACCOUNT_ADDRESS} />
          <NewPasswordField form={account} label={t('password')} />
        </Form>
      )}
      {step === 'firm' && (
        <Form form={firm}>
          <FirmFields form={firm} autoFocus />
        </Form>
      )}
      {step === 'billing' && (
        <Form form={billing}>
          <TaxAndRateFields form={billing} currency={billing.watch('currency') ?? ''} autoFocus />
          {!hasProfile(country) && <RegionFields form={billing} />}
          <InvoicePrefixField form={billing} />
          <BankFields form={billing} />
          <LogoField
            uri={logo?.uri}
            present={logo !== undefined}
            onPick={setLogo}
            onRemove={() => setLogo(undefined)}
          />
        </Form>
      )}
      <Stack gap={2}>
        <Button
          key={step}
          label={t(step === 'billing' ? 'finish' : 'continue')}
          variant="primary"
          onPress={forms[step].submit}
        />
        {previous && <Button label={t('back')} variant="quiet" onPress={() => setStep(previous)} />}
      </Stack>
    </Entrance>
  );
}
