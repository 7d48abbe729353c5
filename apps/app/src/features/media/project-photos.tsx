import { FlashList } from '@shopify/flash-list';
import { dateIn } from '@trades/domain/calendar/zone';
import { photo } from '@trades/domain/media/photo';
import { EmptyState, makeStyles, space, Text } from '@trades/ui';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useCount, useRows } from '../../platform/database/hooks';
import { useFormat, useTexts } from '../../platform/language';
import { useUrlState } from '../../platform/navigation/url-state';
import { useCompany, useDevice } from '../../platform/session/device-context';
import { EmptyList } from '../shell/empty-list';
import { type GalleryRow, galleryRows } from './gallery-rows';
import { PhotoTile, TILE_MARGIN } from './photo-tile';
import { PhotoViewer } from './photo-viewer';
import { texts } from './texts';

const FIRST_PHOTOS = 100;
const COLUMNS_MIN = 3;
const TILE_WIDTH_MIN = space(40);

/** Scrolls by itself, with `header` on top. */
export function ProjectPhotos({ projectId, header }: { projectId: string; header?: ReactElement }) {
  const t = useTexts(texts);
  const styles = useStyles();
  const format = useFormat();
  const { timeZone } = useCompany();
  const today = dateIn(useDevice().now(), timeZone);
  const [shownId, show] = useUrlState('photo', '');
  const [columns, setColumns] = useState(COLUMNS_MIN);
  const [limit, setLimit] = useState(FIRST_PHOTOS);
  const total = useCount(photo, { projectId });
  const photos = useRows(photo, { where: { projectId }, orderBy: { takenAt: 'desc', id: 'desc' }, limit });
  const rows = useMemo(() => galleryRows(photos ?? [], columns, timeZone), [photos, columns, timeZone]);

  function readMore(): void {
    if (photos?.length === limit) setLimit(limit * 2);
  }
  // The viewer needs its photo, and the one after it.
  if (shownId && !photos?.slice(0, -1).some(({ id }) => id === shownId)) readMore();

  const renderRow = ({ item: { date, photos } }: { item: GalleryRow }) => (
    <>
      {date && (
        <Text variant="heading" style={styles.day}>
          {date === today ? t('today') : format.date(date)}
        </Text>
      )}
      <View style={styles.row}>
        {photos.map((row, column) => (
          // By column, so that a recycled row keeps its tiles.
          <PhotoTile key={column} row={row} width={`${100 / columns}%`} onOpen={show} />
        ))}
      </View>
    </>
  );

  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) =>
        setColumns(Math.max(COLUMNS_MIN, Math.floor(layout.width / TILE_WIDTH_MIN)))
      }
    >
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={({ photos }) => photos[0].id}
        getItemType={({ date }) => (date ? 'first' : 'further')}
        ListHeaderComponent={header}
        ListEmptyComponent={
          photos && (
            <EmptyList>
              <EmptyState icon="camera" title={t('noPhotos')} text={t('noPhotosText')} />
            </EmptyList>
          )
        }
        // Otherwise a new photo would arrive out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={readMore}
        onEndReachedThreshold={2}
        contentContainerStyle={styles.content}
      />
      <PhotoViewer photos={photos ?? []} total={total} shownId={shownId} onShow={show} />
    </View>
  );
}

const useStyles = makeStyles(({ size }) => ({
  fill: { flex: 1 },
  content: { paddingBottom: size.gutter },
  day: { paddingTop: space(5), paddingBottom: space(2), paddingHorizontal: size.gutter },
  row: { flexDirection: 'row', paddingHorizontal: size.gutter - TILE_MARGIN },
}));
