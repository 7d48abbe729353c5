import { codeLogin, logIn } from '@trades/domain/accounts/api';
import { Button, Stack } from '@trades/ui';
import { Form, FormText, useForm } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { texts } from './texts';
import { useEntrance } from './use-entrance';

const schema = codeLogin.pick({ code: true });

interface CodeFormProps {
  server: string;
  email: string;
  /** The address has no account yet, but an open invitation. */
  onInvited(token: string): void;
  onNoMail(): void;
}

export function CodeForm({ server, email, onInvited, onNoMail }: CodeFormProps) {
  const t = useTexts(texts);
  const { call, wish, enter } = useEntrance(server);
  const form = useForm({
    schema,
    values: { code: '' },
    draft: false,
    async onSubmit({ code }) {
      const answer = await call(logIn, { email, code, ...wish });
      if ('invitation' in answer) onInvited(answer.token);
      else await enter(answer);
    },
  });
  return (
    <Form form={form}>
      <FormText form={form} name="code" label={t('code')} inputMode="numeric" autoComplete="one-time-code" autoFocus />
      <Stack gap={2}>
        <Button label={t('signIn')} variant="primary" onPress={form.submit} />
        <Button label={t('newCode')} onPress={onNoMail} />
      </Stack>
    </Form>
  );
}
