import type { Photo } from '@trades/domain/media/photo';
import { Inline, Stack, space, Text, useTheme } from '@trades/ui';
import { useState } from 'react';
import type { DimensionValue } from 'react-native';
import { PhotoTile, TILE_MARGIN } from './photo-tile';
import { PhotoViewer } from './photo-viewer';

interface PhotoGridProps {
  photos: readonly Photo[];
  /** Leaves out caption, drawing and deleting. */
  readOnly?: boolean;
  /** Shows each caption below its photo. */
  captioned?: boolean;
  tileWidth?: DimensionValue;
}

/** A handful of thumbnails, which open the viewer. */
export function PhotoGrid({ photos, readOnly, captioned, tileWidth }: PhotoGridProps) {
  const { isOffice } = useTheme();
  const usualWidth = isOffice ? space(32) : '33.33%';
  const [shownId, show] = useState('');
  return (
    <Inline wrap gap={0} style={{ margin: -TILE_MARGIN }}>
      {photos.map((row) =>
        captioned ? (
          <Stack key={row.id} gap={0} style={{ width: isOffice ? space(44) : '50%', alignSelf: 'flex-start' }}>
            <PhotoTile row={row} width="100%" onOpen={show} />
            {row.caption !== '' && (
              <Text variant="small" color="secondary" style={{ padding: TILE_MARGIN }}>
                {row.caption}
              </Text>
            )}
          </Stack>
        ) : (
          <PhotoTile key={row.id} row={row} width={tileWidth ?? usualWidth} onOpen={show} />
        ),
      )}
      <PhotoViewer photos={photos} shownId={shownId} onShow={show} readOnly={readOnly} />
    </Inline>
  );
}
