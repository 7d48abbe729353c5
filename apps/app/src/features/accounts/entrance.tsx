import { Button, CenteredScreen, Divider, Inline, Notice, Stack, Text } from '@trades/ui';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useAction } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { OWN_SERVER } from '../../platform/server/own-server';
import { useSession } from '../../platform/session/session-context';
import { LanguageChoice } from '../shell/language-choice';
import { texts } from './texts';

const goHome = () => router.replace('/');

interface EntranceProps {
  title: string;
  subtitle?: string;
  /** Shown in the phone app, which has no address bar to tell where a password goes. */
  server?: string;
  onChangeServer?(): void;
  children?: ReactNode;
}

/** The page of every way in. */
export function Entrance({ server, onChangeServer, children, ...page }: EntranceProps) {
  const t = useTexts(texts);
  return (
    <CenteredScreen {...page}>
      {server && server !== OWN_SERVER ? (
        <Inline>
          <Stack gap={0} grow>
            <Text variant="small" color="secondary">
              {t('server')}
            </Text>
            <Text strong>{server.replace('https://', '')}</Text>
          </Stack>
          {onChangeServer && <Button label={t('change')} variant="quiet" onPress={onChangeServer} />}
        </Inline>
      ) : null}
      {children}
      <Divider />
      <LanguageChoice />
    </CenteredScreen>
  );
}

/** For a link that is incomplete, used or too old. `advice` says how to get a good one. */
export function DeadLink({ advice, onLeave = goHome }: { advice: string; onLeave?(): void }) {
  const t = useTexts(texts);
  const { signedIn } = useSession();
  return (
    <Entrance title={t('deadLink')} subtitle={t('deadLinkText')}>
      <Notice text={advice} />
      <Button label={t(signedIn ? 'goHome' : 'signIn')} variant="primary" onPress={onLeave} />
    </Entrance>
  );
}

/** A link ends in a session of its own, so whoever is signed in decides first whether to make way. */
export function AfterSigningOut({ children }: { children: ReactNode }) {
  const t = useTexts(texts);
  const act = useAction();
  const { signedIn, account, signOut } = useSession();
  const [asking, setAsking] = useState(signedIn);
  if (!asking || !signedIn || !account) return children;
  return (
    <Entrance title={t('alreadySignedIn')} subtitle={t('alreadySignedInText', account)}>
      <Stack gap={2}>
        <Button label={t('staySignedIn')} variant="primary" onPress={goHome} />
        <Button label={t('signOutAndGoOn')} onPress={async () => setAsking(!(await act(signOut)))} />
      </Stack>
    </Entrance>
  );
}
