import { PHOTO } from '@trades/domain/media/kinds';
import { believableTime, photo } from '@trades/domain/media/photo';
import type { ImagePickerAsset } from 'expo-image-picker';
import { useEffect, useEffectEvent } from 'react';
import type * as z from 'zod';
import { develop } from '../../platform/camera/develop';
import { pendingPhotos } from '../../platform/camera/pick';
import { useAction } from '../../platform/forms';
import { useDraft } from '../../platform/forms/drafts';
import { useTexts } from '../../platform/language';
import { type OpenDevice, useOpenDevice } from '../../platform/session/device-context';
import { texts } from './texts';

const placeSchema = photo.schema.pick({ projectId: true, reportId: true });

/** Where the photos belong that the camera or the library was last opened for. It outlives the app. */
export const useLastPlace = () => useDraft('photo-place');

export async function savePhoto(
  { device, files }: OpenDevice,
  place: z.infer<typeof placeSchema>,
  picked: ImagePickerAsset,
): Promise<string> {
  const { full, thumbnail, takenAtMs } = await develop(picked);
  return device.create(photo, {
    ...place,
    authorId: device.getState().actor.userId,
    file: await files.add(PHOTO, full, thumbnail),
    width: full.width,
    height: full.height,
    takenAt: believableTime(takenAtMs, device.now()),
  });
}

/** Saves what was being taken or picked when Android killed the app. */
export function RecoverPhotos() {
  const t = useTexts(texts);
  const act = useAction();
  const open = useOpenDevice();
  const lastPlace = useLastPlace();
  const recover = useEffectEvent(() =>
    act(async () => {
      const place = placeSchema.safeParse(lastPlace.read()).data;
      if (!place) return;
      for (const picked of await pendingPhotos())
        await act(() => savePhoto(open, place, picked), { done: t('recovered') });
    }),
  );
  useEffect(() => void recover(), []);
  return null;
}
