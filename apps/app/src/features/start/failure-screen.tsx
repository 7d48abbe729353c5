import { Button, CenteredScreen, Text } from '@trades/ui';
import { reloadAppAsync } from 'expo';
import { useTexts } from '../../platform/language';
import { texts } from './texts';

/** Trying again starts the app anew, since a browser's database stays unusable after one failure to open it. */
export function FailureScreen({ error, kind = 'crashed' }: { error: unknown; kind?: 'crashed' | 'failed' }) {
  const t = useTexts(texts);
  return (
    <CenteredScreen title={t(kind)} subtitle={t(`${kind}Text`)}>
      <Button label={t('tryAgain')} variant="primary" onPress={() => reloadAppAsync()} />
      <Text variant="small" color="secondary">
        {String(error)}
      </Text>
    </CenteredScreen>
  );
}
