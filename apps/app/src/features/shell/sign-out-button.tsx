import { dueUploads } from '@trades/sync/device';
import { Button, ConfirmDialog } from '@trades/ui';
import { useState } from 'react';
import { useAction } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { useSyncState } from '../../platform/session/device-context';
import { useSession } from '../../platform/session/session-context';
import { texts } from './texts';

export function SignOutButton() {
  const t = useTexts(texts);
  const act = useAction();
  const { signOut } = useSession();
  const state = useSyncState();
  const unsent = state.outbox.length + dueUploads(state).length;
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button label={t('signOut')} icon="signOut" onPress={() => (unsent > 0 ? setAsking(true) : act(signOut))} />
      {asking && (
        <ConfirmDialog
          title={t('unsent', { count: unsent })}
          text={t('unsentWarning')}
          confirmLabel={t('signOutAnyway')}
          danger
          onConfirm={() => act(signOut)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
