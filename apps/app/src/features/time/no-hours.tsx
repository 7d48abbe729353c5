import { Downloading, EmptyState } from '@trades/ui';
import { useTexts } from '../../platform/language';
import { useSyncState } from '../../platform/session/device-context';
import { texts } from './texts';

export function NoHours({ hint }: { hint: string }) {
  const t = useTexts(texts);
  const { download } = useSyncState();
  return download ? <Downloading {...download} /> : <EmptyState icon="clock" title={t('noHours')} text={hint} />;
}
