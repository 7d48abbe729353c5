import { QueryClientProvider } from '@tanstack/react-query';
import { company } from '@trades/domain/company/company';
import { Button, CenteredScreen, Downloading } from '@trades/ui';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useRow } from '../../platform/database/hooks';
import { useTexts } from '../../platform/language';
import {
  CompanyContext,
  DeviceContext,
  useActor,
  useOpenDevice,
  useSyncState,
} from '../../platform/session/device-context';
import { useSession } from '../../platform/session/session-context';
import { RecoverPhotos } from '../media/save-photo';
import { PushKeeper } from '../notifications/push-keeper';
import { RecoverRecordings } from '../reports/save-tape';
import { Frame } from '../shell/frame';
import { SignOutButton } from '../shell/sign-out-button';
import { RunningClock } from '../time/running-clock';
import { FailureScreen } from './failure-screen';
import { texts } from './texts';

/** Lets a screen assume an account, an open database and a company. */
export function SignedIn() {
  const { signedIn, running, failure } = useSession();
  if (!signedIn) return <Redirect href="/sign-in" />;
  if (failure) return <FailureScreen kind="failed" error={failure} />;
  if (!running) return null;
  return (
    <DeviceContext value={running}>
      <QueryClientProvider client={running.queries}>
        <WithCompany>
          <Frame clock={<RunningClock />} />
          <RecoverRecordings />
          <RecoverPhotos />
          <PushKeeper />
        </WithCompany>
      </QueryClientProvider>
    </DeviceContext>
  );
}

function WithCompany({ children }: { children: ReactNode }) {
  const row = useRow(company, useActor().companyId);
  if (row === undefined) return null;
  return row ? <CompanyContext value={row}>{children}</CompanyContext> : <FirstSyncScreen />;
}

function FirstSyncScreen() {
  const t = useTexts(texts);
  const { syncNow } = useOpenDevice();
  const { connection = 'online', download } = useSyncState();
  const reachable = connection === 'online';
  return (
    <CenteredScreen title={t('firstSync')} subtitle={reachable ? undefined : t('firstSyncOffline')}>
      {(reachable || download) && <Downloading {...(download ?? { done: 0, total: 1 })} />}
      {!reachable && <Button label={t('tryAgain')} variant="primary" onPress={syncNow} />}
      {!reachable && <SignOutButton />}
    </CenteredScreen>
  );
}
