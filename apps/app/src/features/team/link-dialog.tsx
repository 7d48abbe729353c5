import type { ResponseOf } from '@trades/domain/endpoint';
import type { invite } from '@trades/domain/team/api';
import { Button, Dialog, Notice, Stack, Text, TextField, useTheme } from '@trades/ui';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Share } from 'react-native';
import { useFormat, useTexts } from '../../platform/language';
import { QrCode } from './qr-code';
import { texts } from './texts';

export interface SecretLink {
  kind: 'invitation' | 'password';
  /** Of the person whom it lets in. */
  name: string;
  link: string;
  expiresAt: string;
  mail?: ResponseOf<typeof invite>['mail'];
}

const MAIL_TONES = { sent: 'done', failed: 'waiting', unavailable: 'action' } as const;
const LOOPBACK_NAMES = ['localhost', '127.0.0.1', '[::1]'];

export function LinkDialog({ kind, name, link, expiresAt, mail, onClose }: SecretLink & { onClose(): void }) {
  const t = useTexts(texts);
  const format = useFormat();
  const { isOffice } = useTheme();
  const [copied, setCopied] = useState(false);
  const copy = async () => setCopied(await setStringAsync(link));
  // A browser also rejects when its share sheet is merely closed.
  const share = () => Share.share({ message: link }).catch(copy);
  const actions = (
    <>
      {isOffice ? (
        <Button label={t('done')} onPress={onClose} />
      ) : (
        <Button label={t('share')} icon="send" onPress={share} />
      )}
      <Button label={t(copied ? 'copied' : 'copy')} icon={copied ? 'check' : 'copy'} variant="primary" onPress={copy} />
    </>
  );
  return (
    <Dialog title={t(`link.${kind}`, { name })} actions={actions} onClose={onClose}>
      {mail && <Notice tone={MAIL_TONES[mail]} text={t(`mail.${mail}`)} />}
      {LOOPBACK_NAMES.includes(new URL(link).hostname) && <Notice tone="waiting" text={t('localOnly')} />}
      <Stack gap={1} align="center">
        <QrCode text={link} label={t('qrCode')} />
        <Text variant="small" color="secondary" align="center">
          {t('scan')}
        </Text>
      </Stack>
      <TextField
        label={t('link')}
        hint={t('linkHint', { until: format.dateTime(expiresAt) })}
        value={link}
        onChange={() => {}}
        disabled
        selectTextOnFocus
      />
    </Dialog>
  );
}
