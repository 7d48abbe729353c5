import { requestCode, requestReset } from '@trades/domain/accounts/api';
import { Button } from '@trades/ui';
import { Form, FormText, useForm } from '../../platform/forms';
import { useLanguage, useTexts } from '../../platform/language';
import { publicCaller } from '../../platform/server/send';
import { ACCOUNT_ADDRESS } from './account-fields';
import { texts } from './texts';

const schema = requestCode.body.pick({ email: true });

interface MailRequestProps {
  server: string;
  wants: 'code' | 'reset';
  email: string;
  onMailed(email: string): void;
}

export function MailRequestForm({ server, wants, email, onMailed }: MailRequestProps) {
  const t = useTexts(texts);
  const { language } = useLanguage();
  const form = useForm({
    schema,
    values: { email },
    draft: false,
    async onSubmit(values) {
      await publicCaller(server)(wants === 'code' ? requestCode : requestReset, { ...values, language });
      onMailed(values.email);
    },
  });
  return (
    <Form form={form}>
      <FormText form={form} name="email" label={t('email')} autoFocus {...ACCOUNT_ADDRESS} />
      <Button label={t(`${wants}.send`)} variant="primary" onPress={form.submit} />
    </Form>
  );
}
