import { logIn, passwordLogin } from '@trades/domain/accounts/api';
import { session } from '@trades/domain/accounts/session';
import { Button, Stack, useTheme } from '@trades/ui';
import { Form, FormPassword, FormText, useForm } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { ACCOUNT_ADDRESS } from './account-fields';
import { texts } from './texts';
import { useEntrance } from './use-entrance';

const schema = passwordLogin.pick({ email: true, password: true });

interface PasswordFormProps {
  server: string;
  email: string;
  offersCode?: boolean;
  onOtherWay(way: 'code' | 'reset', email: string): void;
}

export function PasswordForm({ server, email, offersCode, onOtherWay }: PasswordFormProps) {
  const t = useTexts(texts);
  const { isOffice } = useTheme();
  const { call, wish, enter } = useEntrance(server);
  const form = useForm({
    schema,
    values: { email, password: '' },
    draft: false,
    onSubmit: async (values) => enter(session.parse(await call(logIn, { ...values, ...wish }))),
  });
  const typed = form.watch('email') ?? '';
  return (
    <Form form={form}>
      <FormText form={form} name="email" label={t('email')} autoFocus={isOffice && !email} {...ACCOUNT_ADDRESS} />
      <FormPassword
        form={form}
        name="password"
        label={t('password')}
        autoFocus={isOffice && email !== ''}
        autoComplete="current-password"
      />
      <Stack gap={2}>
        <Button label={t('signIn')} variant="primary" onPress={form.submit} />
        {offersCode && <Button label={t('code.title')} icon="mail" onPress={() => onOtherWay('code', typed)} />}
        <Button label={t('reset.title')} variant="quiet" onPress={() => onOtherWay('reset', typed)} />
      </Stack>
    </Form>
  );
}
