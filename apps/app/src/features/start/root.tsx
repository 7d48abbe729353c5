import { Button, CenteredScreen } from '@trades/ui';
import { Slot } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useActiveTab } from '../../platform/browser/active-tab';
import { prepareOfflineStart } from '../../platform/browser/offline-start';
import { useTexts } from '../../platform/language';
import { SessionProvider } from '../../platform/session/session-context';
import { InterfaceProvider } from '../shell/interface-provider';
import { texts } from './texts';
// A route is read only when it is first opened, which is too late to fetch its screen.
import './deferred';

export function Root() {
  useEffect(prepareOfflineStart, []);
  return (
    <InterfaceProvider>
      <InActiveTab>
        <SessionProvider>
          <Slot />
        </SessionProvider>
      </InActiveTab>
    </InterfaceProvider>
  );
}

function InActiveTab({ children }: { children: ReactNode }) {
  const t = useTexts(texts);
  const { status, takeOver } = useActiveTab();
  if (status === 'asking') return null;
  if (status === 'active') return children;
  if (status === 'insecure') return <CenteredScreen title={t('insecure')} subtitle={t('insecureText')} />;
  return (
    <CenteredScreen title={t('elsewhere')} subtitle={t('elsewhereText')}>
      <Button label={t('useHere')} variant="primary" onPress={takeOver} />
    </CenteredScreen>
  );
}
