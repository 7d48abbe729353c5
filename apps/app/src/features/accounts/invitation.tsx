import { acceptInvitation, viewInvitation } from '@trades/domain/team/api';
import type { InvitationOffer } from '@trades/domain/team/invitation';
import { Refusal } from '@trades/kernel';
import { Button, Notice, Stack, TextField, useTheme } from '@trades/ui';
import { Form, FormText, useForm } from '../../platform/forms';
import { useExplain, useTexts } from '../../platform/language';
import { OWN_SERVER } from '../../platform/server/own-server';
import { ACCOUNT_ADDRESS, NewPasswordField } from './account-fields';
import { AfterSigningOut, DeadLink, Entrance } from './entrance';
import { appLink } from './links';
import { texts } from './texts';
import { useAnswer } from './use-answer';
import { useEntrance } from './use-entrance';

const schema = acceptInvitation.body.pick({ name: true, password: true });

interface InvitationProps {
  server: string;
  token: string;
}

export function Invitation({ server, token, onLeave }: InvitationProps & { onLeave?(): void }) {
  const t = useTexts(texts);
  const explain = useExplain();
  const { data: offer, error, refetch } = useAnswer(server, viewInvitation, { token });
  if (offer)
    return (
      <AfterSigningOut>
        <Acceptance server={server} token={token} offer={offer} />
      </AfterSigningOut>
    );
  if (error instanceof Refusal && error.reason === 'link.invalid')
    return <DeadLink advice={t('joinLinkAdvice')} onLeave={onLeave} />;
  return (
    <Entrance title={t('invitation')} subtitle={error ? undefined : t('opening')} server={server}>
      {error && (
        <Notice
          tone="neutral"
          icon="offline"
          text={explain(error)}
          action={<Button label={t('tryAgain')} onPress={() => refetch()} />}
        />
      )}
    </Entrance>
  );
}

function Acceptance({ server, token, offer }: InvitationProps & { offer: InvitationOffer }) {
  const t = useTexts(texts);
  const { isOffice } = useTheme();
  const { call, wish, enter } = useEntrance(server);
  const form = useForm({
    schema,
    values: { name: offer.name, password: '' },
    draft: false,
    onSubmit: async (values) => enter(await call(acceptInvitation, { ...values, token, ...wish })),
  });
  return (
    <Entrance title={t('joinFirm', offer)} subtitle={t(`join.${offer.role}`)} server={server}>
      <Form form={form}>
        <TextField label={t('email')} value={offer.email} onChange={() => {}} disabled {...ACCOUNT_ADDRESS} />
        <FormText form={form} name="name" label={t('yourName')} autoComplete="name" />
        <NewPasswordField form={form} label={t('password')} />
        <Stack gap={2}>
          <Button label={t('join')} variant="primary" onPress={form.submit} />
          {server === OWN_SERVER && !isOffice && (
            <Button label={t('openInApp')} variant="quiet" href={appLink(server, token)} />
          )}
        </Stack>
      </Form>
    </Entrance>
  );
}
