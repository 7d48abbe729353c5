import { type Photo, photo } from '@trades/domain/media/photo';
import { isAuthorOrAdmin } from '@trades/domain/team/author';
import {
  Button,
  FullScreen,
  Inline,
  Menu,
  makeStyles,
  NO_ZOOM,
  Notice,
  Strokes,
  space,
  Text,
  ThemeProvider,
  toggledZoom,
  Zoomable,
} from '@trades/ui';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUpload } from '../../platform/files/hooks';
import { joined, useExplain, useFormat, useTexts } from '../../platform/language';
import { useActor } from '../../platform/session/device-context';
import { useUserNames } from '../team/names';
import { CaptionDialog } from './caption-dialog';
import { PhotoDrawing } from './photo-drawing';
import { PhotoImage, usePhotoLabel } from './photo-image';
import { texts } from './texts';
import { useDelete } from './use-delete';

interface PhotoViewerProps {
  photos: readonly Photo[];
  /** How many there are, if `photos` holds only the first of them. */
  total?: number;
  /** The viewer is closed unless this is one of `photos`. */
  shownId: string;
  /** Told `''` to close. */
  onShow(id: string): void;
  readOnly?: boolean;
}

export function PhotoViewer(props: PhotoViewerProps) {
  const row = props.photos.find(({ id }) => id === props.shownId);
  return (
    row && (
      <ThemeProvider scheme="dark">
        <OpenViewer {...props} row={row} />
      </ThemeProvider>
    )
  );
}

function OpenViewer({ row, photos, total = photos.length, onShow, readOnly }: PhotoViewerProps & { row: Photo }) {
  const t = useTexts(texts);
  const styles = useStyles();
  const format = useFormat();
  const explain = useExplain();
  const deleteRow = useDelete();
  const author = useUserNames().get(row.authorId);
  const refusal = useUpload(photo, row, 'file')?.refusal;
  const editable = isAuthorOrAdmin(useActor(), row) && !readOnly;
  const [zoom, setZoom] = useState(NO_ZOOM);
  const [editing, edit] = useState<'caption' | 'drawing'>();
  const index = photos.indexOf(row);
  const [previous, next] = [photos[index - 1], photos[index + 1]];
  const zoomAction = zoom.scale > 1 ? 'zoomOut' : 'zoomIn';

  function show(other: Photo | undefined): void {
    if (!other) return;
    setZoom(NO_ZOOM);
    onShow(other.id);
  }

  function remove() {
    // First, so that the viewer does not close for want of its photo.
    if (next ?? previous) show(next ?? previous);
    else onShow('');
    return deleteRow(photo, row, t('photoDeleted'));
  }

  const footer = (
    <View style={styles.footer}>
      <View style={styles.words}>
        {refusal && <Notice tone="problem" title={t('rejected')} text={explain(refusal)} />}
        {row.caption ? <Text selectable>{row.caption}</Text> : null}
        <Text variant="small" color="secondary">
          {joined(format.dateTime(row.takenAt), author)}
        </Text>
      </View>
      {editable && (
        <Inline>
          <Button label={t('caption')} icon="edit" onPress={() => edit('caption')} style={styles.button} />
          <Button label={t('draw')} icon="draw" onPress={() => edit('drawing')} style={styles.button} />
        </Inline>
      )}
    </View>
  );

  return (
    <FullScreen
      title={t('position', { number: index + 1, total })}
      onClose={() => onShow('')}
      keys={{
        ArrowLeft: () => show(previous),
        ArrowRight: () => show(next),
        '+': () => setZoom(toggledZoom(NO_ZOOM)),
        '-': () => setZoom(NO_ZOOM),
      }}
      actions={
        <>
          <Button label={t(zoomAction)} icon={zoomAction} iconOnly onPress={() => setZoom(toggledZoom)} />
          <Menu items={[editable && { label: t('delete'), icon: 'delete', danger: true, onPress: remove }]} />
        </>
      }
      footer={footer}
    >
      <Zoomable
        width={row.width}
        height={row.height}
        zoom={zoom}
        onZoom={setZoom}
        onSwipe={(step) => show(photos[index + step])}
      >
        <View accessible role="img" aria-label={usePhotoLabel(row)} style={StyleSheet.absoluteFill}>
          <PhotoImage row={row} sharp />
          <Strokes width={row.width} height={row.height} strokes={row.strokes} />
        </View>
      </Zoomable>
      <View style={[StyleSheet.absoluteFill, styles.arrows]}>
        {previous && (
          <Button
            label={t('previous')}
            icon="chevronLeft"
            iconOnly
            variant="secondary"
            onPress={() => show(previous)}
          />
        )}
        {next && (
          <Button
            label={t('next')}
            icon="chevronRight"
            iconOnly
            variant="secondary"
            onPress={() => show(next)}
            style={styles.next}
          />
        )}
      </View>
      {editing === 'caption' && <CaptionDialog row={row} onClose={() => edit(undefined)} />}
      {editing === 'drawing' && <PhotoDrawing row={row} onClose={() => edit(undefined)} />}
    </FullScreen>
  );
}

const useStyles = makeStyles(({ isOffice }) => ({
  footer: { gap: space(3), ...(isOffice && { flexDirection: 'row', alignItems: 'center' }) },
  words: isOffice ? { flex: 1 } : {},
  button: { flexGrow: 1, flexShrink: 1 },
  arrows: {
    flexDirection: 'row',
    alignItems: isOffice ? 'center' : 'flex-end',
    padding: space(isOffice ? 6 : 2),
    pointerEvents: 'box-none',
  },
  next: { marginLeft: 'auto' },
}));
