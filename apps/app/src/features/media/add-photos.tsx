import { Button, Dialog, Inline, Text, useTheme } from '@trades/ui';
import type { ImagePickerAsset } from 'expo-image-picker';
import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { pickPhotos, takePhoto } from '../../platform/camera/pick';
import { useAction } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { useOpenDevice } from '../../platform/session/device-context';
import { savePhoto, useLastPlace } from './save-photo';
import { texts } from './texts';
import { useAddEach } from './use-add-each';

interface AddPhotosProps {
  projectId: string;
  reportId?: string;
  variant?: 'primary' | 'secondary';
  /** Icons alone, as beside a text box. */
  compact?: boolean;
  /** Told of each photo once it is saved. */
  onAdded?(photoId: string): unknown;
}

/** The camera and library buttons. */
export function AddPhotos({ projectId, reportId, variant, compact, onAdded }: AddPhotosProps) {
  const t = useTexts(texts);
  const act = useAction();
  const open = useOpenDevice();
  const lastPlace = useLastPlace();
  const { isOffice } = useTheme();
  const { addEach, progress } = useAddEach();
  const [denied, setDenied] = useState(false);
  const place = { projectId, reportId: reportId ?? null };

  async function save(picked: ImagePickerAsset): Promise<void> {
    const id = await savePhoto(open, place, picked);
    await onAdded?.(id);
  }

  const from = (source: typeof takePhoto) => () =>
    act(async () => {
      lastPlace.write(place);
      const picked = await source();
      setDenied(picked === 'denied');
      if (picked !== 'denied') await addEach(picked, ({ fileName }) => fileName ?? t('photo'), save);
    });

  if (isOffice && Platform.OS === 'web') {
    return (
      <Button
        label={progress ?? t('addPhotos')}
        icon="photos"
        iconOnly={compact}
        variant={variant}
        onPress={from(pickPhotos)}
      />
    );
  }
  return (
    <Inline gap={compact ? 0 : 2}>
      <Button
        label={progress ?? t('takePhoto')}
        icon="camera"
        iconOnly={compact}
        variant={variant}
        onPress={from(takePhoto)}
        style={!compact && { flexGrow: 1, flexShrink: 1 }}
      />
      <Button
        label={t('choosePhotos')}
        icon="photos"
        iconOnly
        variant={compact ? 'quiet' : 'secondary'}
        onPress={from(pickPhotos)}
      />
      {denied && (
        <Dialog
          title={t('cameraDenied')}
          onClose={() => setDenied(false)}
          actions={
            <>
              <Button label={t('openSettings')} onPress={() => act(() => Linking.openSettings())} />
              <Button label={t('choosePhotos')} variant="primary" onPress={from(pickPhotos)} />
            </>
          }
        >
          <Text color="secondary">{t('cameraDeniedText')}</Text>
        </Dialog>
      )}
    </Inline>
  );
}
