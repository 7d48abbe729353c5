import { Button, CenteredScreen, EmptyState, Screen } from '@trades/ui';
import { useTexts } from '../../platform/language';
import { texts } from './texts';

export function OfficeOnlyScreen() {
  const t = useTexts(texts);
  return (
    <Screen title={t('officeOnly')}>
      <EmptyState
        icon="lock"
        title={t('officeOnlyTitle')}
        text={t('officeOnlyText')}
        action={<Button label={t('goHome')} href="/" />}
      />
    </Screen>
  );
}

export function NotFoundScreen() {
  const t = useTexts(texts);
  return (
    <CenteredScreen title={t('notFound')} subtitle={t('notFoundText')}>
      <Button label={t('goHome')} variant="primary" href="/" />
    </CenteredScreen>
  );
}
