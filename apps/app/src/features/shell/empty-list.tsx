import { Button, Downloading, NoMatch } from '@trades/ui';
import type { ReactNode } from 'react';
import { useTexts } from '../../platform/language';
import { useSyncState } from '../../platform/session/device-context';
import { texts } from './texts';

interface EmptyListProps {
  /** Given while a search or a filter hides rows. */
  onClearFilters?: (() => void) | false;
  /** What to say when there really is nothing. */
  children: ReactNode;
}

/** Says why there is nothing to show. */
export function EmptyList({ onClearFilters, children }: EmptyListProps) {
  const t = useTexts(texts);
  const { download } = useSyncState();
  if (download) return <Downloading {...download} />;
  if (onClearFilters) return <NoMatch action={<Button label={t('clearFilters')} onPress={onClearFilters} />} />;
  return children;
}
