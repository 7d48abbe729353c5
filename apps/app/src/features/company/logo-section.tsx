import { removeLogo, uploadLogo } from '@trades/domain/company/api';
import { ConfirmDialog, Section, Text } from '@trades/ui';
import { useState } from 'react';
import { useAction } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { useClient, useCompany } from '../../platform/session/device-context';
import { LogoField } from './logo-field';
import { texts } from './texts';
import { useLogoLink } from './use-logo-link';

export function LogoSection() {
  const t = useTexts(texts);
  const act = useAction();
  const client = useClient();
  const { logoHash } = useCompany();
  const [removing, setRemoving] = useState(false);
  const link = useLogoLink();
  return (
    <Section title={t('logo')}>
      {!link.data && (link.isPaused || link.failureCount > 0) && <Text color="secondary">{t('logoOffline')}</Text>}
      <LogoField
        present={logoHash !== null}
        uri={link.data}
        onPick={({ base64 }) => act(() => client.call(uploadLogo, { base64 }), { done: t('logoSaved') })}
        onRemove={() => setRemoving(true)}
      />
      {removing && (
        <ConfirmDialog
          title={t('removeLogo')}
          text={t('removeLogoText')}
          confirmLabel={t('remove')}
          danger
          onConfirm={() => act(() => client.call(removeLogo))}
          onClose={() => setRemoving(false)}
        />
      )}
    </Section>
  );
}
