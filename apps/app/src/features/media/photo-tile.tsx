import { type Photo, photo } from '@trades/domain/media/photo';
import { makeStyles, Strokes, space, Touchable } from '@trades/ui';
import { memo } from 'react';
import { type DimensionValue, View } from 'react-native';
import { useUpload } from '../../platform/files/hooks';
import { PhotoImage, usePhotoLabel } from './photo-image';
import { UploadMark } from './upload-mark';

/** Around each tile, and so half of the gap between two. */
export const TILE_MARGIN = space(0.5);

interface PhotoTileProps {
  row: Photo;
  width: DimensionValue;
  onOpen(id: string): void;
}

export const PhotoTile = memo(function PhotoTile({ row, width, onOpen }: PhotoTileProps) {
  const styles = useStyles();
  const upload = useUpload(photo, row, 'file');
  return (
    <View style={{ width, padding: TILE_MARGIN }}>
      <Touchable
        aria-label={usePhotoLabel(row)}
        onPress={() => onOpen(row.id)}
        style={styles.tile}
        activeStyle={styles.active}
      >
        <PhotoImage row={row} />
        {row.strokes.length > 0 && <Strokes width={row.width} height={row.height} strokes={row.strokes} cover />}
      </Touchable>
      {upload && (
        <View style={styles.badge}>
          <UploadMark upload={upload} />
        </View>
      )}
    </View>
  );
});

const useStyles = makeStyles(({ color, size }) => ({
  tile: { aspectRatio: 1, borderRadius: space(1.5), overflow: 'hidden', outlineOffset: 1 },
  active: { opacity: 0.85 },
  badge: {
    position: 'absolute',
    right: space(2),
    bottom: space(2),
    padding: space(1.5),
    borderRadius: size.radius,
    backgroundColor: color.surface,
    pointerEvents: 'none',
  },
}));
