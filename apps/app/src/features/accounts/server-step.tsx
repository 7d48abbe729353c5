import { describeServer } from '@trades/domain/accounts/api';
import { type Refusal, refuse } from '@trades/kernel';
import { Button } from '@trades/ui';
import * as z from 'zod';
import { Form, FormText, useForm } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { publicCaller } from '../../platform/server/send';
import { Entrance } from './entrance';
import { readServerAddress, type ServerAddress } from './links';
import { texts } from './texts';

const schema = z.object({ address: z.string().trim().min(1).max(2000) });
const BLAME = { fields: ['address'] };

/** The phone app's first question. */
export function ServerStep({ last = '', onFound }: { last?: string; onFound(address: ServerAddress): void }) {
  const t = useTexts(texts);
  const form = useForm({
    schema,
    values: { address: last },
    // A pasted link holds a secret.
    draft: false,
    async onSubmit({ address }) {
      const found = readServerAddress(address) ?? refuse('server.badAddress', BLAME);
      await publicCaller(found.server)(describeServer).catch(({ reason }: Refusal) =>
        refuse(reason === 'connection.offline' ? 'server.noAnswer' : 'server.notTrades', BLAME),
      );
      onFound(found);
    },
  });
  return (
    <Entrance title={t('connect')} subtitle={t('connectText')}>
      <Form form={form}>
        <FormText
          form={form}
          name="address"
          label={t('serverOrLink')}
          placeholder="trades.example.com"
          inputMode="url"
        />
        <Button label={t('continue')} variant="primary" onPress={form.submit} />
      </Form>
    </Entrance>
  );
}
