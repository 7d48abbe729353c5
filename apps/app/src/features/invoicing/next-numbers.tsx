import { useQuery } from '@tanstack/react-query';
import type { ResponseOf } from '@trades/domain/endpoint';
import { nextNumber, readNextNumbers, saveNextNumber } from '@trades/domain/invoicing/api';
import { Button, ListRow, Notice, Section } from '@trades/ui';
import { useState } from 'react';
import { FormDialog, FormInteger, useForm } from '../../platform/forms';
import { useExplain, useTexts } from '../../platform/language';
import { useClient, useCompany, useIsUnsent } from '../../platform/session/device-context';
import { texts } from './texts';

type Next = ResponseOf<typeof readNextNumbers>['numbers'][number];

/** The counters live on the server alone, so this needs a connection. */
export function NextNumbers() {
  const t = useTexts(texts);
  const explain = useExplain();
  const client = useClient();
  const { id, quotePrefix, invoicePrefix } = useCompany();
  const [changing, setChanging] = useState<Next>();
  const { data, error, refetch } = useQuery({
    // A new prefix shows in the answer only once the server has it.
    queryKey: ['nextNumbers', quotePrefix, invoicePrefix, useIsUnsent(id)],
    queryFn: () => client.call(readNextNumbers),
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });
  const stopped = data?.numbers.some(({ unconfirmed }) => unconfirmed);
  const verb = ({ unconfirmed }: Next) => t(unconfirmed ? 'confirmNumber' : 'change');

  return (
    <Section title={t('nextNumbers')} hint={t('nextNumbersHint')} flush={!error && !stopped}>
      {stopped && <Notice tone="problem" text={t('numbersUnconfirmed')} />}
      {error ? (
        <Notice
          tone="waiting"
          icon="offline"
          text={explain(error)}
          action={<Button label={t('tryAgain')} onPress={() => refetch()} />}
        />
      ) : (
        data?.numbers.map((next) => (
          <ListRow
            key={next.kind}
            title={t(`next.${next.kind}`)}
            subtitle={next.number}
            after={
              <Button
                label={verb(next)}
                aria-label={`${verb(next)}: ${t(`next.${next.kind}`)}`}
                onPress={() => setChanging(next)}
              />
            }
          />
        ))
      )}
      {changing && <NextNumberDialog current={changing} onSaved={refetch} onClose={() => setChanging(undefined)} />}
    </Section>
  );
}

function NextNumberDialog({ current, onSaved, onClose }: { current: Next; onSaved(): unknown; onClose(): void }) {
  const t = useTexts(texts);
  const client = useClient();
  const form = useForm({
    schema: nextNumber,
    values: current,
    draft: false,
    async onSubmit(values) {
      await client.call(saveNextNumber, values);
      await onSaved();
      onClose();
    },
  });
  return (
    <FormDialog form={form} title={t(`next.${current.kind}`)} onClose={onClose}>
      <FormInteger form={form} name="next" label={t('serial', { year: current.year })} hint={t('serialHint')} />
    </FormDialog>
  );
}
