import { type Delivery, delivery } from '@trades/domain/deliveries/delivery';
import { present } from '@trades/domain/locale/present';
import { Button, Inline, Section, Stack, Text } from '@trades/ui';
import { useState } from 'react';
import { FormDialog, FormText, useForm } from '../../platform/forms';
import { joined, useExplain, useFormat, useTexts } from '../../platform/language';
import { useCompany, useIsUnsent } from '../../platform/session/device-context';
import { DeliveryStatus } from './delivery-status';
import { NoMail } from './no-mail';
import { texts } from './texts';

const schema = delivery.schema.pick({ recipient: true });

interface DeliveriesProps {
  title?: string;
  /** Newest first. */
  deliveries: Delivery[];
  customerEmail: string | null;
  onSend(recipient: string): Promise<unknown>;
}

export function Deliveries({ title, deliveries, customerEmail, onSend }: DeliveriesProps) {
  const t = useTexts(texts);
  const [sending, setSending] = useState(false);
  const { mailReady } = useCompany();
  const label = t(deliveries.length > 0 ? 'sendAgain' : 'sendByMail');
  return (
    <Section
      title={title ?? t('mail')}
      action={mailReady && <Button label={label} icon="send" variant="quiet" onPress={() => setSending(true)} />}
    >
      {deliveries.map((each) => (
        <Mailing key={each.id} {...each} />
      ))}
      {mailReady ? deliveries.length === 0 && <Text color="secondary">{t('notMailed')}</Text> : <NoMail />}
      {sending && (
        <MailDialog
          title={label}
          onSend={onSend}
          recipient={customerEmail ?? deliveries[0]?.recipient ?? ''}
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
        {isUnsent ? t('willSend') : joined(format.dateTime(attemptedAt ?? requestedAt), state !== 'accepted' && answer)}
      </Text>
    </Stack>
  );
}

interface MailDialogProps extends Pick<DeliveriesProps, 'onSend'> {
  recipient: string;
  title: string;
  onClose(): void;
}

function MailDialog({ title, recipient, onSend, onClose }: MailDialogProps) {
  const t = useTexts(texts);
  const form = useForm({
    schema,
    values: { recipient },
    draft: false,
    async onSubmit(values) {
      await onSend(values.recipient);
      onClose();
    },
  });
  return (
    <FormDialog form={form} title={title} submitLabel={t('send')} onClose={onClose}>
      <FormText form={form} name="recipient" label={t('recipient')} inputMode="email" />
    </FormDialog>
  );
}
