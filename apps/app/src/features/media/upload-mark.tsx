import { Progress, SyncMark, space } from '@trades/ui';
import { View } from 'react-native';
import type { useUpload } from '../../platform/files/hooks';
import { useTexts } from '../../platform/language';
import { texts } from './texts';

export const ShortProgress = ({ label, fraction }: { label: string; fraction: number }) => (
  <View style={{ width: space(16) }}>
    <Progress label={label} done={fraction} total={1} />
  </View>
);

export function UploadMark({ upload: { state, fraction } }: { upload: NonNullable<ReturnType<typeof useUpload>> }) {
  const t = useTexts(texts);
  if (state === 'rejected') return <SyncMark state="problem" label={t('rejected')} />;
  if (fraction === undefined) return <SyncMark state="waiting" label={t('waiting')} />;
  return <ShortProgress label={t('uploading')} fraction={fraction} />;
}
