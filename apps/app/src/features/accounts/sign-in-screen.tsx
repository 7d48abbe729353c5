import { describeServer } from '@trades/domain/accounts/api';
import { Button, Notice } from '@trades/ui';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useExplain, useTexts } from '../../platform/language';
import { OWN_SERVER } from '../../platform/server/own-server';
import { useSession } from '../../platform/session/session-context';
import { CodeForm } from './code-form';
import { Entrance } from './entrance';
import { Invitation } from './invitation';
import { MailRequestForm } from './mail-request-form';
import { PasswordForm } from './password-form';
import { ServerStep } from './server-step';
import { texts } from './texts';
import { useAnswer } from './use-answer';

export function SignInScreen() {
  const { signedIn, account } = useSession();
  const [cameSignedIn] = useState(signedIn);
  const [{ server, token }, setAddress] = useState<{ server?: string; token?: string }>({
    server: OWN_SERVER ?? account?.server,
  });
  if (cameSignedIn) return <Redirect href="/" />;
  if (!server) return <ServerStep last={account?.server} onFound={setAddress} />;
  if (token) return <Invitation server={server} token={token} onLeave={() => setAddress({ server })} />;
  return (
    <SignIn
      server={server}
      onChangeServer={() => setAddress({})}
      onInvited={(offered) => setAddress({ server, token: offered })}
    />
  );
}

interface SignInProps {
  server: string;
  onChangeServer(): void;
  onInvited(token: string): void;
}

interface Step {
  way: 'password' | 'code' | 'reset';
  email: string;
  mailed?: boolean;
}

function SignIn({ server, onChangeServer, onInvited }: SignInProps) {
  const t = useTexts(texts);
  const explain = useExplain();
  const { account } = useSession();
  const last = account?.server === server ? account : undefined;
  const { data: offer, error, refetch } = useAnswer(server, describeServer);
  const [{ way, email, mailed }, setStep] = useState<Step>({ way: 'password', email: last?.email ?? '' });
  const page = { server, onChangeServer };
  const tryAgain = <Button label={t('tryAgain')} onPress={() => refetch()} />;
  const unreachable = error && <Notice tone="neutral" icon="offline" text={explain(error)} action={tryAgain} />;

  if (offer?.setupPending)
    return (
      <Entrance {...page} title={t('setupPending')} subtitle={t('setupLinkAdvice')}>
        {tryAgain}
      </Entrance>
    );

  if (way === 'password')
    return (
      <Entrance {...page} title={t('signIn')} subtitle={t('product')}>
        {last?.ended === 'expired' && <Notice text={t('expired')} />}
        {last?.ended === 'deactivated' && <Notice tone="waiting" text={t('deactivated', last)} />}
        {unreachable}
        <PasswordForm
          server={server}
          email={email}
          offersCode={offer?.signInMail}
          onOtherWay={(other, typed) => setStep({ way: other, email: typed })}
        />
      </Entrance>
    );

  return (
    <Entrance {...page} title={t(`${way}.title`)}>
      {unreachable}
      {offer?.signInMail === false && <Notice title={t('askOffice')} text={t('askOfficeText')} />}
      {offer?.signInMail && !mailed && (
        <MailRequestForm
          server={server}
          wants={way}
          email={email}
          onMailed={(to) => setStep({ way, email: to, mailed: true })}
        />
      )}
      {mailed && <Notice icon="mail" text={t(`${way}.mailed`, { email })} />}
      {mailed && way === 'code' && (
        <CodeForm server={server} email={email} onInvited={onInvited} onNoMail={() => setStep({ way, email })} />
      )}
      <Button label={t('backToSignIn')} variant="quiet" onPress={() => setStep({ way: 'password', email })} />
    </Entrance>
  );
}
