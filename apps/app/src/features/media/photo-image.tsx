import { type Photo, photo } from '@trades/domain/media/photo';
import { Icon, makeStyles, Stack, space, Text } from '@trades/ui';
import { Image, StyleSheet } from 'react-native';
import { useFile } from '../../platform/files/hooks';
import { useFormat, useTexts } from '../../platform/language';
import { texts } from './texts';

const ICONS = { pending: 'waiting', offline: 'offline', failed: 'alert' } as const;

export function usePhotoLabel({ caption, takenAt }: Photo): string {
  const t = useTexts(texts);
  const format = useFormat();
  return caption || t('photoOf', { when: format.dateTime(takenAt) });
}

/** Fills its parent, or says why it cannot. With `sharp`, the whole picture covers the thumbnail once it is there. */
export function PhotoImage({ row, sharp }: { row: Photo; sharp?: boolean }) {
  const t = useTexts(texts);
  const styles = useStyles();
  const thumbnail = useFile(photo, row, 'file', 'thumbnail');
  const full = useFile(photo, sharp ? row : null, 'file');
  const { status } = full.uri ? full : thumbnail;
  return (
    <Stack gap={1} style={[StyleSheet.absoluteFill, styles.ground]}>
      {thumbnail.uri && <Image testID="thumbnail" source={{ uri: thumbnail.uri }} style={StyleSheet.absoluteFill} />}
      {full.uri && <Image source={{ uri: full.uri }} resizeMethod="none" style={StyleSheet.absoluteFill} />}
      {status !== 'ready' && status !== 'loading' && (
        <>
          <Icon name={ICONS[status]} />
          <Text variant="small" color="secondary" align="center" numberOfLines={2} style={styles.words}>
            {t(status)}
          </Text>
        </>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ color }) => ({
  ground: { alignItems: 'center', justifyContent: 'center', backgroundColor: color.hover, pointerEvents: 'none' },
  words: { paddingHorizontal: space(1) },
}));
