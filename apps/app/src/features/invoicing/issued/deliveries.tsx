import type { Delivery } from '@trades/domain/invoicing/delivery';
import type { Draft } from '@trades/domain/invoicing/draft';
import { present } from '@trades/domain/invoicing/print/voice';
import { sendDocument } from '@trades/domain/invoicing/send';
import { Button, Inline, Section, Stack, Text } from '@trades/ui';
import { useState } from 'react';
import { FormDialog, FormText, useForm } from '../../../platform/forms';
import { useExplain, useFormat, useTexts } from '../../../platform/language';
import { useDevice, useIsUnsent } from '../../../platform/session/device-context';
import { NoMail } from '../no-mail';
import { DeliveryStatus } from '../statuses';
import { texts as sharedTexts } from '../texts';
import { texts } from './texts';

const schema = sendDocument.input.pick({ recipient: true });

/** `deliveries` come newest first. */
export function Deliveries({ draft, deliveries }: { draft: Draft; deliveries: Delivery[] }) {
  const t = useTexts(texts);
  const [sending, setSending] = useState(false);
  const { mailReady } = draft.company;
  const label = t(deliveries.length > 0 ? 'sendAgain' : 'sendByMail');
  return (
    <Section
      title={t('mail')}
      action={mailReady && <Button label={label} icon="send" variant="quiet" onPress={() => setSending(true)} />}
    >
      {deliveries.map((each) => (
        <Mailing key={each.id} {...each} />
      ))}
      {mailReady ? deliveries.length === 0 && <Text color="secondary">{t('notMailed')}</Text> : <NoMail />}
      {sending && (
        <MailDialog
          title={label}
          documentId={draft.document.id}
          recipient={draft.customer.email ?? deliveries[0]?.recipient ?? ''}
          onClose={() => setSending(false)}
        />
      )}
    </Section>
  );
}

function Mailing({ id, recipient, state, cause, answer, requestedAt, attemptedAt }: Delivery) {
  const t = useTexts(texts);
  const format = useFormat();
  const explain = useExplain();
  const isUnsent = useIsUnsent(id);
  return (
    <Stack gap={1}>
      <Inline wrap justify="between">
        <Text>{recipient}</Text>
        <DeliveryStatus state={state} />
      </Inline>
      {cause && state !== 'accepted' && (
        <Text color={state === 'failed' ? 'problem' : 'waiting'}>
          {present(explain({ reason: cause, details: {} }), state === 'retrying' && t('retrying')).join(' ')}
        </Text>
      )}
      <Text variant="small" color="secondary">
        {isUnsent
          ? t('willSend')
          : present(format.dateTime(attemptedAt ?? requestedAt), state !== 'accepted' && answer).join(' · ')}
      </Text>
    </Stack>
  );
}

interface MailDialogProps extends Pick<Delivery, 'documentId' | 'recipient'> {
  title: string;
  onClose(): void;
}

function MailDialog({ title, documentId, recipient, onClose }: MailDialogProps) {
  const t = useTexts(sharedTexts);
  const device = useDevice();
  const form = useForm({
    schema,
    values: { recipient },
    draft: false,
    async onSubmit(values) {
      await device.run(sendDocument, { ...values, id: device.newId(), documentId });
      onClose();
    },
  });
  return (
    <FormDialog form={form} title={title} submitLabel={t('send')} onClose={onClose}>
      <FormText form={form} name="recipient" label={t('recipient')} inputMode="email" />
    </FormDialog>
  );
}
