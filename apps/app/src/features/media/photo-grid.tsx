import type { Photo } from '@trades/domain/media/photo';
import { Inline, space, useTheme } from '@trades/ui';
import { useState } from 'react';
import type { DimensionValue } from 'react-native';
import { PhotoTile, TILE_MARGIN } from './photo-tile';
import { PhotoViewer } from './photo-viewer';

interface PhotoGridProps {
  photos: readonly Photo[];
  /** Leaves out caption, drawing and deleting. */
  readOnly?: boolean;
  tileWidth?: DimensionValue;
}

/** A handful of thumbnails, which open the viewer. */
export function PhotoGrid({ photos, readOnly, tileWidth }: PhotoGridProps) {
  const usualWidth = useTheme().isOffice ? space(32) : '33.33%';
  const [shownId, show] = useState('');
  return (
    <Inline wrap gap={0} style={{ margin: -TILE_MARGIN }}>
      {photos.map((row) => (
        <PhotoTile key={row.id} row={row} width={tileWidth ?? usualWidth} onOpen={show} />
      ))}
      <PhotoViewer photos={photos} shownId={shownId} onShow={show} readOnly={readOnly} />
    </Inline>
  );
}
