import { Button, Notice } from '@trades/ui';
import { useTexts } from '../../platform/language';
import { texts } from './texts';

/** `onLeave` closes the dialog that this stands in. Outside a dialog nobody is trying to send, so it is calm. */
export function NoMail({ onLeave }: { onLeave?(): void }) {
  const t = useTexts(texts);
  return (
    <Notice
      tone={onLeave ? 'waiting' : 'neutral'}
      text={t('noMail')}
      action={<Button label={t('setUpMail')} href="/company?tab=mail" onPress={onLeave} />}
    />
  );
}
