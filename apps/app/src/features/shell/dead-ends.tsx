import { Button, CenteredScreen, EmptyState, Screen } from '@trades/ui';
import { useTexts } from '../../platform/language';
import { EmptyList } from './empty-list';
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

/** For the address of a record that this device does not have. */
export function MissingRecordScreen({ kind, back, ...words }: Record<'kind' | 'title' | 'text' | 'back', string>) {
  return (
    <Screen title={kind} back={back}>
      <EmptyList>
        <EmptyState icon="search" {...words} />
      </EmptyList>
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
