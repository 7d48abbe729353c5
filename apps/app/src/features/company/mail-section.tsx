import { useQuery } from '@tanstack/react-query';
import { readSmtp, removeSmtp, SMTP_SECURITIES, saveSmtp, sendTestMail } from '@trades/domain/company/api';
import type { ResponseOf } from '@trades/domain/endpoint';
import type { Refusal } from '@trades/kernel';
import { Button, Columns, ConfirmDialog, Inline, Notice, Section, Stack, Status, useTheme, useToast } from '@trades/ui';
import { useRef, useState } from 'react';
import { Form, FormInteger, FormPassword, FormSelect, FormText, useAction, useForm } from '../../platform/forms';
import { useExplain, useTexts } from '../../platform/language';
import { useClient, useCompany } from '../../platform/session/device-context';
import { mailTexts } from './mail-texts';

const USUAL_PORTS = { starttls: 587, tls: 465, none: 25 };

export function MailSection() {
  const t = useTexts(mailTexts);
  const explain = useExplain();
  const client = useClient();
  const { mailReady } = useCompany();
  const { data, error, refetch } = useQuery({
    queryKey: ['smtp'],
    queryFn: () => client.call(readSmtp),
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
  });
  return (
    <Section
      title={t('server')}
      hint={t('serverHint')}
      action={<Status tone={mailReady ? 'done' : 'neutral'} label={t(mailReady ? 'setUp' : 'notSetUp')} />}
    >
      {data && <MailForm saved={data.smtp} onChanged={refetch} />}
      {!data && error && (
        <Notice
          tone="neutral"
          icon="offline"
          text={explain(error)}
          action={<Button label={t('tryAgain')} onPress={() => refetch()} />}
        />
      )}
    </Section>
  );
}

type TestResult = { to: string } | { failure: Refusal };

function MailForm({ saved, onChanged }: { saved: ResponseOf<typeof readSmtp>['smtp']; onChanged(): Promise<unknown> }) {
  const t = useTexts(mailTexts);
  const act = useAction();
  const toast = useToast();
  const client = useClient();
  const Buttons = useTheme().isOffice ? Inline : Stack;
  const wantsTest = useRef(false);
  const [result, setResult] = useState<TestResult>();
  const [removing, setRemoving] = useState(false);
  const blank = {
    host: '',
    port: USUAL_PORTS.starttls,
    security: 'starttls',
    username: '',
    fromAddress: useCompany().email,
  } as const;
  const form = useForm({
    schema: saveSmtp.body,
    values: { ...(saved ?? blank), password: '' },
    draft: 'company/mail',
    async onSubmit(values) {
      setResult(undefined);
      await client.call(saveSmtp, values);
      await onChanged();
      if (wantsTest.current) setResult(await client.call(sendTestMail).catch((failure: Refusal) => ({ failure })));
      else toast({ text: t('saved') });
    },
  });

  // Saves first, so that the test is always of what is on the screen.
  async function test() {
    wantsTest.current = true;
    await form.submit();
    wantsTest.current = false;
  }

  async function remove() {
    await client.call(removeSmtp);
    await onChanged();
    setResult(undefined);
    form.discard();
  }

  return (
    <Form form={form}>
      <FormText form={form} name="fromAddress" label={t('fromAddress')} inputMode="email" />
      <Columns shares={[3, 2, 1]}>
        <FormText form={form} name="host" label={t('host')} placeholder="smtp.example.com" inputMode="url" />
        <FormSelect
          form={form}
          name="security"
          label={t('security')}
          options={SMTP_SECURITIES.map((value) => ({ value, label: t(`security.${value}`) }))}
          onPick={(security) => {
            const port = form.watch('port');
            if (port === null || Object.values(USUAL_PORTS).includes(port)) form.set('port', USUAL_PORTS[security]);
          }}
        />
        <FormInteger form={form} name="port" label={t('port')} />
      </Columns>
      <Columns>
        <FormText
          form={form}
          name="username"
          label={t('username')}
          hint={t('usernameHint')}
          inputMode="email"
          autoComplete="off"
        />
        <FormPassword
          form={form}
          name="password"
          label={t('password')}
          hint={t(saved?.hasPassword ? 'passwordKept' : 'passwordHint')}
          autoComplete="new-password"
        />
      </Columns>
      {result && <TestNotice result={result} />}
      <Buttons gap={2}>
        <Button label={t('save')} variant="primary" onPress={form.submit} />
        <Button label={t('test')} icon="send" onPress={test} />
        {saved && <Button label={t('remove')} variant="quiet" onPress={() => setRemoving(true)} />}
      </Buttons>
      {removing && (
        <ConfirmDialog
          title={t('remove')}
          text={t('removeText')}
          confirmLabel={t('remove')}
          danger
          onConfirm={() => act(remove)}
          onClose={() => setRemoving(false)}
        />
      )}
    </Form>
  );
}

function TestNotice({ result }: { result: TestResult }) {
  const t = useTexts(mailTexts);
  const explain = useExplain();
  if ('to' in result) return <Notice tone="done" title={t('works')} text={t('worksText', result)} reveal />;
  const { answer } = result.failure.details;
  const quoted = answer ? `\n${t('answer', { answer: `${answer}` })}` : '';
  return <Notice tone="problem" title={t('failed')} text={explain(result.failure) + quoted} reveal />;
}
