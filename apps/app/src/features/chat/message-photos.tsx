import type { ChatMessage } from '@trades/domain/chat/message';
import { photo } from '@trades/domain/media/photo';
import { space, Text } from '@trades/ui';
import { View } from 'react-native';
import { useRows } from '../../platform/database/hooks';
import { useTexts } from '../../platform/language';
import { PhotoGrid } from '../media/photo-grid';
import { texts } from './texts';

const WIDTH = space(56);

export function MessagePhotos({ message: { photoIds } }: { message: ChatMessage }) {
  const t = useTexts(texts);
  const photos = useRows(photo, { where: { id: { in: photoIds } }, orderBy: { id: 'asc' } });
  const { length } = photos ?? photoIds;
  if (length === 0) return <Text color="secondary">{t('photoMissing')}</Text>;
  const columns = Math.min(3, Math.ceil(Math.sqrt(length)));
  // The room is taken before the photos are read, so that the list does not jump.
  return (
    <View style={{ width: WIDTH, height: (WIDTH / columns) * Math.ceil(length / columns), marginVertical: space(1) }}>
      <PhotoGrid photos={photos ?? []} tileWidth={`${Math.floor(10_000 / columns) / 100}%`} />
    </View>
  );
}
