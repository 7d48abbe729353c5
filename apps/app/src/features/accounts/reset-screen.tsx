import { resetPassword } from '@trades/domain/accounts/api';
import { Button, Stack } from '@trades/ui';
import { Form, useForm } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { OWN_SERVER } from '../../platform/server/own-server';
import { NewPasswordField } from './account-fields';
import { AfterSigningOut, DeadLink, Entrance } from './entrance';
import { texts } from './texts';
import { useEntrance } from './use-entrance';
import { useLinkToken } from './use-link-token';

const schema = resetPassword.body.pick({ password: true });

export function ResetScreen() {
  const t = useTexts(texts);
  const token = useLinkToken();
  if (!token || !OWN_SERVER) return <DeadLink advice={t('resetLinkAdvice')} />;
  return (
    <AfterSigningOut>
      <Reset server={OWN_SERVER} token={token} />
    </AfterSigningOut>
  );
}

function Reset({ server, token }: { server: string; token: string }) {
  const t = useTexts(texts);
  const { call, wish, enter } = useEntrance(server);
  const form = useForm({
    schema,
    values: { password: '' },
    draft: false,
    onSubmit: async ({ password }) => enter(await call(resetPassword, { token, password, ...wish })),
  });
  return (
    <Entrance title={t('choosePassword')} subtitle={t('otherDevices')}>
      <Form form={form}>
        <NewPasswordField form={form} label={t('newPassword')} autoFocus />
        <Stack gap={2}>
          <Button label={t('saveAndSignIn')} variant="primary" onPress={form.submit} />
          <Button label={t('backToSignIn')} variant="quiet" href="/sign-in" />
        </Stack>
      </Form>
    </Entrance>
  );
}
